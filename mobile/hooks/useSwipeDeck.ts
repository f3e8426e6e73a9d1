import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { HeldMoment } from '../store/loungeState';

const SLIDE_MS = 240;
const SLIDE = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };
/** A swipe counts if, flung on for this long, it would cover that share of the screen. */
const FLING_SEC = 0.15;
const SWIPE_SHARE = 0.15;
/** There is no going back, so a pull down only gives a little. */
const PULL_DOWN_GIVE = 0.12;

interface Swipes {
  front: HeldMoment;
  height: number;
  onSwipe(): void;
  onTap(): void;
}

export interface SwipeDeck {
  gesture: ComposedGesture;
  /** How many moments have gone by: the place of the one in front. */
  turn: number;
  /** The place that is on screen, between two turns while sliding. */
  position: SharedValue<number>;
  /** The moment that is sliding away. */
  leaving: HeldMoment | undefined;
}

export function useSwipeDeck({
  front,
  height,
  onSwipe,
  onTap,
}: Swipes): SwipeDeck {
  const [deck, setDeck] = useState({
    front,
    turn: 0,
    leaving: undefined as HeldMoment | undefined,
  });
  if (deck.front.clipId !== front.clipId) {
    setDeck({ front, turn: deck.turn + 1, leaving: deck.front });
  }
  const { turn, leaving } = deck;
  const position = useSharedValue(0);
  const target = useSharedValue(0);
  const grabbed = useSharedValue(0);

  const slideTo = useEffectEvent((place: number) => {
    // After a swipe the slide is already under way.
    if (target.get() === place) return;
    target.set(place);
    position.set(withTiming(place, SLIDE));
  });

  useEffect(() => {
    slideTo(turn);
    const timer = setTimeout(
      () => setDeck(last => ({ ...last, leaving: undefined })),
      SLIDE_MS
    );
    return () => clearTimeout(timer);
  }, [turn]);

  const pan = Gesture.Pan()
    .withTestId('lounge-swipe')
    .activeOffsetY([-8, 8])
    .onStart(() => {
      grabbed.set(target.get());
    })
    .onUpdate(({ translationY }) => {
      // The moment ran out under the finger: this swipe must not take the next too.
      if (grabbed.get() !== target.get()) return;
      const up = Math.min(1, -translationY / height);
      position.set(target.get() + (up > 0 ? up : up * PULL_DOWN_GIVE));
    })
    .onEnd(({ translationY, velocityY }, finished) => {
      if (grabbed.get() !== target.get()) return;
      const reach = -(translationY + velocityY * FLING_SEC) / height;
      const swiped = finished && translationY < 0 && reach > SWIPE_SHARE;
      const place = grabbed.get() + (swiped ? 1 : 0);
      target.set(place);
      position.set(withTiming(place, SLIDE));
      if (swiped) scheduleOnRN(onSwipe);
    });
  const tap = Gesture.Tap()
    .maxDistance(8)
    .runOnJS(true)
    .onStart(() => onTap());

  return { gesture: Gesture.Race(pan, tap), turn, position, leaving };
}
