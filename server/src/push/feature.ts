import { pushRoutes } from '@lvm/core/wire';
import { eq } from 'drizzle-orm';
import type { Feature } from '../platform/feature';
import type { Tx } from '../platform/platform';
import { transact } from '../platform/transact';
import { users } from '../schema';
import { logSender, type PushSender } from './gateway';
import { plugIn } from './notify';

/** What an operator or a test may plug in. */
export interface PushParts {
  push?: PushSender;
}

/** A device gets one account's notifications: that of whoever registered last. */
async function keepToken(tx: Tx, userId: string, token: string): Promise<void> {
  await tx.db
    .update(users)
    .set({ pushToken: null })
    .where(eq(users.pushToken, token));
  await tx.db
    .update(users)
    .set({ pushToken: token })
    .where(eq(users.id, tx.actor(userId).id));
}

export function pushFeature({ push }: PushParts): Feature {
  return {
    register({ route, platform }) {
      plugIn(platform, push ?? logSender(platform.log));
      route(pushRoutes.register, async ({ member, body }) => {
        if (push) {
          await transact(platform, [member.id], tx =>
            keepToken(tx, member.id, body.token)
          );
        }
        return {};
      });
    },
  };
}
