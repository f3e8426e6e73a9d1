import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import {
  useMarkChatReadMutation,
  useNewestMessagesQuery,
  useOlderMessagesMutation,
} from '../services/api/sparks';
import { selectTranscript } from '../store/chats';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { itemsOf, retryOutbox, selectOutbox } from '../store/outbox';
import { timelineOf, type TimelineEntry } from '../utils/timeline';
import { useForeground } from './useForeground';
import { useSparkKnocks } from './useKnocks';
import { useMe } from './useMe';
import { useOnline } from './useOnline';

export interface Chat {
  /** Newest first. */
  entries: TimelineEntry[];
  /** What lies above the oldest entry. */
  top: 'start' | 'loading' | 'failed';
  /** Why the newest messages could not be read. */
  error?: unknown;
  refetch(): unknown;
  loadOlder(): void;
  retryUnsent(): void;
}

/** Messages count as read only while the member can see them. */
function useReadMark(sparkId: string, upTo: string | undefined): void {
  const [markRead] = useMarkChatReadMutation();
  const focused = useIsFocused();
  const foreground = useForeground();
  const online = useOnline();
  const reading = focused && foreground && online;
  useEffect(() => {
    if (upTo && reading) void markRead({ sparkId, upTo });
  }, [markRead, sparkId, upTo, reading]);
}

export function useChat(sparkId: string): Chat {
  const dispatch = useAppDispatch();
  const meId = useMe().id;
  const { error, refetch } = useNewestMessagesQuery(sparkId, {
    refetchOnMountOrArgChange: true,
  });
  const [fetchOlder, older] = useOlderMessagesMutation();
  const { messages, hasOlder, loaded } = useAppSelector(state =>
    selectTranscript(state, sparkId)
  );
  const outbox = useAppSelector(selectOutbox);
  const oldest = messages[0];
  const knocks = useSparkKnocks(sparkId, hasOlder ? oldest?.createdAt : '');
  useReadMark(sparkId, messages.findLast(m => m.senderId !== meId)?.id);

  const entries = useMemo(() => {
    const queued = itemsOf(outbox, 'message').filter(
      item => item.body.sparkId === sparkId
    );
    return timelineOf({ meId, messages, queued, knocks });
  }, [meId, sparkId, messages, outbox, knocks]);

  const failed = loaded ? older.isError : error !== undefined;
  return {
    entries,
    top: loaded && !hasOlder ? 'start' : failed ? 'failed' : 'loading',
    error: loaded ? error : undefined,
    refetch,
    loadOlder() {
      if (!loaded && failed) void refetch();
      if (!loaded || !hasOlder || !oldest || older.isLoading) return;
      void fetchOlder({ sparkId, before: oldest.id });
    },
    retryUnsent: () => void dispatch(retryOutbox()),
  };
}
