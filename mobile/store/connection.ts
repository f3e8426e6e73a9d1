import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../utils/errors';
import type { RootState } from '.';

const slice = createSlice({
  name: 'connection',
  initialState: { online: true, socket: false },
  reducers: {
    serverAnswered(state) {
      state.online = true;
    },
    callFailed(state, { payload }: PayloadAction<ApiError>) {
      if (payload.code !== 'UNAVAILABLE')
        state.online = payload.code !== 'OFFLINE';
    },
    socketConnected(state) {
      state.online = true;
      state.socket = true;
    },
    socketDropped(state) {
      state.socket = false;
    },
  },
});

export const { serverAnswered, callFailed, socketConnected, socketDropped } =
  slice.actions;
export const connectionReducer = slice.reducer;

/** Whether the server answered the last time it was called. */
export const selectOnline = (state: RootState): boolean =>
  state.connection.online;
export const selectSocketConnected = (state: RootState): boolean =>
  state.connection.socket;
