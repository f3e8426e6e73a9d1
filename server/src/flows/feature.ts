import { SAFETY } from '@lvm/core';
import { moderationRoutes, safetyRoutes, sparkRoutes } from '@lvm/core/wire';
import type { Feature } from '../platform/feature';
import { betweenMembers, block, unblock } from './block';
import { deleteAccount, WIND_UP, windUp } from './deleteAccount';
import { decide, liftSuspension } from './moderate';
import { purgeDue } from './purge';
import { report } from './report';
import { reinstateDue } from './suspend';
import { unspark } from './unspark';

const REPORT_LIMIT_BYTES = SAFETY.stillMaxChars + 64 * 1024;

export function flowsFeature(): Feature {
  let purging: Promise<void> | undefined;

  return {
    async register({ route, platform }) {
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

      route(safetyRoutes.deleteAccount, ({ member }) =>
        deleteAccount(platform, member.id)
      );
      await platform.jobs.handle(WIND_UP, ({ memberId }) =>
        windUp(platform, memberId)
      );

      route(moderationRoutes.decide, async ({ member, params, body }) => {
        await decide(platform, member.id, params.id, body);
        return {};
      });

      route(moderationRoutes.lift, async ({ member, params }) => {
        await liftSuspension(platform, member.id, params.userId);
        return {};
      });
    },
    async sweep(platform) {
      await reinstateDue(platform);
      purging ??= purgeDue(platform).finally(() => (purging = undefined));
      // A large purge must not hold up seats and Knocks. Only the local clock,
      // which answers once due work is done, waits for it.
      if (platform.config.local) await purging;
      else platform.background(() => purging);
    },
  };
}
