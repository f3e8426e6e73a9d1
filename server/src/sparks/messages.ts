import type { Message, MessagePage, MessageQuery } from '@lvm/core';
import { Id } from '@lvm/core/wire';
import { and, asc, desc, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import type { Scope } from '../platform/platform';
import { prepared } from '../platform/prepared';
import { found, notFound } from '../platform/refusal';
import { messages, type MessageRow } from '../schema';
import { activeSpark } from './active';
import { badCursor } from './cursor';

export function toMessage(row: Pick<MessageRow, keyof Message>): Message {
  const { id, sparkId, senderId, body } = row;
  return {
    id,
    sparkId,
    senderId,
    body,
    createdAt: row.createdAt.toISOString(),
  };
}

const messageById = prepared(db =>
  db
    .select()
    .from(messages)
    .where(eq(messages.id, sql.placeholder('id')))
);

/** The message with this id, in whichever chat, or NOT_FOUND. */
export async function readMessage(
  scope: Scope,
  id: string
): Promise<MessageRow> {
  return found((await messageById(scope.db).execute({ id }))[0]);
}

export async function messageIn(
  scope: Scope,
  sparkId: string,
  id: string
): Promise<MessageRow> {
  const message = await readMessage(scope, id);
  if (message.sparkId !== sparkId) throw notFound();
  return message;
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
