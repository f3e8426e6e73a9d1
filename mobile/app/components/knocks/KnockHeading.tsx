import type { Person } from '@lvm/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { namesOf } from '../../../utils/names';
import { AppText } from '../AppText';
import { Faces } from '../Faces';

interface KnockHeadingProps {
  people: Person[];
  detail: string;
}

/** Faces and names, with one action beside them. */
export function KnockHeading({
  people,
  detail,
  children,
}: PropsWithChildren<KnockHeadingProps>): ReactElement {
  return (
    <View style={styles.heading}>
      <Faces people={people} size={44} ring='surface' />
      <View style={styles.text}>
        <AppText variant='strong' numberOfLines={2} style={styles.names}>
          {namesOf(people)}
        </AppText>
        <AppText variant='detail' color='quiet'>
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
  },
  text: { flex: 1 },
  // A right-to-left name stays beside its picture.
  names: { textAlign: 'left' },
});
