import type { ReactElement } from 'react';
import { useUnblock } from '../../hooks/useUnblock';
import { t } from '../../locales';
import { useBlockedMembersInfiniteQuery } from '../../services/api/safety';
import { formatDate } from '../../utils/dates';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { PersonRow } from '../components/PersonRow';
import { PagedList } from '../components/safety/PagedList';
import { Screen } from '../components/Screen';

export function BlockedScreen(): ReactElement {
  const query = useBlockedMembersInfiniteQuery();
  const unblock = useUnblock();
  return (
    <Screen title={t('safety.blocked.title')}>
      <PagedList
        query={query}
        keyOf={block => block.person.id}
        empty={{
          icon: 'ban',
          title: t('safety.blocked.empty'),
          hint: t('safety.blocked.emptyHint'),
        }}
      >
        {({ person, createdAt }) => (
          <PersonRow
            person={person}
            detail={t('safety.blocked.since', { date: formatDate(createdAt) })}
            right={
              <Button
                compact
                variant='outlined'
                label={t('safety.blocked.unblock')}
                accessibilityLabel={t('safety.blocked.unblockName', {
                  name: person.displayName,
                })}
                onPress={() => unblock.ask(person)}
              />
            }
          />
        )}
      </PagedList>
      <ConfirmDialog
        visible={unblock.person !== undefined}
        title={t('safety.blocked.confirmTitle', {
          name: unblock.person?.displayName ?? '',
        })}
        body={t('safety.blocked.confirmBody')}
        confirmLabel={t('safety.blocked.unblock')}
        busy={unblock.busy}
        error={unblock.error}
        onConfirm={unblock.confirm}
        onCancel={() => unblock.ask()}
      />
    </Screen>
  );
}
