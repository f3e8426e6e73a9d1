import { z } from 'zod';
import { ById, Id, Time, type Routes } from './common';
import { Person } from './people';

export const Team = z.object({
  id: Id,
  status: z.enum(['invited', 'active', 'ended']),
  partner: Person,
  /** The partners' own Spark. */
  sparkId: Id,
  /** Set on an invitation that is yours to answer. */
  incoming: z.boolean().optional(),
});
export type Team = z.infer<typeof Team>;

/** Something done as the Team. A Spark is `by` the partner whose Spark it is. */
export const TeamDeed = z.object({
  kind: z.enum(['like', 'spark', 'knock']),
  byId: Id,
  people: z.array(Person),
  at: Time,
});
export type TeamDeed = z.infer<typeof TeamDeed>;

export const teamRoutes = {
  list: {
    method: 'GET',
    path: '/v1/teams',
    summary: 'Your active Team, or your open invitations, sent and received',
    answer: z.object({ teams: z.array(Team) }),
  },
  activity: {
    method: 'GET',
    path: '/v1/teams/:id/activity',
    summary: "Your active Team's recent Likes, Sparks and Knocks, newest first",
    params: ById,
    answer: z.object({ deeds: z.array(TeamDeed) }),
  },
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
  /** Your Team has a new Spark: read its activity again. */
  'team:activity': { teamId: string };
  /** Your partner Liked these people in your name. */
  'team:liked': { teamId: string; by: Person; people: Person[] };
  /** Your partner sent this person a Knock Knock in your name. */
  'team:knocked': { teamId: string; by: Person; to: Person };
}
