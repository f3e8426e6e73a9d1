import { FREE } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import {
  useMomentClock,
  type MomentTiming,
} from '../../../hooks/useMomentClock';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { ProgressRing } from '../ProgressRing';
import { Tappable } from '../Tappable';

interface MomentRingProps {
  timing: MomentTiming;
  paused: boolean;
  onPress(): void;
}

/** The countdown, gold for a Plus moment. It doubles as the pause button. */
export function MomentRing({
  timing,
  paused,
  onPress,
}: MomentRingProps): ReactElement {
  const { left, secondsLeft } = useMomentClock(timing);
  const action = t(paused ? 'lounge.play' : 'lounge.pause');
  return (
    <Tappable
      testID='moment-ring'
      aria-label={t('lounge.ring', { action, count: secondsLeft })}
      onPress={() => onPress()}
      style={[styles.ring, { backgroundColor: useColors().glass }]}
    >
      <ProgressRing
        progress={left}
        size={44}
        stroke={3.5}
        color={timing.seconds > FREE.momentSec ? 'gold' : 'onVideo'}
        track='glass'
      >
        <AppText
          variant='button'
          color='onVideo'
          allowFontScaling={false}
          style={styles.seconds}
        >
          {secondsLeft}
        </AppText>
      </ProgressRing>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: RADIUS.round },
  seconds: { fontVariant: ['tabular-nums'] },
});
