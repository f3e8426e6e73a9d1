import { useState, type ReactElement } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { MomentControl } from '../../../hooks/useMoment';
import { useSwipeDeck } from '../../../hooks/useSwipeDeck';
import type { HeldMoment } from '../../../store/loungeState';
import { MomentSlide } from './MomentSlide';

const SLIDES = [0, 1, 2];
const PLAYERS = SLIDES.length;

interface MomentDeckProps {
  front: HeldMoment;
  following: HeldMoment[];
  /** Without it only posters show, and every player is released. */
  visible: boolean;
  clearance: number;
  control: MomentControl;
}

/** The moment on screen and the next two, ready below it, on three slides that keep their players. */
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
  const reel = [front, ...following];
  // The slide that has gone off the top comes round to the bottom.
  const first = leaving ? turn - 1 : turn;
  const places = SLIDES.map(
    slide => first + ((slide - (first % PLAYERS) + PLAYERS) % PLAYERS)
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={styles.deck}
        onLayout={({ nativeEvent: { layout } }) =>
          // A hidden screen measures 0 on the web.
          setHeight(last => layout.height || last)
        }
      >
        {places.map((place, slide) => (
          <MomentSlide
            key={slide}
            moment={place < turn ? leaving : reel[place - turn]}
            place={place}
            position={position}
            height={height}
            inFront={place === turn}
            mayHoldPlayer={visible}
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
