import { randomUUID } from 'node:crypto';
import type {
  Message,
  MessageDraft,
  MessagePage,
  MessageQuery,
} from '@lvm/core';
import { Id } from '@lvm/core/wire';
import { and, asc, desc, eq, gt, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { only } from '../platform/database';
import { once } from '../platform/once';
import type { Scope, Tx } from '../platform/platform';
import { prepared } from '../platform/prepared';
import { found } from '../platform/refusal';
import { notify } from '../push/notify';
import { messages, sparks, type Member, type MessageRow } from '../schema';
import {
  activeSpark,
  nextActivity,
  openTo,
  otherIn,
  type SparkSide,
} from './active';
import { badCursor } from './cursor';
import { messageIn } from './unread';

export function toMessage(row: MessageRow): Message {
  const { id, sparkId, senderId, body } = row;
  return {
    id,
    sparkId,
    senderId,
    body,
    createdAt: row.createdAt.toISOString(),
  };
}

const SPARK_ID = sql.placeholder('sparkId');
const SENDER_ID = sql.placeholder('senderId');
const NOW = sql.placeholder('now');

/** SQL: 1 if the member in this column is the one who receives. */
function receives(column: SparkSide): SQL {
  return sql`(${column} <> ${SENDER_ID})::int`;
}

// The Spark's row lock puts both sides' messages in one order.
const countMessage = prepared(db =>
  db
    .update(sparks)
    .set({
      lastActivityAt: nextActivity(NOW),
      unreadA: sql`${sparks.unreadA} + ${receives(sparks.userAId)}`,
      unreadB: sql`${sparks.unreadB} + ${receives(sparks.userBId)}`,
    })
    .where(and(eq(sparks.id, SPARK_ID), openTo(SENDER_ID, NOW)))
    .returning()
);

const insertMessage = prepared(db =>
  db
    .insert(messages)
    .values({
      id: sql.placeholder('id'),
      sparkId: SPARK_ID,
      senderId: SENDER_ID,
      body: sql.placeholder('body'),
      createdAt: sql.placeholder('createdAt'),
    })
    .onConflictDoNothing()
    .returning()
);

async function store(
  tx: Tx,
  sender: Member,
  { id, sparkId, body }: MessageDraft
): Promise<Message> {
  const key = { sparkId, senderId: sender.id };
  const now = tx.now.toISOString();
  const [touched] = await countMessage(tx.db).execute({ ...key, now });
  const spark = found(touched);
  const fields = { ...key, body, createdAt: spark.lastActivityAt };
  const insertAs = (id: string): Promise<MessageRow[]> =>
    insertMessage(tx.db).execute({ ...fields, id });
  // The client's id, unless another member's message has it already.
  const [row] = await insertAs(id);
  const message = toMessage(row ?? only(await insertAs(randomUUID())));
  const readerId = otherIn(spark, sender.id);
  tx.emit(readerId, 'message:new', message);
  tx.emit(sender.id, 'message:new', message);
  notify(tx, readerId, {
    topic: 'messages',
    title: sender.displayName,
    // Push services and lock screens have no business with the text.
    body: 'Sent you a message',
    target: { screen: 'chat', sparkId },
  });
  return message;
}

/** Only the sender need be locked. A resend answers with the stored message. */
export async function sendMessage(
  tx: Tx,
  sender: Member,
  draft: MessageDraft
): Promise<Message> {
  const { id, sparkId, body } = draft;
  const call = { callerId: sender.id, id, what: ['message', sparkId, body] };
  let stored: Message | undefined;
  const ids = await once(tx, call, async () => {
    stored = await store(tx, sender, draft);
    return [stored.id];
  });
  if (stored) return stored;
  const earlier = await messageIn(tx, sparkId, only(ids));
  return toMessage(found(earlier.removedAt ? null : earlier));
}

interface Anchor {
  forward: boolean;
  id: string | undefined;
}

function anchorOf({ cursor, before, after }: MessageQuery): Anchor {
  if (!cursor) return { forward: after !== undefined, id: after ?? before };
  const [, way, id] = /^(before|after)_(.+)$/.exec(cursor) ?? [];
  if (!Id.safeParse(id).success) throw badCursor();
  return { forward: way === 'after', id };
}

/** The newest page, or the one before or after a message; always oldest first. */
export async function readMessages(
  scope: Scope,
  readerId: string,
  sparkId: string,
  query: MessageQuery
): Promise<MessagePage> {
  await activeSpark(scope, readerId, sparkId);
  const { forward, id } = anchorOf(query);
  const anchor = id ? await messageIn(scope, sparkId, id) : undefined;
  const rows = await scope.db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.sparkId, sparkId),
        anchor && (forward ? gt : lt)(messages.position, anchor.position),
        isNull(messages.removedAt)
      )
    )
    .orderBy((forward ? asc : desc)(messages.position))
    .limit(query.limit + 1);
  const page = rows.slice(0, query.limit).map(toMessage);
  const edge = rows.length > page.length ? page.at(-1) : undefined;
  return {
    messages: forward ? page : page.toReversed(),
    nextCursor: edge ? `${forward ? 'after' : 'before'}_${edge.id}` : null,
  };
}
