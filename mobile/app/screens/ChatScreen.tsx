import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useShownSparks } from '../../hooks/useCelebration';
import { useSpark } from '../../hooks/useSparks';
import { useToast } from '../../hooks/useToast';
import { t } from '../../locales';
import { useAppStore } from '../../store/hooks';
import { sparkDropped } from '../../store/sparkList';
import { Avatar } from '../components/Avatar';
import { ChatMenu } from '../components/chat/ChatMenu';
import { Conversation } from '../components/chat/Conversation';
import { EmptyState } from '../components/EmptyState';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/types';

export function ChatScreen({
  route,
  navigation,
}: ScreenProps<'Chat'>): ReactElement {
  const { sparkId } = route.params;
  const query = useSpark(sparkId);
  const { data: spark, gone } = query;
  const focused = useIsFocused();
  const store = useAppStore();
  const toast = useToast();
  useShownSparks([{ id: sparkId }]);

  // Under the report sheet or a room, the Chat closes once it is back on top.
  useEffect(() => {
    if (!gone || !focused) return;
    // What a report or a block has just said matters more.
    if (!store.getState().toast.current) toast.show(t('sparks.chat.ended'));
    store.dispatch(sparkDropped(sparkId));
    navigation.popTo('Sparks');
  }, [gone, focused, navigation, sparkId, store, toast]);

  return (
    <Screen
      title={spark?.other.displayName ?? t('sparks.chat.title')}
      picture={spark && <Avatar person={spark.other} size={32} />}
      right={spark && <ChatMenu spark={spark} />}
    >
      {gone ? (
        <EmptyState icon='chain-broken' title={t('sparks.chat.ended')} />
      ) : (
        <QueryView query={query}>
          {open => <Conversation key={open.id} spark={open} />}
        </QueryView>
      )}
    </Screen>
  );
}
