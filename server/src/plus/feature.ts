import { MINUTE_MS } from '@lvm/core';
import { plusRoutes } from '@lvm/core/wire';
import type { Feature } from '../platform/feature';
import type { Rate } from '../platform/limiter';
import { Refusal } from '../platform/refusal';
import { transact } from '../platform/transact';
import { localStore } from './localStore';
import { check, claimDue } from './renewals';
import type { Store } from './store';
import { readSubscription, record } from './subscriptions';

export interface PlusParts {
  /** Without one, production does not sell Plus. */
  store?: Store;
}

const RECEIPTS: Rate = { name: 'receipts', calls: 30, perMs: MINUTE_MS };

export function plusFeature(parts: PlusParts): Feature {
  let { store } = parts;
  return {
    register({ route, platform }) {
      if (platform.config.local) store ??= localStore(platform.database.db);

      route(plusRoutes.read, call =>
        readSubscription(call, call.member.id, store !== undefined)
      );

      route(plusRoutes.redeem, async ({ member, body, now }) => {
        await platform.limit(RECEIPTS, member.id);
        const standing = await store?.verify(body.receipt, now);
        if (!standing) {
          throw new Refusal('BAD_RECEIPT', 'That receipt was not accepted.');
        }
        return transact(platform, [member.id], async tx => {
          await record(tx, tx.actor(member.id).id, standing);
          return readSubscription(tx, member.id, true);
        });
      });
    },
    async sweep(platform) {
      for (const known of await claimDue(platform)) {
        const ask = (): Promise<void> => check(platform, store, known);
        // A real store may be slow, and other deadlines must not wait for it.
        if (parts.store) platform.background(ask);
        else await ask();
      }
    },
  };
}
