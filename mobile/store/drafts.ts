import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountReducer } from './accountReducer';
import { queuedOf, refusedOf } from './outbox';
import { sparkDropped } from './sparkList';
import type { RootState } from '.';

const slice = createSlice({
  name: 'drafts',
  initialState: { bySpark: {} as Partial<Record<string, string>> },
  reducers: {
    draftChanged(
      state,
      { payload }: PayloadAction<{ sparkId: string; text: string }>
    ) {
      state.bySpark[payload.sparkId] = payload.text;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sparkDropped, (state, { payload: id }) => {
        delete state.bySpark[id];
      })
      .addMatcher(queuedOf('message'), (state, { payload }) => {
        delete state.bySpark[payload.body.sparkId];
      })
      // What the server would not take goes back to the composer.
      .addMatcher(refusedOf('message'), (state, { payload }) => {
        if (payload.error.code === 'NOT_FOUND') return;
        const { sparkId, body } = payload.body;
        const typed = state.bySpark[sparkId];
        state.bySpark[sparkId] = typed ? `${typed}\n${body}` : body;
      }),
});

export const { draftChanged } = slice.actions;
export const draftsReducer = accountReducer(slice, { persist: ['bySpark'] });

export const selectDraft = (state: RootState, sparkId: string): string =>
  state.sparks.drafts.bySpark[sparkId] ?? '';
