import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { only } from '../platform/database';
import type { Tx } from '../platform/platform';
import { messages, sparks } from '../schema';
import { otherIn } from './active';
import { receivedAfter, unreadKey } from './unread';

/** Takes a message out of both members' chats, if it is still there. */
export async function removeMessage(tx: Tx, id: string): Promise<void> {
  const [message] = await tx.db
    .update(messages)
    .set({ body: '', removedAt: tx.now })
    .where(and(eq(messages.id, id), isNull(messages.removedAt)))
    .returning();
  if (!message) return;
  const { sparkId, senderId } = message;
  const inSpark = eq(sparks.id, sparkId);
  const spark = only(await tx.db.select().from(sparks).where(inSpark));
  const readerId = otherIn(spark, senderId);
  const key = unreadKey(spark, readerId);
  const later = await receivedAfter(tx, readerId, message);
  // It was unread if more are unread than came after it.
  await tx.db
    .update(sparks)
    .set({ [key]: sql`${sparks[key]} - 1` })
    .where(and(inSpark, gt(sparks[key], later)));
  tx.emit([senderId, readerId], 'message:removed', { id, sparkId });
}
