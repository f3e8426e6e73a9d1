import { and, count, eq, gt, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { only } from '../platform/database';
import type { Scope, Tx } from '../platform/platform';
import { found } from '../platform/refusal';
import { messages, sparks, type MessageRow, type SparkRow } from '../schema';
import { activeSpark, openTo } from './active';

export function unreadKey(
  spark: SparkRow,
  readerId: string
): 'unreadA' | 'unreadB' {
  return spark.userAId === readerId ? 'unreadA' : 'unreadB';
}

export async function totalUnread(
  scope: Scope,
  readerId: string
): Promise<number> {
  const unread = sql`case when ${sparks.userAId} = ${readerId}
    then ${sparks.unreadA} else ${sparks.unreadB} end`;
  const rows = await scope.db
    .select({ total: sql`coalesce(sum(${unread}), 0)`.mapWith(Number) })
    .from(sparks)
    .where(
      and(
        sql`((${sparks.userAId} = ${readerId} and ${sparks.unreadA} > 0)
          or (${sparks.userBId} = ${readerId} and ${sparks.unreadB} > 0))`,
        openTo(readerId, scope.now)
      )
    );
  return only(rows).total;
}

export async function messageIn(
  scope: Scope,
  sparkId: string,
  messageId: string
): Promise<MessageRow> {
  const [message] = await scope.db
    .select()
    .from(messages)
    .where(and(eq(messages.id, messageId), eq(messages.sparkId, sparkId)));
  return found(message);
}

/** SQL: how many messages the reader was sent after this one. */
export function receivedAfter(
  scope: Scope,
  readerId: string,
  message: MessageRow
): SQL {
  return sql`${scope.db
    .select({ received: count() })
    .from(messages)
    .where(
      and(
        eq(messages.sparkId, message.sparkId),
        gt(messages.position, message.position),
        ne(messages.senderId, readerId),
        isNull(messages.removedAt)
      )
    )}`;
}

/** With `upTo`, a message that the reader has not been shown yet stays unread. */
export async function markRead(
  tx: Tx,
  readerId: string,
  sparkId: string,
  upTo: string | undefined
): Promise<void> {
  const spark = await activeSpark(tx, readerId, sparkId);
  const key = unreadKey(spark, readerId);
  const left = upTo
    ? receivedAfter(tx, readerId, await messageIn(tx, sparkId, upTo))
    : 0;
  if (spark[key] === 0) return;
  const inSpark = eq(sparks.id, sparkId);
  // Locked first, so that no message arrives while the rest are counted.
  await tx.db.select().from(sparks).where(inSpark).for('no key update');
  const rows = await tx.db
    .update(sparks)
    .set({ [key]: sql`least(${sparks[key]}, ${left})` })
    .where(inSpark)
    .returning();
  tx.emit(readerId, 'spark:read', { id: sparkId, unread: only(rows)[key] });
}
