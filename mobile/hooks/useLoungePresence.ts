import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { serverNow } from '../services/serverClock';
import { useAppDispatch } from '../store/hooks';
import { lounge } from '../store/loungeState';
import { useForeground } from './useForeground';

export interface LoungePresence {
  /** In front of the member, with nothing over it. */
  attended: boolean;
  /** To be seen, if only behind a sheet. Otherwise it holds no players. */
  visible: boolean;
}

export function useLoungePresence(): LoungePresence {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const foreground = useForeground();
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
