import { z } from 'zod';
import { Id, type Routes } from './common';
import { Person } from './people';
import { Limits } from './profiles';

export const Moment = z.object({
  clipId: Id,
  videoUrl: z.string(),
  posterUrl: z.string(),
  durationSec: z.number(),
  author: Person,
  team: z.object({ id: Id, partner: Person }).optional(),
});
export type Moment = z.infer<typeof Moment>;

export const LoungePage = z.object({
  moments: z.array(Moment),
  limits: Limits,
});
export type LoungePage = z.infer<typeof LoungePage>;

export const View = z.object({ id: Id, clipId: Id });
export type View = z.infer<typeof View>;

export const loungeRoutes = {
  page: {
    method: 'GET',
    path: '/v1/lounge',
    summary: 'The next moments',
    query: z.object({
      limit: z.coerce.number().int().min(1).max(30).default(10),
    }),
    answer: LoungePage,
  },
  views: {
    method: 'POST',
    path: '/v1/lounge/views',
    summary: 'Count moments that were started',
    body: z.object({ views: z.array(View).max(100) }),
    answer: z.object({ limits: Limits }),
  },
} as const satisfies Routes;
