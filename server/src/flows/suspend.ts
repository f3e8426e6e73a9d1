import { DAY_MS } from '@lvm/core';
import { and, eq, lte } from 'drizzle-orm';
import { after } from '../platform/clock';
import { scopeOf, type Platform, type Tx } from '../platform/platform';
import { memberChannel } from '../platform/realtime';
import { statusOf } from '../platform/standing';
import { transact } from '../platform/transact';
import { removeFromRooms } from '../rooms';
import { users, type Member } from '../schema';
import { endTeamsOf } from '../teams';

/** Null is for good. A running suspension is never made shorter. */
function endOf(member: Member, days: number | null, now: Date): Date | null {
  if (days === null) return null;
  const end = after(now, days * DAY_MS);
  if (statusOf(member, now) !== 'suspended') return end;
  const running = member.suspendedUntil;
  return running === null || running > end ? running : end;
}

/** The member and their partner are locked. */
export async function suspend(
  tx: Tx,
  member: Member,
  days: number | null
): Promise<void> {
  if (member.status === 'deleted') return;
  await tx.db
    .update(users)
    .set({ status: 'suspended', suspendedUntil: endOf(member, days, tx.now) })
    .where(eq(users.id, member.id));
  await endTeamsOf(tx, member.id);
  await removeFromRooms(tx, member.id);
  tx.emit(member.id, 'me:changed', {});
  tx.afterCommit(() =>
    tx.platform.realtime.disconnect(memberChannel(member.id))
  );
}

export async function reinstate(tx: Tx, memberId: string): Promise<void> {
  await tx.db
    .update(users)
    .set({ status: 'active', suspendedUntil: null })
    .where(eq(users.id, memberId));
}

export async function reinstateDue(platform: Platform): Promise<void> {
  const { db, now } = scopeOf(platform);
  const due = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.status, 'suspended'), lte(users.suspendedUntil, now)));
  for (const { id } of due) {
    await transact(platform, [id], async tx => {
      if (statusOf(tx.member(id), tx.now) === 'active') await reinstate(tx, id);
    });
  }
}
