import { z } from 'zod';
import { TEXT } from '../fields';
import {
  ById,
  Empty,
  Id,
  Paging,
  text,
  Time,
  type Commands,
  type Routes,
} from './common';
import { Person } from './people';

export const Spark = z.object({
  id: Id,
  other: Person,
  unread: z.number(),
  knocksLeft: z.number(),
  lastActivityAt: Time,
});
export type Spark = z.infer<typeof Spark>;

export const Message = z.object({
  id: Id,
  sparkId: Id,
  senderId: Id,
  body: z.string(),
  createdAt: Time,
});
export type Message = z.infer<typeof Message>;

export const MessageDraft = z.object({
  id: Id,
  sparkId: Id,
  body: text(TEXT.message),
});
export type MessageDraft = z.infer<typeof MessageDraft>;

export const sparkRoutes = {
  list: {
    method: 'GET',
    path: '/v1/sparks',
    summary: 'Your Sparks, by last activity',
    query: Paging,
    answer: z.object({
      sparks: z.array(Spark),
      nextCursor: z.string().nullable(),
    }),
  },
  messages: {
    method: 'GET',
    path: '/v1/sparks/:id/messages',
    summary: "A page of a Spark's messages, oldest first",
    params: ById,
    query: Paging.extend({ before: Id.optional(), after: Id.optional() }),
    answer: z.object({
      messages: z.array(Message),
      nextCursor: z.string().nullable(),
    }),
  },
  markRead: {
    method: 'POST',
    path: '/v1/sparks/:id/read',
    summary: "Mark a Spark's messages read",
    params: ById,
    answer: Empty,
  },
  unspark: {
    method: 'DELETE',
    path: '/v1/sparks/:id',
    summary: 'End a Spark for both members',
    params: ById,
    answer: Empty,
  },
} as const satisfies Routes;

export const sparkCommands = {
  'message:send': { payload: MessageDraft, answer: Message },
} as const satisfies Commands;

export interface SparkEvents {
  'spark:new': Spark;
  'spark:ended': { id: string };
  'message:new': Message;
}
