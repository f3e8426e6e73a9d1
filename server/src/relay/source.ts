import type { RtcpSenderInfo } from 'werift-rtp';
import {
  audioLevel,
  DELAY_UNITS_PER_MS,
  keyframeRequest,
  receiverReport,
  reportStamp,
  resendRequest,
  SEQUENCE_AT,
  TIMESTAMP_AT,
  unwrap,
} from './packets';
import type { Kind } from './protocol';
import { PAYLOAD_TYPE } from './sdp';

/** Packets kept for resending: a few seconds of video. A power of two. */
const KEPT = 512;
const KEPT_REPORTS = 8;
/** Apps report about once a second, and each report goes to the whole room. */
const REPORT_EVERY_MS = 200;
const MAX_RESEND_REQUESTS = 5;
/** A longer gap is mended sooner by a keyframe. */
const MAX_GAP = 100;
const KEYFRAME_EVERY_MS = 400;
const SPEECH_DB = 45;
const SPEECH_HOLD_MS = 800;

export interface Packet {
  /** Its header is rewritten in place for each receiver. */
  bytes: Buffer;
  /** The sequence number, counted on past 65,535. */
  index: number;
  timestamp: number;
}

export interface Listener {
  forward(packet: Packet): void;
  forwardReport(info: RtcpSenderInfo): void;
  /** The numbering leapt, so start afresh. */
  restart(): void;
}

/** One track that a member publishes, and the feedback that they get for it. */
export class Source {
  readonly listeners = new Set<Listener>();
  ssrc = 0;
  #highest = -1;
  #expected = 0;
  #lost = 0;
  #lostInAll = 0;
  #keyframeWanted = false;
  #keyframeAskedAt = -Infinity;
  #loudAt = -Infinity;
  readonly #kept = new Array<Packet | undefined>(KEPT);
  /** How often each missing packet has been asked for. */
  readonly #missing = new Map<number, number>();
  #reports: { stamp: number; at: number }[] = [];

  constructor(
    readonly kind: Kind,
    private readonly send: (rtcp: Buffer) => void
  ) {}

  /** Throws on a packet that was not agreed on. */
  receive(bytes: Buffer): void {
    if ((bytes.readUInt8(1) & 0x7f) !== PAYLOAD_TYPE[this.kind]) {
      throw new Error('unexpected codec');
    }
    const sequence = bytes.readUInt16BE(SEQUENCE_AT);
    if (this.#highest < 0) this.#highest = 0xffff + sequence;
    const index = unwrap(sequence, this.#highest);
    if (index > this.#highest) this.#advance(index);
    else if (!this.#missing.delete(index)) return;

    const timestamp = bytes.readUInt32BE(TIMESTAMP_AT);
    const packet = { bytes, index, timestamp };
    if (this.kind === 'video') this.#kept[index % KEPT] = packet;
    else if (audioLevel(bytes) < SPEECH_DB) this.#loudAt = performance.now();
    for (const listener of this.listeners) listener.forward(packet);
  }

  receiveReport(info: RtcpSenderInfo): void {
    const at = performance.now();
    if (at - (this.#reports[0]?.at ?? -Infinity) < REPORT_EVERY_MS) return;
    const stamp = reportStamp(info.ntpTimestamp);
    const older = this.#reports.slice(0, KEPT_REPORTS);
    this.#reports = [{ stamp, at }, ...older];
    for (const listener of this.listeners) listener.forwardReport(info);
  }

  kept(index: number): Packet | undefined {
    const packet = this.#kept[index % KEPT];
    return packet?.index === index ? packet : undefined;
  }

  /** When the sender report with this stamp was passed on. */
  reportedAt(stamp: number): number | undefined {
    return this.#reports.find(report => report.stamp === stamp)?.at;
  }

  isLoud(now: number): boolean {
    return now - this.#loudAt < SPEECH_HOLD_MS;
  }

  /** Requests that come close together share one keyframe. */
  wantKeyframe(): void {
    if (this.kind !== 'video' || this.#highest < 0) return;
    const now = performance.now();
    this.#keyframeWanted = now - this.#keyframeAskedAt < KEYFRAME_EVERY_MS;
    if (this.#keyframeWanted) return;
    this.#keyframeAskedAt = now;
    this.send(keyframeRequest(this.ssrc));
  }

  keyframeSeen(): void {
    this.#keyframeWanted = false;
  }

  /** Repeats the requests that are still open. */
  chase(): void {
    if (this.#keyframeWanted) this.wantKeyframe();
    for (const [index, asked] of this.#missing) {
      if (asked < MAX_RESEND_REQUESTS) this.#missing.set(index, asked + 1);
      else this.#missing.delete(index);
    }
    this.#askAgainFor([...this.#missing.keys()]);
  }

  /** Tells the publisher their loss and delay, by which they set their rate. */
  report(now: number): void {
    if (this.#expected === 0) return;
    const [last] = this.#reports;
    this.#lostInAll += this.#lost;
    this.send(
      receiverReport({
        ssrc: this.ssrc,
        fractionLost: Math.floor((255 * this.#lost) / this.#expected),
        packetsLost: this.#lostInAll & 0x7fffff,
        highestSequence: (this.#highest - 0x10000) >>> 0,
        lsr: last?.stamp ?? 0,
        dlsr: last ? ((now - last.at) * DELAY_UNITS_PER_MS) >>> 0 : 0,
      })
    );
    this.#expected = this.#lost = 0;
  }

  #advance(index: number): void {
    const gap = index - this.#highest - 1;
    this.#highest = index;
    this.#expected += gap + 1;
    this.#lost += gap;
    if (gap === 0) return;
    if (gap + this.#missing.size > MAX_GAP) {
      this.#missing.clear();
      for (const listener of this.listeners) listener.restart();
      return;
    }
    const skipped = Array.from({ length: gap }, (_, n) => index - gap + n);
    for (const lost of skipped) this.#missing.set(lost, 1);
    this.#askAgainFor(skipped);
  }

  #askAgainFor(indexes: number[]): void {
    if (this.kind !== 'video' || indexes.length === 0) return;
    this.send(resendRequest(this.ssrc, indexes));
  }
}
