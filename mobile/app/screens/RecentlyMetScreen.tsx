import type { ReactElement } from 'react';
import { t } from '../../locales';
import { useEncountersInfiniteQuery } from '../../services/api/safety';
import { useAppSelector } from '../../store/hooks';
import { itemsOf, selectOutbox } from '../../store/outbox';
import { formatDate } from '../../utils/dates';
import { Button } from '../components/Button';
import { PersonRow } from '../components/PersonRow';
import { Pill } from '../components/Pill';
import { PagedList } from '../components/safety/PagedList';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/types';

export function RecentlyMetScreen({
  navigation,
}: ScreenProps<'RecentlyMet'>): ReactElement {
  const query = useEncountersInfiniteQuery();
  const queued = itemsOf(useAppSelector(selectOutbox), 'report').map(
    item => item.body.targetUserId
  );
  return (
    <Screen title={t('safety.met.title')}>
      <PagedList
        query={query}
        keyOf={met => met.person.id}
        empty={{
          icon: 'history',
          title: t('safety.met.empty'),
          hint: t('safety.met.emptyHint'),
        }}
      >
        {({ person, contextType, contextId, at, reported }) => (
          <PersonRow
            person={person}
            detail={t(
              `safety.met.${contextType === 'room' ? 'room' : 'message'}`,
              { date: formatDate(at) }
            )}
            right={
              reported || queued.includes(person.id) ? (
                <Pill icon='check' label={t('safety.met.reported')} />
              ) : (
                <Button
                  compact
                  variant='outlined'
                  tone='red'
                  label={t('safety.met.report')}
                  accessibilityLabel={t('safety.report.title', {
                    name: person.displayName,
                  })}
                  onPress={() =>
                    navigation.navigate('Report', {
                      people: [person],
                      contextType,
                      contextId,
                    })
                  }
                />
              )
            }
          />
        )}
      </PagedList>
    </Screen>
  );
}
