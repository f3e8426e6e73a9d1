import { useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { abandonClip, endMoment, startMoment } from '../store/loungeMoments';
import { lounge } from '../store/loungeState';
import { Stopwatch } from '../utils/stopwatch';
import { useLimits } from './useMe';
import type { MomentTiming } from './useMomentClock';
import type { PlayerEvents } from './useMomentPlayer';

/** How the deck's players are to behave, and what they tell of it. */
export interface DeckControl {
  playing: boolean;
  muted: boolean;
  watch: Stopwatch;
  events: PlayerEvents;
}

export interface MomentControl {
  deck: DeckControl;
  timing: MomentTiming;
  paused: boolean;
  buffering: boolean;
  /** The member wants sound, and the browser wants a tap first. */
  soundHeld: boolean;
  skip(): void;
  togglePause(): void;
  /** A tap on the picture. */
  tap(): void;
  toggleSound(): void;
}

/** Plays the moment on screen while `allowed`. */
export function useMoment(clipId: string, allowed: boolean): MomentControl {
  const dispatch = useAppDispatch();
  const { momentSec } = useLimits();
  const fixedSec = useAppSelector(state => state.lounge.current?.seconds);
  const silenced = useAppSelector(state => state.lounge.muted);
  const [soundHeld, setSoundHeld] = useState(false);
  const [pausedId, setPausedId] = useState<string | null>(null);
  const [movingId, setMovingId] = useState<string | null>(null);
  const { watch } = useMemo(
    () => ({ clipId, watch: new Stopwatch() }),
    [clipId]
  );

  const paused = pausedId === clipId;
  const playing = allowed && !paused;
  const moving = playing && movingId === clipId;
  const muted = silenced || soundHeld;
  const skip = (): void => dispatch(endMoment(clipId));
  const togglePause = (): void => setPausedId(paused ? null : clipId);

  return {
    deck: {
      playing,
      muted,
      watch,
      events: {
        onMoving(id, isMoving) {
          if (id === clipId) watch[isMoving ? 'start' : 'stop']();
          if (isMoving) dispatch(startMoment(id));
          setMovingId(last => (isMoving ? id : last === id ? null : last));
        },
        onRefused: () => (muted ? setPausedId(clipId) : setSoundHeld(true)),
        onInterrupted: setPausedId,
        onFailed: id => void dispatch(abandonClip(id)),
      },
    },
    timing: {
      watch,
      seconds: fixedSec ?? momentSec,
      running: moving,
      onEnd: skip,
    },
    paused,
    buffering: playing && !moving,
    soundHeld,
    skip,
    togglePause,
    tap: () => (soundHeld && !paused ? setSoundHeld(false) : togglePause()),
    toggleSound() {
      setSoundHeld(false);
      dispatch(lounge.soundSwitched(muted));
    },
  };
}
