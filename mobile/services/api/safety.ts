import type {
  Block,
  Decision,
  Encounter,
  LogEntry,
  Me,
  QueueItem,
  Suspension,
} from '@lvm/core';
import { personUnhidden } from '../../store/hidden';
import { api } from './base';

export interface ListPage<Row> {
  rows: Row[];
  nextCursor: string | null;
}

const leaveToCaller = (): void => {};

const safetyApi = api.injectEndpoints({
  endpoints: build => {
    /** A paged list, which the server answers under the name `field`. */
    // eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the toolkit infers the endpoint
    function list<Row>(
      url: string,
      field: string,
      tag: 'Blocks' | 'Moderation'
    ) {
      return build.infiniteQuery<ListPage<Row>, void, string>({
        query: ({ pageParam }) => ({
          url,
          params: { cursor: pageParam || undefined },
        }),
        transformResponse: (
          page: Record<string, Row[]> & { nextCursor: string | null }
        ) => ({ rows: page[field] ?? [], nextCursor: page.nextCursor }),
        infiniteQueryOptions: {
          initialPageParam: '',
          getNextPageParam: page => page.nextCursor,
        },
        providesTags: [tag],
        // No event announces a change in these lists, so each visit reads anew.
        keepUnusedDataFor: 0,
      });
    }

    return {
      blockedMembers: list<Block>('/v1/blocks', 'blocks', 'Blocks'),
      encounters: list<Encounter>('/v1/encounters', 'encounters', 'Blocks'),
      moderationQueue: list<QueueItem>(
        '/v1/moderation/queue',
        'items',
        'Moderation'
      ),
      suspensions: list<Suspension>(
        '/v1/moderation/suspensions',
        'suspensions',
        'Moderation'
      ),
      moderationLog: list<LogEntry>(
        '/v1/moderation/log',
        'entries',
        'Moderation'
      ),
      unblockMember: build.mutation<unknown, string>({
        query: userId => ({ url: `/v1/blocks/${userId}`, method: 'DELETE' }),
        invalidatesTags: ['Blocks', 'Party'],
        onQueryStarted: (userId, { dispatch, queryFulfilled }) =>
          queryFulfilled.then(
            () => void dispatch(personUnhidden(userId)),
            leaveToCaller
          ),
      }),
      deleteAccount: build.mutation<Me, void>({
        query: () => ({ url: '/v1/me', method: 'DELETE' }),
        extraOptions: { once: true },
      }),
      decideItem: build.mutation<unknown, Decision & { id: string }>({
        query: ({ id, ...body }) => ({
          url: `/v1/moderation/items/${id}`,
          method: 'POST',
          body,
        }),
        invalidatesTags: ['Moderation'],
      }),
      liftSuspension: build.mutation<unknown, string>({
        query: userId => ({
          url: `/v1/moderation/suspensions/${userId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Moderation'],
      }),
    };
  },
});

export const {
  useBlockedMembersInfiniteQuery,
  useEncountersInfiniteQuery,
  useModerationQueueInfiniteQuery,
  useSuspensionsInfiniteQuery,
  useModerationLogInfiniteQuery,
  useUnblockMemberMutation,
  useDeleteAccountMutation,
  useDecideItemMutation,
  useLiftSuspensionMutation,
} = safetyApi;
