import { and, eq, sql } from 'drizzle-orm';
import { sign } from '../platform/digest';
import type { Tx } from '../platform/platform';
import { among, prepared } from '../platform/prepared';
import { likes, shownLikes } from '../schema';
import {
  finder,
  NEW_TODAY,
  noRow,
  notLiked,
  VIEWER,
  type Candidate,
  type Visit,
} from './candidates';
import { weightedShuffle } from './lottery';

const ONE_IN = 5;
/** Bounds the work for a member whom thousands have Liked. */
const LIKES_READ = 1000;
const WEIGHED_PER_PLACE = 10;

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
  let places: [number, number] | undefined;
  return Array.from({ length: count }, (_, step) => {
    const nth = soFar.handed + step;
    const run = Math.floor(nth / ONE_IN);
    const place = nth % ONE_IN;
    if (!places || place === 0) places = placesIn(visit, run);
    const [usual, spare] = places;
    const due = run + (place >= usual ? 1 : 0);
    const turn = (place === usual || place === spare) && given < due;
    if (turn) given += 1;
    return turn;
  });
}

// Likes that answer the viewer's own pile up unshown, so they are sifted out first.
const findAdmirers = finder({
  source: sql`select from_user_id as author_id from (
      select id, from_user_id from ${likes} where to_user_id = ${VIEWER}
      order by created_at desc limit ${LIKES_READ}) as newest
    where ${noRow(sql`${shownLikes} as s where s.like_id = newest.id`)}
      and ${notLiked(VIEWER, sql`newest.from_user_id`)}`,
  also: NEW_TODAY,
  admirer: sql`true`,
});

/** Those who Liked the viewer and have not been shown since, in drawing order. */
export async function waitingAdmirers(
  visit: Visit,
  places: number
): Promise<Candidate[]> {
  if (places === 0) return [];
  const limit = WEIGHED_PER_PLACE * places;
  return weightedShuffle(visit, await findAdmirers(visit, { limit }));
}

const likesShown = prepared(db =>
  db
    .insert(shownLikes)
    .select(
      db
        .select({ likeId: likes.id })
        .from(likes)
        .where(
          and(eq(likes.toUserId, VIEWER), among(likes.fromUserId, 'shownIds'))
        )
        // A Like that is being withdrawn is left out, not a broken reference.
        .for('key share')
    )
    .onConflictDoNothing()
);

/** The viewer has now seen these members: their Likes have had their chance. */
export async function markLikesShown(
  tx: Tx,
  viewerId: string,
  shownIds: string[]
): Promise<void> {
  await likesShown(tx.db).execute({ viewerId, shownIds });
}
