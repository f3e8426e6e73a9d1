import type { Room } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GROWTH, SPACE } from '../../../constants/theme';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { Pill } from '../Pill';

interface RoomHeaderProps {
  room: Room;
  /** Missing while there is nobody to report. */
  onReport?(): void;
}

export function RoomHeader({ room, onReport }: RoomHeaderProps): ReactElement {
  const { kind, capacity, seatsLeft } = room;
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <AppText
          variant='heading'
          role='heading'
          maxFontSizeMultiplier={GROWTH.bar}
        >
          {t(`live.kind.${kind}`)}
        </AppText>
        <Pill label={t('live.tag')} fill='greenFill' color='onFill' />
        <AppText
          variant='detail'
          color='quiet'
          maxFontSizeMultiplier={GROWTH.bar}
        >
          {t('live.seats', { taken: capacity - seatsLeft, capacity })}
        </AppText>
      </View>
      <Pill
        icon='flag'
        label={t('live.report')}
        disabled={!onReport}
        onPress={() => onReport?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingStart: SPACE.lg,
    paddingEnd: SPACE.sm,
    paddingVertical: 6,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
});
