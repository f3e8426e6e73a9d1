import { DAY_MS } from '@lvm/core';
import { and, eq, gt, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { after } from '../platform/clock';
import type { Tx } from '../platform/platform';
import { knocks, type KnockRow } from '../schema';

/** As long as its sender can still be reported, a finished Knock's clip is evidence. */
const KEEP_CLIP_MS = 7 * DAY_MS;

export function purgeTime(end: Date): Date {
  return after(end, KEEP_CLIP_MS);
}

/** SQL: delivered, and neither answered nor expired. */
export function unanswered(now: Date): SQL {
  return sql`${and(
    eq(knocks.status, 'sent'),
    isNotNull(knocks.deliveredAt),
    gt(knocks.expiresAt, now)
  )}`;
}

/** SQL: accepted, with time left for two who have not met. */
export function joinable(now: Date): SQL {
  return sql`${and(
    eq(knocks.status, 'accepted'),
    isNull(knocks.metAt),
    gt(knocks.expiresAt, now)
  )}`;
}

/** The partner that the Knock names: none once their Team has ended under it. */
export function namedPartner(knock: KnockRow): string | null {
  return knock.teamId && knock.partnerId;
}

export function announce(tx: Tx, knock: KnockRow): void {
  const { id, sparkId, status } = knock;
  const recipientId = knock.deliveredAt && knock.toUserId;
  for (const memberId of [knock.fromUserId, recipientId, namedPartner(knock)]) {
    if (memberId) tx.emit(memberId, 'knock:update', { id, sparkId, status });
  }
}

/**
 * The one way a Knock changes. The state it must be in is part of `where`, so of
 * two changes that race, the second finds no row.
 */
export async function changeKnocks(
  tx: Tx,
  where: SQL[],
  change: PgUpdateSetSource<typeof knocks>
): Promise<KnockRow[]> {
  const changed = await tx.db
    .update(knocks)
    .set(change)
    .where(and(...where))
    .returning();
  for (const knock of changed) announce(tx, knock);
  return changed;
}
