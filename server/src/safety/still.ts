import { ById } from '@lvm/core/wire';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../platform/feature';
import { mediaPass, passHolder } from '../platform/mediaAddress';
import { scopeOf, type Scope } from '../platform/platform';
import { found, notFound } from '../platform/refusal';
import { statusOf } from '../platform/standing';
import { readMember } from '../profiles/people';
import { evidence } from '../schema';

const Pass = z.object({ pass: z.string().default('') });

export function stillAddress(
  scope: Scope,
  moderatorId: string,
  reportId: string
): string {
  const pass = mediaPass(scope, moderatorId, reportId);
  return `/media/${reportId}/still.jpg?pass=${pass}`;
}

/** Serves the picture of an open report, to one who is a moderator right now. */
export function serveStills({ app, platform }: Api): void {
  app.get<{ Params: z.infer<typeof ById>; Querystring: z.infer<typeof Pass> }>(
    '/media/:id/still.jpg',
    { schema: { hide: true, params: ById, querystring: Pass } },
    async ({ params: { id }, query }, reply) => {
      const scope = scopeOf(platform);
      const viewerId = found(passHolder(scope, id, query.pass));
      const viewer = await readMember(scope, viewerId);
      const active = statusOf(viewer, scope.now) === 'active';
      if (!active || viewer.role !== 'moderator') throw notFound();
      const [kept] = await scope.db
        .select({ still: evidence.still })
        .from(evidence)
        .where(eq(evidence.reportId, id));
      const bytes = Buffer.from(found(kept?.still), 'base64');
      return reply
        .type('image/jpeg')
        .header('cache-control', 'no-store')
        .send(bytes);
    }
  );
}
