import { moderationRoutes, safetyRoutes } from '@lvm/core/wire';
import type { Feature } from '../platform/feature';
import { listBlocks } from './blocks';
import { listEncounters } from './encounters';
import { appointFirstModerator } from './firstModerator';
import { serveLegalPages } from './legal/serve';
import { readLog } from './log';
import { readQueue } from './queue';
import { SCORE_REPORT, scoreReport } from './score';
import { serveStills } from './still';
import { listSuspensions } from './suspensions';

/** The reads. Safety's writes span features, so they are flows. */
export function safetyFeature(): Feature {
  return {
    hooks: { signedIn: appointFirstModerator },
    async register(api) {
      const { route, platform } = api;
      serveLegalPages(api);
      serveStills(api);

      route(safetyRoutes.blocks, async call => {
        const page = await listBlocks(call, call.member.id, call.query);
        return { blocks: page.rows, nextCursor: page.nextCursor };
      });
      route(safetyRoutes.encounters, async call => {
        const page = await listEncounters(call, call.member.id, call.query);
        return { encounters: page.rows, nextCursor: page.nextCursor };
      });
      route(moderationRoutes.queue, async call => {
        const page = await readQueue(call, call.member.id, call.query);
        return { items: page.rows, nextCursor: page.nextCursor };
      });
      route(moderationRoutes.suspensions, async call => {
        const page = await listSuspensions(call, call.query);
        return { suspensions: page.rows, nextCursor: page.nextCursor };
      });
      route(moderationRoutes.log, async call => {
        const page = await readLog(call, call.query);
        return { entries: page.rows, nextCursor: page.nextCursor };
      });

      await platform.jobs.handle(SCORE_REPORT, ({ reportId }) =>
        scoreReport(platform, reportId)
      );
    },
  };
}
