import { inArray, lte, sql, type SQL } from 'drizzle-orm';
import { purgeClips } from '../clips';
import { scopeOf, type Platform, type Tx } from '../platform/platform';
import { transact } from '../platform/transact';
import { knocks } from '../schema';
import { changeKnocks } from './life';

const BATCH = 200;

/** Settles the Knocks that match `due`, in batches, with their senders locked. */
async function settle(
  platform: Platform,
  due: (now: Date) => SQL,
  work: (tx: Tx, these: SQL) => Promise<unknown>
): Promise<void> {
  const { db, now } = scopeOf(platform);
  for (;;) {
    const batch = await db.select().from(knocks).where(due(now)).limit(BATCH);
    if (batch.length === 0) return;
    const ids = batch.map(knock => knock.id);
    const these = sql`${inArray(knocks.id, ids)} and ${due(now)}`;
    const senderIds = batch.map(knock => knock.fromUserId);
    await transact(platform, senderIds, tx => work(tx, these));
  }
}

/** The 24 hours start on delivery, so a Knock under review does not run out. */
function ranOut(now: Date): SQL {
  return sql`${knocks.status} = 'sent' and ${knocks.deliveredAt} is not null
    and ${lte(knocks.expiresAt, now)}`;
}

export async function sweepKnocks(platform: Platform): Promise<void> {
  await settle(platform, ranOut, (tx, these) =>
    changeKnocks(tx, [these], { status: 'expired' })
  );
  await settle(
    platform,
    now => lte(knocks.purgeAt, now),
    async (tx, these) => {
      const purged = await tx.db
        .update(knocks)
        .set({ purgeAt: null })
        .where(these)
        .returning();
      await purgeClips(
        tx,
        purged.map(knock => knock.clipId)
      );
    }
  );
}
