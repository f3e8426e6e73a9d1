import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GROWTH, RADIUS, SPACE, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../locales';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface PillProps {
  label: string;
  icon?: IconName;
  /** Without it the pill is a small tag. */
  onPress?(): void;
  count?: number;
  selected?: boolean;
  disabled?: boolean;
  color?: ColorName;
  fill?: ColorName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Pill({
  label,
  icon,
  onPress,
  count = 0,
  selected,
  disabled,
  color = selected ? 'onFill' : 'text',
  fill = selected ? 'accentFill' : 'surface',
  style,
  testID,
}: PillProps): ReactElement {
  const ground = { backgroundColor: useColors()[fill] };
  const content = (
    <>
      {icon && <Icon name={icon} size={onPress ? 15 : 12} color={color} />}
      <AppText
        variant={onPress ? 'label' : 'tag'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={GROWTH.bar}
        style={styles.label}
      >
        {label}
      </AppText>
      <CountBadge count={count} />
    </>
  );
  if (!onPress) {
    return (
      <View testID={testID} style={[styles.pill, styles.tag, ground, style]}>
        {content}
      </View>
    );
  }
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={count > 0 ? t('common.withCount', { label, count }) : label}
      testID={testID}
      style={[styles.pill, ground, style]}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
  },
  tag: { gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingVertical: 3 },
  label: { flexShrink: 1 },
});
