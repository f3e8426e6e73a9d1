import { z } from 'zod';
import { Empty, Id, type Routes } from './common';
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
  /** Given with `share`: whether the first moment is the shared clip. */
  shared: z.boolean().optional(),
});
export type LoungePage = z.infer<typeof LoungePage>;

export const LoungeQuery = z.object({
  limit: z.coerce.number().int().min(1).max(30).default(10),
  share: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[0-9a-z]{1,64}$/, 'is not the code of a share link')
    .optional()
    .describe("The code of a share link: puts its owner's clip first"),
  unplayable: z
    .preprocess(ids => [ids ?? []].flat(), z.array(Id).max(30))
    .default([])
    .describe('Clips that would not play, to be replaced'),
});
export type LoungeQuery = z.infer<typeof LoungeQuery>;

/** The link is `/?share=<code>` on this server. Null when there is none. */
export const ShareLink = z.object({ code: z.string().nullable() });
export type ShareLink = z.infer<typeof ShareLink>;

export const View = z.object({ id: Id, clipId: Id });
export type View = z.infer<typeof View>;

export const loungeRoutes = {
  page: {
    method: 'GET',
    path: '/v1/lounge',
    summary: 'The next moments',
    query: LoungeQuery,
    answer: LoungePage,
  },
  views: {
    method: 'POST',
    path: '/v1/lounge/views',
    summary: 'Count moments that were started',
    body: z.object({ views: z.array(View).max(100) }),
    answer: z.object({ limits: Limits }),
  },
  shareLink: {
    method: 'GET',
    path: '/v1/share-link',
    summary: 'The link that puts your clip next in the Lounge of its opener',
    answer: ShareLink,
  },
  makeShareLink: {
    method: 'POST',
    path: '/v1/share-link',
    summary: 'Make your share link, unless you have one',
    answer: ShareLink,
  },
  revokeShareLink: {
    method: 'DELETE',
    path: '/v1/share-link',
    summary: 'Make your share link stop working, for good',
    answer: Empty,
  },
} as const satisfies Routes;
