import { DAY_MS } from './limits';

export const SAFETY = {
  /** How long after it ended a Spark or a shared room can be reported. */
  reportableMs: 7 * DAY_MS,
  /** This many open reports hide a member's clips. */
  reportsToHide: 3,
  excerptMessages: 20,
  /** Nothing of a deleted account outlives this, not even evidence. */
  purgeWithinMs: 30 * DAY_MS,
  stillMaxChars: 200_000,
} as const;

/** A suspension that names neither is for good. */
export const SUSPENSION_DAYS = [1, 7] as const;

// Base64 turns the three bytes that begin every JPEG into `/9j/`.
const JPEG_ADDRESS = /^data:image\/jpeg;base64,\/9j\/[A-Za-z0-9+/]*={0,2}$/;

/** True for a picture that a report may carry: a small JPEG, as a data address. */
export function isStill(address: string): boolean {
  return address.length <= SAFETY.stillMaxChars && JPEG_ADDRESS.test(address);
}
