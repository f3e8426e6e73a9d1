import type { MessagePage, Spark, SparkPage } from '@lvm/core';
import { api } from './base';

export const CHAT_PAGE = 50;

export const sparksApi = api.injectEndpoints({
  endpoints: build => ({
    sparkList: build.infiniteQuery<SparkPage, void, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: page => page.nextCursor,
      },
      query: ({ pageParam }) => ({
        url: '/v1/sparks',
        params: { cursor: pageParam || undefined },
      }),
      providesTags: ['Sparks', 'Limits', { type: 'Sparks', id: 'list' }],
    }),
    spark: build.query<Spark, string>({
      query: id => `/v1/sparks/${encodeURIComponent(id)}`,
      providesTags: ['Sparks', 'Limits'],
      keepUnusedDataFor: 0,
    }),
    newestMessages: build.query<MessagePage, string>({
      query: id => ({
        url: `/v1/sparks/${encodeURIComponent(id)}/messages`,
        params: { limit: CHAT_PAGE },
      }),
      providesTags: ['Messages'],
      keepUnusedDataFor: 0,
    }),
    // A mutation, since its answer belongs in the chat and not in a cache.
    olderMessages: build.mutation<
      MessagePage,
      { sparkId: string; before: string }
    >({
      query: ({ sparkId, before }) => ({
        url: `/v1/sparks/${sparkId}/messages`,
        params: { before, limit: CHAT_PAGE },
      }),
    }),
    markChatRead: build.mutation<unknown, { sparkId: string; upTo: string }>({
      query: ({ sparkId, upTo }) => ({
        url: `/v1/sparks/${sparkId}/read`,
        method: 'POST',
        body: { upTo },
      }),
    }),
    unspark: build.mutation<unknown, string>({
      query: id => ({ url: `/v1/sparks/${id}`, method: 'DELETE' }),
    }),
  }),
});

export const {
  useSparkListInfiniteQuery,
  useSparkQuery,
  useNewestMessagesQuery,
  useOlderMessagesMutation,
  useMarkChatReadMutation,
  useUnsparkMutation,
} = sparksApi;
