import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { sign } from '../platform/digest';
import type { Tx } from '../platform/platform';
import { likes, shownLikes } from '../schema';
import {
  candidatesAmong,
  newToday,
  type Candidate,
  type Visit,
} from './candidates';
import { weightedShuffle } from './lottery';

const ONE_IN = 5;
/** Bounds the work for a member whom thousands have Liked. */
const LIKES_READ = 1000;
const LIKES_WEIGHED = 100;

/**
 * Whether the viewer's `nth` clip of the day goes to someone who Liked them.
 * One in each run of five does, at a place that only the server can tell.
 */
export function isAdmirersTurn(visit: Visit, nth: number): boolean {
  const run = `${visit.day.getTime()}:${Math.floor(nth / ONE_IN)}`;
  const secret = sign(visit.platform.key, 'admirer', visit.viewerId, run);
  return (
    Buffer.from(secret, 'base64url').readUInt32BE() % ONE_IN === nth % ONE_IN
  );
}

/** Those who Liked the viewer and have not been shown since, in drawing order. */
export async function waitingAdmirers(visit: Visit): Promise<Candidate[]> {
  const newest = visit.db
    .select({ id: likes.id, authorId: likes.fromUserId })
    .from(likes)
    .where(eq(likes.toUserId, visit.viewerId))
    .orderBy(desc(likes.createdAt))
    .limit(LIKES_READ)
    .as('newest');
  const waiting = await visit.db
    .select({ authorId: newest.authorId })
    .from(newest)
    .where(
      sql`(not exists (select from ${shownLikes} as s where s.like_id = newest.id)
        and not exists (select from ${likes} as back
          where back.from_user_id = ${visit.viewerId}
            and back.to_user_id = newest.from_user_id)) is true`
    )
    .limit(LIKES_WEIGHED);
  const ids = waiting.map(like => like.authorId);
  return weightedShuffle(
    visit,
    await candidatesAmong(visit, ids, newToday(visit))
  );
}

/** The viewer has now seen these members: their Likes have had their chance. */
export async function markLikesShown(
  tx: Tx,
  viewerId: string,
  shownIds: string[]
): Promise<void> {
  await tx.db
    .insert(shownLikes)
    .select(
      tx.db
        .select({ likeId: likes.id })
        .from(likes)
        .where(
          and(eq(likes.toUserId, viewerId), inArray(likes.fromUserId, shownIds))
        )
        // A Like that is being withdrawn is left out, not a broken reference.
        .for('key share')
    )
    .onConflictDoNothing();
}
