import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../../constants/theme';
import { useLoungeKeys } from '../../../hooks/useLoungeKeys';
import { useMoment } from '../../../hooks/useMoment';
import { useMomentLike } from '../../../hooks/useMomentLike';
import { t } from '../../../locales';
import type { HeldMoment } from '../../../store/loungeState';
import type { AppNavigation } from '../../navigation/types';
import { ConfirmDialog } from '../ConfirmDialog';
import { Scrim } from '../Scrim';
import { DuoSwitch } from '../teams/DuoSwitch';
import { HomeBar } from './HomeBar';
import { LikeLimitNotice } from './LikeLimitNotice';
import { MomentDeck } from './MomentDeck';
import { MomentRail } from './MomentRail';
import { MomentRing } from './MomentRing';
import { PlaybackSign } from './PlaybackSign';

interface MomentStageProps {
  front: HeldMoment;
  following: HeldMoment[];
  attended: boolean;
  visible: boolean;
}

/** The deck of moments, with everything that lies over it. */
export function MomentStage({
  front,
  following,
  attended,
  visible,
}: MomentStageProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + SPACE.lg;
  const [footHeight, setFootHeight] = useState(paddingBottom + SPACE.md);
  const like = useMomentLike(front);
  const active = attended && !like.askingForClip;
  const control = useMoment(front.clipId, active);
  useLoungeKeys(active, control);

  const report = (): void =>
    navigation.navigate('Report', {
      people: [front.author, ...(front.team ? [front.team.partner] : [])],
      contextType: 'clip',
      contextId: front.clipId,
    });

  return (
    <>
      <MomentDeck
        front={front}
        following={following}
        visible={visible}
        clearance={footHeight}
        control={control}
      />
      <Scrim edge='top' height={insets.top + 170} />
      <PlaybackSign paused={control.paused} buffering={control.buffering} />
      <HomeBar fill='glass'>
        <MomentRing
          timing={control.timing}
          paused={control.paused}
          onPress={control.togglePause}
        />
      </HomeBar>
      <View style={styles.foot}>
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            setFootHeight(last => layout.height || last)
          }
          style={[styles.aside, { paddingBottom }]}
        >
          {like.likesLeft === 0 && <LikeLimitNotice />}
          <DuoSwitch />
        </View>
        <View style={[styles.rail, { paddingBottom }]}>
          <MomentRail control={control} like={like} onReport={report} />
        </View>
      </View>
      <ConfirmDialog
        visible={like.askingForClip}
        title={t('lounge.like.needsClipTitle')}
        body={t('lounge.like.needsClipBody')}
        confirmLabel={t('lounge.record')}
        cancelLabel={t('common.notNow')}
        onCancel={like.stopAsking}
        onConfirm={() => {
          like.stopAsking();
          navigation.navigate('Recorder');
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  foot: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  aside: {
    flex: 1,
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingStart: SPACE.md,
    pointerEvents: 'box-none',
  },
  rail: { paddingHorizontal: SPACE.xs, pointerEvents: 'box-none' },
});
