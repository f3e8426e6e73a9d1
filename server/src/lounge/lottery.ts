import { PLUS, tierOf } from '@lvm/core';
import { eq, max, sql } from 'drizzle-orm';
import type { Tx } from '../platform/platform';
import { loungeTickets, type ClipRow } from '../schema';
import {
  candidatesAmong,
  newToday,
  type Candidate,
  type Visit,
} from './candidates';
import type { Lineup } from './lineup';

const FEWEST_PROBES = 32;
const WIDE_PROBES = 512;
/** A pool this small is read whole straight away. */
const SMALL_POOL = 256;
/** The most owners that one page ever reads, whatever the size of the pool. */
const LONGEST_SCAN = 4096;

export async function issueTicket(tx: Tx, clip: ClipRow): Promise<void> {
  const { kind, ownerId } = clip;
  if (kind !== 'lounge') return;
  // Asked first, because an insert that conflicts still uses up a number.
  if (await tx.db.$count(loungeTickets, eq(loungeTickets.ownerId, ownerId))) {
    return;
  }
  await tx.db.insert(loungeTickets).values({ ownerId });
}

function weight(visit: Visit, candidate: Candidate): number {
  return tierOf(candidate.plusUntil, visit.now).exposure;
}

/** The order of drawing one after another, each with a chance in step with its weight. */
export function weightedShuffle(visit: Visit, pool: Candidate[]): Candidate[] {
  return pool
    .map(one => ({ one, key: -Math.log(visit.random()) / weight(visit, one) }))
    .sort((a, b) => a.key - b.key)
    .map(({ one }) => one);
}

async function holders(visit: Visit, numbers: number[]): Promise<Candidate[]> {
  const rows = await visit.db
    .select()
    .from(loungeTickets)
    .where(sql`${loungeTickets.number} = any(${sql.param(numbers)}::int[])`);
  const owners = new Map(rows.map(row => [row.number, row.ownerId]));
  const ids = numbers.flatMap(number => owners.get(number) ?? []);
  return candidatesAmong(visit, ids, newToday(visit));
}

/** Tickets at random; a free owner's is kept two times in three. */
async function probe(
  visit: Visit,
  tickets: number,
  probes: number
): Promise<Candidate[]> {
  const numbers = Array.from(
    { length: probes },
    () => 1 + Math.floor(visit.random() * tickets)
  );
  return (await holders(visit, numbers)).filter(
    candidate => visit.random() * PLUS.exposure < weight(visit, candidate)
  );
}

/** A run of tickets from a random start: all of them, unless the pool is large. */
async function scan(visit: Visit, tickets: number): Promise<Candidate[]> {
  const start = Math.floor(visit.random() * tickets);
  const numbers = Array.from(
    { length: Math.min(tickets, LONGEST_SCAN) },
    (_, step) => 1 + ((start + step) % tickets)
  );
  return weightedShuffle(visit, await holders(visit, numbers));
}

/** Draws up to `count` new authors, at a cost that the number of members does not set. */
export async function drawLots(
  visit: Visit,
  lineup: Lineup,
  count: number
): Promise<Candidate[]> {
  if (count <= 0) return [];
  const [last] = await visit.db
    .select({ number: max(loungeTickets.number) })
    .from(loungeTickets);
  const tickets = last?.number ?? 0;
  const rounds = [
    () => probe(visit, tickets, Math.max(FEWEST_PROBES, 3 * count)),
    () => probe(visit, tickets, WIDE_PROBES),
    () => scan(visit, tickets),
  ];
  const drawn: Candidate[] = [];
  for (const round of tickets > SMALL_POOL ? rounds : rounds.slice(-1)) {
    drawn.push(...lineup.admit(await round(), count - drawn.length));
    if (drawn.length === count) break;
  }
  return drawn;
}
