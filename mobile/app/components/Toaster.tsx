import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastHidden } from '../../store/toast';
import { AppText } from './AppText';
import { Icon } from './Icon';

const SHOWN_MS = 4500;
/** Below the header, and clear of the keyboard. */
const TOP = 64;

export function Toaster(): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast.current);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => dispatch(toastHidden()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) return null;
  const failed = toast.tone === 'error';
  return (
    <View
      role='alert'
      style={[
        styles.toast,
        {
          top: insets.top + TOP,
          backgroundColor: failed ? colors.redFill : colors.accentFill,
        },
      ]}
    >
      <Icon
        name={failed ? 'exclamation-circle' : 'check-circle'}
        color='onFill'
      />
      <AppText variant='strong' color='onFill' style={styles.text}>
        {toast.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: SPACE.lg,
    end: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
