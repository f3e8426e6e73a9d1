import { MINUTE_MS } from '@lvm/core';
import { eq, inArray, lte } from 'drizzle-orm';
import { after } from '../platform/clock';
import { scopeOf, type Platform } from '../platform/platform';
import { transact } from '../platform/transact';
import { subscriptions, type SubscriptionRow } from '../schema';
import type { Standing, Store } from './store';
import { isGrant, record } from './subscriptions';

const BATCH = 200;
const RETRY_MS = 5 * MINUTE_MS;

/** Takes the subscriptions due a check; one whose check fails falls due again. */
export function claimDue(platform: Platform): Promise<SubscriptionRow[]> {
  const { db, now } = scopeOf(platform);
  const due = db
    .select({ id: subscriptions.id })
    .from(subscriptions)
    .where(lte(subscriptions.checkAt, now))
    .limit(BATCH)
    .for('update', { skipLocked: true });
  return db
    .update(subscriptions)
    .set({ checkAt: after(now, RETRY_MS) })
    .where(inArray(subscriptions.id, due))
    .returning();
}

function runOut(known: Standing, now: Date): Standing {
  return known.currentPeriodEnd > now ? known : { ...known, status: 'expired' };
}

export async function check(
  platform: Platform,
  store: Store | undefined,
  known: SubscriptionRow
): Promise<void> {
  const now = platform.clock.now();
  const standing =
    store && !isGrant(known)
      ? await store.refresh(known, now)
      : runOut(known, now);
  await transact(platform, [known.userId], async tx => {
    const [row] = await tx.db
      .select()
      .from(subscriptions)
      .where(eq(subscriptions.id, known.id));
    // A receipt that came in meanwhile is newer than this answer.
    const untouched = row?.checkAt?.getTime() === known.checkAt?.getTime();
    if (untouched) await record(tx, known.userId, standing);
  });
}
