import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import type { ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

interface GlowProps {
  color: ColorName;
  size: number;
}

/** A soft light behind the middle of its parent. */
export function Glow({ color, size }: GlowProps): ReactElement {
  const light = useColors()[color];
  const id = `glow${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.middle]}>
      <View>
        <Svg width={size} height={size}>
          <Defs>
            <RadialGradient id={id}>
              <Stop offset={0} stopColor={light} stopOpacity={0.55} />
              <Stop offset={0.6} stopColor={light} stopOpacity={0.16} />
              <Stop offset={1} stopColor={light} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle
            cx={size / 2}
            cy={size / 2}
            r={size / 2}
            fill={`url(#${id})`}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
