import { z } from 'zod';
import { ById, Id, type Routes } from './common';

export const ClipKind = z.enum(['lounge', 'knock']);
export type ClipKind = z.infer<typeof ClipKind>;

/** Addresses are relative to the server and signed for one viewer. */
export const Clip = z.object({
  id: Id,
  kind: ClipKind,
  status: z.enum(['pending', 'live', 'removed']),
  /** Pending and waiting for a moderator, not just for screening. */
  underReview: z.boolean(),
  durationSec: z.number(),
  videoUrl: z.string(),
  posterUrl: z.string(),
});
export type Clip = z.infer<typeof Clip>;

export const clipRoutes = {
  upload: {
    method: 'POST',
    path: '/v1/clips',
    summary: "Upload a recording as the request's body",
    query: z.object({ kind: ClipKind }),
    answer: Clip,
  },
  read: {
    method: 'GET',
    path: '/v1/clips/:id',
    summary: 'One of your own clips',
    params: ById,
    answer: Clip,
  },
} as const satisfies Routes;
