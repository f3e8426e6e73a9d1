import { randomUUID } from 'node:crypto';
import { HOUR_MS, type Plan, type Subscription } from '@lvm/core';
import { desc, eq } from 'drizzle-orm';
import { after } from '../platform/clock';
import type { Platform, Scope, Tx } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { transact } from '../platform/transact';
import { subscriptions, users, type SubscriptionRow } from '../schema';
import { periodEnd, type Standing } from './store';

/** Cancellations and refunds happen at the store, so it is asked this often. */
const CHECK_EVERY_MS = 6 * HOUR_MS;
const RECHECK_OVERDUE_MS = HOUR_MS;

function nextCheck(
  { status, currentPeriodEnd }: Standing,
  now: Date
): Date | null {
  if (status === 'expired') return null;
  if (currentPeriodEnd <= now) return after(now, RECHECK_OVERDUE_MS);
  const routine = after(now, CHECK_EVERY_MS);
  return routine < currentPeriodEnd ? routine : currentPeriodEnd;
}

/** Longest first. A member has few: one for each time they subscribed anew. */
function subscriptionsOf(
  scope: Scope,
  userId: string
): Promise<SubscriptionRow[]> {
  return scope.db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(desc(subscriptions.currentPeriodEnd));
}

/** The only writer of `plusUntil`. The member must be locked. */
export async function record(
  tx: Tx,
  userId: string,
  standing: Standing
): Promise<void> {
  const { providerRef, plan, status } = standing;
  // A refund ends Plus now, whatever was left of the period.
  const refunded = status === 'expired' && standing.currentPeriodEnd > tx.now;
  const state = {
    plan,
    status,
    currentPeriodEnd: refunded ? tx.now : standing.currentPeriodEnd,
    checkAt: nextCheck(standing, tx.now),
  };
  const written = await tx.db
    .insert(subscriptions)
    .values({ userId, providerRef, ...state })
    .onConflictDoUpdate({
      target: subscriptions.providerRef,
      set: state,
      setWhere: eq(subscriptions.userId, userId),
    })
    .returning();
  if (written.length === 0) {
    throw new Refusal('BAD_RECEIPT', 'That purchase is on another account.');
  }
  const [longest] = await subscriptionsOf(tx, userId);
  const plusUntil = longest?.currentPeriodEnd;
  await tx.db.update(users).set({ plusUntil }).where(eq(users.id, userId));
  tx.emit(userId, 'me:changed', {});
}

export async function readSubscription(
  scope: Scope,
  userId: string,
  onSale: boolean
): Promise<Subscription> {
  const all = await subscriptionsOf(scope, userId);
  // One that will be charged again is never hidden behind a longer one that won't.
  const row =
    all.find(
      one => one.status === 'active' && one.currentPeriodEnd > scope.now
    ) ?? all[0];
  const lapsed =
    row && row.status !== 'past_due' && row.currentPeriodEnd <= scope.now;
  return {
    plan: row?.plan ?? null,
    status: lapsed ? 'expired' : (row?.status ?? null),
    currentPeriodEnd: row?.currentPeriodEnd.toISOString() ?? null,
    providerRef: row && !isGrant(row) ? row.providerRef : null,
    onSale,
  };
}

const GRANT_PREFIX = 'grant:';

export function isGrant({ providerRef }: Standing): boolean {
  return providerRef.startsWith(GRANT_PREFIX);
}

/** An operator's gift of one period, after any Plus that is left. Answers with its end. */
export function grantPlus(
  platform: Platform,
  userId: string,
  plan: Plan
): Promise<Date> {
  return transact(platform, [userId], async tx => {
    const { plusUntil } = tx.member(userId);
    const start = plusUntil && plusUntil > tx.now ? plusUntil : tx.now;
    const currentPeriodEnd = periodEnd(plan, start);
    const providerRef = GRANT_PREFIX + randomUUID();
    const status = 'canceled';
    await record(tx, userId, { providerRef, plan, status, currentPeriodEnd });
    return currentPeriodEnd;
  });
}
