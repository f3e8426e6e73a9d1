import {
  RtcpSenderInfo,
  RtcpSrPacket,
  type RtcpReceiverInfo,
} from 'werift-rtp';
import type { Downlink } from './downlink';
import {
  DELAY_UNITS_PER_MS,
  SEQUENCE_AT,
  SSRC_AT,
  startsKeyframe,
  TIMESTAMP_AT,
  unwrap,
} from './packets';
import type { Listener, Packet, Source } from './source';

const TICKS_PER_MS = { audio: 48, video: 90 } as const;
/** Everyone gets the keyframe that one member asks for, so it is rationed. */
const KEYFRAME_EVERY_MS = 2000;

/**
 * One track that a member receives. Whichever source feeds it, and however
 * often it pauses, it looks like one unbroken stream.
 */
export class Outlet implements Listener {
  #source?: Source;
  /** The source's first packet of this run. Nothing older is ever sent. */
  #first?: number;
  #timedBy?: WeakRef<Source>;
  #indexShift = 0;
  #timeShift = 0;
  #lastIndex = 0;
  #lastTimestamp = 0;
  #endedAt = performance.now();
  #keyframeAskedAt = -Infinity;

  constructor(
    private readonly ssrc: number,
    private readonly send: (bytes: Buffer) => void,
    private readonly downlink: Downlink
  ) {}

  follow(source: Source | undefined): void {
    if (source === this.#source) return;
    this.#source?.listeners.delete(this);
    this.#source = source;
    source?.listeners.add(this);
    this.restart();
  }

  restart(): void {
    if (this.#first !== undefined) this.#endedAt = performance.now();
    this.#first = undefined;
  }

  forward(packet: Packet): void {
    this.#first ??= this.#begin(packet);
    if (this.#first === undefined || packet.index < this.#first) return;
    const { bytes } = packet;
    const index = packet.index + this.#indexShift;
    const timestamp = (packet.timestamp + this.#timeShift) >>> 0;
    if (index > this.#lastIndex) {
      this.#lastIndex = index;
      this.#lastTimestamp = timestamp;
      this.downlink.sent += 1;
    }
    bytes.writeUInt16BE(index & 0xffff, SEQUENCE_AT);
    bytes.writeUInt32BE(timestamp, TIMESTAMP_AT);
    bytes.writeUInt32BE(this.ssrc, SSRC_AT);
    this.send(bytes);
  }

  /** Sender reports are what keeps lips and voice together. */
  forwardReport(info: RtcpSenderInfo): void {
    if (this.#first === undefined) return;
    const senderInfo = new RtcpSenderInfo(info);
    senderInfo.rtpTimestamp = (info.rtpTimestamp + this.#timeShift) >>> 0;
    this.send(new RtcpSrPacket({ ssrc: this.ssrc, senderInfo }).serialize());
  }

  resend(sequences: number[]): void {
    if (this.#first === undefined) return;
    for (const sequence of sequences) {
      const index = unwrap(sequence, this.#lastIndex) - this.#indexShift;
      const packet = this.#source?.kept(index);
      if (packet && this.downlink.allowResend()) this.forward(packet);
    }
  }

  askForKeyframe(): void {
    const now = performance.now();
    if (now - this.#keyframeAskedAt < KEYFRAME_EVERY_MS) return;
    this.#keyframeAskedAt = now;
    this.#source?.wantKeyframe();
  }

  timeRoundTrip({ lsr, dlsr }: RtcpReceiverInfo): void {
    const sentAt = this.#source?.reportedAt(lsr);
    if (sentAt === undefined) return;
    this.downlink.roundTripMs =
      performance.now() - sentAt - dlsr / DELAY_UNITS_PER_MS;
  }

  #begin(packet: Packet): number | undefined {
    const source = this.#source;
    if (!source) return undefined;
    if (source.kind === 'video' && !startsKeyframe(packet.bytes)) {
      source.wantKeyframe();
      return undefined;
    }
    source.keyframeSeen();
    this.#indexShift = this.#lastIndex + 1 - packet.index;
    if (this.#timedBy?.deref() !== source) {
      const pauseMs = Math.ceil(performance.now() - this.#endedAt);
      const next = this.#lastTimestamp + pauseMs * TICKS_PER_MS[source.kind];
      this.#timeShift = (next - packet.timestamp) >>> 0;
      this.#timedBy = new WeakRef(source);
    }
    return packet.index;
  }
}
