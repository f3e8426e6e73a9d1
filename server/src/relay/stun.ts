import { createHmac, timingSafeEqual } from 'node:crypto';

const HEADER_BYTES = 20;
const LENGTH_AT = 2;
const BINDING_REQUEST = 0x0001;
const USERNAME = 0x0006;
const INTEGRITY = 0x0008;
const INTEGRITY_BYTES = 20;
const ICE_CONTROLLED = 0x8029;

/** An ICE connectivity check (RFC 8445), which its sender may or may not be entitled to. */
export interface Check {
  /** The name that its receiver goes by. */
  iceUfrag: string;
  /** A copy whose tie-breaker is not 0, or nothing if `icePwd` did not sign it. */
  mended(icePwd: string): Buffer | undefined;
}

export function readCheck(packet: Buffer): Check | undefined {
  if (packet.length < HEADER_BYTES) return undefined;
  if (packet.readUInt16BE(0) !== BINDING_REQUEST) return undefined;
  const bytes = Buffer.from(packet);
  const values = new Map<number, Buffer>();
  let end = HEADER_BYTES;
  while (end + 4 <= bytes.length && !values.has(INTEGRITY)) {
    const length = bytes.readUInt16BE(end + 2);
    const value = bytes.subarray(end + 4, end + 4 + length);
    values.set(bytes.readUInt16BE(end), value);
    end += 4 + 4 * Math.ceil(length / 4);
  }
  const signature = values.get(INTEGRITY);
  if (signature?.length !== INTEGRITY_BYTES || end > bytes.length) {
    return undefined;
  }
  // Only a checksum follows the signature, and that is optional.
  bytes.writeUInt16BE(end - HEADER_BYTES, LENGTH_AT);
  const signed = bytes.subarray(0, end - INTEGRITY_BYTES - 4);
  const sign = (icePwd: string): Buffer =>
    createHmac('sha1', icePwd).update(signed).digest();

  return {
    iceUfrag: values.get(USERNAME)?.toString().split(':')[0] ?? '',
    mended(icePwd) {
      if (!timingSafeEqual(sign(icePwd), signature)) return undefined;
      values.get(ICE_CONTROLLED)?.fill(1);
      sign(icePwd).copy(signature);
      return bytes.subarray(0, end);
    },
  };
}
