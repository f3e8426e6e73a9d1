import type { Room } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import type { Seating } from '../../../hooks/useParty';
import { t } from '../../../locales';
import { namesOf } from '../../../utils/names';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { PartyBlockButton } from './PartyBlockButton';

interface PartyRoomCardProps {
  room: Room;
  teamId?: string;
  joining?: Seating;
  onJoin(seating: Seating): void;
}

export function PartyRoomCard({
  room,
  teamId,
  joining,
  onJoin,
}: PartyRoomCardProps): ReactElement {
  const { id: roomId, capacity, seatsLeft } = room;
  const people = room.members.map(seat => seat.person);
  const here = joining?.roomId === roomId;
  const disabled = seatsLeft === 0 || joining !== undefined;
  return (
    <Card testID='party-room'>
      <View style={styles.row}>
        <View style={styles.faces}>
          {people.map(person => (
            <Avatar
              key={person.id}
              person={person}
              size={36}
              ring='surface'
              style={styles.face}
            />
          ))}
          {people.length === 0 && (
            <AppText variant='heading'>{t('party.newRoom')}</AppText>
          )}
        </View>
        {room.status === 'live' && (
          <Pill label={t('party.live')} color='onFill' fill='greenFill' />
        )}
        {people.length > 0 && <PartyBlockButton people={people} />}
      </View>
      <AppText variant={people.length ? 'strong' : 'body'} numberOfLines={3}>
        {people.length ? namesOf(people) : t('party.beFirst')}
      </AppText>
      <View style={styles.row}>
        <Icon name='users' size={13} color='quiet' />
        <AppText variant='detail' color='quiet' style={styles.grow}>
          {t('party.headCount', { taken: capacity - seatsLeft, capacity })}
        </AppText>
        <AppText variant='detail' color='quiet'>
          {t('party.seatsLeft', { count: seatsLeft })}
        </AppText>
      </View>
      <View style={styles.row}>
        <Button
          compact
          label={t('party.join')}
          busy={here && !joining.teamId}
          disabled={disabled}
          onPress={() => onJoin({ roomId })}
          style={styles.grow}
        />
        {teamId && (
          <Button
            compact
            variant='outlined'
            label={t('party.joinAsTeam')}
            busy={here && !!joining.teamId}
            disabled={disabled}
            onPress={() => onJoin({ roomId, teamId })}
            style={styles.grow}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  faces: { flex: 1, flexDirection: 'row' },
  face: { marginRight: -SPACE.sm },
  grow: { flex: 1 },
});
