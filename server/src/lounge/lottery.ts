import { FREE, PLUS, tierOf } from '@lvm/core';
import { eq, max, sql } from 'drizzle-orm';
import { only } from '../platform/database';
import type { Tx } from '../platform/platform';
import { prepared } from '../platform/prepared';
import { loungeTickets, type ClipRow } from '../schema';
import { finder, NEW_TODAY, type Candidate, type Visit } from './candidates';
import type { Lineup } from './lineup';

/** How many tickets each round may look up, before a run of them is read. */
const PROBES = [64, 128, 512];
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

const lastTicket = prepared(db =>
  db.select({ number: max(loungeTickets.number) }).from(loungeTickets)
);

export async function ticketsIssued({ db }: Visit): Promise<number> {
  return only(await lastTicket(db).execute()).number ?? 0;
}

/** The holders of `numbers`; of a negative number, only one who has Plus. */
const findHolders = finder({
  source: sql`select owner_id as author_id, drawn < 0 as plus_only
    from unnest(${sql.placeholder('numbers')}::int[]) as drawn, lateral (
      select owner_id from ${loungeTickets} where number = abs(drawn) offset 0) as ticket`,
  also: sql`(not source.plus_only or author.plus_until > visit.now) and ${NEW_TODAY}`,
});

/** Tickets at random, until `wanted` are found; a free owner's counts two times in three. */
function probe(
  visit: Visit,
  tickets: number,
  probes: number,
  wanted: number
): Promise<Candidate[]> {
  const numbers = Array.from({ length: probes }, () => {
    const number = 1 + Math.floor(visit.random() * tickets);
    return visit.random() * PLUS.exposure < FREE.exposure ? number : -number;
  });
  return findHolders(visit, { numbers, limit: wanted });
}

/** A run of tickets from a random start: all of them, unless the pool is large. */
async function scan(visit: Visit, tickets: number): Promise<Candidate[]> {
  const start = Math.floor(visit.random() * tickets);
  const numbers = Array.from(
    { length: Math.min(tickets, LONGEST_SCAN) },
    (_, step) => 1 + ((start + step) % tickets)
  );
  return weightedShuffle(visit, await findHolders(visit, { numbers }));
}

/** Draws up to `count` new authors, at a cost that the number of `tickets` does not set. */
export async function drawLots(
  visit: Visit,
  lineup: Lineup,
  tickets: number,
  count: number
): Promise<Candidate[]> {
  const drawn: Candidate[] = [];
  for (const probes of [...(tickets > SMALL_POOL ? PROBES : []), null]) {
    const wanted = count - drawn.length;
    if (wanted === 0) break;
    const found = probes
      ? await probe(visit, tickets, probes, wanted)
      : await scan(visit, tickets);
    drawn.push(...lineup.admit(found, wanted));
  }
  return drawn;
}
