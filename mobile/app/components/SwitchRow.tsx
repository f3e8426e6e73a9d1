import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Omit<ListRowProps, 'right' | 'onPress'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which makes one large target with one label. */
export function SwitchRow({
  value,
  onChange,
  ...props
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...props}
      role='switch'
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={
        <View
          style={[
            styles.track,
            value && styles.on,
            { backgroundColor: value ? colors.accentFill : colors.quiet },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: RADIUS.round },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round },
});
