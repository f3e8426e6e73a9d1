import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Scroller } from './Scroller';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Pads and scrolls the content. Leave it off for a screen with its own list. */
  scroll?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
}

/** The frame of a screen: safe area, header, offline banner and room for the keyboard. */
export function Screen({
  title,
  scroll,
  footer,
  children,
  ...header
}: PropsWithChildren<ScreenProps>): ReactElement {
  return (
    <SafeAreaView
      style={[styles.fill, { backgroundColor: useColors().background }]}
    >
      <KeyboardAvoidingView behavior='padding' style={styles.fill}>
        {title !== undefined && <ScreenHeader title={title} {...header} />}
        <OfflineBanner />
        {scroll ? (
          <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg },
  footer: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.sm },
});
