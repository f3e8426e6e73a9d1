import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { AppNavigation } from '../app/navigation/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  selectAbsence,
  selectReel,
  type Absence,
} from '../store/loungeMoments';
import { lounge, type HeldMoment } from '../store/loungeState';

export interface Lounge {
  reel: HeldMoment[];
  /** Why the reel is empty, if it is. */
  absence: Absence;
  retry(): void;
}

/** `share` is the code of the share link that led here. */
export function useLounge(share: string | undefined): Lounge {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<AppNavigation>();
  const reel = useAppSelector(selectReel);
  const absence = useAppSelector(selectAbsence);

  useEffect(() => {
    if (!share) return;
    dispatch(lounge.shareOpened(share));
    // Out of the address, so that a reload does not spend another view on it.
    navigation.setParams({ share: undefined });
  }, [share, dispatch, navigation]);

  return { reel, absence, retry: () => void dispatch(lounge.pageWanted()) };
}
