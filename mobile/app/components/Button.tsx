import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  GROWTH,
  RADIUS,
  SPACE,
  TOUCH,
  type ColorName,
} from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const TONES = {
  accent: { fill: 'accentFill', onFill: 'onFill', ink: 'accentText' },
  red: { fill: 'redFill', onFill: 'onFill', ink: 'redText' },
  green: { fill: 'greenFill', onFill: 'onFill', ink: 'greenText' },
  gold: { fill: 'gold', onFill: 'onGold', ink: 'goldText' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'filled' | 'outlined' | 'plain';
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Shows a spinner and takes no more taps. */
  busy?: boolean;
  disabled?: boolean;
  /** Narrower, to sit in a row. */
  compact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'accent',
  icon,
  busy = false,
  disabled,
  compact,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, onFill, ink } = TONES[tone];
  const color = variant === 'filled' ? onFill : ink;
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={accessibilityLabel ?? label}
      testID={testID}
      style={[
        styles.button,
        compact && styles.compact,
        variant === 'filled' && { backgroundColor: colors[fill] },
        variant === 'outlined' && { borderColor: colors[ink] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={17} color={color} />
      )}
      <AppText
        variant={compact ? 'strong' : 'button'}
        color={color}
        center
        maxFontSizeMultiplier={compact ? GROWTH.bar : GROWTH.control}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: TOUCH, paddingHorizontal: SPACE.md },
  label: { flexShrink: 1 },
});
