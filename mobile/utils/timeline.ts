import type { Knock, Message } from '@lvm/core';
import { isSameDay } from 'date-fns/isSameDay';
import type { OutboxItem } from '../store/outbox';

export interface ChatLine extends Pick<Message, 'id' | 'body'> {
  mine: boolean;
  status: OutboxItem['status'] | 'sent';
}

export type TimelineEntry = { key: string; at: string } & (
  | { kind: 'day' }
  | { kind: 'message'; line: ChatLine }
  | { kind: 'knock'; knock: Knock }
);

interface Sources {
  meId: string;
  messages: Message[];
  queued: OutboxItem<'message'>[];
  knocks: Knock[];
}

function messageEntry(at: string, line: ChatLine): TimelineEntry {
  return { kind: 'message', key: line.id, at, line };
}

/** A chat from the bottom up: unsent messages, then all else by the server's time. */
export function timelineOf(sources: Sources): TimelineEntry[] {
  const { meId, messages, queued, knocks } = sources;
  const stored = [
    ...messages.map(({ id, body, senderId, createdAt }) =>
      messageEntry(createdAt, {
        id,
        body,
        mine: senderId === meId,
        status: 'sent',
      })
    ),
    ...knocks.map((knock): TimelineEntry => ({
      kind: 'knock',
      key: `knock ${knock.id}`,
      at: knock.createdAt,
      knock,
    })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

  const newest = stored.at(-1)?.at ?? '';
  // A message whose acknowledgement was lost is both stored and still queued.
  const unsent = queued
    .filter(({ body }) => !messages.some(({ id }) => id === body.id))
    .map(({ body: { id, body }, status, queuedAt }) =>
      messageEntry(queuedAt > newest ? queuedAt : newest, {
        id,
        body,
        mine: true,
        status,
      })
    );

  return [...stored, ...unsent]
    .flatMap((entry, index, all): TimelineEntry[] => {
      const previous = all[index - 1];
      return previous && isSameDay(previous.at, entry.at)
        ? [entry]
        : [{ kind: 'day', key: `day ${entry.key}`, at: entry.at }, entry];
    })
    .reverse();
}
