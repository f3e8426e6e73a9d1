import {
  tierOf,
  type LoungePage,
  type LoungeQuery,
  type Moment,
} from '@lvm/core';
import { inArray } from 'drizzle-orm';
import { clipAddresses } from '../platform/mediaAddress';
import type { Tx } from '../platform/platform';
import { found, Refusal } from '../platform/refusal';
import { readPeople } from '../profiles/people';
import { limitsOf } from '../profiles/usage';
import { clips, type Member } from '../schema';
import { admirersTurns, waitingAdmirers } from './admirers';
import { beforeSamples } from './beforeSamples';
import { candidatesAmong, type Candidate, type Visit } from './candidates';
import {
  handOut,
  markUnplayable,
  stillOnOffer,
  todaysLedger,
} from './handouts';
import { Lineup } from './lineup';
import { drawLots } from './lottery';
import { shareLinkOwner } from './shareLink';

/** How many clips a day, beyond the allowance, stand in for unusable ones. */
const REPLACEMENTS = 10;

/** Authors not handed out yet today, one for each of `turns`: true asks for an admirer. */
async function newAuthors(
  visit: Visit,
  lineup: Lineup,
  turns: boolean[]
): Promise<Candidate[]> {
  const places = turns.filter(Boolean).length;
  const admirers = places
    ? lineup.admit(await waitingAdmirers(visit), places)
    : [];
  const others = await drawLots(visit, lineup, turns.length - admirers.length);
  return turns.flatMap(
    turn =>
      (turn ? admirers.shift() : undefined) ??
      others.shift() ??
      admirers.shift() ??
      []
  );
}

interface Chosen {
  page: Candidate[];
  shared: boolean;
}

/**
 * The shared clip, then those handed out before and not viewed, then new ones.
 * `perDay` caps the clips handed out, so withholding views gains a client nothing.
 */
async function choose(
  visit: Visit,
  size: number,
  perDay: number,
  share: string | undefined
): Promise<Chosen> {
  const ledger = await todaysLedger(visit);
  const paidFor = (one: Candidate): boolean =>
    ledger.unviewedIds.includes(one.clipId);
  const onOffer = new Lineup().admit(await stillOnOffer(visit));
  const unusable =
    ledger.unviewedIds.length - ledger.liked - onOffer.filter(paidFor).length;
  const allowed = perDay + Math.min(unusable, REPLACEMENTS);

  const lineup = new Lineup();
  const page: Candidate[] = [];
  let { handed } = ledger;
  const offer = (candidates: Candidate[], cap: number): void => {
    for (const one of candidates) {
      const cost = paidFor(one) ? 0 : 1;
      if (page.length === size || (cost && handed >= cap)) continue;
      const admitted = lineup.admit([one]);
      page.push(...admitted);
      handed += cost * admitted.length;
    }
  };

  const owner = share ? await shareLinkOwner(visit, share) : [];
  // A shared clip may push out one that was fetched ahead.
  offer(await candidatesAmong(visit, owner), perDay + REPLACEMENTS);
  const shared = page.length > 0;
  offer(await beforeSamples(visit, onOffer), allowed);
  offer(onOffer, allowed);
  const room = Math.max(0, Math.min(size - page.length, allowed - handed));
  const turns = admirersTurns(visit, { ...ledger, handed }, room);
  page.push(...(await newAuthors(visit, lineup, turns)));
  return { page, shared };
}

async function toMoments(visit: Visit, page: Candidate[]): Promise<Moment[]> {
  if (page.length === 0) return [];
  const person = await readPeople(
    visit,
    visit.viewerId,
    page.flatMap(one => [one.authorId, one.partnerId ?? one.authorId])
  );
  const rows = await visit.db
    .select({ id: clips.id, durationSec: clips.durationSec })
    .from(clips)
    .where(
      inArray(
        clips.id,
        page.map(one => one.clipId)
      )
    );
  const durations = new Map(rows.map(row => [row.id, row.durationSec]));
  return page
    .filter(one => durations.has(one.clipId))
    .map(({ clipId, authorId, teamId, partnerId }) => ({
      clipId,
      ...clipAddresses(visit, visit.viewerId, clipId),
      durationSec: found(durations.get(clipId)),
      author: person(authorId),
      team:
        teamId && partnerId
          ? { id: teamId, partner: person(partnerId) }
          : undefined,
    }));
}

/** Hands the locked viewer their next moments. */
export async function servePage(
  tx: Tx,
  viewer: Member,
  query: LoungeQuery,
  random: () => number = Math.random
): Promise<LoungePage> {
  const limits = await limitsOf(tx, viewer);
  const day = new Date(limits.resetsAt);
  if (limits.viewsLeft === 0) {
    throw new Refusal('LOUNGE_LIMIT', "You have seen today's clips.", day);
  }
  const visit: Visit = { ...tx, viewerId: viewer.id, day, random };
  await markUnplayable(visit, query.unplayable);
  const { page, shared } = await choose(
    visit,
    Math.min(query.limit, limits.viewsLeft ?? Infinity),
    tierOf(viewer.plusUntil, tx.now).viewsPerDay ?? Infinity,
    query.share
  );
  await handOut(visit, page);
  return {
    moments: await toMoments(visit, page),
    limits,
    shared: query.share === undefined ? undefined : shared,
  };
}
