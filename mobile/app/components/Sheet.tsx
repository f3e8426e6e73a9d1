import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GROWTH, RADIUS, SPACE } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../locales';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Scroller } from './Scroller';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays in view above Cancel, usually the main button. */
  footer?: ReactNode;
  closeLabel?: string;
  /** Off for content that brings its own list. */
  scroll?: boolean;
}

/** A sheet that is a route of its own, registered with `sheet: true`. */
export function SheetFrame({
  title,
  onClose,
  footer,
  closeLabel = t('common.cancel'),
  scroll = true,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Backdrop place='flex-end' onPress={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.background,
            marginTop: insets.top + SPACE.xl,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <View style={[styles.handle, { backgroundColor: colors.line }]} />
        <AppText
          variant='heading'
          role='heading'
          center
          maxFontSizeMultiplier={GROWTH.bar}
          style={styles.title}
        >
          {title}
        </AppText>
        {scroll ? <Scroller>{children}</Scroller> : children}
        <View style={styles.footer}>
          {footer}
          <Button variant='plain' label={closeLabel} onPress={onClose} />
        </View>
      </View>
    </Backdrop>
  );
}

export function Sheet({
  visible,
  ...props
}: PropsWithChildren<SheetProps & { visible: boolean }>): ReactElement | null {
  if (!visible) return null;
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <SheetFrame {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    alignSelf: 'center',
    borderRadius: RADIUS.round,
  },
  title: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  footer: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
});
