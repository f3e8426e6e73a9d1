import { FREE, remaining, type Limits, type Me } from '@lvm/core';
import {
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { accountApi } from '../services/api/account';
import { accountReducer } from './accountReducer';
import { signedIn } from './events';
import { delivered, itemsOf, selectOutbox } from './outbox';
import type { RootState } from '.';

const { me, changeProfile } = accountApi.endpoints;

const slice = createSlice({
  name: 'session',
  initialState: { active: false, me: null as Me | null },
  reducers: {
    meReceived(state, { payload }: PayloadAction<Me>) {
      state.me = payload;
    },
    limitsReceived(state, { payload }: PayloadAction<Limits>) {
      if (state.me) state.me.limits = payload;
    },
    /** A new day's allowance needs no word from the server, which checks it on arrival. */
    dayEndedOffline(state) {
      const limits = state.me?.limits;
      if (!limits) return;
      limits.likesLeft = limits.likesPerDay;
      if (limits.viewsLeft !== null) limits.viewsLeft = FREE.viewsPerDay;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, state => {
        state.active = true;
      })
      .addCase(delivered, (state, { payload: { answer } }) => {
        if (state.me && 'limits' in answer) state.me.limits = answer.limits;
      })
      .addMatcher(
        isAnyOf(me.matchFulfilled, changeProfile.matchFulfilled),
        (state, { payload }) => {
          if (state.active) state.me = payload;
        }
      ),
});

export const { meReceived, limitsReceived, dayEndedOffline } = slice.actions;
export const sessionReducer = accountReducer(slice, { persist: ['me'] });

export const selectMe = (state: RootState): Me | null => state.session.me;

/** The server's limits, less what waits in the queue. */
export const selectLimits: (state: RootState) => Limits | undefined =
  createSelector(
    [(state: RootState) => state.session.me?.limits, selectOutbox],
    (limits, items) =>
      limits && {
        ...limits,
        likesLeft: remaining(limits.likesLeft, itemsOf(items, 'like').length),
        viewsLeft:
          limits.viewsLeft === null
            ? null
            : remaining(limits.viewsLeft, itemsOf(items, 'view').length),
      }
  );

/** Which part of the app this member may be in. */
export type Gate = 'signedOut' | 'loading' | 'suspended' | 'setup' | 'member';

export function selectGate({ session }: RootState): Gate {
  if (!session.active) return 'signedOut';
  if (!session.me) return 'loading';
  if (session.me.status === 'suspended') return 'suspended';
  return session.me.displayName ? 'member' : 'setup';
}
