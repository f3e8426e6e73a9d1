import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type { Face } from '../../../utils/asPerson';
import { Faces } from '../Faces';
import { Glow } from '../Glow';
import { IconDisc } from '../IconDisc';
import { SparkBurst } from './SparkBurst';

const APART = 140;
const MEET_MS = 260;
const BURST_MS = 1100;

/** Two sides slide together, and sparks fly where they meet. */
export function SparkMeeting(sides: {
  us: Face[];
  them: Face[];
}): ReactElement {
  const apart = useSharedValue(APART);
  const burst = useSharedValue(0);
  useEffect(() => {
    const easing = Easing.out(Easing.exp);
    apart.set(withSpring(0, { damping: 14, stiffness: 150, mass: 1 }));
    burst.set(
      withDelay(MEET_MS, withTiming(1, { duration: BURST_MS, easing }))
    );
  }, [apart, burst]);

  const left = useAnimatedStyle(() => ({
    transform: [{ translateX: -apart.value }],
  }));
  const right = useAnimatedStyle(() => ({
    transform: [{ translateX: apart.value }],
  }));
  const pop = useAnimatedStyle(() => ({ transform: [{ scale: burst.value }] }));
  const size = sides.us.length + sides.them.length > 2 ? 84 : 124;

  return (
    <View style={styles.stage}>
      <Glow color='accent' size={380} />
      <SparkBurst progress={burst} />
      <Animated.View style={left}>
        <Faces people={sides.us} size={size} ring='onVideo' />
      </Animated.View>
      <Animated.View style={[styles.bolt, pop]}>
        <IconDisc icon='bolt' size={52} color='onGold' fill='gold' />
      </Animated.View>
      <Animated.View style={right}>
        <Faces people={sides.them} size={size} ring='onVideo' />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    height: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  bolt: { zIndex: 1, marginHorizontal: -14 },
});
