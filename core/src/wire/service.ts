import { z } from 'zod';
import { Empty, Id, Time, type Routes } from './common';

export const Service = z.object({
  now: Time,
  mode: z.enum(['local', 'production']),
  operator: z.object({ name: z.string(), contact: z.string() }),
});
export type Service = z.infer<typeof Service>;

export const serviceRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers once the server is ready, with its clock and operator',
    access: 'public',
    answer: Service,
  },
} as const satisfies Routes;

export const localRoutes = {
  setClock: {
    method: 'POST',
    path: '/local/clock',
    summary: 'Set the clock, and do the work that has fallen due',
    access: 'public',
    body: z.object({ now: z.iso.datetime({ offset: true }) }),
    answer: z.object({ now: Time }),
  },
  addModerator: {
    method: 'POST',
    path: '/local/moderators',
    summary: 'Make a member a moderator',
    access: 'public',
    body: z.object({ userId: Id }),
    answer: Empty,
  },
} as const satisfies Routes;

export interface ServiceEvents {
  /** Sent on connection, and again when the local clock is set. */
  'clock:set': { now: string };
}
