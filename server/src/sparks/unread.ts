import { and, count, eq, gt, isNull, ne, sql } from 'drizzle-orm';
import { only } from '../platform/database';
import type { Scope, Tx } from '../platform/platform';
import { prepared } from '../platform/prepared';
import { messages, sparks, type MessageRow, type SparkRow } from '../schema';
import { activeSpark, openTo } from './active';
import { messageIn } from './messages';

export function unreadKey(
  spark: SparkRow,
  readerId: string
): 'unreadA' | 'unreadB' {
  return spark.userAId === readerId ? 'unreadA' : 'unreadB';
}

const SPARK_ID = sql.placeholder('sparkId');
const READER_ID = sql.placeholder('readerId');

const sumUnread = prepared(db => {
  const unread = sql`case when ${sparks.userAId} = ${READER_ID}
    then ${sparks.unreadA} else ${sparks.unreadB} end`;
  return db
    .select({ total: sql`coalesce(sum(${unread}), 0)`.mapWith(Number) })
    .from(sparks)
    .where(
      and(
        sql`((${sparks.userAId} = ${READER_ID} and ${sparks.unreadA} > 0)
          or (${sparks.userBId} = ${READER_ID} and ${sparks.unreadB} > 0))`,
        openTo(READER_ID, sql.placeholder('now'))
      )
    );
});

export async function totalUnread(
  { db, now }: Scope,
  readerId: string
): Promise<number> {
  return only(await sumUnread(db).execute({ readerId, now })).total;
}

const countReceived = prepared(db =>
  db
    .select({ received: count() })
    .from(messages)
    .where(
      and(
        eq(messages.sparkId, SPARK_ID),
        gt(messages.position, sql.placeholder('position')),
        ne(messages.senderId, READER_ID),
        isNull(messages.removedAt)
      )
    )
);

/** How many messages the reader was sent after this one. */
export async function receivedAfter(
  { db }: Scope,
  readerId: string,
  { sparkId, position }: MessageRow
): Promise<number> {
  const rows = await countReceived(db).execute({ sparkId, position, readerId });
  return only(rows).received;
}

const lockSpark = prepared(db =>
  db.select().from(sparks).where(eq(sparks.id, SPARK_ID)).for('no key update')
);

const storeUnread = prepared(db =>
  db
    .update(sparks)
    .set({
      unreadA: sql`${sql.placeholder('unreadA')}`,
      unreadB: sql`${sql.placeholder('unreadB')}`,
    })
    .where(eq(sparks.id, SPARK_ID))
);

/** With `upTo`, a message that the reader has not been shown yet stays unread. */
export async function markRead(
  tx: Tx,
  readerId: string,
  sparkId: string,
  upTo: string | undefined
): Promise<void> {
  const [open, shown] = await Promise.all([
    activeSpark(tx, readerId, sparkId),
    upTo ? messageIn(tx, sparkId, upTo) : undefined,
  ]);
  const key = unreadKey(open, readerId);
  if (open[key] === 0) return;
  // Locked first, so that no message arrives while the rest are counted.
  const spark = only(await lockSpark(tx.db).execute({ sparkId }));
  const left = shown ? await receivedAfter(tx, readerId, shown) : 0;
  const unread = Math.min(spark[key], left);
  await storeUnread(tx.db).execute({ ...spark, sparkId, [key]: unread });
  tx.emit(readerId, 'spark:read', { id: sparkId, unread });
}
