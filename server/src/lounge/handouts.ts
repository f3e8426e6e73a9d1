import { DAY_MS } from '@lvm/core';
import { and, desc, eq, inArray, isNull, not, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { only } from '../platform/database';
import { scopeOf, type Platform } from '../platform/platform';
import { countedViews, handouts, likes } from '../schema';
import {
  candidatesAmong,
  teamUnseen,
  type Candidate,
  type Visit,
} from './candidates';

/** A Like or a report may name a clip for a week. */
const KEPT_MS = 8 * DAY_MS;
const PRUNED_AT_ONCE = 10_000;

export async function markUnplayable(
  { db, viewerId }: Visit,
  clipIds: string[]
): Promise<void> {
  if (clipIds.length === 0) return;
  await db
    .update(handouts)
    .set({ unplayable: true })
    .where(
      and(
        eq(handouts.viewerId, viewerId),
        inArray(handouts.clipId, clipIds),
        isNull(handouts.viewedAt)
      )
    );
}

/** Clips handed out and not viewed that may still be shown, in their order. */
export async function stillOnOffer(visit: Visit): Promise<Candidate[]> {
  const rows = await visit.db
    .select({ authorId: handouts.authorId, clipId: handouts.clipId })
    .from(handouts)
    .where(
      and(
        eq(handouts.viewerId, visit.viewerId),
        isNull(handouts.viewedAt),
        not(handouts.unplayable)
      )
    )
    .orderBy(handouts.position, desc(handouts.handedAt));
  const clipIds = new Set(rows.map(row => row.clipId));
  const authorIds = [...new Set(rows.map(row => row.authorId))];
  const showable = await candidatesAmong(visit, authorIds, teamUnseen(visit));
  return showable.filter(candidate => clipIds.has(candidate.clipId));
}

export interface Ledger {
  /** How many clips were handed out today. */
  handed: number;
  /** How many of those went to someone who had Liked the viewer. */
  admirers: number;
  /** Which of them are not viewed yet. */
  unviewedIds: string[];
  /** How many of the unviewed the viewer has Liked, and so has used all the same. */
  liked: number;
}

export async function todaysLedger(visit: Visit): Promise<Ledger> {
  const unviewed = isNull(handouts.viewedAt);
  const rows = await visit.db
    .select({
      handed: sql<number>`count(*)::int`,
      admirers: sql<number>`(count(*) filter (where ${handouts.admirer}))::int`,
      unviewedIds: sql<
        string[]
      >`coalesce(array_agg(${handouts.clipId}::text) filter (where ${unviewed}), '{}')`,
      liked: sql<number>`(count(*) filter (where ${unviewed} and exists (
        select from ${likes} as l where l.from_user_id = ${visit.viewerId}
          and l.to_user_id = handouts.author_id and l.from_team_id is null)))::int`,
    })
    .from(handouts)
    .where(
      and(eq(handouts.viewerId, visit.viewerId), eq(handouts.day, visit.day))
    );
  return only(rows);
}

export async function handOut(visit: Visit, page: Candidate[]): Promise<void> {
  if (page.length === 0) return;
  const { viewerId, day, now: handedAt } = visit;
  const fresh = { day, handedAt, viewedAt: null, unplayable: false };
  await visit.db
    .insert(handouts)
    .values(
      page.map(
        ({ clipId, authorId, teamId, partnerId, admirer }, position) => ({
          ...fresh,
          viewerId,
          clipId,
          authorId,
          teamId,
          partnerId,
          admirer,
          position,
        })
      )
    )
    .onConflictDoUpdate({
      target: [handouts.viewerId, handouts.clipId],
      set: {
        ...fresh,
        teamId: sql`excluded.team_id`,
        partnerId: sql`excluded.partner_id`,
        position: sql`excluded.position`,
        admirer: sql`${handouts.admirer} or excluded.admirer`,
      },
    });
}

export async function pruneHandouts(platform: Platform): Promise<void> {
  const { db, now } = scopeOf(platform);
  const cutoff = new Date(now.getTime() - KEPT_MS).toISOString();
  const prune = (table: PgTable, since: PgColumn): Promise<unknown> =>
    db.execute(sql`delete from ${table} where ctid = any(array(
      select ctid from ${table} where ${since} < ${cutoff}
      limit ${PRUNED_AT_ONCE} for update skip locked))`);
  await prune(handouts, handouts.handedAt);
  await prune(countedViews, countedViews.countedAt);
}
