import type { Moment } from '@lvm/core';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { startMoment } from '../store/loungeMoments';
import { haptics } from '../utils/haptics';
import { useLike } from './useLike';
import { useLimits, useMe } from './useMe';

export interface MomentLike {
  liked: boolean;
  likesLeft: number;
  /** The member tried to Like with no clip of their own. */
  askingForClip: boolean;
  like(): void;
  stopAsking(): void;
}

export function useMomentLike(moment: Moment): MomentLike {
  const dispatch = useAppDispatch();
  const queueLike = useLike();
  const { canLike } = useMe();
  const { likesLeft } = useLimits();
  const liked = useAppSelector(state => state.lounge.current?.liked ?? false);
  const [askingForClip, setAskingForClip] = useState(false);

  return {
    liked,
    likesLeft,
    askingForClip,
    like() {
      if (!canLike) return setAskingForClip(true);
      haptics.tap();
      dispatch(startMoment(moment.clipId));
      queueLike(moment);
    },
    stopAsking: () => setAskingForClip(false),
  };
}
