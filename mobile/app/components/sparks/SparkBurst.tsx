import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { ColorName } from '../../../constants/theme';
import { Icon, type IconName } from '../Icon';

const LOOKS: { name: IconName; color: ColorName }[] = [
  { name: 'star', color: 'gold' },
  { name: 'heart', color: 'red' },
  { name: 'circle', color: 'accent' },
  { name: 'bolt', color: 'gold' },
  { name: 'circle', color: 'green' },
  { name: 'heart', color: 'accent' },
];
const PIECES = 26;
/** Spreads the pieces evenly, with no two in line. */
const GOLDEN_ANGLE = 2.39996;

interface BurstProps {
  /** From 0, all at the centre, to 1, at rest. */
  progress: SharedValue<number>;
}

function Piece({
  progress,
  index,
}: BurstProps & { index: number }): ReactElement {
  const angle = index * GOLDEN_ANGLE;
  const reach = 0.72 + (0.28 * ((index * 7) % PIECES)) / PIECES;
  const x = Math.cos(angle) * reach * 175;
  const y = Math.sin(angle) * reach * 135;
  const flight = useAnimatedStyle(() => ({
    opacity: interpolate(progress.value, [0, 0.2, 1], [0, 1, 0.85]),
    transform: [
      { translateX: x * progress.value },
      { translateY: y * progress.value },
      { rotate: `${Math.sin(index) * 40 * progress.value}deg` },
    ],
  }));
  const look = LOOKS[index % LOOKS.length];
  const size = look?.name === 'circle' ? 7 : 12 + (index % 4) * 3;
  return (
    <Animated.View style={[styles.piece, flight]}>
      {look && <Icon {...look} size={size} />}
    </Animated.View>
  );
}

/** Stars and hearts that fly out from the middle of the parent. */
export function SparkBurst({ progress }: BurstProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.field]}>
      {Array.from({ length: PIECES }, (_, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute' },
});
