export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Tier {
  /** How long each Lounge moment lasts for this viewer, whoever made the clip. */
  momentSec: number;
  clipMaxSec: number;
  /** Null is unlimited. */
  viewsPerDay: number | null;
  likesPerDay: number;
  knocksPerSpark: number;
  /** How often this member's clip is drawn, relative to a free member's. */
  exposure: number;
}

export const FREE: Tier = {
  momentSec: 10,
  clipMaxSec: 10,
  viewsPerDay: 60,
  likesPerDay: 50,
  knocksPerSpark: 1,
  exposure: 1,
};

export const PLUS: Tier = {
  momentSec: 20,
  clipMaxSec: 20,
  viewsPerDay: null,
  likesPerDay: 100,
  knocksPerSpark: 5,
  exposure: 1.5,
};

export function isPlus(plusUntil: Date | string | null, now: Date): boolean {
  return plusUntil !== null && new Date(plusUntil) > now;
}

export function tierOf(plusUntil: Date | string | null, now: Date): Tier {
  return isPlus(plusUntil, now) ? PLUS : FREE;
}

/** Never below 0: a lapsed member may have used more than the free allowance. */
export function remaining(allowance: number, used: number): number {
  return Math.max(0, allowance - used);
}

export const CLIP = {
  minSec: 1,
  knockMaxSec: 10,
  /** Recorders overshoot, so this much extra is trimmed, not refused. */
  overshootSec: 1,
  maxBytes: 100 * 1024 * 1024,
  /** A screening score from here up waits for a moderator. */
  reviewScore: 0.7,
} as const;

export const KNOCK_LIFE_MS = DAY_MS;

export const ROOM = {
  capacity: { sparkTime: 6, party: 8 },
  holdMs: 60 * SECOND_MS,
  reconnectMs: 30 * SECOND_MS,
  sparkTimeMs: 60 * MINUTE_MS,
} as const;

export const PARTY_HOURS = { opens: 20, closes: 23 } as const;

export const REPORT_REASONS = [
  'harassment',
  'nudity',
  'minor',
  'spam',
  'other',
] as const;

export const PLANS = ['weekly', 'monthly', 'quarterly'] as const;
