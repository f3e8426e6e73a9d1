import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { GROWTH, TYPE, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  center?: boolean;
}

const MOST_GROWTH: Partial<Record<keyof typeof TYPE, number>> = {
  display: GROWTH.bar,
  title: GROWTH.heading,
  heading: GROWTH.heading,
  tag: GROWTH.control,
};

export function AppText({
  variant = 'body',
  color = 'text',
  center,
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[variant] ?? GROWTH.text}
      {...props}
      style={[
        styles.text,
        TYPE[variant],
        { color: colors[color] },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A phone's defaults, which a browser does not share.
  text: { flexShrink: 0, minWidth: 0 },
});
