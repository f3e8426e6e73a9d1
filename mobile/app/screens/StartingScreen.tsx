import type { ReactElement } from 'react';
import { t } from '../../locales';
import { accountApi } from '../../services/api/account';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionActions';
import { Button } from '../components/Button';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';

/** Shown when the device has a session but no stored profile, as after a reinstall on iOS. */
export function StartingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const query = accountApi.useMeQuery();
  return (
    <Screen
      footer={
        query.isError && (
          <Button
            variant='plain'
            label={t('common.signOut')}
            onPress={() => dispatch(signOut())}
          />
        )
      }
    >
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
