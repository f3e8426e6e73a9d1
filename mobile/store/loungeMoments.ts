import { createSelector } from '@reduxjs/toolkit';
import { accountApi } from '../services/api/account';
import { serverNow } from '../services/serverClock';
import { newId } from '../utils/newId';
import { selectOnline } from './connection';
import { lounge, type HeldMoment } from './loungeState';
import { enqueue } from './outbox';
import { selectLimits } from './session';
import type { AppThunk, RootState } from '.';

const selectViewsLeft = (state: RootState): number =>
  selectLimits(state)?.viewsLeft ?? Infinity;

const selectMayStart = (state: RootState): boolean => {
  const { shelfOpen, checked, share } = state.lounge;
  return shelfOpen && ((checked && !share) || !selectOnline(state));
};

/** The moment on screen, then those that may follow it. */
export const selectReel: (state: RootState) => HeldMoment[] = createSelector(
  [
    (state: RootState) => state.lounge.current?.moment,
    (state: RootState) => state.lounge.ahead,
    (state: RootState) => (selectOnline(state) ? null : state.lounge.shelved),
    (state: RootState) => (selectMayStart(state) ? selectViewsLeft(state) : 0),
  ],
  (current, ahead, onlyFrom, allowed) => [
    ...(current ? [current] : []),
    ...ahead
      .filter(moment => !onlyFrom || onlyFrom[moment.clipId])
      .slice(0, allowed),
  ]
);

export type Absence = 'limit' | 'offline' | 'failed' | 'loading' | 'empty';

/** Why there is no moment, when there is none. */
export function selectAbsence(state: RootState): Absence {
  const { error, shelfOpen, checked, loading, share, unreported } =
    state.lounge;
  if (selectViewsLeft(state) === 0) return 'limit';
  if (!shelfOpen) return 'loading';
  if (!selectOnline(state)) return 'offline';
  if (error && error.code !== 'LOUNGE_LIMIT') {
    return loading ? 'loading' : 'failed';
  }
  // A quiet look for new clips leaves the empty state in place.
  const expectsMore = !checked || error || share || unreported.length > 0;
  return expectsMore ? 'loading' : 'empty';
}

/** Counts the view of the moment on screen, once, and fixes its length. */
export const startMoment =
  (clipId: string): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const [moment] = selectReel(state);
    const seconds = selectLimits(state)?.momentSec;
    if (state.lounge.current || moment?.clipId !== clipId || !seconds) return;
    dispatch(lounge.momentStarted({ moment, seconds }));
    dispatch(enqueue({ kind: 'view', body: { id: newId(), clipId } }));
  };

/** A moment that is swiped away before it moves was still seen, so it counts. */
export const endMoment =
  (clipId: string): AppThunk =>
  dispatch => {
    dispatch(startMoment(clipId));
    dispatch(lounge.momentEnded(clipId));
    dispatch(lounge.oldClipsDropped(serverNow()));
  };

/** Gives up on a clip, unless it is the connection that failed. */
export const abandonClip =
  (clipId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(lounge.momentEnded(clipId));
    const shelved = getState().lounge.shelved[clipId];
    if (!shelved) {
      await dispatch(
        accountApi.endpoints.service.initiate(undefined, {
          forceRefetch: true,
          subscribe: false,
        })
      );
    }
    if (shelved || selectOnline(getState())) {
      dispatch(lounge.clipUnplayable(clipId));
    }
  };
