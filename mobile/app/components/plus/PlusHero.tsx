import { FREE, PLUS } from '@lvm/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DARK, RADIUS, SPACE, type ColorName } from '../../../constants/theme';
import { t } from '../../../locales';
import { AlwaysDark } from '../AlwaysDark';
import { AppText } from '../AppText';
import { Glow } from '../Glow';
import { Icon } from '../Icon';

interface MomentDialProps {
  seconds: number;
  size: number;
  color: ColorName;
}

/** The Lounge's countdown ring, at the start of a moment. */
function MomentDial({ seconds, size, color }: MomentDialProps): ReactElement {
  return (
    <View
      style={[
        styles.dial,
        {
          width: size,
          height: size,
          borderWidth: size / 14,
          borderColor: DARK[color],
        },
      ]}
    >
      <AppText
        variant='title'
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.3, lineHeight: size * 0.4 }}
      >
        {t('plus.seconds', { seconds })}
      </AppText>
    </View>
  );
}

interface PlusHeroProps {
  title: string;
  /** The member has Plus, so there is nothing to compare it with. */
  running: boolean;
}

/** Dark in either mode, so that gold can shine on it. */
export function PlusHero({
  title,
  running,
  children,
}: PropsWithChildren<PlusHeroProps>): ReactElement {
  return (
    <AlwaysDark>
      <View style={styles.hero}>
        <View aria-hidden style={styles.dials}>
          {!running && (
            <>
              <MomentDial seconds={FREE.momentSec} size={52} color='quiet' />
              <Icon name='long-arrow-right' color='quiet' />
            </>
          )}
          <View>
            <Glow color='gold' size={190} />
            <MomentDial seconds={PLUS.momentSec} size={80} color='gold' />
          </View>
        </View>
        <AppText variant='title' role='heading' color='onVideo' center>
          {title}
        </AppText>
        {children}
      </View>
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: SPACE.xs,
    padding: SPACE.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: DARK.margin,
    overflow: 'hidden',
  },
  dials: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.sm,
  },
  dial: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: DARK.margin,
  },
});
