import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@lvm/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buyPlus, codeOf } from '../../../testing/client';
import { knockDraft, sendKnock } from '../../../testing/knocks';
import { hasPostgres } from '../../../testing/postgres';
import { makeSpark } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';

const server = serverForSuite({ postgres: hasPostgres });
const QUARTER_MS = 15 * MINUTE_MS;
const ZONES = [
  'UTC',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const calendars = Object.fromEntries(
  ZONES.map(timeZone => [timeZone, new Intl.DateTimeFormat('sv', { timeZone })])
);

/** The first instant from `earliest` on at which the date moves on. */
function midnightFrom(earliest, zone) {
  const date = at => calendars[zone].format(at);
  let at = Math.ceil(earliest / QUARTER_MS) * QUARTER_MS;
  while (date(at) <= date(at - 1)) at += QUARTER_MS;
  return at;
}

/** One member's quota, straight from the rules and sharing no code with the server. */
class Reference {
  used = new Map();
  plusUntil = 0;
  moved = false;

  constructor(
    public zone,
    public now
  ) {
    this.dayEnd = midnightFrom(now, zone);
  }

  passTo(now) {
    this.now = now;
    while (this.dayEnd <= now) {
      const gap = this.moved ? 20 * HOUR_MS : 1;
      this.dayEnd = midnightFrom(this.dayEnd + gap, this.zone);
      this.moved = false;
      this.used.clear();
    }
  }

  moveTo(zone) {
    this.moved ||= zone !== this.zone;
    this.zone = zone;
  }

  left(sparkId) {
    const quota = this.plusUntil > this.now ? 5 : 1;
    return Math.max(0, quota - (this.used.get(sparkId) ?? 0));
  }

  spend(sparkId) {
    this.used.set(sparkId, (this.used.get(sparkId) ?? 0) + 1);
  }
}

/** Member 0 is in two Sparks; each entry is a sender, a recipient and their Spark. */
const LANES = [
  [0, 1, 0],
  [0, 2, 1],
  [1, 0, 0],
];

const moves = {
  async send(world, { pick, count }) {
    const [from, to, spark] = LANES[pick % LANES.length];
    const { member, reference } = world.people[from];
    const sparkId = world.sparkIds[spark];
    for (let turn = 0; turn < count; turn += 1) {
      const draft = await knockDraft(server, member);
      const send = () => codeOf(sendKnock(server, member, sparkId, draft));
      const allowed = reference.left(sparkId) > 0;
      expect(await send()).toBe(allowed ? 'OK' : 'KNOCK_LIMIT');
      if (!allowed) return void (world.seen.refused += 1);
      reference.spend(sparkId);
      world.sent.push({ id: draft.id, to, send, at: world.now, open: true });
    }
  },
  async repeat({ sent }, { pick }) {
    if (sent.length) expect(await sent[pick % sent.length].send()).toBe('OK');
  },
  async answer({ sent, people, now }, { pick, count }) {
    const knock = sent.filter(k => k.open).at(-1 - (pick % 3));
    if (!knock) return;
    const path = `/v1/knocks/${knock.id}/${count % 2 ? 'accept' : 'decline'}`;
    expect(await codeOf(people[knock.to].member.post(path))).toBe(
      now < knock.at + DAY_MS ? 'OK' : 'KNOCK_CLOSED'
    );
    knock.open = false;
  },
  async buy({ people }, { pick }) {
    const { member, reference } = people[pick % 2];
    await buyPlus(member, 'weekly');
    reference.plusUntil = Date.parse((await member.get('/v1/me')).plusUntil);
  },
  async travel({ people }, { pick, zone }) {
    const { member, reference } = people[pick % 2];
    await member.patch('/v1/me', { timezone: zone });
    reference.moveTo(zone);
  },
  // The server's clock runs on, so the odd seconds keep every step clear of a deadline.
  async wait(world, { quarters }) {
    world.now += quarters * QUARTER_MS + 20 * SECOND_MS;
    await server.setClock(world.now);
    for (const { reference } of world.people) reference.passTo(world.now);
  },
  /** Spends Plus's quota in its last quarter of an hour, and lets it run out. */
  async lapse(world, step) {
    const plusLeft = world.people[0].reference.plusUntil - world.now;
    if (plusLeft <= 0) return;
    await moves.wait(world, { quarters: Math.floor(plusLeft / QUARTER_MS) });
    await moves.send(world, { pick: 0, count: step.count });
    await moves.wait(world, { quarters: 1 });
    world.seen.lapsed += 1;
  },
};

const aStep = fc.record({
  move: fc.constantFrom('send', 'send', 'wait', ...Object.keys(moves)),
  pick: fc.nat(11),
  count: fc.integer({ min: 1, max: 6 }),
  zone: fc.constantFrom(...ZONES),
  quarters: fc.integer({ min: 1, max: 110 }),
});

// Each falls a day or two before a change of clocks in one of the zones.
const aStart = fc.constantFrom('2027-03-13', '2027-04-02', '2027-09-04');

async function play(seen, start, zone, steps) {
  const now = Date.parse(`${start}T09:00:30Z`);
  await server.setClock(now);
  const members = await server.members(3, { timezone: zone });
  const sparkIds = [
    await makeSpark(server, members[0], members[1]),
    await makeSpark(server, members[0], members[2]),
  ];
  const people = members.map(member => ({
    member,
    reference: new Reference(zone, now),
  }));
  const world = { people, sparkIds, now, sent: [], seen };
  for (const step of steps) {
    await moves[step.move](world, step);
    for (const { member, reference } of people.slice(0, 2)) {
      const { sparks } = await member.get('/v1/sparks');
      expect(sparks.map(spark => spark.knocksLeft)).toEqual(
        sparks.map(spark => reference.left(spark.id))
      );
    }
  }
}

test('the quota never differs from a simple reference', async () => {
  const seen = { refused: 0, lapsed: 0 };
  await fc.assert(
    fc.asyncProperty(
      aStart,
      fc.constantFrom(...ZONES),
      fc.array(aStep, { minLength: 22, maxLength: 22 }),
      (start, zone, steps) => play(seen, start, zone, steps)
    ),
    { seed: 20270106, numRuns: 12, endOnFailure: true }
  );
  expect(seen.refused).toBeGreaterThan(20);
  expect(seen.lapsed).toBeGreaterThan(2);
}, 120_000);
