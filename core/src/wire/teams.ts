import { z } from 'zod';
import { ById, Id, type Routes } from './common';
import { Person } from './people';

export const Team = z.object({
  id: Id,
  status: z.enum(['invited', 'active', 'ended']),
  partner: Person,
});
export type Team = z.infer<typeof Team>;

export const teamRoutes = {
  invite: {
    method: 'POST',
    path: '/v1/teams',
    summary: 'Invite a Spark to be your partner',
    body: z.object({ partnerId: Id }),
    answer: Team,
  },
  accept: {
    method: 'POST',
    path: '/v1/teams/:id/accept',
    summary: 'Accept an invitation',
    params: ById,
    answer: Team,
  },
  end: {
    method: 'DELETE',
    path: '/v1/teams/:id',
    summary: 'Withdraw, decline or leave',
    params: ById,
    answer: Team,
  },
} as const satisfies Routes;

export interface TeamEvents {
  'team:update': Team;
}
