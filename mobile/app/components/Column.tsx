import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLUMN_WIDTH } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

/** Keeps the app as narrow as a phone on a wide window. */
export function Column({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.window, { backgroundColor: colors.margin }]}>
      <View style={[styles.column, { backgroundColor: colors.background }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
  },
});
