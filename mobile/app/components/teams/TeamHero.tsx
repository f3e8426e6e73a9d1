import type { Person } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useMe } from '../../../hooks/useMe';
import { asPerson } from '../../../utils/asPerson';
import { AppText } from '../AppText';
import { Faces } from '../Faces';
import { Icon } from '../Icon';

const FACE = 88;

interface TeamHeroProps {
  /** Without one, their place is shown open. */
  partner?: Person;
  title: string;
  hint: string;
}

export function TeamHero({
  partner,
  title,
  hint,
}: TeamHeroProps): ReactElement {
  const colors = useColors();
  const self = asPerson(useMe());
  return (
    <View style={styles.hero}>
      <View style={styles.faces}>
        <Faces
          people={partner ? [self, partner] : [self]}
          size={FACE}
          ring='background'
        />
        {!partner && (
          <View
            style={[
              styles.open,
              {
                borderColor: colors.accent,
                backgroundColor: colors.accentWash,
              },
            ]}
          >
            <Icon name='user' size={36} color='accent' />
          </View>
        )}
      </View>
      <AppText variant='title' role='heading' center>
        {title}
      </AppText>
      <AppText color='quiet' center>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACE.xs, padding: SPACE.sm },
  faces: { flexDirection: 'row', alignSelf: 'center', marginBottom: SPACE.sm },
  open: {
    zIndex: -1,
    width: FACE,
    height: FACE,
    marginStart: -SPACE.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.round,
  },
});
