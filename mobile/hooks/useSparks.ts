import type { Spark } from '@lvm/core';
import { useState } from 'react';
import {
  useSparkListInfiniteQuery,
  useSparkQuery,
} from '../services/api/sparks';
import { selectHiddenIds } from '../store/hidden';
import { useAppSelector } from '../store/hooks';
import {
  selectSparkEnded,
  selectSparks,
  selectUnread,
} from '../store/sparkList';
import { errorCode } from '../utils/errors';

export interface SparksResult {
  /** By last activity. Offline, as they last were. */
  data?: Spark[];
  error?: unknown;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
  refetch(): Promise<unknown>;
}

export function useSparks(): SparksResult {
  const query = useSparkListInfiniteQuery();
  return {
    data: useAppSelector(selectSparks),
    error: query.error,
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
    refetch: query.refetch,
  };
}

/** Unread messages in all of the member's Sparks. */
export function useUnreadCount(): number {
  useSparkListInfiniteQuery(undefined, { selectFromResult: () => ({}) });
  return useAppSelector(selectUnread);
}

export interface SparkResult {
  data?: Spark;
  error?: unknown;
  /** It has ended, is hidden, or never was this member's. */
  gone: boolean;
  refetch(): unknown;
}

export function useSpark(id: string): SparkResult {
  const { currentData, error, refetch } = useSparkQuery(id);
  const listed = useAppSelector(state =>
    state.sparks.list.sparks?.find(spark => spark.id === id)
  );
  // Kept, since a Spark leaves the list when it is hidden or moves off its pages.
  const [lastListed, setLastListed] = useState(listed);
  if (listed && listed !== lastListed) setLastListed(listed);
  const data = currentData ?? (lastListed?.id === id ? lastListed : undefined);
  const ended = useAppSelector(state => selectSparkEnded(state, id));
  const hidden = useAppSelector(selectHiddenIds).some(
    hiddenId => hiddenId === data?.other.id
  );
  const refused = ['NOT_FOUND', 'INVALID_INPUT'].includes(errorCode(error));
  const gone = ended || hidden || refused;
  return { data: gone ? undefined : data, error, gone, refetch };
}
