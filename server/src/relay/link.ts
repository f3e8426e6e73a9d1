import type { LiveSlot, SendProfile } from '@lvm/core';
import {
  GenericNack,
  isRtcp,
  PictureLossIndication,
  RtcpSrPacket,
  type RtcpPacket,
} from 'werift-rtp';
import { Connection, type ConnectionEvents } from './connection';
import { Downlink } from './downlink';
import type { Endpoint } from './endpoint';
import { Outlet } from './outlet';
import { rateLimit, readRtcp, SSRC_AT } from './packets';
import type { Answer, Kind, LinkAddress, Pass } from './protocol';
import { slotSsrc, writeOffer } from './sdp';
import { Allowance, OVERHEAD_BITRATE, sendProfile } from './sendRate';
import { Source } from './source';
import type { TurnGate } from './turnGate';

/** Even in silence, a microphone that is on sends a few packets a second. */
const STALLED_AFTER_SECONDS = 3;
/** The library keeps state for each sender that a member's RTCP names. */
const MAX_RTCP_SENDERS = 32;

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
  #answeredAt?: number;
  #leaveGate?: () => void;
  #silentSeconds = 0;
  /** The longest vacant comes first, so a slot changes hands as late as it can. */
  #slots: Slot[];
  /** By SSRC. */
  readonly #outlets = new Map<number, Outlet>();
  readonly #rtcpSenders = new Set<number>();

  constructor(
    readonly address: LinkAddress,
    public pass: Pass,
    slots: number,
    private readonly endpoint: Endpoint,
    events: ConnectionEvents
  ) {
    this.#downlink = new Downlink(slots);
    this.#connection = new Connection(endpoint, events, bytes =>
      this.#receive(bytes)
    );
    const { send } = this.#connection;
    this.sources = {
      audio: new Source('audio', send),
      video: new Source('video', send),
    };
    this.#slots = Array.from({ length: slots }, (_, number) => ({
      number,
      audio: this.#outlet('audio', number),
      video: this.#outlet('video', number),
    }));
  }

  /** With a `gate`, the member is sent there and not to the relay's own port. */
  offer(gate?: TurnGate): string {
    const credentials = this.#connection.open();
    this.#leaveGate = gate?.admit(credentials);
    const { address, port } = this.endpoint;
    const target = { address, port: gate?.port ?? port };
    return writeOffer(credentials, target, this.#slots.length);
  }

  /** How long the member has tried to connect, so far without success. */
  triedMs(now: number): number {
    return this.connected ? 0 : now - (this.#answeredAt ?? now);
  }

  accept(answer: Answer): void {
    this.sources.audio.ssrc = answer.ssrcs.audio;
    this.sources.video.ssrc = answer.ssrcs.video;
    this.#connection.accept(answer);
    this.#answeredAt = performance.now();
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
      if (!occupant) return [];
      const { userId } = occupant.pass;
      const stalled = occupant.#silentSeconds > STALLED_AFTER_SECONDS;
      return { slot: number, userId, paused, stalled };
    });
  }

  /** Called once a second. */
  review(now: number, { maxBitrate }: SendProfile): void {
    if (!this.connected) return;
    const expected = this.pass.audio || this.pass.video;
    this.#silentSeconds = expected ? this.#silentSeconds + 1 : 0;
    const { audio, video } = this.sources;
    audio.report(now);
    video.report(now);
    this.#connection.send(rateLimit(video.ssrc, maxBitrate + OVERHEAD_BITRATE));
    this.#allowance.bitrate = maxBitrate;
    this.#allowance.refill(now);
    const offered = this.#slots.filter(slot => slot.occupant?.pass.video);
    this.#downlink.judge(offered.length);
  }

  close(): void {
    this.carry([]);
    this.#connection.close();
    this.#leaveGate?.();
  }

  #outlet(kind: Kind, slot: number): Outlet {
    const ssrc = slotSsrc(kind, slot);
    const outlet = new Outlet(ssrc, this.#connection.send, this.#downlink);
    this.#outlets.set(ssrc, outlet);
    return outlet;
  }

  #sourceOf(ssrc: number): Source | undefined {
    const { audio, video } = this.sources;
    if (ssrc === video.ssrc) return video;
    return ssrc === audio.ssrc ? audio : undefined;
  }

  /** Throws on anything that a member's app would not send, which ends the link. */
  #receive(bytes: Buffer): void {
    this.#silentSeconds = 0;
    if (!this.#allowance.spend(bytes.length)) throw new Error('over its rate');
    if (isRtcp(bytes)) {
      const senders = this.#rtcpSenders.add(bytes.readUInt32BE(4));
      if (senders.size > MAX_RTCP_SENDERS) throw new Error('too many senders');
      return readRtcp(bytes).forEach(packet => this.#receiveRtcp(packet));
    }
    const source = this.#sourceOf(bytes.readUInt32BE(SSRC_AT));
    if (!source) throw new Error('unexpected stream');
    source.receive(bytes);
  }

  #receiveRtcp(packet: RtcpPacket): void {
    if (packet instanceof RtcpSrPacket) {
      this.#sourceOf(packet.ssrc)?.receiveReport(packet.senderInfo);
    }
    for (const report of 'reports' in packet ? packet.reports : []) {
      this.#outlets.get(report.ssrc)?.timeRoundTrip(report);
    }
    const feedback = 'feedback' in packet && packet.feedback;
    if (feedback instanceof GenericNack) {
      this.#outlets.get(feedback.mediaSourceSsrc)?.resend(feedback.lost);
    } else if (feedback instanceof PictureLossIndication) {
      this.#outlets.get(feedback.mediaSsrc)?.askForKeyframe();
    }
  }
}
