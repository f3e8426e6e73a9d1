import type { LiveSlot, SendProfile } from '@lvm/core';
import { isRtcp } from 'werift-rtp';
import { Connection, type ConnectionEvents, type Send } from './connection';
import { Downlink } from './downlink';
import type { Endpoint } from './endpoint';
import { Outlet } from './outlet';
import { rateLimit } from './packets';
import type { Answer, Kind, LinkAddress, Pass } from './protocol';
import { Allowance, OVERHEAD_BITRATE, sendProfile } from './sendRate';
import { Source } from './source';

const FIRST_SSRC = 1000;
const CONNECT_WITHIN_MS = 20_000;

interface Slot extends Record<Kind, Outlet> {
  number: number;
  occupant?: Link;
}

/** One member's connection: what they publish, and a slot for each other seat. */
export class Link {
  connected = false;
  readonly sources: Record<Kind, Source>;
  readonly #connection: Connection;
  readonly #downlink: Downlink;
  readonly #allowance = new Allowance(sendProfile(1).maxBitrate);
  readonly #openedAt = performance.now();
  /** The longest vacant comes first, so a slot changes hands as late as it can. */
  #slots: Slot[];
  #sendToCamera: Send = () => undefined;

  constructor(
    readonly address: LinkAddress,
    public pass: Pass,
    slots: number,
    endpoint: Endpoint,
    private readonly events: ConnectionEvents
  ) {
    this.#downlink = new Downlink(slots);
    this.#connection = new Connection(endpoint, events);
    this.sources = {
      audio: this.#source('audio'),
      video: this.#source('video'),
    };
    this.#slots = Array.from({ length: slots }, (_, number) => ({
      number,
      audio: this.#outlet('audio', number),
      video: this.#outlet('video', number),
    }));
  }

  offer(): string {
    return this.#connection.offer();
  }

  accept(answer: Answer): void {
    this.sources.audio.ssrc = answer.ssrcs.audio;
    this.sources.video.ssrc = answer.ssrcs.video;
    this.#connection.accept(answer);
  }

  /** Carries these members, as far as their passes allow, and nobody else. */
  carry(others: Link[]): LiveSlot[] {
    const vacated = this.#slots.filter(
      ({ occupant }) => occupant && !others.includes(occupant)
    );
    for (const slot of vacated) slot.occupant = undefined;
    this.#slots = [
      ...this.#slots.filter(s => !vacated.includes(s)),
      ...vacated,
    ];
    for (const other of others) {
      if (this.#slots.some(({ occupant }) => occupant === other)) continue;
      const vacant = this.#slots.find(({ occupant }) => !occupant);
      if (vacant) vacant.occupant = other;
    }

    let videos = 0;
    return this.#slots.flatMap(({ number, occupant, audio, video }) => {
      const { pass, sources } = occupant ?? {};
      const paused = !!pass?.video && ++videos > this.#downlink.videos;
      audio.follow(pass?.audio ? sources?.audio : undefined);
      video.follow(pass?.video && !paused ? sources?.video : undefined);
      return pass ? [{ slot: number, userId: pass.userId, paused }] : [];
    });
  }

  /** Called once a second. */
  review(now: number, { maxBitrate }: SendProfile): void {
    if (!this.connected) {
      const late = now - this.#openedAt > CONNECT_WITHIN_MS;
      if (late) this.events.failed('never connected');
      return;
    }
    const { audio, video } = this.sources;
    audio.report(now);
    video.report(now);
    this.#sendToCamera(rateLimit(video.ssrc, maxBitrate + OVERHEAD_BITRATE));
    this.#allowance.bitrate = maxBitrate;
    this.#allowance.refill(now);
    const offered = this.#slots.filter(slot => slot.occupant?.pass.video);
    this.#downlink.judge(offered.length);
  }

  close(): void {
    this.carry([]);
    this.#connection.close();
  }

  #source(kind: Kind): Source {
    const send = this.#connection.addInbound(kind, bytes => {
      this.#charge(bytes);
      if (isRtcp(bytes)) source.receiveRtcp(bytes);
      else source.receive(bytes);
    });
    const source = new Source(kind, send);
    if (kind === 'video') this.#sendToCamera = send;
    return source;
  }

  #outlet(kind: Kind, slot: number): Outlet {
    const ssrc = FIRST_SSRC + 2 * slot + (kind === 'video' ? 1 : 0);
    const send = this.#connection.addOutbound(kind, slot, ssrc, bytes => {
      this.#charge(bytes);
      outlet.receiveRtcp(bytes);
    });
    const outlet = new Outlet(ssrc, send, this.#downlink);
    return outlet;
  }

  #charge(bytes: Buffer): void {
    if (!this.#allowance.spend(bytes.length)) throw new Error('over its rate');
  }
}
