import { useEffect } from 'react';
import { navigationRef } from '../app/navigation/navigationRef';
import { t } from '../locales';
import { socket } from '../services/socket';
import { selectHiddenIds } from '../store/hidden';
import { useAppStore } from '../store/hooks';
import { showToast } from '../store/toast';
import { haptics } from '../utils/haptics';

/** Announces a Knock that arrives while the app is open. */
export function useKnockArrivals(): void {
  const store = useAppStore();
  useEffect(
    () =>
      socket.on('knock:new', ({ from }) => {
        if (selectHiddenIds(store.getState()).includes(from.id)) return;
        haptics.success();
        // In the inbox the words would only cover the Knock itself.
        if (navigationRef.getCurrentRoute()?.name === 'Knocks') return;
        store.dispatch(
          showToast(t('knocks.arrived', { name: from.displayName }))
        );
      }),
    [store]
  );
}
