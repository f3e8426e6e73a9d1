import { SAFETY } from '@lvm/core';
import { safetyRoutes, sparkRoutes } from '@lvm/core/wire';
import type { Feature } from '../platform/feature';
import { betweenMembers, block, unblock } from './block';
import { report } from './report';
import { unspark } from './unspark';

const REPORT_LIMIT_BYTES = SAFETY.stillMaxChars + 64 * 1024;

export function flowsFeature(): Feature {
  return {
    register({ route, platform }) {
      route(sparkRoutes.unspark, async ({ member, params }) => {
        await unspark(platform, member.id, params.id);
        return {};
      });

      route(safetyRoutes.block, async ({ member, body: { userId } }) => {
        await betweenMembers(platform, member.id, userId, tx =>
          block(tx, member.id, userId)
        );
        return {};
      });

      route(safetyRoutes.unblock, async ({ member, params: { userId } }) => {
        await betweenMembers(platform, member.id, userId, tx =>
          unblock(tx, member.id, userId)
        );
        return {};
      });

      route(
        safetyRoutes.report,
        async ({ member, body }) =>
          betweenMembers(platform, member.id, body.targetUserId, tx =>
            report(tx, member.id, body)
          ),
        { bodyLimit: REPORT_LIMIT_BYTES }
      );
    },
  };
}
