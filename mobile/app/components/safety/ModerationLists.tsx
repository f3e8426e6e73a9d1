import type { LogEntry, Suspension } from '@lvm/core';
import type { ReactElement } from 'react';
import { useToast } from '../../../hooks/useToast';
import { t } from '../../../locales';
import {
  useLiftSuspensionMutation,
  useModerationLogInfiniteQuery,
  useModerationQueueInfiniteQuery,
  useSuspensionsInfiniteQuery,
} from '../../../services/api/safety';
import { formatDateTime } from '../../../utils/dates';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { PersonRow } from '../PersonRow';
import { PagedList } from './PagedList';
import { QueueCard } from './QueueCard';

export function QueueList(): ReactElement {
  const query = useModerationQueueInfiniteQuery();
  return (
    <PagedList
      query={query}
      keyOf={item => item.id}
      empty={{
        icon: 'check',
        title: t('safety.moderation.queueEmpty'),
        hint: t('safety.moderation.queueEmptyHint'),
      }}
    >
      {item => <QueueCard item={item} />}
    </PagedList>
  );
}

function SuspensionRow({ person, until }: Suspension): ReactElement {
  const toast = useToast();
  const [lift, { isLoading }] = useLiftSuspensionMutation();
  const name = person.displayName;
  return (
    <PersonRow
      person={person}
      detail={
        until
          ? t('safety.moderation.until', { date: formatDateTime(until) })
          : t('safety.moderation.forGood')
      }
      right={
        <Button
          compact
          variant='outlined'
          label={t('safety.moderation.lift')}
          accessibilityLabel={t('safety.moderation.liftName', { name })}
          busy={isLoading}
          onPress={() =>
            lift(person.id)
              .unwrap()
              .then(
                () => toast.show(t('safety.moderation.lifted', { name })),
                toast.error
              )
          }
        />
      }
    />
  );
}

export function SuspensionList(): ReactElement {
  const query = useSuspensionsInfiniteQuery();
  return (
    <PagedList
      query={query}
      keyOf={suspension => suspension.person.id}
      empty={{
        icon: 'unlock',
        title: t('safety.moderation.suspensionsEmpty'),
        hint: t('safety.moderation.suspensionsEmptyHint'),
      }}
    >
      {suspension => <SuspensionRow {...suspension} />}
    </PagedList>
  );
}

const ICONS: Record<LogEntry['action'], IconName> = {
  dismiss: 'times',
  approve: 'check',
  remove: 'trash',
  suspend: 'lock',
  lift: 'unlock',
};

function detailOf(entry: LogEntry): string {
  const { action, days, moderatorName, createdAt } = entry;
  const length = days
    ? t('safety.moderation.days', { count: days })
    : t('safety.moderation.forGood');
  return [
    ...(action === 'suspend' ? [length] : []),
    moderatorName ?? t('safety.moderation.formerModerator'),
    formatDateTime(createdAt),
  ].join(' · ');
}

export function LogList(): ReactElement {
  const query = useModerationLogInfiniteQuery();
  return (
    <PagedList
      query={query}
      keyOf={entry => entry.id}
      empty={{
        icon: 'list',
        title: t('safety.moderation.logEmpty'),
        hint: t('safety.moderation.logEmptyHint'),
      }}
    >
      {entry => (
        <ListRow
          icon={ICONS[entry.action]}
          title={t(`safety.moderation.logged.${entry.action}`, {
            name: entry.subjectName,
          })}
          detail={detailOf(entry)}
        />
      )}
    </PagedList>
  );
}
