import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays, setHours, startOfDay } from 'date-fns';
import { HOUR_MS, MINUTE_MS, PARTY_HOURS } from './limits';

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}

/** The `YYYY-MM-DD` on a wall calendar in `zone`. */
export function localDate(at: Date, zone: string): string {
  const wall = at.getTime() + tzOffset(zone, at) * MINUTE_MS;
  return new Date(wall).toISOString().slice(0, 10);
}

const QUARTER_MS = 15 * MINUTE_MS;
const QUARTERS_IN_LONGEST_DAY = 27 * 4;

/**
 * The first instant after `at` with a later local date. It is searched for,
 * not built from "00:00", which some zones skip and others repeat.
 */
export function nextMidnight(at: Date, zone: string): Date {
  const today = localDate(at, zone);
  let before = Math.floor(at.getTime() / QUARTER_MS);
  let after = before + QUARTERS_IN_LONGEST_DAY;
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (localDate(new Date(middle * QUARTER_MS), zone) > today) after = middle;
    else before = middle;
  }
  return new Date(after * QUARTER_MS);
}

export interface Calendar {
  timezone: string;
  /** The end of the day that was running when the zone last changed. */
  heldDayEnd: Date | null;
}

const SHORTEST_DAY_AFTER_MOVE_MS = 20 * HOUR_MS;
const LONGEST_DAY_MS = 48 * HOUR_MS;

/** When the member's running day ends. It also identifies that day. */
export function dayEnd({ timezone, heldDayEnd }: Calendar, now: Date): Date {
  const held = heldDayEnd?.getTime();
  // A held day further off than any day lasts means the clock was set back.
  if (held === undefined || held - now.getTime() > LONGEST_DAY_MS) {
    return nextMidnight(now, timezone);
  }
  if (now.getTime() < held) return new Date(held);
  const earliest = held + SHORTEST_DAY_AFTER_MOVE_MS - 1;
  return nextMidnight(new Date(Math.max(now.getTime(), earliest)), timezone);
}

/** A move keeps the running day's end, so travel never gives an extra reset. */
export function moveToZone(from: Calendar, zone: string, now: Date): Calendar {
  return zone === from.timezone
    ? { timezone: zone, heldDayEnd: from.heldDayEnd }
    : { timezone: zone, heldDayEnd: dayEnd(from, now) };
}

export interface PartyWindow {
  open: boolean;
  opensAt: Date;
  closesAt: Date;
}

/** The Party Time that is running in `zone`, or else the next one. */
export function partyWindow(now: Date, zone: string): PartyWindow {
  const local = new TZDate(now, zone);
  const over = local.getHours() >= PARTY_HOURS.closes;
  const day = startOfDay(addDays(setHours(local, 12), over ? 1 : 0));
  const opensAt = new Date(setHours(day, PARTY_HOURS.opens).getTime());
  const closesAt = new Date(setHours(day, PARTY_HOURS.closes).getTime());
  return { open: now >= opensAt, opensAt, closesAt };
}
