import { MINUTE_MS, type Spark } from '@lvm/core';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useChat } from '../../../hooks/useChat';
import { useColors } from '../../../hooks/useColors';
import { useServerNow } from '../../../hooks/useServerNow';
import { t } from '../../../locales';
import { dayName } from '../../../utils/chatTimes';
import { errorCode } from '../../../utils/errors';
import type { TimelineEntry } from '../../../utils/timeline';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { KnockButton } from '../knocks/KnockButton';
import { KnockEntry } from '../knocks/KnockEntry';
import { SCROLL_TAB_INDEX } from '../Scroller';
import { Spinner } from '../Spinner';
import { ChatStart } from './ChatStart';
import { Composer } from './Composer';
import { MessageBubble } from './MessageBubble';

/** A reader further up than this is not moved by a new message. */
const STAY_PUT = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export function Conversation({ spark }: { spark: Spark }): ReactElement {
  const colors = useColors();
  const now = useServerNow(MINUTE_MS);
  const list = useRef<FlatList<TimelineEntry>>(null);
  const chat = useChat(spark.id);
  const retry = t('common.retry');

  function draw(entry: TimelineEntry): ReactElement {
    if (entry.kind === 'knock') return <KnockEntry knock={entry.knock} />;
    if (entry.kind === 'day') {
      return (
        <AppText variant='tag' color='quiet' center style={styles.day}>
          {dayName(entry.at, now)}
        </AppText>
      );
    }
    return (
      <MessageBubble
        line={entry.line}
        at={entry.at}
        otherName={spark.other.displayName}
        onRetry={chat.retryUnsent}
      />
    );
  }

  const tops = {
    start: <ChatStart spark={spark} />,
    loading: <Spinner />,
    failed: (
      <Banner
        tone='error'
        text={t('sparks.chat.olderFailed')}
        action={{ label: retry, onPress: chat.loadOlder }}
      />
    ),
  };

  return (
    <>
      {!!chat.error && errorCode(chat.error) !== 'OFFLINE' && (
        <Banner
          tone='error'
          text={t('sparks.chat.newestFailed')}
          action={{ label: retry, onPress: chat.refetch }}
        />
      )}
      <FlatList
        ref={list}
        inverted
        testID='timeline'
        tabIndex={SCROLL_TAB_INDEX}
        data={chat.entries}
        renderItem={({ item }) => (
          <View style={styles.entry}>{draw(item)}</View>
        )}
        initialNumToRender={20}
        onEndReached={chat.top === 'loading' ? chat.loadOlder : undefined}
        onEndReachedThreshold={1}
        ListFooterComponent={tops[chat.top]}
        ListFooterComponentStyle={styles.top}
        maintainVisibleContentPosition={STAY_PUT}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.content}
      />
      <View style={[styles.bar, { borderColor: colors.line }]}>
        <KnockButton spark={spark} />
        <Composer
          sparkId={spark.id}
          onSent={() => list.current?.scrollToOffset({ offset: 0 })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: SPACE.sm },
  top: { flexGrow: 1, justifyContent: 'center' },
  entry: { paddingHorizontal: SPACE.md, paddingVertical: 3 },
  day: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  bar: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
  },
});
