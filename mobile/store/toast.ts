import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { errorText } from '../utils/errors';
import { accountReducer } from './accountReducer';

export interface Toast {
  text: string;
  tone: 'info' | 'error';
}

const slice = createSlice({
  name: 'toast',
  initialState: { current: null as Toast | null },
  reducers: {
    toastShown(state, { payload }: PayloadAction<Toast>) {
      state.current = payload;
    },
    toastHidden(state) {
      state.current = null;
    },
  },
});

export const { toastHidden } = slice.actions;
export const toastReducer = accountReducer(slice);

export const showToast = (text: string): PayloadAction<Toast> =>
  slice.actions.toastShown({ text, tone: 'info' });

export const showError = (error: unknown): PayloadAction<Toast> =>
  slice.actions.toastShown({ text: errorText(error), tone: 'error' });
