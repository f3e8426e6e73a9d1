import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GROWTH, RADIUS } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { AppText } from './AppText';

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({
  count,
  style,
}: CountBadgeProps): ReactElement | null {
  const colors = useColors();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.redFill }, style]}>
      <AppText variant='tag' color='onFill' maxFontSizeMultiplier={GROWTH.bar}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
