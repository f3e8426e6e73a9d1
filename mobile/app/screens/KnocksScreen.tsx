import type { Knock } from '@lvm/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useKnockInbox } from '../../hooks/useKnocks';
import { t } from '../../locales';
import { JoinableKnockCard } from '../components/knocks/JoinableKnockCard';
import { KnockCard } from '../components/knocks/KnockCard';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/types';

export function KnocksScreen({
  route,
  navigation,
}: ScreenProps<'Knocks'>): ReactElement {
  const inbox = useKnockInbox();
  const chosenId = route.params?.knockId;
  const [playingId, setPlayingId] = useState(chosenId);

  // A player that is left mounted would take the audio session from a room.
  useFocusEffect(useCallback(() => () => setPlayingId(undefined), []));

  const chosenFirst = (knocks: Knock[]): Knock[] => [
    ...knocks.filter(knock => knock.id === chosenId),
    ...knocks.filter(knock => knock.id !== chosenId),
  ];

  const renderKnock = ({ item: knock }: { item: Knock }): ReactElement =>
    knock.joinable ? (
      <JoinableKnockCard knock={knock} now={inbox.now} />
    ) : (
      <KnockCard
        knock={knock}
        now={inbox.now}
        playing={knock.id === playingId}
        onPlay={() => setPlayingId(knock.id)}
      />
    );

  return (
    <Screen title={t('knocks.inbox.title')}>
      <QueryView
        query={inbox}
        empty={{
          when: ({ knocks, joinable }) => !knocks.length && !joinable.length,
          icon: 'hand-rock-o',
          title: t('knocks.inbox.emptyTitle'),
          hint: t('knocks.inbox.emptyHint'),
          action: {
            label: t('knocks.inbox.emptyAction'),
            onPress: () => navigation.navigate('Sparks'),
          },
        }}
      >
        {({ knocks, joinable }) => (
          <FlatList
            data={chosenFirst([...joinable, ...knocks])}
            keyExtractor={knock => knock.id}
            renderItem={renderKnock}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.lg, padding: SPACE.lg },
});
