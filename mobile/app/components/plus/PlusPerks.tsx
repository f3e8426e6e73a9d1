import { FREE, PLUS } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const PERKS = [
  ['views', 'film', { free: FREE.viewsPerDay ?? 0 }],
  ['moment', 'clock-o', { free: FREE.momentSec, plus: PLUS.momentSec }],
  ['likes', 'heart', { free: FREE.likesPerDay, plus: PLUS.likesPerDay }],
  [
    'knocks',
    'video-camera',
    { free: FREE.knocksPerSpark, plus: PLUS.knocksPerSpark },
  ],
  ['exposure', 'eye', { percent: (PLUS.exposure - FREE.exposure) * 100 }],
] as const;

export function PlusPerks(): ReactElement {
  return (
    <View style={styles.perks}>
      {PERKS.map(([name, icon, numbers]) => (
        <View key={name} style={styles.perk}>
          <View style={styles.icon}>
            <Icon name={icon} size={18} color='goldText' />
          </View>
          <View style={styles.words}>
            <AppText variant='strong'>
              {t(`plus.perks.${name}`, numbers)}
            </AppText>
            <AppText variant='detail' color='quiet'>
              {t(`plus.perks.${name}Detail`, numbers)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  perks: { gap: SPACE.md },
  perk: { flexDirection: 'row', gap: SPACE.md },
  icon: { width: 24, alignItems: 'center', paddingTop: 2 },
  words: { flex: 1 },
});
