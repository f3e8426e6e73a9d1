import { SECOND_MS } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { DeckControl } from '../../../hooks/useMoment';
import { serverUrl } from '../../../services/server';
import { useAppSelector } from '../../../store/hooks';
import type { HeldMoment } from '../../../store/loungeState';
import { MomentCaption } from './MomentCaption';
import { MomentPoster } from './MomentPoster';
import { MomentVideo } from './MomentVideo';

interface MomentSlideProps {
  moment: HeldMoment | undefined;
  /** Its place in the deck, and the place that is on screen. */
  place: number;
  position: SharedValue<number>;
  height: number;
  inFront: boolean;
  mayHoldPlayer: boolean;
  clearance: number;
  control: DeckControl;
}

/** One of the deck's slides, which shows one moment after another. */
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
  const files = useAppSelector(
    state => moment && state.lounge.shelved[moment.clipId]
  );
  // A clip that is still downloading streams only if its turn comes first.
  const streams = moment && (inFront || files === null);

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
        {moment && (
          <MomentPoster
            key={moment.clipId}
            uri={files?.posterUrl ?? serverUrl(moment.posterUrl)}
          />
        )}
        {mayHoldPlayer && (
          <MomentVideo
            clipId={moment?.clipId}
            uri={
              streams && !files ? serverUrl(moment.videoUrl) : files?.videoUrl
            }
            playing={inFront && control.playing}
            muted={control.muted}
            resumeAt={() =>
              inFront && moment
                ? (control.watch.elapsedMs / SECOND_MS) % moment.durationSec
                : 0
            }
            events={control.events}
          />
        )}
      </View>
      {moment && <MomentCaption moment={moment} clearance={clearance} />}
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
