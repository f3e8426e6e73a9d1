import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { Icon } from '../Icon';
import { Faces } from './Faces';
import { SparkBurst } from './SparkBurst';

const APART = 140;
const MEET_MS = 260;
const BURST_MS = 1100;

type People = ComponentProps<typeof Faces>['people'];

/** Two sides slide together, and sparks fly where they meet. */
export function SparkMeeting(sides: {
  us: People;
  them: People;
}): ReactElement {
  const colors = useColors();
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
  const size = sides.us.length + sides.them.length > 2 ? 76 : 112;

  return (
    <View style={styles.stage}>
      <SparkBurst progress={burst} />
      <Animated.View style={left}>
        <Faces people={sides.us} size={size} ring='onVideo' />
      </Animated.View>
      <Animated.View
        style={[styles.bolt, { backgroundColor: colors.gold }, pop]}
      >
        <Icon name='bolt' size={28} color='onGold' />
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
  bolt: {
    zIndex: 1,
    width: 52,
    height: 52,
    marginHorizontal: -14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
