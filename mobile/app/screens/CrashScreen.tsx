import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { t } from '../../locales';
import { EmptyState } from '../components/EmptyState';

/** Needs neither the store nor the navigator, since either may be what broke. */
export function CrashScreen(): ReactElement {
  return (
    <EmptyState
      icon='exclamation-circle'
      title={t('safety.crash.title')}
      hint={t('safety.crash.hint')}
      action={{
        label: t('safety.crash.restart'),
        onPress: () => void reloadAppAsync(),
      }}
    />
  );
}
