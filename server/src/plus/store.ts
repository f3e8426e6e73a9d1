import type { Plan } from '@lvm/core';
import { addMonths, addWeeks } from 'date-fns';
import { tz } from '@date-fns/tz';
import type { SubscriptionRow } from '../schema';

/** A subscription as its store sees it. Plus lasts until `currentPeriodEnd`. */
export type Standing = Pick<
  SubscriptionRow,
  'providerRef' | 'plan' | 'status' | 'currentPeriodEnd'
>;

/** The server's side of an app store's billing. Both throw if the store is unreachable. */
export interface Store {
  /** What a receipt stands for, or null if it is not genuine. */
  verify(receipt: string, now: Date): Promise<Standing | null>;
  /** The latest on a known subscription: renewed, past due, canceled or expired. */
  refresh(known: Standing, now: Date): Promise<Standing>;
}

export function periodEnd(plan: Plan, start: Date): Date {
  const utc = { in: tz('UTC') };
  const end =
    plan === 'weekly'
      ? addWeeks(start, 1, utc)
      : addMonths(start, plan === 'monthly' ? 1 : 3, utc);
  return new Date(end.getTime());
}
