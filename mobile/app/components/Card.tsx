import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

interface CardProps extends ViewProps {
  /** No padding or gaps, for rows that bring their own. */
  flush?: boolean;
}

export function Card({ flush, style, ...props }: CardProps): ReactElement {
  const colors = useColors();
  return (
    <View
      {...props}
      style={[
        styles.card,
        !flush && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.line },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACE.lg, gap: SPACE.md },
});
