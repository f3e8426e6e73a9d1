import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales';
import { api } from '../../services/api/base';
import { useAppDispatch } from '../../store/hooks';
import { EmptyState } from '../components/EmptyState';
import { Pill } from '../components/Pill';
import { RoundButton } from '../components/RoundButton';
import {
  LogList,
  QueueList,
  SuspensionList,
} from '../components/safety/ModerationLists';
import { Screen } from '../components/Screen';

const LISTS = { queue: QueueList, suspensions: SuspensionList, log: LogList };
const TABS = Object.keys(LISTS) as (keyof typeof LISTS)[];

export function ModerationScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [tab, setTab] = useState<keyof typeof LISTS>('queue');
  const title = t('safety.moderation.title');
  const List = LISTS[tab];

  if (useMe().role !== 'moderator') {
    return (
      <Screen title={title}>
        <EmptyState icon='shield' title={t('safety.moderation.notAllowed')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      right={
        <RoundButton
          icon='refresh'
          label={t('safety.moderation.refresh')}
          onPress={() => dispatch(api.util.invalidateTags(['Moderation']))}
        />
      }
    >
      <View role='radiogroup' aria-label={title} style={styles.tabs}>
        {TABS.map(name => (
          <Pill
            key={name}
            label={t(`safety.moderation.tabs.${name}`)}
            selected={name === tab}
            onPress={() => setTab(name)}
            style={styles.tab}
          />
        ))}
      </View>
      <List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  tab: { flexGrow: 1 },
});
