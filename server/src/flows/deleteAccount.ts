import type { Me } from '@lvm/core';
import { and, eq, gt, ne, or } from 'drizzle-orm';
import { revokeAllSessions } from '../auth/sessions';
import { removeClip } from '../clips';
import { cancelKnocks } from '../knocks/cancel';
import { only } from '../platform/database';
import type { Platform, Scope, Tx } from '../platform/platform';
import { transact } from '../platform/transact';
import { toMe } from '../profiles/me';
import { removeFromRooms } from '../rooms';
import { clips, knocks, sparks, users, type Member } from '../schema';
import { endSparksOf, otherIn } from '../sparks';
import { sparkOf } from '../sparks/active';
import { endTeamsOf } from '../teams';

/** Visits only the Sparks that have a Knock still running. */
async function cancelKnocksOf(tx: Tx, id: string): Promise<void> {
  const running = await tx.db
    .selectDistinct({ sparkId: knocks.sparkId })
    .from(knocks)
    .where(
      and(
        or(eq(knocks.fromUserId, id), eq(knocks.toUserId, id)),
        or(eq(knocks.status, 'sent'), gt(knocks.expiresAt, tx.now))
      )
    );
  for (const { sparkId } of running) await cancelKnocks(tx, sparkId);
}

/** Ends everything at once. What a report may still need waits for the purge. */
async function closeAccount(tx: Tx, id: string): Promise<Member> {
  await endTeamsOf(tx, id);
  for (const spark of await endSparksOf(tx, id)) {
    tx.emit(otherIn(spark, id), 'person:hidden', { id });
  }
  await cancelKnocksOf(tx, id);
  await removeFromRooms(tx, id);
  const shown = await tx.db
    .select({ id: clips.id })
    .from(clips)
    .where(and(eq(clips.ownerId, id), ne(clips.status, 'removed')));
  for (const clip of shown) await removeClip(tx, clip.id);
  await revokeAllSessions(tx, id);
  const rows = await tx.db
    .update(users)
    .set({
      status: 'deleted',
      deletedAt: tx.now,
      role: 'member',
      contact: null,
      pushToken: null,
      gender: null,
      interest: null,
    })
    .where(eq(users.id, id))
    .returning();
  return only(rows);
}

/** Their Sparks are locked too, the partner among them, so that no Knock slips in. */
async function withSparks({ db }: Scope, id: string): Promise<string[]> {
  const active = await db
    .select()
    .from(sparks)
    .where(and(sparkOf(id), eq(sparks.status, 'active')));
  return [id, ...active.map(spark => otherIn(spark, id))];
}

export function deleteAccount(platform: Platform, id: string): Promise<Me> {
  return transact(
    platform,
    scope => withSparks(scope, id),
    async tx => toMe(tx, await closeAccount(tx, tx.actor(id).id))
  );
}
