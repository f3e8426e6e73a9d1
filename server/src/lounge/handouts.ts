import { DAY_MS } from '@lvm/core';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { only } from '../platform/database';
import { scopeOf, type Platform } from '../platform/platform';
import { prepared } from '../platform/prepared';
import { prune } from '../platform/prune';
import { countedViews, handouts, likes } from '../schema';
import {
  DAY,
  finder,
  NOW,
  TEAM_UNSEEN,
  VIEWER,
  type Candidate,
  type Visit,
} from './candidates';

/** A Like or a report may name a clip for a week. */
const KEPT_MS = 8 * DAY_MS;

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

const AS_HANDED_OUT = sql`author.live_clip_id = source.clip_id and ${TEAM_UNSEEN}`;

/** Clips handed out and not viewed that may still be shown, in their order. */
export const stillOnOffer = finder({
  source: sql`select author_id, clip_id, admirer from ${handouts}
    where viewer_id = ${VIEWER} and viewed_at is null and not unplayable
    order by position, handed_at desc`,
  also: AS_HANDED_OUT,
  admirer: sql`source.admirer`,
});

/** Today's clips that would not play some minutes ago, when the fault may have been the link's or the store's. */
export const worthAnotherTry = finder({
  source: sql`select author_id, clip_id from ${handouts}
    where viewer_id = ${VIEWER} and day = ${DAY} and viewed_at is null
      and unplayable and handed_at <= ${NOW} - interval '5 minutes'`,
  also: AS_HANDED_OUT,
});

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

const ledger = prepared(db => {
  const unviewed = isNull(handouts.viewedAt);
  const liked = sql`exists (select from ${likes} as l where l.from_user_id = ${VIEWER}
    and l.to_user_id = handouts.author_id and l.from_team_id is null offset 0)`;
  return db
    .select({
      handed: sql<number>`count(*)::int`,
      admirers: sql<number>`(count(*) filter (where ${handouts.admirer}))::int`,
      unviewedIds: sql<
        string[]
      >`coalesce(array_agg(${handouts.clipId}::text) filter (where ${unviewed}), '{}')`,
      liked: sql<number>`(count(*) filter (where ${unviewed} and ${liked}))::int`,
    })
    .from(handouts)
    .where(and(eq(handouts.viewerId, VIEWER), eq(handouts.day, DAY)));
});

export async function todaysLedger(visit: Visit): Promise<Ledger> {
  return only(await ledger(visit.db).execute({ ...visit }));
}

const pageHanded = prepared(db =>
  db
    .insert(handouts)
    // Every column, in the table's order.
    .select(
      sql`select ${VIEWER}, "clipId", "authorId", "teamId", "partnerId", ${DAY},
          ${NOW}, ordinality - 1, null, false, admirer
        from rows from (json_to_recordset(${sql.placeholder('page')}::text::json) as (
          "clipId" uuid, "authorId" uuid, "teamId" uuid, "partnerId" uuid, admirer boolean
        )) with ordinality`
    )
    .onConflictDoUpdate({
      target: [handouts.viewerId, handouts.clipId],
      set: {
        teamId: sql`excluded.team_id`,
        partnerId: sql`excluded.partner_id`,
        day: sql`excluded.day`,
        handedAt: sql`excluded.handed_at`,
        position: sql`excluded.position`,
        viewedAt: null,
        unplayable: false,
        admirer: sql`excluded.admirer
          or (${handouts.admirer} and ${handouts.day} = excluded.day)`,
      },
    })
);

export async function handOut(visit: Visit, page: Candidate[]): Promise<void> {
  await pageHanded(visit.db).execute({ ...visit, page: JSON.stringify(page) });
}

export async function pruneHandouts(platform: Platform): Promise<void> {
  const { db, now } = scopeOf(platform);
  const cutoff = new Date(now.getTime() - KEPT_MS);
  await prune(db, handouts.handedAt, cutoff);
  await prune(db, countedViews.countedAt, cutoff);
}
