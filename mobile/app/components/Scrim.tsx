import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../hooks/useColors';

interface ScrimProps {
  edge: 'top' | 'bottom';
  height: DimensionValue;
}

/** Darkens one edge of a video, so that text over it can be read. */
export function Scrim({ edge, height }: ScrimProps): ReactElement {
  const { video } = useColors();
  const id = `scrim${useId().replace(/\W/g, '')}`;
  const [y1, y2] = edge === 'top' ? [0, 1] : [1, 0];
  return (
    <View aria-hidden style={[styles.scrim, { height, [edge]: 0 }]}>
      <Svg width='100%' height='100%'>
        <Defs>
          <LinearGradient id={id} x1={0} x2={0} y1={y1} y2={y2}>
            <Stop offset={0} stopColor={video} stopOpacity={0.78} />
            <Stop offset={0.55} stopColor={video} stopOpacity={0.5} />
            <Stop offset={1} stopColor={video} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width='100%' height='100%' fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', start: 0, end: 0, pointerEvents: 'none' },
});
