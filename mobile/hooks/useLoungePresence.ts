import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { serverNow } from '../services/serverClock';
import { useAppDispatch } from '../store/hooks';
import { lounge } from '../store/loungeState';

export interface LoungePresence {
  /** In front of the member, with nothing over it. */
  attended: boolean;
  /** To be seen, if only behind a sheet. Otherwise it holds no players. */
  visible: boolean;
}

function watchAppState(changed: () => void): () => void {
  const subscription = AppState.addEventListener('change', changed);
  return () => subscription.remove();
}

const inForeground = (): boolean =>
  AppState.currentState !== 'background' &&
  AppState.currentState !== 'inactive';

export function useLoungePresence(): LoungePresence {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const foreground = useSyncExternalStore(watchAppState, inForeground);
  const behindSheet = useNavigationState(
    ({ routes }) => routes.length === 2 && routes[1]?.name === 'Report'
  );
  const attended = focused && foreground;

  useEffect(() => {
    if (!attended) return;
    dispatch(lounge.oldClipsDropped(serverNow()));
    dispatch(lounge.loungeOpened(true));
    return () => void dispatch(lounge.loungeOpened(false));
  }, [attended, dispatch]);

  return { attended, visible: focused || behindSheet };
}
