import { z } from 'zod';
import { AsTeam, ById, Empty, Id, Paging, Time, type Routes } from './common';
import { Person } from './people';
import { Room } from './rooms';

export const Knock = z.object({
  id: Id,
  sparkId: Id,
  from: Person,
  /** The sender's partner, on a Knock sent as a Team. */
  partner: Person.optional(),
  to: Person,
  status: z.enum(['sent', 'accepted', 'declined', 'expired']),
  /** Only the sender ever sees a Knock that is being screened or reviewed. */
  delivery: z.enum(['screening', 'review', 'delivered', 'removed']),
  /** Accepted, but the two have not met: either may Join until it expires. */
  joinable: z.boolean(),
  clipId: Id,
  videoUrl: z.string(),
  posterUrl: z.string(),
  createdAt: Time,
  /** Moves on delivery, which is when the 24 hours start. */
  expiresAt: Time,
});
export type Knock = z.infer<typeof Knock>;

export const KnockDraft = AsTeam.extend({ id: Id, clipId: Id });
export type KnockDraft = z.infer<typeof KnockDraft>;

export const KnockInbox = z.object({
  /** Received and unanswered, the first to expire first. */
  knocks: z.array(Knock),
  /** Sent or received, and waiting for a Join. */
  joinable: z.array(Knock),
});
export type KnockInbox = z.infer<typeof KnockInbox>;

export const KnockPage = z.object({
  knocks: z.array(Knock),
  nextCursor: z.string().nullable(),
});
export type KnockPage = z.infer<typeof KnockPage>;

export const knockRoutes = {
  send: {
    method: 'POST',
    path: '/v1/sparks/:id/knocks',
    summary: 'Send a Knock Knock',
    params: ById,
    body: KnockDraft,
    answer: Knock,
  },
  timeline: {
    method: 'GET',
    path: '/v1/sparks/:id/knocks',
    summary: "A Spark's Knocks in both directions, newest first",
    params: ById,
    query: Paging.extend({ cursor: Id.optional() }),
    answer: KnockPage,
  },
  inbox: {
    method: 'GET',
    path: '/v1/knocks',
    summary: 'Knocks received and not yet answered',
    answer: KnockInbox,
  },
  read: {
    method: 'GET',
    path: '/v1/knocks/:id',
    summary: 'A Knock that you sent or received',
    params: ById,
    answer: Knock,
  },
  accept: {
    method: 'POST',
    path: '/v1/knocks/:id/accept',
    summary: 'Accept a Knock and open Spark Time',
    params: ById,
    body: AsTeam,
    answer: Room,
  },
  decline: {
    method: 'POST',
    path: '/v1/knocks/:id/decline',
    summary: 'Decline a Knock',
    params: ById,
    answer: Empty,
  },
  join: {
    method: 'POST',
    path: '/v1/knocks/:id/join',
    summary: 'Open Spark Time again for an accepted Knock, and ring the other',
    params: ById,
    answer: Room,
  },
} as const satisfies Routes;

export interface KnockEvents {
  /** To the recipient, on delivery. */
  'knock:new': Knock;
  /** To everyone in a Knock who knows of it, whenever anything about it changes. */
  'knock:update': Pick<Knock, 'id' | 'sparkId' | 'status'>;
}
