import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import type { Face } from '../../utils/asPerson';
import { Avatar } from './Avatar';

const OVERLAP = 0.3;

interface FacesProps {
  people: Face[];
  size: number;
  ring: ColorName;
}

/** Avatars that overlap in a row. */
export function Faces({ people, size, ring }: FacesProps): ReactElement {
  return (
    <View style={styles.row}>
      {people.map((person, index) => (
        <Avatar
          key={person.id}
          person={person}
          size={size}
          ring={ring}
          style={index > 0 && { marginStart: -size * OVERLAP }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
