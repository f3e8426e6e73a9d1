import type { LoungePage, LoungeQuery, ShareLink } from '@lvm/core';
import { api } from './base';

const SHARE_LINK = '/v1/share-link';

export const loungeApi = api.injectEndpoints({
  endpoints: build => ({
    // Not a cached query: each call hands clips out, and the slice keeps them.
    loungePage: build.mutation<LoungePage, LoungeQuery>({
      query: ({ limit, share, unplayable }) => {
        const params = new URLSearchParams({ limit: String(limit) });
        if (share) params.append('share', share);
        for (const id of unplayable) params.append('unplayable', id);
        return `/v1/lounge?${params.toString()}`;
      },
    }),
    shareLink: build.query<ShareLink, void>({
      query: () => SHARE_LINK,
      providesTags: ['ShareLink'],
    }),
    makeShareLink: build.mutation<ShareLink, void>({
      query: () => ({ url: SHARE_LINK, method: 'POST' }),
      invalidatesTags: ['ShareLink'],
    }),
    revokeShareLink: build.mutation<unknown, void>({
      query: () => ({ url: SHARE_LINK, method: 'DELETE' }),
      invalidatesTags: ['ShareLink'],
    }),
  }),
});

export const {
  useShareLinkQuery,
  useMakeShareLinkMutation,
  useRevokeShareLinkMutation,
} = loungeApi;
