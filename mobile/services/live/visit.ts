import { ROOM, type Room, type ServerEvents, type Untapped } from '@lvm/core';
import { backoffMs } from '../../utils/backoff';
import { errorCode, isTransient, type ApiError } from '../../utils/errors';
import { socket } from '../socket';
import {
  NO_MEDIA,
  type Device,
  type Facing,
  type MediaState,
  type RoomMedia,
} from './roomMedia';

export type Ending = ServerEvents['room:out']['reason'] | ApiError['code'];

export interface Entry {
  roomId: string;
  visitId: string;
  untapped?: Untapped;
}

export interface VisitState {
  room?: Room;
  /** Whether the current socket has the seat. */
  seated: boolean;
  ending?: Ending;
  media: MediaState;
  /** Members with a seat whose media has stopped arriving. */
  droppedIds: string[];
  /** Whether the member has tapped to be seen or heard. */
  consented: boolean;
  refused: Record<Device, boolean>;
  facing: Facing;
  inBackground: boolean;
}

/** One stay in one room: the seat, the devices and the way back after a drop. */
export class Visit {
  state: VisitState = {
    seated: false,
    media: NO_MEDIA,
    droppedIds: [],
    consented: false,
    refused: { microphone: false, camera: false },
    facing: 'user',
    inBackground: false,
  };
  private readonly cleanUps: (() => void)[];
  private wantsCamera = false;
  private cameraRequests = 0;
  private askedForSeat = false;
  private attempt = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private lapse?: ReturnType<typeof setTimeout>;
  private unseatedAt?: number;
  private dropped = false;

  constructor(
    private readonly entry: Entry,
    private readonly media: RoomMedia,
    private readonly changed: (visit: Visit) => void
  ) {
    media.onChange(state => this.mediaChanged(state));
    media.onMemberDropped(id =>
      this.set({ droppedIds: [...this.state.droppedIds, id] })
    );
    this.cleanUps = [
      socket.holdOpen(),
      socket.on('room:update', room => this.roomChanged(room)),
      socket.on('room:out', out => {
        // Before that, it is about a seat of an earlier visit.
        if (out.roomId === entry.roomId && this.state.seated)
          this.end(out.reason);
      }),
      () => media.leave(),
    ];
    this.awaitSeat();
    changed(this);
  }

  setConnected(connected: boolean): void {
    if (this.state.ending) return;
    this.attempt += 1;
    this.askedForSeat = false;
    clearTimeout(this.timer);
    if (connected) return void this.enter(this.attempt);
    if (!this.state.seated) return;
    this.set({ seated: false });
    this.dropped = true;
    this.awaitSeat();
  }

  setInBackground(inBackground: boolean): void {
    const changed = inBackground !== this.state.inBackground;
    this.set({ inBackground });
    // Android's question is itself a trip to the background: do not ask twice.
    const asking = this.cameraRequests > 0;
    if (changed && this.wantsCamera && !asking) void this.runCamera();
  }

  goLive(): void {
    this.setMicrophone(true);
    this.setCamera(true);
  }

  setMicrophone(on: boolean): void {
    if (this.state.ending) return;
    this.note('microphone', false);
    this.media.mute(!on).catch(() => this.note('microphone', true));
  }

  setCamera(on: boolean): void {
    this.wantsCamera = on;
    this.note('camera', false);
    void this.runCamera();
  }

  flip(): void {
    this.set({ facing: this.state.facing === 'user' ? 'environment' : 'user' });
    void this.runCamera();
  }

  leave(): void {
    if (this.state.ending) return;
    this.end('left');
    this.freeSeat();
  }

  /** Also on the way in, or a tap made offline would go live hours later. */
  private awaitSeat(): void {
    this.unseatedAt = Date.now();
    this.lapse = setTimeout(() => this.giveUp(), ROOM.reconnectMs);
  }

  /** A seat that is granted too late would be kept for as long as the socket lives. */
  private giveUp(): void {
    if (this.askedForSeat) this.freeSeat();
    this.end('timeout');
  }

  private freeSeat(): void {
    const { roomId, visitId } = this.entry;
    // If this cannot be sent, the seat lapses by itself.
    socket.send('room:leave', { roomId, visitId }).catch(() => undefined);
  }

  private async enter(attempt: number, failures = 0): Promise<void> {
    // Timers stand still while a phone sleeps.
    const awayMs = Date.now() - (this.unseatedAt ?? Date.now());
    if (awayMs > ROOM.reconnectMs) return this.giveUp();
    this.askedForSeat = true;
    try {
      const room = await socket.send('room:join', {
        ...this.entry,
        ...(this.dropped && { untapped: 'returning' }),
      });
      if (attempt !== this.attempt) return;
      clearTimeout(this.lapse);
      this.unseatedAt = undefined;
      this.roomChanged(room);
      this.set({ seated: true, droppedIds: [] });
      this.media.join(this.entry.roomId);
      this.tellDevices();
    } catch (error) {
      if (attempt !== this.attempt) return;
      const code = errorCode(error);
      if (code === 'SEAT_MOVED') return this.end('moved');
      if (!isTransient(error)) return this.end(code);
      this.timer = setTimeout(
        () => void this.enter(attempt, failures + 1),
        backoffMs(failures + 1)
      );
    }
  }

  private async runCamera(): Promise<void> {
    if (this.state.ending) return;
    const due = (): boolean => this.wantsCamera && !this.state.inBackground;
    const on = due();
    this.cameraRequests += 1;
    await this.media.camera(on, this.state.facing).catch(() => {
      this.wantsCamera = false;
      this.note('camera', true);
    });
    this.cameraRequests -= 1;
    if (on !== due()) await this.runCamera();
  }

  private note(device: Device, refused: boolean): void {
    const all = { ...this.state.refused, [device]: refused };
    this.set({ consented: true, refused: all });
  }

  /** The relay forwards only what the seat says is on. */
  private tellDevices(): void {
    if (!this.state.seated) return;
    const { microphone, camera } = this.state.media;
    clearTimeout(this.timer);
    socket
      .send('room:devices', { roomId: this.entry.roomId, microphone, camera })
      .catch((error: unknown) => {
        if (!this.state.seated || !isTransient(error)) return;
        this.timer = setTimeout(() => this.tellDevices(), backoffMs(2));
      });
  }

  private roomChanged(room: Room): void {
    const known = this.state.room?.revision ?? -1;
    if (room.id !== this.entry.roomId || room.revision < known) return;
    const droppedIds = this.state.droppedIds.filter(id =>
      room.members.some(({ person }) => person.id === id)
    );
    this.set({ room, droppedIds });
  }

  private mediaChanged(media: MediaState): void {
    const { media: was, droppedIds } = this.state;
    this.set({ media, droppedIds: droppedIds.filter(id => !media.feeds[id]) });
    if (media.microphone !== was.microphone || media.camera !== was.camera) {
      this.tellDevices();
    }
  }

  private end(ending: Ending): void {
    this.attempt += 1;
    clearTimeout(this.timer);
    clearTimeout(this.lapse);
    this.set({ ending, seated: false });
    this.cleanUps.splice(0).forEach(cleanUp => cleanUp());
  }

  private set(change: Partial<VisitState>): void {
    this.state = { ...this.state, ...change };
    this.changed(this);
  }
}
