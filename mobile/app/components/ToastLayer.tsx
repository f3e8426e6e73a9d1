import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  GROWTH,
  HEADER_HEIGHT,
  RADIUS,
  SPACE,
  TOUCH,
} from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useAppSelector } from '../../store/hooks';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** How to switch each mounted layer on or off, the lowest first. */
let layers: ((onTop: boolean) => void)[] = [];

function restack(next: typeof layers): void {
  layers = next;
  for (const layer of layers) layer(layer === layers.at(-1));
}

/** Sheets and dialogs are windows of their own, so each has a layer, and the top one draws the toast. */
export function ToastLayer(): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const toast = useAppSelector(state => state.toast.current);
  const [onTop, setOnTop] = useState(false);

  useEffect(() => {
    restack([...layers, setOnTop]);
    return () => restack(layers.filter(layer => layer !== setOnTop));
  }, []);

  if (!toast || !onTop) return null;
  const failed = toast.tone === 'error';
  const backgroundColor = failed ? colors.redFill : colors.accentFill;
  return (
    <View style={[styles.place, { top: insets.top }]}>
      <View
        role='alert'
        testID='toast'
        style={[styles.toast, { backgroundColor }]}
      >
        <Icon
          name={failed ? 'exclamation-circle' : 'info-circle'}
          size={16}
          color='onFill'
        />
        <AppText
          variant='label'
          color='onFill'
          maxFontSizeMultiplier={GROWTH.control}
          style={styles.text}
        >
          {toast.text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Over a header's title, between its two buttons: clear of content and of the keyboard.
  place: {
    position: 'absolute',
    start: TOUCH + SPACE.sm,
    end: TOUCH + SPACE.sm,
    minHeight: HEADER_HEIGHT,
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    pointerEvents: 'none',
  },
  toast: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  text: { flexShrink: 1 },
});
