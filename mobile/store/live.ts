import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api } from '../services/api/base';
import { accountReducer } from './accountReducer';
import { serverEvent } from './events';
import { listenFor } from './listen';
import type { RootState } from '.';

interface Stay {
  roomId: string;
  visitId: string;
  /** On this device's clock, which is all there is when the app starts. */
  seenAt: number;
}

const slice = createSlice({
  name: 'live',
  initialState: { stay: null as Stay | null },
  reducers: {
    seenInRoom(state, { payload }: PayloadAction<Stay>) {
      state.stay = payload;
    },
    stayEnded(state, { payload: roomId }: PayloadAction<string>) {
      if (state.stay?.roomId === roomId) state.stay = null;
    },
  },
});

export const { seenInRoom, stayEnded } = slice.actions;
/** Stored, so that an app that was closed in a room finds its way back. */
export const liveReducer = accountReducer(slice, { persist: ['stay'] });

export const selectStay = (state: RootState): Stay | null => state.live.stay;

listenFor(serverEvent('room:out'), (_out, { dispatch }) =>
  dispatch(api.util.invalidateTags(['Rings', 'Party']))
);

listenFor(serverEvent('room:ringEnded'), (_ring, { dispatch }) =>
  dispatch(api.util.invalidateTags(['Rings']))
);
