import type { Spark } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GROWTH, SPACE, type ColorName } from '../../../constants/theme';
import { useKnockQuota } from '../../../hooks/useKnockQuota';
import { t } from '../../../locales';
import { selectDraft } from '../../../store/drafts';
import { useAppSelector } from '../../../store/hooks';
import { itemsOf, selectOutbox } from '../../../store/outbox';
import { timeOrDay } from '../../../utils/chatTimes';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { CountBadge } from '../CountBadge';
import { Icon } from '../Icon';
import { IconDisc } from '../IconDisc';
import { ReportSparkButton } from '../safety/ReportButton';
import { Tappable } from '../Tappable';

/** More than fits on a line, and less than a screen reader should read out. */
const PREVIEW_LENGTH = 120;

function usePreview(
  spark: Spark,
  knocking: boolean
): { text: string; color: ColorName } {
  const draft = useAppSelector(state => selectDraft(state, spark.id)).trim();
  const unsent = itemsOf(useAppSelector(selectOutbox), 'message').findLast(
    item => item.body.sparkId === spark.id && item.status === 'failed'
  );
  const last = spark.lastMessage;
  if (unsent) {
    const { body } = unsent.body;
    return { text: t('sparks.list.unsent', { body }), color: 'redText' };
  }
  if (knocking) return { text: t('sparks.list.knocking'), color: 'greenText' };
  if (draft && spark.unread === 0) {
    return { text: t('sparks.list.draft', { body: draft }), color: 'quiet' };
  }
  if (!last) return { text: t('sparks.list.fresh'), color: 'accentText' };
  const { body, senderId } = last;
  const theirs = senderId === spark.other.id;
  return {
    text: theirs ? body : t('sparks.list.yours', { body }),
    color: spark.unread > 0 ? 'text' : 'quiet',
  };
}

interface SparkRowProps {
  spark: Spark;
  now: number;
  /** A Knock from this Spark waits for an answer. */
  knocking: boolean;
  onPress(): void;
}

export function SparkRow({
  spark,
  now,
  knocking,
  onPress,
}: SparkRowProps): ReactElement {
  const { other, unread, asTeam } = spark;
  const preview = usePreview(spark, knocking);
  const line = [...preview.text.replace(/\s+/g, ' ')]
    .slice(0, PREVIEW_LENGTH)
    .join('');
  const knocks = useKnockQuota(spark);
  const time = timeOrDay(spark.lastActivityAt, now);
  return (
    <View style={styles.row}>
      <Tappable
        testID='spark-row'
        onPress={() => onPress()}
        style={styles.chat}
      >
        <View>
          <Avatar
            person={other}
            size={52}
            ring={knocking ? 'green' : undefined}
          />
          {asTeam && (
            <View
              role='img'
              aria-label={t('sparks.list.asTeam')}
              style={styles.team}
            >
              <IconDisc
                icon='users'
                size={22}
                color='onFill'
                fill='accentFill'
              />
            </View>
          )}
        </View>
        <View style={styles.words}>
          <View style={styles.line}>
            <AppText variant='strong' numberOfLines={1} style={styles.name}>
              {other.displayName}
            </AppText>
            <AppText
              variant='detail'
              color='quiet'
              maxFontSizeMultiplier={GROWTH.bar}
              style={styles.time}
            >
              {time}
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText
              variant={unread > 0 || knocking ? 'strong' : 'body'}
              color={preview.color}
              numberOfLines={1}
              style={styles.preview}
            >
              {line}
            </AppText>
            {unread > 0 && (
              <View
                role='img'
                aria-label={t('sparks.list.unread', { count: unread })}
              >
                <CountBadge count={unread} />
              </View>
            )}
          </View>
          <View style={styles.line}>
            <Icon
              name={knocks.left > 0 ? 'video-camera' : 'clock-o'}
              size={11}
              color='quiet'
            />
            <AppText
              variant='detail'
              color='quiet'
              maxFontSizeMultiplier={GROWTH.bar}
              style={styles.preview}
            >
              {knocks.text}
            </AppText>
          </View>
        </View>
      </Tappable>
      <ReportSparkButton person={other} sparkId={spark.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACE.xs },
  chat: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingStart: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  team: { position: 'absolute', bottom: -2, end: -4 },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  time: { marginStart: 'auto' },
  // A right-to-left preview stays under its name.
  preview: { flex: 1, textAlign: 'left' },
});
