import { FREE, PLUS } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useResetWait } from '../../../hooks/useResetWait';
import { t } from '../../../locales';
import type { AppNavigation } from '../../navigation/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Scroller } from '../Scroller';

const GAINS: [IconName, string][] = [
  ['play-circle', t('lounge.upsell.clips')],
  [
    'clock-o',
    t('lounge.upsell.moments', { plus: PLUS.momentSec, free: FREE.momentSec }),
  ],
  [
    'heart',
    t('lounge.upsell.likes', {
      plus: PLUS.likesPerDay,
      free: FREE.likesPerDay,
    }),
  ],
  [
    'eye',
    t('lounge.upsell.exposure', {
      percent: (PLUS.exposure - FREE.exposure) * 100,
    }),
  ],
];

export function PlusUpsell(): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const wait = useResetWait();
  return (
    <Scroller testID='plus-upsell' contentContainerStyle={styles.upsell}>
      <View style={styles.halo}>
        <IconDisc icon='star' size={88} color='gold' fill='goldWash' />
      </View>
      <View style={styles.words}>
        <AppText variant='title' role='heading' color='onVideo' center>
          {t('lounge.upsell.title', { count: FREE.viewsPerDay ?? 0 })}
        </AppText>
        <AppText color='quiet' center>
          {t('lounge.upsell.returns', { wait })}
        </AppText>
      </View>
      <Card>
        <AppText variant='label' color='goldText'>
          {t('lounge.upsell.heading')}
        </AppText>
        {GAINS.map(([icon, text]) => (
          <View key={icon} style={styles.gain}>
            <View style={styles.icon}>
              <Icon name={icon} size={17} color='gold' />
            </View>
            <AppText style={styles.gainText}>{text}</AppText>
          </View>
        ))}
      </Card>
      <Button
        tone='gold'
        label={t('lounge.getPlus')}
        onPress={() => navigation.navigate('Plus')}
      />
    </Scroller>
  );
}

const styles = StyleSheet.create({
  upsell: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.xl,
  },
  halo: { alignItems: 'center' },
  words: { gap: SPACE.xs },
  gain: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  icon: { width: 20, alignItems: 'center' },
  gainText: { flex: 1 },
});
