import { useState, type ReactElement } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { MomentControl } from '../../../hooks/useMoment';
import { useSwipeDeck } from '../../../hooks/useSwipeDeck';
import type { HeldMoment } from '../../../store/loungeState';
import { MomentSlide } from './MomentSlide';

const PLAYERS = 3;

interface MomentDeckProps {
  front: HeldMoment;
  following: HeldMoment[];
  /** Without it only posters show, and every player is released. */
  visible: boolean;
  clearance: number;
  control: MomentControl;
}

/** The moment on screen and the next two, ready below it. */
export function MomentDeck({
  front,
  following,
  visible,
  clearance,
  control,
}: MomentDeckProps): ReactElement {
  const [height, setHeight] = useState(Dimensions.get('window').height);
  const { gesture, turn, position, leaving } = useSwipeDeck({
    front,
    height,
    onSwipe: control.skip,
    onTap: control.tap,
  });
  const coming = [front, ...following].slice(0, PLAYERS);
  const gone =
    leaving && coming.every(moment => moment.clipId !== leaving.clipId)
      ? [leaving]
      : [];

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={styles.deck}
        onLayout={({ nativeEvent: { layout } }) =>
          // A hidden screen measures 0 on the web.
          setHeight(last => layout.height || last)
        }
      >
        {[...gone, ...coming].map((moment, index) => (
          <MomentSlide
            key={moment.clipId}
            moment={moment}
            place={turn + index - gone.length}
            position={position}
            height={height}
            inFront={moment === front}
            mayHoldPlayer={visible && index < PLAYERS}
            clearance={clearance}
            control={control.deck}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  deck: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
