import { z } from 'zod';
import { AsTeam, Id, type Routes } from './common';
import { Limits } from './profiles';
import { Spark } from './sparks';

export const LikeRequest = AsTeam.extend({ id: Id, clipId: Id });
export type LikeRequest = z.infer<typeof LikeRequest>;

export const LikeResult = z.object({ sparks: z.array(Spark), limits: Limits });
export type LikeResult = z.infer<typeof LikeResult>;

export const likeRoutes = {
  like: {
    method: 'POST',
    path: '/v1/likes',
    summary: "Like a moment's author; answers with your new Sparks",
    body: LikeRequest,
    answer: LikeResult,
  },
} as const satisfies Routes;
