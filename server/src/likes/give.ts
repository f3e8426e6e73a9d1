import type { LikeResult } from '@lvm/core';
import { inArray } from 'drizzle-orm';
import type { Tx } from '../platform/platform';
import { notFound, Refusal } from '../platform/refusal';
import type { Duo } from '../profiles/duo';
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

async function makeSparks(
  tx: Tx,
  duo: Duo,
  mutual: Pair[]
): Promise<SparkRow[]> {
  if (mutual.length === 0) return [];
  const rows = mutual.map(({ fromId, toId, returned }) => ({
    userAId: fromId < toId ? fromId : toId,
    userBId: fromId < toId ? toId : fromId,
    status: 'active' as const,
    asTeam: Boolean(duo.teamId ?? returned?.fromTeamId),
    createdAt: tx.now,
    lastActivityAt: tx.now,
  }));
  return tx.db.insert(sparks).values(rows).returning();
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
  if (
    !pairs.some(pair => pair.fromId === caller.id && pair.toId === toIds[0])
  ) {
    throw notFound();
  }
  await adopt(tx, caller.id, pairs);
  const added = pairs.filter(pair => !pair.given && !pair.sparkStatus);
  if (added.length === 0) {
    return { sparks: [], limits: await limitsOf(tx, caller) };
  }

  const limits = await spendLike(tx, caller);
  await tx.db.insert(likes).values(
    added.map(({ fromId, toId }) => ({
      fromUserId: fromId,
      toUserId: toId,
      fromTeamId: duo.teamId,
      byPartner: fromId !== caller.id,
      createdAt: tx.now,
    }))
  );
  const mutual = added.filter(pair => pair.returned);
  const made = await makeSparks(tx, duo, mutual);

  const own = announceSparks(tx, caller.id, made);
  const others = new Set(mutual.flatMap(pair => [pair.toId, pair.fromId]));
  others.delete(caller.id);
  for (const id of others) announceSparks(tx, id, made);
  tellPartner(tx, duo, added);
  tellTeams(tx, duo, mutual);
  await tx.hook(
    'liked',
    added.filter(pair => !pair.returned)
  );
  return { sparks: own, limits };
}
