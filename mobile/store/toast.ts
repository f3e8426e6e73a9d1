import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { errorText } from '../utils/errors';
import { accountReducer } from './accountReducer';

export interface Toast {
  text: string;
  tone: 'info' | 'error';
}

const MOST_WAITING = 2;

const slice = createSlice({
  name: 'toast',
  initialState: { current: null as Toast | null, waiting: [] as Toast[] },
  reducers: {
    /** Waits its turn: after a reconnection, news and refusals come together. */
    toastShown(state, { payload }: PayloadAction<Toast>) {
      const { current, waiting } = state;
      if (!current || current.text === payload.text) state.current = payload;
      else if (!waiting.some(({ text }) => text === payload.text))
        state.waiting = [...waiting, payload].slice(-MOST_WAITING);
    },
    toastHidden(state) {
      state.current = state.waiting.shift() ?? null;
    },
  },
});

export const { toastHidden } = slice.actions;
export const toastReducer = accountReducer(slice);

export const showToast = (text: string): PayloadAction<Toast> =>
  slice.actions.toastShown({ text, tone: 'info' });

export const showError = (error: unknown): PayloadAction<Toast> =>
  slice.actions.toastShown({ text: errorText(error), tone: 'error' });
