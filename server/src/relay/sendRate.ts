import type { SendProfile } from '@lvm/core';

/** What each member sends, so that nobody has to receive much over 2 Mbit/s. */
export function sendProfile(members: number): SendProfile {
  if (members <= 2) {
    return { maxBitrate: 1e6, maxFramerate: 24, scaleResolutionDownBy: 1 };
  }
  if (members <= 4) {
    return { maxBitrate: 5e5, maxFramerate: 24, scaleResolutionDownBy: 1.5 };
  }
  return { maxBitrate: 2.5e5, maxFramerate: 20, scaleResolutionDownBy: 2 };
}

/** Sound, feedback and headers, beside the video. */
export const OVERHEAD_BITRATE = 80_000;
const TOLERANCE = 3;
/** Room for keyframes, and for the backlog after a stall. */
const BURST_BYTES = 1_500_000;
/** A tiny packet costs as much work as this many bytes. */
const LEAST_BYTES = 200;

/** Tells a member who is far over their rate from one who is only bursty. */
export class Allowance {
  #bytes = BURST_BYTES;
  #filledAt = performance.now();

  constructor(public bitrate: number) {}

  /** False once the allowance is used up. */
  spend(bytes: number): boolean {
    this.#bytes -= Math.max(bytes, LEAST_BYTES);
    if (this.#bytes < 0) this.refill(performance.now());
    return this.#bytes >= 0;
  }

  refill(now: number): void {
    const perMs = (TOLERANCE * (this.bitrate + OVERHEAD_BITRATE)) / 8000;
    const earned = (now - this.#filledAt) * perMs;
    this.#bytes = Math.min(this.#bytes + earned, BURST_BYTES);
    this.#filledAt = now;
  }
}
