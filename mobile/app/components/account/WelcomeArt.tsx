import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../../hooks/useColors';
import { PortraitCard } from './PortraitCard';

const SPARK = 'M0-10Q1.6-1.6 10 0Q1.6 1.6 0 10Q-1.6 1.6-10 0Q-1.6-1.6 0-10Z';
const HEART = 'M0 9C-15-1-9-13 0-5.5C9-13 15-1 0 9Z';

/** Two clips that lean towards each other, with a Spark between them. */
export function WelcomeArt(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.art}>
      <Svg
        viewBox='0 0 360 290'
        width='100%'
        height='100%'
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={180} cy={145} r={142} fill={colors.accentWash} />
        <G transform='translate(26 58) rotate(-8)'>
          <PortraitCard who={0} />
        </G>
        <G transform='translate(194 48) rotate(8)'>
          <PortraitCard who={1} />
        </G>
        <G transform='translate(180 226)'>
          <Circle r={31} fill={colors.background} />
          <Circle r={26} fill={colors.red} />
          <Path
            d={HEART}
            transform='translate(0 1) scale(1.35)'
            fill={colors.onFill}
          />
        </G>
        <Path
          d={SPARK}
          transform='translate(182 34) scale(2.6)'
          fill={colors.gold}
        />
        <Path
          d={SPARK}
          transform='translate(216 17) scale(0.9)'
          fill={colors.gold}
        />
        <Path
          d={SPARK}
          transform='translate(22 196) scale(1.1)'
          fill={colors.accent}
        />
        <Path
          d={SPARK}
          transform='translate(338 226) scale(0.9)'
          fill={colors.green}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes what height the form leaves, so that a small phone needs no scrolling.
  art: { flexGrow: 1, minHeight: 120, maxHeight: 380 },
});
