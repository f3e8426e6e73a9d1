import { SECOND_MS } from '@lvm/core';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { DeckControl } from '../../../hooks/useMoment';
import { serverUrl } from '../../../services/server';
import { useAppSelector } from '../../../store/hooks';
import type { HeldMoment } from '../../../store/loungeState';
import { Scrim } from '../Scrim';
import { MomentCaption } from './MomentCaption';
import { MomentVideo } from './MomentVideo';

interface MomentSlideProps {
  moment: HeldMoment;
  /** Its place in the deck, and the place that is on screen. */
  place: number;
  position: SharedValue<number>;
  height: number;
  inFront: boolean;
  mayHoldPlayer: boolean;
  /** The height of what lies over the foot of the screen. */
  clearance: number;
  control: DeckControl;
}

export function MomentSlide({
  moment,
  place,
  position,
  height,
  inFront,
  mayHoldPlayer,
  clearance,
  control,
}: MomentSlideProps): ReactElement {
  const { clipId } = moment;
  const files = useAppSelector(state => state.lounge.shelved[clipId]);
  const [poster] = useState(files?.posterUrl ?? serverUrl(moment.posterUrl));
  // A clip that is still downloading streams only if its turn comes first.
  const [loadable, setLoadable] = useState(false);
  if (!loadable && (inFront || files !== undefined)) setLoadable(true);

  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (place - position.get()) * height }],
  }));

  return (
    <Animated.View
      aria-hidden={!inFront}
      testID={inFront ? 'moment' : undefined}
      style={[styles.slide, slide]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image
          source={poster}
          accessibilityLabel=''
          cachePolicy='none'
          loading='eager'
          style={StyleSheet.absoluteFill}
        />
        {loadable && mayHoldPlayer && (
          <MomentVideo
            uri={files?.videoUrl ?? serverUrl(moment.videoUrl)}
            playing={inFront && control.playing}
            muted={control.muted}
            resumeAt={() =>
              inFront
                ? (control.watch.elapsedMs / SECOND_MS) % moment.durationSec
                : 0
            }
            onMoving={moving => control.onMoving(clipId, moving)}
            onRefused={control.onRefused}
            onFailed={() => control.onFailed(clipId)}
          />
        )}
      </View>
      <Scrim edge='bottom' height={clearance + 240} />
      <MomentCaption moment={moment} style={{ marginBottom: clearance }} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slide: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
