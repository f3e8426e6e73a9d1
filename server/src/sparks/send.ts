import { createHash } from 'node:crypto';
import type { Message, MessageDraft } from '@lvm/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { reusedId } from '../platform/once';
import type { Tx } from '../platform/platform';
import { prepared } from '../platform/prepared';
import { notFound } from '../platform/refusal';
import { notify } from '../push/notify';
import { messages, sparks, type Member } from '../schema';
import { nextActivity, openTo, otherThan, type SparkSide } from './active';
import { readMessage, toMessage } from './messages';

const SPARK_ID = sql.placeholder('sparkId');
const SENDER_ID = sql.placeholder('senderId');
const NOW = sql.placeholder('now');

/** SQL: 1 if the member in this column is the one who receives. */
function receives(column: SparkSide): SQL {
  return sql`(${column} <> ${SENDER_ID})::int`;
}

/**
 * Stores a message and counts it, unless the Spark is not open or the id is
 * taken. The Spark's row lock puts both sides' messages in one order.
 */
const appendMessage = prepared(db => {
  const open = db
    .select({ id: sparks.id, at: nextActivity(NOW) })
    .from(sparks)
    .where(and(eq(sparks.id, SPARK_ID), openTo(SENDER_ID, NOW)))
    .for('no key update');
  const stored = db.$with('stored', { at: messages.createdAt }).as(sql`
    insert into ${messages} (spark_id, created_at, id, sender_id, body)
    select *, ${sql.placeholder('id')}, ${SENDER_ID}, ${sql.placeholder('body')}
    from ${open} as spark
    on conflict do nothing
    returning created_at`);
  return db
    .with(stored)
    .update(sparks)
    .set({
      lastActivityAt: sql`stored.created_at`,
      unreadA: sql`${sparks.unreadA} + ${receives(sparks.userAId)}`,
      unreadB: sql`${sparks.unreadB} + ${receives(sparks.userBId)}`,
    })
    .from(stored)
    .where(eq(sparks.id, SPARK_ID))
    .returning({
      readerId: otherThan(SENDER_ID).mapWith(String),
      at: sparks.lastActivityAt,
    });
});

/** For an id that another member's message has: always the same UUID, so that a resend finds it. */
function substituteFor(id: string, senderId: string): string {
  const hex = createHash('sha256').update(`${senderId} ${id}`).digest('hex');
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** The message is its own record of having been sent, so a resend is safe at any age. */
async function answerUnstored(
  tx: Tx,
  sender: Member,
  draft: MessageDraft
): Promise<Message> {
  const earlier = await readMessage(tx, draft.id);
  if (earlier.senderId !== sender.id) {
    const id = substituteFor(draft.id, sender.id);
    return sendMessage(tx, sender, { ...draft, id });
  }
  if (earlier.sparkId !== draft.sparkId) throw reusedId();
  if (earlier.removedAt) throw notFound();
  if (earlier.body !== draft.body) throw reusedId();
  return toMessage(earlier);
}

/** Only the sender need be locked. A resend answers with the stored message. */
export async function sendMessage(
  tx: Tx,
  sender: Member,
  draft: MessageDraft
): Promise<Message> {
  const sent = { ...draft, senderId: sender.id };
  const [stored] = await appendMessage(tx.db).execute({ ...sent, now: tx.now });
  if (!stored) return answerUnstored(tx, sender, draft);
  const message = toMessage({ ...sent, createdAt: stored.at });
  tx.emit([stored.readerId, sender.id], 'message:new', message);
  notify(tx, stored.readerId, {
    topic: 'messages',
    title: sender.displayName,
    // Push services and lock screens have no business with the text.
    body: 'Sent you a message',
    target: { screen: 'chat', sparkId: draft.sparkId },
  });
  return message;
}
