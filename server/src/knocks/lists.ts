import type { Knock, KnockInbox, KnockPage } from '@lvm/core';
import { asc, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Scope } from '../platform/platform';
import { visibleTo } from '../profiles/visibility';
import { knocks, users } from '../schema';
import { activeSpark } from '../sparks';
import { joinable, unanswered } from './life';
import { presentKnock, presentKnocks } from './present';

/** Three open reports hide a member's clips, and so their unanswered Knocks. */
const withheld = sql`(${knocks.status} = 'sent' and exists (
  select from ${users} as sender
  where sender.id = ${knocks.fromUserId} and sender.hidden_by_reports))`;

/** SQL: sent by the member, or delivered to them. */
export function knownTo(memberId: string): SQL {
  return sql`(${knocks.fromUserId} = ${memberId} or (${knocks.toUserId} = ${memberId}
    and ${knocks.deliveredAt} is not null and not ${withheld}))`;
}

/** SQL: known to the member, who may still see the other one in it. */
function shownTo(memberId: string, now: Date): SQL {
  return sql`${knownTo(memberId)}
    and ${visibleTo(memberId, knocks.fromUserId, now)}
    and ${visibleTo(memberId, knocks.toUserId, now)}`;
}

export async function readInbox(
  scope: Scope,
  memberId: string
): Promise<KnockInbox> {
  const { now } = scope;
  const received = sql`${knocks.toUserId} = ${memberId} and ${unanswered(now)}`;
  const open = await presentKnocks(scope, memberId, {
    where: [
      shownTo(memberId, now),
      // Implied by the next line, but this is what keeps the indexes off old Knocks.
      gt(knocks.expiresAt, now),
      sql`((${received}) or ${joinable(now)})`,
    ],
    order: [asc(knocks.expiresAt)],
  });
  return {
    knocks: open.filter(knock => !knock.joinable),
    joinable: open.filter(knock => knock.joinable),
  };
}

/** It goes with its Spark, so that a block cannot be told from an Unspark. */
export async function readKnock(
  scope: Scope,
  memberId: string,
  id: string
): Promise<Knock> {
  const knock = await presentKnock(scope, memberId, id, knownTo(memberId));
  await activeSpark(scope, memberId, knock.sparkId);
  return knock;
}

export async function readTimeline(
  scope: Scope,
  memberId: string,
  sparkId: string,
  { limit, cursor }: { limit: number; cursor?: string }
): Promise<KnockPage> {
  await activeSpark(scope, memberId, sparkId);
  const older = sql`(${knocks.createdAt}, ${knocks.id}) <
    (select last.created_at, last.id from ${knocks} as last
      where last.id = ${cursor} and last.spark_id = ${sparkId})`;
  const rows = await presentKnocks(scope, memberId, {
    where: [
      eq(knocks.sparkId, sparkId),
      knownTo(memberId),
      cursor ? older : undefined,
    ],
    order: [desc(knocks.createdAt), desc(knocks.id)],
    limit: limit + 1,
  });
  const page = rows.slice(0, limit);
  const last = rows.length > limit ? page.at(-1) : undefined;
  return { knocks: page, nextCursor: last?.id ?? null };
}
