import { pushRoutes } from '@lvm/core/wire';
import type { Feature } from '../platform/feature';
import { transact } from '../platform/transact';
import { logSender, type PushSender } from './gateway';
import { plugIn } from './notify';
import { keepToken } from './tokens';

/** What an operator or a test may plug in. */
export interface PushParts {
  push?: PushSender;
}

export function pushFeature({ push }: PushParts): Feature {
  return {
    register({ route, platform }) {
      plugIn(platform, push ?? logSender(platform.log));
      route(pushRoutes.register, async call => {
        if (push) {
          await transact(platform, [call.member.id], tx =>
            keepToken(tx, call, call.body.token)
          );
        }
        return {};
      });
    },
  };
}
