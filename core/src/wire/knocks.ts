import { z } from 'zod';
import { AsTeam, ById, Empty, Id, Time, type Routes } from './common';
import { Person } from './people';
import { Room } from './rooms';

export const Knock = z.object({
  id: Id,
  sparkId: Id,
  from: Person,
  partner: Person.optional(),
  status: z.enum(['sent', 'accepted', 'declined', 'expired']),
  videoUrl: z.string(),
  expiresAt: Time,
});
export type Knock = z.infer<typeof Knock>;

export const knockRoutes = {
  send: {
    method: 'POST',
    path: '/v1/sparks/:id/knocks',
    summary: 'Send a Knock Knock',
    params: ById,
    body: AsTeam.extend({ id: Id, clipId: Id }),
    answer: Knock,
  },
  inbox: {
    method: 'GET',
    path: '/v1/knocks',
    summary: 'Knocks received and not yet answered',
    answer: z.object({ knocks: z.array(Knock) }),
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
} as const satisfies Routes;

export interface KnockEvents {
  'knock:new': Knock;
}
