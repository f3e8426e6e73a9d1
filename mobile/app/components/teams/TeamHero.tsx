import type { Person } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useMe } from '../../../hooks/useMe';
import { AppText } from '../AppText';
import { Faces } from '../sparks/Faces';

const OPEN_PLACE = { id: 'open', displayName: '+' };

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
  const me = useMe();
  const self = { ...me, posterUrl: me.clip?.posterUrl };
  return (
    <View style={styles.hero}>
      <View style={styles.faces}>
        <Faces
          people={[self, partner ?? OPEN_PLACE]}
          size={80}
          ring='background'
        />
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
  faces: { alignSelf: 'center', marginBottom: SPACE.sm },
});
