import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TYPE, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  center?: boolean;
}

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
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        TYPE[variant],
        { color: colors[color] },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
