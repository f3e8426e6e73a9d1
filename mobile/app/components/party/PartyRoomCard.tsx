import type { Room } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GROWTH, SPACE } from '../../../constants/theme';
import { useMe } from '../../../hooks/useMe';
import type { Seating } from '../../../hooks/useParty';
import { t } from '../../../locales';
import { namesOf } from '../../../utils/names';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { Faces } from '../Faces';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { BlockButton } from '../safety/BlockButton';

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
  const meId = useMe().id;
  const others = people.filter(person => person.id !== meId);
  const seated = others.length < people.length;
  const disabled = (seatsLeft === 0 && !seated) || joining !== undefined;
  return (
    <Card testID='party-room'>
      <View style={styles.row}>
        <View style={styles.grow}>
          {people.length > 0 ? (
            <Faces people={people} size={40} ring='surface' />
          ) : (
            <AppText variant='heading'>{t('party.newRoom')}</AppText>
          )}
        </View>
        {others.length > 0 && (
          <BlockButton people={others} label={t('party.block')} />
        )}
      </View>
      <AppText variant={people.length ? 'strong' : 'body'} style={styles.names}>
        {people.length ? namesOf(people) : t('party.beFirst')}
      </AppText>
      <View style={styles.row}>
        {room.status === 'live' && (
          <Pill label={t('party.live')} color='onFill' fill='greenFill' />
        )}
        <Icon name='users' size={13} color='quiet' />
        <AppText
          variant='detail'
          color='quiet'
          maxFontSizeMultiplier={GROWTH.control}
          style={styles.grow}
        >
          {t('party.headCount', { taken: capacity - seatsLeft, capacity })}
        </AppText>
        <AppText
          variant='detail'
          color='quiet'
          maxFontSizeMultiplier={GROWTH.control}
        >
          {t('party.seatsLeft', { count: seatsLeft })}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          compact
          label={t('party.join')}
          busy={here && !joining.teamId}
          disabled={disabled}
          onPress={() => onJoin({ roomId })}
        />
        {teamId && (
          <Button
            compact
            variant='outlined'
            label={t('party.joinAsTeam')}
            busy={here && !!joining.teamId}
            disabled={disabled}
            onPress={() => onJoin({ roomId, teamId })}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  names: { textAlign: 'left' },
  grow: { flex: 1 },
});
