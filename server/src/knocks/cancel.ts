import { eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../platform/platform';
import { returnKnock } from '../profiles/usage';
import { knocks, type KnockRow } from '../schema';
import { changeKnocks, joinable, purgeTime } from './life';

const isSent = eq(knocks.status, 'sent');

async function endNow(
  tx: Tx,
  where: SQL[],
  change: Partial<KnockRow> = {}
): Promise<void> {
  const end = { expiresAt: tx.now, purgeAt: purgeTime(tx.now) };
  await changeKnocks(tx, where, { ...end, ...change });
}

/** Ends a Spark's open Knocks, with no refund. Both members are locked. */
export async function cancelKnocks(tx: Tx, sparkId: string): Promise<void> {
  const inSpark = eq(knocks.sparkId, sparkId);
  const accepted = eq(knocks.status, 'accepted');
  await endNow(tx, [inSpark, isSent], { status: 'expired' });
  await endNow(tx, [inSpark, accepted, gt(knocks.expiresAt, tx.now)]);
}

/** A Knock whose clip was removed cannot be answered. */
export function cancelKnockOf(tx: Tx, clipId: string): Promise<void> {
  const where = [eq(knocks.clipId, clipId), isSent];
  return endNow(tx, where, { status: 'expired', removed: true });
}

/** A Knock whose clip could not be processed costs nothing. The sender is locked. */
export async function refundKnockOf(tx: Tx, clipId: string): Promise<void> {
  const [knock] = await tx.db
    .select()
    .from(knocks)
    .where(eq(knocks.clipId, clipId));
  if (knock?.status !== 'sent') return;
  await returnKnock(
    tx,
    tx.member(knock.fromUserId),
    knock.sparkId,
    knock.createdAt
  );
  tx.emit(knock.fromUserId, 'me:changed', {});
}

/** An ended Team's open Knocks go on as their senders' own. */
export async function dropTeam(tx: Tx, teamId: string): Promise<void> {
  const open = sql`(${isSent} or ${joinable(tx.now)})`;
  await changeKnocks(tx, [eq(knocks.teamId, teamId), open], { teamId: null });
}
