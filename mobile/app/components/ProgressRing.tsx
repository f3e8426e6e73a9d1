import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** How much of the ring is drawn, from 0 to 1, clockwise from the top. */
  progress: SharedValue<number>;
  size: number;
  stroke?: number;
  color?: ColorName;
  track?: ColorName;
}

export function ProgressRing({
  progress,
  size,
  stroke = 4,
  color = 'accent',
  track = 'line',
  children,
}: PropsWithChildren<ProgressRingProps>): ReactElement {
  const colors = useColors();
  const radius = (size - stroke) / 2;
  const length = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth: stroke,
    fill: 'none',
  };
  const drawn = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - Math.min(1, Math.max(0, progress.get()))),
  }));
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[track]} />
          <AnimatedCircle
            {...circle}
            stroke={colors[color]}
            strokeLinecap='round'
            strokeDasharray={[length, length]}
            animatedProps={drawn}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: {
    position: 'absolute',
    transform: [{ rotate: '-90deg' }],
    pointerEvents: 'none',
  },
});
