import { randomUUID } from 'node:crypto';
import { unusable } from '../platform/config';
import { scopeOf, type Platform } from '../platform/platform';
import { RelayProcess } from '../relay/process';
import type { LinkNotice, Pass, Signal } from '../relay/protocol';
import { readRoster, type Roster } from '../rooms';
import { freePins, renewPins } from './pins';
import { iceServers } from './turn';

interface Hosted {
  relay: RelayProcess;
  channelName: string;
  /** The room's revision that the relay has been told of. */
  revision: number;
}

export function passesOf({ seats }: Roster): Pass[] {
  return seats.flatMap(({ state, socketId, userId, hiddenFrom, ...seat }) =>
    state === 'present' && socketId !== null
      ? {
          userId,
          socketId,
          hiddenFrom,
          audio: seat.microphone,
          video: seat.camera,
        }
      : []
  );
}

/** This node's relays, and the rooms that are pinned to them. */
export class RelayHost {
  readonly nodeId = randomUUID();
  readonly #relays: RelayProcess[];
  readonly #rooms = new Map<string, Hosted>();
  readonly #turns = new Map<string, Promise<void>>();
  #stopped = false;

  constructor(private readonly platform: Platform) {
    const { HOST, RELAY_PUBLIC_ADDRESS, RELAY_PORT, RELAY_PROCESSES } =
      platform.config;
    const address = RELAY_PUBLIC_ADDRESS ?? HOST;
    const hasTurn = iceServers(platform.config).length > 0;
    const portAt = (offset: number): number =>
      RELAY_PORT && RELAY_PORT + offset;
    this.#relays = Array.from({ length: RELAY_PROCESSES }, (_, index) => {
      const port = portAt(index);
      const turnPort = hasTurn ? portAt(RELAY_PROCESSES + index) : undefined;
      const relay: RelayProcess = new RelayProcess(
        { address, port, turnPort },
        {
          notice: notice => this.#pass(notice),
          died: cause => this.#recover(relay, cause),
        }
      );
      return relay;
    });
  }

  async start(): Promise<void> {
    try {
      await Promise.all(this.#relays.map(relay => relay.start()));
    } catch (cause) {
      throw unusable('RELAY_PUBLIC_ADDRESS and RELAY_PORT', cause);
    }
  }

  signal(signal: Signal): void {
    const { roomId } = signal;
    this.#inTurn(roomId, async () => {
      if (signal.type === 'connect') await this.#follow(roomId);
      this.#rooms.get(roomId)?.relay.send(signal);
    });
  }

  roomChanged(roomId: string): void {
    if (!this.#rooms.has(roomId) && !this.#turns.has(roomId)) return;
    this.#inTurn(roomId, async () => {
      if (this.#rooms.has(roomId)) await this.#follow(roomId);
    });
  }

  async sweep(): Promise<void> {
    const { db } = this.platform.database;
    const hosted = [...this.#rooms];
    const ids = hosted.map(([roomId]) => roomId);
    const revisions = await renewPins(db, this.nodeId, ids);
    for (const [roomId, room] of hosted) {
      const revision = revisions.get(roomId);
      if (revision === undefined) this.#release(roomId, room);
      // An announcement is lost when Redis is away; a block must still land.
      else if (revision > room.revision) this.roomChanged(roomId);
    }
    for (const room of await freePins(db)) this.#reset(room.id, room);
  }

  async stop(): Promise<void> {
    this.#stopped = true;
    await Promise.all(this.#relays.map(relay => relay.stop()));
    const { db } = this.platform.database;
    // If the database is away, the pins lapse by themselves.
    const freed = await freePins(db, this.nodeId).catch(() => []);
    for (const room of freed) this.#reset(room.id, room);
  }

  /** Keeps a room's rosters and signals in order. */
  #inTurn(roomId: string, work: () => Promise<void>): void {
    const turn = (this.#turns.get(roomId) ?? Promise.resolve()).then(work);
    const settled = turn
      .catch(() => undefined)
      .then(() => {
        if (this.#turns.get(roomId) === settled) this.#turns.delete(roomId);
      });
    this.#turns.set(roomId, settled);
    this.platform.background(() => turn);
  }

  /** Tells the room's relay who is there now. An empty room's pin is left to lapse. */
  async #follow(roomId: string): Promise<void> {
    const roster = await readRoster(scopeOf(this.platform), roomId);
    if (this.#stopped) return;
    const passes = roster ? passesOf(roster) : [];
    if (!roster || passes.length === 0) return this.#empty(roomId);
    const { capacity, channelName, revision } = roster.room;
    const relay = this.#rooms.get(roomId)?.relay ?? this.#leastBusy();
    this.#rooms.set(roomId, { relay, channelName, revision });
    relay.send({ type: 'roster', roomId, capacity, passes });
  }

  #leastBusy(): RelayProcess {
    const rooms = [...this.#rooms.values()];
    const load = (relay: RelayProcess): number =>
      rooms.filter(room => room.relay === relay).length;
    return this.#relays.reduce((a, b) => (load(b) < load(a) ? b : a));
  }

  #empty(roomId: string): void {
    const relay = this.#rooms.get(roomId)?.relay;
    relay?.send({ type: 'roster', roomId, capacity: 0, passes: [] });
    this.#rooms.delete(roomId);
  }

  /** Gives up a room whose pin this node has lost. */
  #release(roomId: string, room: Hosted): void {
    this.#empty(roomId);
    this.#reset(roomId, room);
  }

  #reset(roomId: string, { channelName }: { channelName: string }): void {
    this.platform.realtime.emitTo(channelName, 'live:reset', { roomId });
  }

  #recover(relay: RelayProcess, cause: string): void {
    this.platform.log.error({ cause }, 'A relay process ended');
    for (const [roomId, room] of this.#rooms) {
      if (room.relay !== relay) continue;
      this.#rooms.delete(roomId);
      this.#reset(roomId, room);
    }
  }

  #pass(notice: LinkNotice): void {
    const { realtime, config, log } = this.platform;
    const { roomId, socketId, linkId } = notice;
    if (notice.type === 'offer') {
      const servers = notice.viaTurn ? iceServers(config) : [];
      const offer = { linkId, sdp: notice.sdp, iceServers: servers };
      realtime.emitTo(socketId, 'live:offer', offer);
    } else if (notice.type === 'view') {
      realtime.emitTo(socketId, 'live:view', { linkId, ...notice.view });
    } else {
      log.debug({ roomId, reason: notice.reason }, 'The relay dropped a link');
      realtime.emitTo(socketId, 'live:reset', { roomId, linkId });
    }
  }
}
