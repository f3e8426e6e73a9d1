import type { Me } from '@lvm/core';
import { and, eq, gt, ne, or } from 'drizzle-orm';
import { revokeAllSessions } from '../auth/sessions';
import { removeClip } from '../clips';
import { cancelKnocks } from '../knocks/cancel';
import { only } from '../platform/database';
import type { Job } from '../platform/jobs';
import type { Platform, Scope, Tx } from '../platform/platform';
import { transact } from '../platform/transact';
import { currentDuo } from '../profiles/duo';
import { toMe } from '../profiles/me';
import { removeFromRooms } from '../rooms';
import { clips, knocks, sparks, users } from '../schema';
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

/** Their Sparks are locked too, so that no Knock slips in. */
async function withSparks({ db }: Scope, id: string): Promise<string[]> {
  const active = await db
    .select()
    .from(sparks)
    .where(and(sparkOf(id), eq(sparks.status, 'active')));
  return [id, ...active.map(spark => otherIn(spark, id))];
}

/** The part of a deletion that grows with the account. No read waits for it. */
export const WIND_UP: Job<{ memberId: string }> = {
  name: 'account-wind-up',
  workers: 1,
  retries: 18,
  timeoutSec: 60,
};

/** What a report may still need waits for the purge. */
export function windUp(platform: Platform, id: string): Promise<void> {
  return transact(
    platform,
    scope => withSparks(scope, id),
    async tx => {
      for (const spark of await endSparksOf(tx, id)) {
        tx.emit(otherIn(spark, id), 'person:hidden', { id });
      }
      await cancelKnocksOf(tx, id);
      const shown = await tx.db
        .select({ id: clips.id })
        .from(clips)
        .where(and(eq(clips.ownerId, id), ne(clips.status, 'removed')));
      for (const clip of shown) await removeClip(tx, clip.id);
    }
  );
}

/** From this commit on `visibleTo` hides the member, their Sparks, Knocks and clips. */
export function deleteAccount(platform: Platform, id: string): Promise<Me> {
  const withPartner = async (scope: Scope): Promise<string[]> =>
    (await currentDuo(scope, id)).memberIds;
  return transact(platform, withPartner, async tx => {
    await endTeamsOf(tx, id);
    await removeFromRooms(tx, id);
    await revokeAllSessions(tx, id);
    await tx.enqueue(WIND_UP, { memberId: id });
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
    return toMe(tx, only(rows));
  });
}
