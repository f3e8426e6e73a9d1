import { SECOND_MS, type Knock, type KnockInbox } from '@lvm/core';
import { useEffect, useMemo } from 'react';
import {
  useKnockInboxQuery,
  useKnockTimelineInfiniteQuery,
} from '../services/api/knocks';
import { selectHiddenIds } from '../store/hidden';
import { useAppSelector } from '../store/hooks';
import { useMe } from './useMe';
import { useServerNow } from './useServerNow';

/** Times left are shown in minutes. */
export const KNOCK_TICK_MS = 10 * SECOND_MS;

function withoutHidden(knocks: Knock[], hiddenIds: string[]): Knock[] {
  const hidden = (person?: { id: string }): boolean =>
    hiddenIds.some(id => id === person?.id);
  return knocks
    .filter(knock => !hidden(knock.from) && !hidden(knock.to))
    .map(knock =>
      hidden(knock.partner) ? { ...knock, partner: undefined } : knock
    );
}

export interface KnockInboxResult {
  data?: KnockInbox;
  error?: unknown;
  now: number;
  refetch(): unknown;
}

export function useKnockInbox(): KnockInboxResult {
  const { data, error, refetch } = useKnockInboxQuery();
  const hiddenIds = useAppSelector(selectHiddenIds);
  const now = useServerNow(KNOCK_TICK_MS);
  const current = (knocks: Knock[]): Knock[] =>
    withoutHidden(knocks, hiddenIds).filter(
      knock => now < Date.parse(knock.expiresAt)
    );
  return {
    data: data && {
      knocks: current(data.knocks),
      joinable: current(data.joinable),
    },
    error,
    now,
    refetch,
  };
}

/** The Knocks that wait for this member: to answer, or their own to Join. */
export function useKnockCount(): number {
  const meId = useMe().id;
  const { knocks = [], joinable = [] } = useKnockInbox().data ?? {};
  const accepted = joinable.filter(knock => knock.from.id === meId);
  return knocks.length + accepted.length;
}

/**
 * A Spark's Knocks, oldest first. `since` is the time of the oldest message on
 * show while there are earlier ones; without it, all are fetched.
 */
export function useSparkKnocks(sparkId: string, since = ''): Knock[] {
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } =
    useKnockTimelineInfiniteQuery(sparkId);
  const hiddenIds = useAppSelector(selectHiddenIds);
  const oldest = currentData?.pages.at(-1)?.knocks.at(-1)?.createdAt ?? '';
  const wantsMore = hasNextPage && oldest > since && !isFetching && !isError;

  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, oldest, fetchNextPage]);

  return useMemo(() => {
    const all = currentData?.pages.flatMap(page => page.knocks) ?? [];
    return withoutHidden(all, hiddenIds)
      .filter(knock => knock.createdAt >= since)
      .reverse();
  }, [currentData, hiddenIds, since]);
}
