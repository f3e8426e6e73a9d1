import type { Knock, KnockDraft, KnockInbox, KnockPage, Room } from '@lvm/core';
import { api } from './base';

export const knocksApi = api.injectEndpoints({
  endpoints: build => ({
    knockInbox: build.query<KnockInbox, void>({
      query: () => '/v1/knocks',
      providesTags: ['Knocks'],
    }),
    knock: build.query<Knock, string>({
      query: id => `/v1/knocks/${id}`,
      // A clip that is held for review is announced as a change to its owner.
      providesTags: ['Knocks', 'Me'],
    }),
    knockTimeline: build.infiniteQuery<KnockPage, string, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({ queryArg: sparkId, pageParam }) => ({
        url: `/v1/sparks/${sparkId}/knocks`,
        params: { cursor: pageParam ?? undefined },
      }),
      providesTags: ['Knocks', 'Me'],
    }),
    sendKnock: build.mutation<Knock, KnockDraft & { sparkId: string }>({
      query: ({ sparkId, ...body }) => ({
        url: `/v1/sparks/${sparkId}/knocks`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['Knocks', 'Sparks'],
    }),
    acceptKnock: build.mutation<Room, { id: string; teamId?: string }>({
      query: ({ id, ...body }) => ({
        url: `/v1/knocks/${id}/accept`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['Knocks'],
    }),
    declineKnock: build.mutation<object, string>({
      query: id => ({ url: `/v1/knocks/${id}/decline`, method: 'POST' }),
      invalidatesTags: ['Knocks'],
    }),
    joinKnock: build.mutation<Room, string>({
      query: id => ({ url: `/v1/knocks/${id}/join`, method: 'POST' }),
      invalidatesTags: ['Knocks'],
    }),
  }),
});

export const {
  useKnockInboxQuery,
  useKnockQuery,
  useKnockTimelineInfiniteQuery,
  useSendKnockMutation,
  useAcceptKnockMutation,
  useDeclineKnockMutation,
  useJoinKnockMutation,
} = knocksApi;
