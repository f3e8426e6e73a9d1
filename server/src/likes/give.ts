import type { LikeResult } from '@lvm/core';
import { inArray, sql } from 'drizzle-orm';
import { only } from '../platform/database';
import type { Tx } from '../platform/platform';
import { prepared } from '../platform/prepared';
import { found, Refusal } from '../platform/refusal';
import { currentDuo, solo, type Duo } from '../profiles/duo';
import { canLike } from '../profiles/ownClip';
import { limitsOf, spendLike } from '../profiles/usage';
import { likes, sparks, type SparkRow } from '../schema';
import { announceSparks, tellPartner, tellTeams } from './announce';
import { readPairs, type Pair } from './pairs';

/** A Like that the partner made becomes the member's own once they tap it too. */
async function adopt(tx: Tx, callerId: string, pairs: Pair[]): Promise<void> {
  const ids = pairs.flatMap(({ fromId, given }) =>
    fromId === callerId && given?.byPartner ? [given.id] : []
  );
  if (ids.length === 0) return;
  await tx.db
    .update(likes)
    .set({ byPartner: false })
    .where(inArray(likes.id, ids));
}

const NOW = sql.placeholder('now');

const insertLike = prepared(db =>
  db.insert(likes).values({
    fromUserId: sql.placeholder('fromId'),
    toUserId: sql.placeholder('toId'),
    fromTeamId: sql.placeholder('teamId'),
    byPartner: sql.placeholder('byPartner'),
    createdAt: NOW,
  })
);

function addLike(tx: Tx, duo: Duo, { fromId, toId }: Pair): Promise<unknown> {
  const byPartner = fromId !== duo.memberIds[0];
  const like = { fromId, toId, teamId: duo.teamId, byPartner, now: tx.now };
  return insertLike(tx.db).execute(like);
}

const insertSpark = prepared(db =>
  db
    .insert(sparks)
    .values({
      userAId: sql.placeholder('userAId'),
      userBId: sql.placeholder('userBId'),
      status: 'active',
      asTeam: sql.placeholder('asTeam'),
      createdAt: NOW,
      lastActivityAt: NOW,
    })
    .returning()
);

async function addSpark(tx: Tx, duo: Duo, pair: Pair): Promise<SparkRow> {
  const [userAId, userBId] = [pair.fromId, pair.toId].sort();
  const asTeam = Boolean(duo.teamId ?? pair.returned?.fromTeamId);
  const spark = { userAId, userBId, asTeam, now: tx.now };
  return only(await insertSpark(tx.db).execute(spark));
}

/**
 * One tap of Like, from everyone in `duo` to everyone in `toIds`, the clip's
 * author first. All of them are locked, so crossing Likes take turns.
 */
export async function giveLike(
  tx: Tx,
  duo: Duo,
  toIds: string[]
): Promise<LikeResult> {
  const caller = tx.actor(duo.memberIds[0]);
  if (!(await canLike(tx, caller))) {
    throw new Refusal('CLIP_REQUIRED', 'Record your Lounge clip to Like.');
  }
  const pairs = await readPairs(tx, duo.memberIds, toIds);
  const { toId: authorId } = found(
    pairs.find(pair => pair.fromId === caller.id && pair.toId === toIds[0])
  );
  await adopt(tx, caller.id, pairs);
  const added = pairs.filter(pair => !pair.given && !pair.sparkStatus);
  if (added.length === 0) {
    return { sparks: [], limits: await limitsOf(tx, caller) };
  }

  const mutual = added.filter(pair => pair.returned);
  // Sent together: a refusal at the limit undoes the rest.
  const [limits, made, theirs] = await Promise.all([
    spendLike(tx, caller),
    Promise.all(mutual.map(pair => addSpark(tx, duo, pair))),
    // The Team on the clip may have parted since.
    mutual.length > 1 ? currentDuo(tx, authorId) : solo(authorId),
    ...added.map(pair => addLike(tx, duo, pair)),
  ]);

  const own = announceSparks(tx, caller.id, made, [duo]);
  const others = new Set(mutual.flatMap(pair => [pair.toId, pair.fromId]));
  others.delete(caller.id);
  for (const id of others) announceSparks(tx, id, made, [duo, theirs]);
  tellPartner(tx, duo, added);
  tellTeams(tx, duo, mutual);
  await tx.hook(
    'liked',
    added.filter(pair => !pair.returned)
  );
  return { sparks: own, limits };
}
