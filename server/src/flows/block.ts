import { and, eq } from 'drizzle-orm';
import type { Platform, Tx } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { transact } from '../platform/transact';
import { separateInRooms } from '../rooms';
import { blocks } from '../schema';
import { partWays } from './unspark';

/** One transaction with both locked, for a caller in good standing. */
export function betweenMembers<Result>(
  platform: Platform,
  callerId: string,
  otherId: string,
  work: (tx: Tx) => Promise<Result>
): Promise<Result> {
  if (callerId === otherId) {
    throw new Refusal('INVALID_INPUT', 'That is your own account.');
  }
  return transact(platform, [callerId, otherId], tx => {
    tx.actor(callerId);
    return work(tx);
  });
}

export async function block(
  tx: Tx,
  blockerId: string,
  otherId: string
): Promise<void> {
  const blockedId = tx.member(otherId).id;
  await tx.db
    .insert(blocks)
    .values({ blockerId, blockedId, createdAt: tx.now })
    .onConflictDoNothing();
  await partWays(tx, blockerId, blockedId);
  await separateInRooms(tx, blockerId, blockedId);
  tx.emit(blockerId, 'person:hidden', { id: blockedId });
}

export async function unblock(
  tx: Tx,
  blockerId: string,
  blockedId: string
): Promise<void> {
  const lifted = await tx.db
    .delete(blocks)
    .where(
      and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId))
    )
    .returning();
  if (lifted.length > 0) await separateInRooms(tx, blockerId, blockedId);
}
