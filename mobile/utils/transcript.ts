import type { Message, MessagePage } from '@lvm/core';

/** What the app holds of one chat. The server's times rise strictly within it. */
export interface Transcript {
  /** Oldest first. */
  messages: Message[];
  hasOlder: boolean;
  /** False until a page has come from the server. */
  loaded: boolean;
  /** Up to this time nothing is missing; later messages came as events. */
  wholeUntil: string;
  /** The newest message held when the newest page was last asked for. */
  askedUntil: string;
}

export const EMPTY_TRANSCRIPT: Transcript = {
  messages: [],
  hasOlder: false,
  loaded: false,
  wholeUntil: '',
  askedUntil: '',
};

function newestTime(messages: Message[]): string {
  return messages.at(-1)?.createdAt ?? '';
}

export function withMessage(held: Transcript, message: Message): Transcript {
  const messages = held.messages
    .filter(({ id }) => id !== message.id)
    .concat(message)
    .sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
  return { ...held, messages };
}

export function withoutMessage(held: Transcript, id: string): Transcript {
  return { ...held, messages: held.messages.filter(kept => kept.id !== id) };
}

export function asking(held: Transcript): Transcript {
  return { ...held, askedUntil: newestTime(held.messages) };
}

/**
 * The page replaces its stretch of the chat. Older messages stay only if they
 * join it with no gap, and newer ones only if they came while it was on its way.
 */
export function withNewestPage(
  held: Transcript,
  page: MessagePage
): Transcript {
  const from = page.messages[0]?.createdAt ?? '';
  const until = newestTime(page.messages);
  const joins = page.nextCursor !== null && from <= held.wholeUntil;
  const older = joins ? held.messages.filter(m => m.createdAt < from) : [];
  const newer = held.messages.filter(
    ({ createdAt }) => createdAt > until && createdAt > held.askedUntil
  );
  return {
    ...held,
    messages: [...older, ...page.messages, ...newer],
    hasOlder: older.length > 0 ? held.hasOlder : page.nextCursor !== null,
    loaded: true,
    wholeUntil: until,
  };
}

export function withOlderPage(
  held: Transcript,
  before: string,
  page: MessagePage
): Transcript {
  if (held.messages[0]?.id !== before) return held;
  return {
    ...held,
    messages: [...page.messages, ...held.messages],
    hasOlder: page.nextCursor !== null,
  };
}

export function trimmed(held: Transcript, keep: number): Transcript {
  if (held.messages.length <= keep) return held;
  return { ...held, messages: held.messages.slice(-keep), hasOlder: true };
}
