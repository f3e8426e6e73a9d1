import { and, eq } from 'drizzle-orm';
import type { Tx } from '../platform/platform';
import { knocks } from '../schema';

/** Ends a Spark's open Knocks, with no refund. Both members are locked. */
export async function cancelKnocks(tx: Tx, sparkId: string): Promise<void> {
  await tx.db
    .update(knocks)
    .set({ status: 'expired' })
    .where(and(eq(knocks.sparkId, sparkId), eq(knocks.status, 'sent')));
}
