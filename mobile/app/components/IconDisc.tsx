import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

/** Decoration: an icon on a round ground. */
export function IconDisc({
  icon,
  size = 40,
  color = 'accentText',
  fill = 'accentWash',
}: IconDiscProps): ReactElement {
  const backgroundColor = useColors()[fill];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor },
        // A triangle looks centred only when it is not.
        icon === 'play' && { paddingStart: size / 16 },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.45)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
