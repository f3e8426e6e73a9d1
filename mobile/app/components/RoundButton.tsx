import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADIUS, TOUCH, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../locales';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface RoundButtonProps {
  icon: IconName;
  /** Read by screen readers, with the count if there is one. */
  label: string;
  onPress(): void;
  count?: number;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function RoundButton({
  icon,
  label,
  onPress,
  count = 0,
  size = TOUCH,
  color = 'text',
  fill,
  busy,
  disabled,
  style,
  testID,
}: RoundButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-label={count > 0 ? t('common.withCount', { label, count }) : label}
      testID={testID}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: fill && colors[fill] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.43)} color={color} />
      )}
      <CountBadge count={count} style={styles.badge} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  badge: { position: 'absolute', top: -2, end: -4 },
});
