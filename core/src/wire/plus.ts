import { z } from 'zod';
import { PLANS } from '../limits';
import { Time, type Routes } from './common';

export const Plan = z.enum(PLANS);
export type Plan = z.infer<typeof Plan>;

/** All but `onSale` are null for a member who has never subscribed. */
export const Subscription = z.object({
  plan: Plan.nullable(),
  status: z.enum(['active', 'canceled', 'past_due', 'expired']).nullable(),
  currentPeriodEnd: Time.nullable(),
  /** The store's own name for it; null for an operator's grant. */
  providerRef: z.string().nullable(),
  onSale: z.boolean(),
});
export type Subscription = z.infer<typeof Subscription>;

export const plusRoutes = {
  read: {
    method: 'GET',
    path: '/v1/subscription',
    summary: 'Your Plus subscription',
    answer: Subscription,
  },
  redeem: {
    method: 'POST',
    path: '/v1/subscription',
    summary: "Verify a store's receipt and grant Plus",
    body: z.object({ receipt: z.string().trim().min(1).max(20_000) }),
    answer: Subscription,
  },
} as const satisfies Routes;
