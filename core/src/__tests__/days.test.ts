import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  dayEnd,
  isTimeZone,
  moveToZone,
  nextMidnight,
  partyWindow,
} from '../days';
import { DAY_MS, HOUR_MS } from '../limits';

const ZONES = Intl.supportedValuesOf('timeZone');
const SEEDED = { seed: 20, numRuns: 300 };
const START = Date.parse('2027-01-01T00:00:00Z');
const instant = fc
  .integer({ min: 0, max: 3 * 365 * 24 * 60 })
  .map(m => START + m * 60_000 + 7);
const zone = fc.constantFrom(...ZONES);

const formats = new Map();
/** `YYYY-MM-DD HH:MM` by the runtime's own zone data. */
function wall(time, timeZone) {
  if (!formats.has(timeZone)) {
    const style = { timeZone, dateStyle: 'short', timeStyle: 'short' };
    formats.set(timeZone, new Intl.DateTimeFormat('sv', style));
  }
  return formats.get(timeZone).format(time);
}
const dateAt = (time, timeZone) => wall(time, timeZone).slice(0, 10);

describe('days', () => {
  test('every zone resets exactly once a day across each of its clock changes', () => {
    let changes = 0;
    for (const timezone of ZONES) {
      for (let week = START; week < START + 365 * DAY_MS; week += 7 * DAY_MS) {
        const hourAt = time => wall(time, timezone).slice(11);
        const changing = hourAt(week) !== hourAt(week + 7 * DAY_MS);
        if (changing) changes += 1;
        else if (week > START) continue;
        for (let now = week; now < week + 7 * DAY_MS;) {
          const end = +dayEnd({ timezone, heldDayEnd: null }, new Date(now));
          const today = dateAt(now, timezone);
          const passed = Date.parse(dateAt(end, timezone)) - Date.parse(today);
          expect([timezone, dateAt(end - 1, timezone), passed]).toEqual([
            timezone,
            today,
            DAY_MS,
          ]);
          now = end;
        }
      }
    }
    expect(changes).toBeGreaterThan(200);
  });

  test.each([
    ['Europe/London', '2027-03-28T00:00:00Z', 23],
    ['Europe/London', '2027-10-30T23:00:00Z', 25],
    ['Australia/Lord_Howe', '2027-10-02T13:30:00Z', 23.5],
    ['America/Havana', '2027-03-14T05:00:00Z', 23],
    ['America/Havana', '2027-11-07T04:00:00Z', 25],
  ])('in %s the day from %s lasts %d hours', (name, start, hours) => {
    const length = +nextMidnight(new Date(start), name) - Date.parse(start);
    expect(length / HOUR_MS).toBe(hours);
  });

  test('zone hopping keeps the running day, and no day is under 20 hours', () => {
    const hop = fc.tuple(fc.integer({ min: 0, max: 19 * HOUR_MS }), zone);
    fc.assert(
      fc.property(
        instant,
        zone,
        fc.array(hop, { maxLength: 30 }),
        (start, timezone, hops) => {
          let calendar = { timezone, heldDayEnd: null };
          let now = start;
          let end = +dayEnd(calendar, new Date(now));
          for (const [wait, next] of hops) {
            now += wait;
            const running = +dayEnd(calendar, new Date(now));
            if (now < end) expect(running).toBe(end);
            else {
              expect(running - end).toBeGreaterThanOrEqual(20 * HOUR_MS);
              expect(running - end).toBeLessThan(45 * HOUR_MS);
              expect(dateAt(running, calendar.timezone)).not.toBe(
                dateAt(running - 1, calendar.timezone)
              );
            }
            calendar = moveToZone(calendar, next, new Date(now));
            end = running;
            expect(+dayEnd(calendar, new Date(now))).toBe(end);
          }
        }
      ),
      SEEDED
    );
  });

  test('a clock set far back gets an ordinary day', () => {
    const home = { timezone: 'UTC', heldDayEnd: null };
    const moved = moveToZone(home, 'Asia/Tokyo', new Date('2030-01-01T12:00Z'));
    expect(dayEnd(moved, new Date('2027-01-01T12:00Z'))).toEqual(
      new Date('2027-01-01T15:00Z')
    );
  });

  test('Party Time is 20:00 up to 23:00 on the wall clock', () => {
    fc.assert(
      fc.property(instant, zone, (now, name) => {
        const { open, opensAt, closesAt } = partyWindow(new Date(now), name);
        const hour = Number(wall(now, name).slice(11, 13));
        expect(open).toBe(hour >= 20 && hour < 23);
        expect(wall(opensAt, name).slice(11)).toBe('20:00');
        expect(closesAt - opensAt).toBe(3 * HOUR_MS);
        expect(closesAt - now).toBeGreaterThan(0);
        expect(closesAt - now).toBeLessThanOrEqual(25 * HOUR_MS);
      }),
      SEEDED
    );
  });

  test('only IANA names are zones', () => {
    expect(['UTC', 'Asia/Kolkata', 'Etc/GMT+5'].every(isTimeZone)).toBe(true);
    expect(['', 'Mars/Olympus', '+05:00'].some(isTimeZone)).toBe(false);
  });
});
