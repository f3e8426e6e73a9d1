import type { Spark } from '@lvm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountReducer } from './accountReducer';
import { serverEvent } from './events';
import { personHidden } from './hidden';
import { deliveredOf } from './outbox';
import { sparkDropped } from './sparkList';
import type { RootState } from '.';

interface Celebration {
  waiting: Spark[];
  /** A Spark comes as an event and in the Like's answer, but is shown once. */
  knownIds: string[];
}

function add(state: Celebration, spark: Spark): void {
  if (state.knownIds.includes(spark.id)) return;
  state.knownIds.push(spark.id);
  state.waiting.push(spark);
}

const slice = createSlice({
  name: 'celebration',
  initialState: { waiting: [], knownIds: [] } as Celebration,
  reducers: {
    celebrated(state, { payload: ids }: PayloadAction<string[]>) {
      state.waiting = state.waiting.filter(({ id }) => !ids.includes(id));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sparkDropped, (state, { payload: id }) => {
        state.waiting = state.waiting.filter(spark => spark.id !== id);
      })
      .addCase(personHidden, (state, { payload: id }) => {
        state.waiting = state.waiting.filter(spark => spark.other.id !== id);
        for (const spark of state.waiting) {
          if (spark.alongside?.id === id) delete spark.alongside;
        }
      })
      .addMatcher(serverEvent('spark:new'), (state, { payload }) =>
        add(state, payload)
      )
      .addMatcher(deliveredOf('like'), (state, { payload }) => {
        for (const spark of payload.answer.sparks) add(state, spark);
      }),
});

export const { celebrated } = slice.actions;
export const celebrationReducer = accountReducer(slice, { persist: [] });

export const selectUncelebrated = (state: RootState): Spark[] =>
  state.sparks.celebration.waiting;
