import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect } from 'react';
import type { AppNavigation } from '../app/navigation/types';

/** While `guarded`, the screen stays and `onAttempt` gets the action that would have closed it. */
export function useLeaveGuard(
  guarded: boolean,
  onAttempt: (action: NavigationAction) => void
): void {
  const navigation = useNavigation<AppNavigation>();
  usePreventRemove(guarded, ({ data }) => onAttempt(data.action));

  // iOS lets a swipe close the screen and pushes it back; a dialog opened during that can freeze the app.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !guarded }),
    [navigation, guarded]
  );
}
