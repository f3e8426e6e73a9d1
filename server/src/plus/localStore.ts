import { Plan } from '@lvm/core/wire';
import { eq } from 'drizzle-orm';
import type { Db } from '../platform/database';
import { subscriptions } from '../schema';
import { periodEnd, type Standing, type Store } from './store';

const RECEIPT =
  /^(local:([a-z]+):[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}(?::renewing)?)(?::(cancel|resume))?$/;

function advance(known: Standing, now: Date): Standing {
  if (known.currentPeriodEnd > now) return known;
  const renews =
    known.status === 'active' && known.providerRef.endsWith(':renewing');
  if (!renews) return { ...known, status: 'expired' };
  let end = known.currentPeriodEnd;
  while (end <= now) end = periodEnd(known.plan, end);
  return { ...known, currentPeriodEnd: end };
}

/**
 * Local mode's store, which takes no money. `local:<plan>:<uuid>` buys one
 * period, and with `:renewing` goes on until canceled. Either may be sent again
 * with `:cancel` or `:resume` added.
 */
export function localStore(db: Db): Store {
  return {
    async verify(receipt, now) {
      const [, providerRef, planName, action] =
        RECEIPT.exec(receipt.toLowerCase()) ?? [];
      const { data: plan } = Plan.safeParse(planName);
      if (!providerRef || !plan) return null;
      const [known] = await db
        .select()
        .from(subscriptions)
        .where(eq(subscriptions.providerRef, providerRef));
      if (!known) {
        if (action) return null;
        const currentPeriodEnd = periodEnd(plan, now);
        return { providerRef, plan, status: 'active', currentPeriodEnd };
      }
      const current = advance(known, now);
      if (!action || current.status === 'expired') return current;
      return {
        ...current,
        status: action === 'cancel' ? 'canceled' : 'active',
      };
    },
    refresh: async (known, now) => advance(known, now),
  };
}
