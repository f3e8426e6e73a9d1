import { SECOND_MS } from '@lvm/core';
import type { ReactElement } from 'react';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales';
import { accountApi, useServiceQuery } from '../../services/api/account';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionActions';
import { formatDateTime } from '../../utils/dates';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

// A suspended member has no socket to hear that a moderator lifted it.
const POLL = { pollingInterval: 15 * SECOND_MS };

export function SuspendedScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { suspendedUntil } = useMe();
  const operator = useServiceQuery().data?.operator;
  accountApi.useMeQuery(undefined, POLL);
  return (
    <Screen
      scroll
      footer={
        <Button
          variant='outlined'
          label={t('common.signOut')}
          onPress={() => void dispatch(signOut())}
        />
      }
    >
      <EmptyState
        icon='lock'
        title={t('safety.suspended.title')}
        hint={
          suspendedUntil
            ? t('safety.suspended.until', {
                date: formatDateTime(suspendedUntil),
              })
            : t('safety.suspended.forGood')
        }
      >
        {operator && (
          <>
            <AppText color='quiet' center>
              {t('safety.suspended.contact', { name: operator.name })}
            </AppText>
            <AppText variant='strong' center selectable>
              {operator.contact}
            </AppText>
          </>
        )}
      </EmptyState>
    </Screen>
  );
}
