import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import type { MomentControl } from '../../../hooks/useMoment';
import type { MomentLike } from '../../../hooks/useMomentLike';
import { t } from '../../../locales';
import { Icon } from '../Icon';
import { LikeButton } from './LikeButton';
import { RailButton } from './RailButton';

interface MomentRailProps {
  control: MomentControl;
  like: MomentLike;
  onReport(): void;
}

/** The moment's actions, with Like nearest the thumb. */
export function MomentRail({
  control,
  like,
  onReport,
}: MomentRailProps): ReactElement {
  const { soundHeld } = control;
  const { muted } = control.deck;
  const sound = t(muted ? 'lounge.unmute' : 'lounge.mute');
  return (
    <View style={styles.rail}>
      <RailButton
        label={sound}
        caption={sound}
        fill={soundHeld ? 'accentFill' : 'glass'}
        onPress={control.toggleSound}
      >
        <Icon
          name={muted ? 'volume-off' : 'volume-up'}
          size={19}
          color='onVideo'
        />
      </RailButton>
      <RailButton
        label={t('lounge.reportOrBlock')}
        caption={t('lounge.report')}
        onPress={onReport}
      >
        <Icon name='flag' size={17} color='onVideo' />
      </RailButton>
      <RailButton
        label={t('lounge.skip')}
        caption={t('lounge.skip')}
        onPress={control.skip}
      >
        <Icon name='angle-double-up' size={26} color='onVideo' />
      </RailButton>
      <LikeButton like={like} />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center', gap: SPACE.sm, pointerEvents: 'box-none' },
});
