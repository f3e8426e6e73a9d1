import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { sign } from '../platform/digest';
import type { Tx } from '../platform/platform';
import { visibleTo } from '../profiles/visibility';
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
const LIKES_WEIGHED = 40;

/** Two different places in a run of five, which only the server can tell. */
function placesIn(visit: Visit, run: number): [number, number] {
  const which = `${visit.day.getTime()}:${run}`;
  const secret = sign(visit.platform.key, 'admirer', visit.viewerId, which);
  const lot = Buffer.from(secret, 'base64url').readUInt32BE();
  const step = 1 + (Math.floor(lot / ONE_IN) % (ONE_IN - 1));
  return [lot % ONE_IN, (lot + step) % ONE_IN];
}

/**
 * Which of the next `count` clips go to someone who Liked the viewer: one in
 * each run of five. A second makes up for a run that had none, so clips fetched
 * ahead cost a Like no chances, and the day's share is still at most a fifth.
 */
export function admirersTurns(
  visit: Visit,
  soFar: { handed: number; admirers: number },
  count: number
): boolean[] {
  let given = soFar.admirers;
  return Array.from({ length: count }, (_, step) => {
    const nth = soFar.handed + step;
    const run = Math.floor(nth / ONE_IN);
    const [usual, spare] = placesIn(visit, run);
    const place = nth % ONE_IN;
    const due = run + (place >= usual ? 1 : 0);
    const turn = (place === usual || place === spare) && given < due;
    if (turn) given += 1;
    return turn;
  });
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
            and back.to_user_id = newest.from_user_id)
        and ${visibleTo(visit.viewerId, sql`newest.from_user_id`, visit.now)}) is true`
    )
    .limit(LIKES_WEIGHED);
  const ids = waiting.map(like => like.authorId);
  const showable = await candidatesAmong(visit, ids, newToday(visit));
  return weightedShuffle(visit, showable).map(one => ({
    ...one,
    admirer: true,
  }));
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
