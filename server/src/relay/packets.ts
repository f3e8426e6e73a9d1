import {
  GenericNack,
  PictureLossIndication,
  ReceiverEstimatedMaxBitrate,
  RtcpPacketConverter,
  RtcpPayloadSpecificFeedback,
  RtcpReceiverInfo,
  RtcpRrPacket,
  type RtcpPacket,
} from 'werift-rtp';
import { AUDIO_LEVEL_ID } from './sdp';

// RTP headers are read in place: parsing each into objects would cost more than forwarding it.
export const SEQUENCE_AT = 2;
export const TIMESTAMP_AT = 4;
export const SSRC_AT = 8;
const HEADER_BYTES = 12;
const SILENCE_DB = 127;

/** The sender of the relay's own feedback. */
const RELAY_SSRC = 1;
const REMB_EXPONENT = 10;

/** The full number nearest to `near` whose low 16 bits are `sequence`. */
export function unwrap(sequence: number, near: number): number {
  return near + (((sequence - near) << 16) >> 16);
}

const extensionAt = (rtp: Buffer): number =>
  HEADER_BYTES + 4 * (rtp.readUInt8(0) & 0x0f);
const hasExtension = (rtp: Buffer): boolean => (rtp.readUInt8(0) & 0x10) !== 0;

/** Whether a VP8 packet (RFC 7741) begins a frame that needs no earlier one. */
export function startsKeyframe(rtp: Buffer): boolean {
  let at = extensionAt(rtp);
  if (hasExtension(rtp)) at += 4 + 4 * rtp.readUInt16BE(at + 2);
  const first = rtp[at++] ?? 0;
  if ((first & 0x17) !== 0x10) return false;
  if (first & 0x80) {
    const fields = rtp[at++] ?? 0;
    if (fields & 0x80) at += (rtp[at] ?? 0) & 0x80 ? 2 : 1;
    if (fields & 0x40) at += 1;
    if (fields & 0x30) at += 1;
  }
  return ((rtp[at] ?? 1) & 1) === 0;
}

/** Decibels below full scale (RFC 6464), from the one extension on offer. */
export function audioLevel(rtp: Buffer): number {
  const at = extensionAt(rtp) + 4;
  return hasExtension(rtp) && rtp[at] === AUDIO_LEVEL_ID << 4
    ? rtp.readUInt8(at + 1) & 0x7f
    : SILENCE_DB;
}

/** Throws on a malformed compound packet. */
export function readRtcp(compound: Buffer): RtcpPacket[] {
  const packets: RtcpPacket[] = [];
  // Split here, because the library reads a NACK on into the next packet.
  for (let at = 0; at < compound.length;) {
    const end = at + 4 + 4 * compound.readUInt16BE(at + 2);
    if (end > compound.length) throw new Error('truncated RTCP');
    packets.push(
      ...RtcpPacketConverter.deSerialize(compound.subarray(at, end))
    );
    at = end;
  }
  return packets;
}

/** The 32 bits of a sender report's time by which receivers refer to it. */
export function reportStamp(ntpTimestamp: bigint): number {
  return Number(BigInt.asUintN(32, ntpTimestamp >> 16n));
}

/** RTCP counts delays in 65,536ths of a second. */
export const DELAY_UNITS_PER_MS = 65.536;

export function keyframeRequest(mediaSsrc: number): Buffer {
  return new RtcpPayloadSpecificFeedback({
    feedback: new PictureLossIndication({ senderSsrc: RELAY_SSRC, mediaSsrc }),
  }).serialize();
}

export function resendRequest(ssrc: number, sequences: number[]): Buffer {
  return new GenericNack({
    senderSsrc: RELAY_SSRC,
    mediaSourceSsrc: ssrc,
    lost: sequences.map(sequence => sequence & 0xffff),
  }).serialize();
}

export function rateLimit(ssrc: number, bitsPerSecond: number): Buffer {
  return new RtcpPayloadSpecificFeedback({
    feedback: new ReceiverEstimatedMaxBitrate({
      senderSsrc: RELAY_SSRC,
      mediaSsrc: 0,
      ssrcNum: 1,
      ssrcFeedbacks: [ssrc],
      brExp: REMB_EXPONENT,
      brMantissa: bitsPerSecond >> REMB_EXPONENT,
    }),
  }).serialize();
}

export function receiverReport(report: Partial<RtcpReceiverInfo>): Buffer {
  return new RtcpRrPacket({
    ssrc: RELAY_SSRC,
    reports: [new RtcpReceiverInfo({ jitter: 0, ...report })],
  }).serialize();
}
