import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { clockTime } from '../../../utils/chatTimes';
import type { ChatLine } from '../../../utils/timeline';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

interface MessageBubbleProps {
  line: ChatLine;
  at: string;
  otherName: string;
  onRetry(): void;
}

export function MessageBubble({
  line: { body, mine, status },
  at,
  otherName: name,
  onRetry,
}: MessageBubbleProps): ReactElement {
  const colors = useColors();
  const time = status === 'sending' ? t('sparks.chat.sending') : clockTime(at);
  const failed = status === 'failed';
  const filled = mine && !failed;
  const ground = failed
    ? { backgroundColor: colors.redWash, borderColor: colors.redText }
    : mine
      ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
      : { backgroundColor: colors.surface, borderColor: colors.line };
  const spoken = mine ? 'sparks.chat.fromYou' : 'sparks.chat.fromThem';
  return (
    <View testID='message' style={mine ? styles.mine : styles.theirs}>
      <View
        accessible
        role='group'
        aria-label={t(spoken, { name, time, body })}
        style={[styles.bubble, ground]}
      >
        <AppText
          selectable
          color={filled ? 'onFill' : 'text'}
          style={styles.body}
        >
          {body}
        </AppText>
        {!failed && (
          <AppText
            variant='detail'
            color={filled ? 'onFill' : 'quiet'}
            style={styles.time}
          >
            {time}
          </AppText>
        )}
      </View>
      {failed && (
        <Tappable
          aria-label={t('sparks.chat.failed')}
          onPress={() => onRetry()}
          style={styles.retry}
        >
          <Icon name='refresh' size={13} color='redText' />
          <AppText variant='label' color='redText'>
            {t('sparks.chat.failed')}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mine: { alignItems: 'flex-end' },
  theirs: { alignItems: 'flex-start' },
  bubble: {
    maxWidth: '82%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  body: { maxWidth: '100%' },
  time: { marginStart: 'auto', fontSize: 11, lineHeight: 16 },
  retry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
