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

export const Spark = z.object({
  id: Id,
  other: Person,
  unread: z.number(),
  knocksLeft: z.number(),
  createdAt: Time,
  lastActivityAt: Time,
  /** Made by a Team's Like, theirs or yours. */
  asTeam: z.boolean().optional(),
  lastMessage: Message.optional(),
  /** Only when just made: your partner, whom the same Like linked to `other`. */
  alongside: Person.optional(),
});
export type Spark = z.infer<typeof Spark>;

export const SparkPage = z.object({
  sparks: z.array(Spark),
  nextCursor: z.string().nullable(),
  /** Unread messages in all your Sparks, on any page. */
  unread: z.number(),
});
export type SparkPage = z.infer<typeof SparkPage>;

/** `cursor` goes on in the direction of the call that gave it. */
export const MessageQuery = Paging.extend({
  before: Id.optional(),
  after: Id.optional(),
}).refine(
  ({ before, after }) => !(before && after),
  'takes `before` or `after`, not both'
);
export type MessageQuery = z.infer<typeof MessageQuery>;

export const MessagePage = z.object({
  messages: z.array(Message),
  nextCursor: z.string().nullable(),
});
export type MessagePage = z.infer<typeof MessagePage>;

export const sparkRoutes = {
  list: {
    method: 'GET',
    path: '/v1/sparks',
    summary: 'Your Sparks, by last activity',
    query: Paging,
    answer: SparkPage,
  },
  read: {
    method: 'GET',
    path: '/v1/sparks/:id',
    summary: 'One of your Sparks',
    params: ById,
    answer: Spark,
  },
  messages: {
    method: 'GET',
    path: '/v1/sparks/:id/messages',
    summary: "A page of a Spark's messages, oldest first",
    params: ById,
    query: MessageQuery,
    answer: MessagePage,
  },
  markRead: {
    method: 'POST',
    path: '/v1/sparks/:id/read',
    summary: "Mark a Spark's messages read, all or up to one",
    params: ById,
    body: z.object({ upTo: Id.optional() }),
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
  /** You read this Spark's messages, on any of your devices. */
  'spark:read': Pick<Spark, 'id' | 'unread'>;
  'message:new': Message;
  'message:removed': Pick<Message, 'id' | 'sparkId'>;
}
