import { MINUTE_MS } from '@lvm/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useShownSparks } from '../../hooks/useCelebration';
import { useColors } from '../../hooks/useColors';
import { useKnockInbox } from '../../hooks/useKnocks';
import { useServerNow } from '../../hooks/useServerNow';
import { useSparks } from '../../hooks/useSparks';
import { t } from '../../locales';
import { trimChats } from '../../store/chats';
import { useAppDispatch } from '../../store/hooks';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { SparkRow } from '../components/sparks/SparkRow';
import { Spinner } from '../components/Spinner';
import type { ScreenProps } from '../navigation/types';

function Rule(): ReactElement {
  return <View style={[styles.rule, { backgroundColor: useColors().line }]} />;
}

export function SparksScreen({
  navigation,
}: ScreenProps<'Sparks'>): ReactElement {
  const dispatch = useAppDispatch();
  const query = useSparks();
  const knocks = useKnockInbox().data?.knocks ?? [];
  const now = useServerNow(MINUTE_MS);
  const [refreshing, setRefreshing] = useState(false);
  useShownSparks(query.data);
  useFocusEffect(useCallback(() => dispatch(trimChats()), [dispatch]));

  function refresh(): void {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  }

  return (
    <Screen title={t('sparks.title')}>
      <QueryView
        query={query}
        empty={{
          when: sparks => sparks.length === 0,
          icon: 'bolt',
          title: t('sparks.list.empty'),
          hint: t('sparks.list.emptyHint'),
          action: {
            label: t('sparks.list.toLounge'),
            onPress: () => navigation.popTo('Lounge'),
          },
        }}
      >
        {sparks => (
          <FlatList
            data={sparks}
            renderItem={({ item }) => (
              <SparkRow
                spark={item}
                now={now}
                knocking={knocks.some(knock => knock.sparkId === item.id)}
                onPress={() =>
                  navigation.navigate('Chat', { sparkId: item.id })
                }
              />
            )}
            ItemSeparatorComponent={Rule}
            ListFooterComponent={query.loadingMore ? <Spinner /> : null}
            onEndReached={query.loadMore}
            refreshing={refreshing}
            onRefresh={refresh}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rule: { height: StyleSheet.hairlineWidth, marginStart: 80 },
});
