import { sparkRoutes } from '@lvm/core/wire';
import type { Feature } from '../platform/feature';
import { transact } from '../platform/transact';
import { listSparks, readSpark } from './list';
import { readMessages } from './messages';
import { sendMessage } from './send';
import { markRead } from './unread';

export function sparksFeature(): Feature {
  return {
    register({ route, command, platform }) {
      route(sparkRoutes.list, call =>
        listSparks(call, call.member, call.query)
      );
      route(sparkRoutes.read, call =>
        readSpark(call, call.member, call.params.id)
      );
      route(sparkRoutes.messages, call =>
        readMessages(call, call.member.id, call.params.id, call.query)
      );
      route(sparkRoutes.markRead, async ({ member, params, body }) => {
        await transact(platform, [member.id], tx =>
          markRead(tx, member.id, params.id, body.upTo)
        );
        return {};
      });
      command('message:send', ({ member, payload }) =>
        transact(platform, [member.id], tx =>
          sendMessage(tx, tx.actor(member.id), payload)
        )
      );
    },
  };
}
