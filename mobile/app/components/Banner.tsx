import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { ground: 'accentWash', ink: 'accentText', icon: 'info-circle' },
  warning: {
    ground: 'goldWash',
    ink: 'goldText',
    icon: 'exclamation-triangle',
  },
  error: { ground: 'redWash', ink: 'redText', icon: 'exclamation-circle' },
} satisfies Record<
  string,
  { ground: ColorName; ink: ColorName; icon: IconName }
>;

interface BannerProps {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  /** For a banner that does not reach the screen's edges. */
  rounded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  text,
  tone = 'info',
  icon,
  action,
  rounded,
  style,
}: BannerProps): ReactElement {
  const look = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[
        styles.banner,
        rounded && styles.rounded,
        action && styles.withAction,
        { backgroundColor: useColors()[look.ground] },
        style,
      ]}
    >
      <Icon name={icon ?? look.icon} size={16} color={look.ink} />
      <AppText variant='label' style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Button
          compact
          variant='plain'
          tone={tone === 'error' ? 'red' : 'accent'}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  rounded: { borderRadius: RADIUS.card },
  withAction: { paddingEnd: SPACE.xs },
  text: { flex: 1, paddingVertical: SPACE.md },
});
