import type { Person } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Poster } from './Poster';

interface AvatarProps {
  person: Pick<Person, 'displayName' | 'posterUrl'>;
  size?: number;
  ring?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** The poster of a member's clip, over their initial while it is missing. */
export function Avatar({
  person,
  size = 40,
  ring,
  style,
}: AvatarProps): ReactElement {
  const colors = useColors();
  const [initial = ''] = person.displayName;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors.accentFill },
        ring && { borderWidth: 2, borderColor: colors[ring] },
        style,
      ]}
    >
      <AppText
        variant='heading'
        color='onFill'
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial ? (
          initial.toUpperCase()
        ) : (
          <Icon name='user' size={size * 0.5} color='onFill' />
        )}
      </AppText>
      {person.posterUrl && <Poster url={person.posterUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
});
