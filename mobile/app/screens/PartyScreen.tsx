import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { useParty } from '../../hooks/useParty';
import { t } from '../../locales';
import { clockTime } from '../../utils/chatTimes';
import { AppText } from '../components/AppText';
import { PartyCountdown } from '../components/party/PartyCountdown';
import { PartyRoomCard } from '../components/party/PartyRoomCard';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';

export function PartyScreen(): ReactElement {
  const { query, msLeft, joining, join } = useParty();
  const { team } = useMe();
  return (
    <Screen title={t('party.title')}>
      <QueryView
        query={query}
        empty={{
          // Everyone else is always offered a room.
          when: party => party.open && party.rooms.length === 0,
          icon: 'pause-circle',
          title: t('party.paused'),
          hint: t('party.pausedHint'),
        }}
      >
        {party =>
          party.open ? (
            <FlatList
              data={party.rooms}
              keyExtractor={room => room.id}
              contentContainerStyle={styles.list}
              refreshing={false}
              onRefresh={query.refetch}
              ListHeaderComponent={
                <AppText variant='detail' color='quiet'>
                  {t('party.openUntil', { time: clockTime(party.closesAt) })}
                </AppText>
              }
              renderItem={({ item }) => (
                <PartyRoomCard
                  room={item}
                  teamId={team?.id}
                  joining={joining}
                  onJoin={join}
                />
              )}
            />
          ) : (
            <PartyCountdown msLeft={msLeft} />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md, padding: SPACE.lg },
});
