import type { Subscription } from '@lvm/core';
import { toApiError } from '../../utils/errors';
import { billing } from '../billing';
import type { Offer } from '../billing/types';
import { api } from './base';

export const plusApi = api.injectEndpoints({
  endpoints: build => ({
    subscription: build.query<Subscription, void>({
      query: () => '/v1/subscription',
      // Whatever changes Plus changes the member too.
      providesTags: ['Subscription', 'Me', 'Limits'],
    }),
    offers: build.query<Offer[], void>({
      queryFn: () =>
        billing.listPlans().then(
          data => ({ data }),
          (error: unknown) => ({ error: toApiError(error) })
        ),
    }),
    redeemReceipt: build.mutation<Subscription, string>({
      query: receipt => ({
        url: '/v1/subscription',
        method: 'POST',
        body: { receipt },
      }),
      invalidatesTags: ['Subscription', 'Me'],
    }),
  }),
});

export const { useSubscriptionQuery, useOffersQuery } = plusApi;
