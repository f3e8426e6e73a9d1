import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api } from '../services/api/base';
import { serverNow } from '../services/serverClock';
import { accountReducer } from './accountReducer';
import { serverEvent } from './events';
import { listenFor } from './listen';
import type { RootState } from '.';

interface Consent {
  knockId: string;
  /** On the server's clock, in epoch milliseconds. */
  until: number;
}

const slice = createSlice({
  name: 'knocks',
  initialState: { consent: null as Consent | null },
  reducers: {
    consentGiven(state, { payload }: PayloadAction<Consent>) {
      state.consent = payload;
    },
    consentEnded(state) {
      state.consent = null;
    },
  },
});

export const { consentGiven, consentEnded } = slice.actions;
export const knocksReducer = accountReducer(slice);

/**
 * The Knock whose acceptance may turn on camera and microphone right now. The
 * deadline is checked here, since timers stand still while a device sleeps.
 */
export function selectConsentingKnockId(state: RootState): string | null {
  const { consent } = state.knocks;
  return consent && serverNow() < consent.until ? consent.knockId : null;
}

// Delivery comes with this event too, so it alone keeps every list and count right.
listenFor(serverEvent('knock:update'), (_change, { dispatch }) =>
  dispatch(api.util.invalidateTags(['Knocks', 'Sparks', 'Teams']))
);
