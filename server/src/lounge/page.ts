import { tierOf, type LoungePage, type LoungeQuery } from '@lvm/core';
import { dayEnd } from '@lvm/core/days';
import type { Tx } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { limitsOf } from '../profiles/usage';
import type { Member } from '../schema';
import { admirersTurns, waitingAdmirers } from './admirers';
import { beforeSamples } from './beforeSamples';
import type { Candidate, Visit } from './candidates';
import {
  handOut,
  markUnplayable,
  stillOnOffer,
  todaysLedger,
  worthAnotherTry,
  type Ledger,
} from './handouts';
import { Lineup } from './lineup';
import { drawLots, ticketsIssued } from './lottery';
import { toMoments } from './moments';
import { linkOwner } from './shareLink';

/** How many clips a day, beyond the allowance, stand in for unusable ones. */
const REPLACEMENTS = 10;

/** What a page starts from. */
interface Stock {
  ledger: Ledger;
  held: Candidate[];
  shared: Candidate[];
  tickets: number;
}

/** Authors not handed out yet today, one for each of `turns`: true asks for an admirer. */
async function newAuthors(
  visit: Visit,
  lineup: Lineup,
  tickets: number,
  turns: boolean[]
): Promise<Candidate[]> {
  const places = turns.filter(Boolean).length;
  // Lots are drawn for every turn, so as not to wait and see how many admirers there are.
  const [waiting, drawn] = await Promise.all([
    waitingAdmirers(visit, places),
    drawLots(visit, lineup.copy(), tickets, turns.length),
  ]);
  const admirers = lineup.admit(waiting, places);
  const others = lineup.admit(drawn);
  return turns.flatMap(
    turn =>
      (turn ? admirers.shift() : undefined) ??
      others.shift() ??
      admirers.shift() ??
      []
  );
}

/**
 * The shared clip, then those handed out before and not viewed, then new ones.
 * `perDay` caps the clips handed out, so withholding views gains a client nothing.
 */
async function choose(
  visit: Visit,
  { ledger, held, shared, tickets }: Stock,
  size: number,
  perDay: number
): Promise<{ page: Candidate[]; sharedFirst: boolean }> {
  const paidFor = (one: Candidate): boolean =>
    ledger.unviewedIds.includes(one.clipId);
  const onOffer = new Lineup().admit(held);
  const unusable =
    ledger.unviewedIds.length - ledger.liked - onOffer.filter(paidFor).length;
  const allowed = perDay + Math.min(unusable, REPLACEMENTS);

  const lineup = new Lineup();
  const page: Candidate[] = [];
  let { handed, admirers } = ledger;
  const offer = (candidates: Candidate[], cap: number): void => {
    for (const one of candidates) {
      const free = paidFor(one);
      if (page.length === size || (!free && handed >= cap)) continue;
      if (lineup.admit([one]).length === 0) continue;
      page.push(one);
      if (free) continue;
      handed += 1;
      if (one.admirer) admirers += 1;
    }
  };

  // A shared clip may push out one that was fetched ahead.
  offer(shared, perDay + REPLACEMENTS);
  const sharedFirst = page.length > 0;
  offer(await beforeSamples(visit, onOffer), allowed);
  offer(onOffer, allowed);
  const room = Math.max(0, Math.min(size - page.length, allowed - handed));
  const turns = admirersTurns(visit, { handed, admirers }, room);
  page.push(...(await newAuthors(visit, lineup, tickets, turns)));
  if (page.length === 0) offer(await worthAnotherTry(visit), allowed);
  return { page, sharedFirst };
}

/** Hands the locked viewer their next moments. */
export async function servePage(
  tx: Tx,
  viewer: Member,
  query: LoungeQuery,
  random: () => number = Math.random
): Promise<LoungePage> {
  const day = dayEnd(viewer, tx.now);
  const visit: Visit = { ...tx, viewerId: viewer.id, day, random };
  await markUnplayable(visit, query.unplayable);
  // Statements that are sent together share one round trip.
  const [limits, ledger, held, shared, tickets] = await Promise.all([
    limitsOf(tx, viewer),
    todaysLedger(visit),
    stillOnOffer(visit),
    linkOwner(visit, query.share),
    ticketsIssued(visit),
  ]);
  if (limits.viewsLeft === 0) {
    throw new Refusal('LOUNGE_LIMIT', "You have seen today's clips.", day);
  }
  const { page, sharedFirst } = await choose(
    visit,
    { ledger, held, shared, tickets },
    Math.min(query.limit, limits.viewsLeft ?? Infinity),
    tierOf(viewer.plusUntil, tx.now).viewsPerDay ?? Infinity
  );
  const [moments] = await Promise.all([
    toMoments(visit, page),
    handOut(visit, page),
  ]);
  return {
    moments,
    limits,
    shared: query.share === undefined ? undefined : sharedFirst,
  };
}
