import { and, eq, type SQL } from 'drizzle-orm';
import type { Tx } from '../platform/platform';
import { sparks, type SparkRow } from '../schema';
import { ofPair, sparkOf } from './active';

async function endWhere(tx: Tx, which: SQL | undefined): Promise<SparkRow[]> {
  const ended = await tx.db
    .update(sparks)
    .set({ status: 'ended', endedAt: tx.now, unreadA: 0, unreadB: 0 })
    .where(and(which, eq(sparks.status, 'active')))
    .returning();
  for (const { id, userAId, userBId } of ended) {
    tx.emit([userAId, userBId], 'spark:ended', { id });
  }
  return ended;
}

/** Ends the pair's Spark, if they have an active one, and answers with it. */
export async function endSpark(
  tx: Tx,
  a: string,
  b: string
): Promise<SparkRow | undefined> {
  return (await endWhere(tx, ofPair(a, b)))[0];
}

/** Ends all of a member's Sparks. Only that member need be locked. */
export function endSparksOf(tx: Tx, memberId: string): Promise<SparkRow[]> {
  return endWhere(tx, sparkOf(memberId));
}
