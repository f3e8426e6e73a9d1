import type { Spark } from '@lvm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sparksApi } from '../services/api/sparks';
import { accountReducer } from './accountReducer';
import { serverEvent } from './events';
import { personHidden } from './hidden';
import { listen } from './listen';
import { deliveredOf } from './outbox';
import { selectSparks, sparkDropped } from './sparkList';
import type { RootState } from '.';

const REMEMBERED_IDS = 100;

interface Celebration {
  waiting: Spark[];
  /** A Spark comes as an event, in the Like's answer and in the list, but is shown once. */
  knownIds: string[];
  /** When the newest Spark listed so far was made. Null before this device's first list. */
  listedUntil: string | null;
}

function add(state: Celebration, spark: Spark): void {
  if (state.knownIds.includes(spark.id)) return;
  state.knownIds = [...state.knownIds, spark.id].slice(-REMEMBERED_IDS);
  state.waiting.push(spark);
}

const slice = createSlice({
  name: 'celebration',
  initialState: { waiting: [], knownIds: [], listedUntil: null } as Celebration,
  reducers: {
    /** Finds the Sparks that were made while the app was closed or offline. */
    listed(state, { payload: sparks }: PayloadAction<Spark[]>) {
      const since = state.listedUntil;
      state.listedUntil ??= '';
      for (const spark of sparks) {
        const { createdAt, lastMessage, other } = spark;
        const answered = lastMessage && lastMessage.senderId !== other.id;
        if (since !== null && createdAt > since && !answered) add(state, spark);
        if (createdAt > state.listedUntil) state.listedUntil = createdAt;
      }
    },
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
export const celebrationReducer = accountReducer(slice, {
  persist: ['knownIds', 'listedUntil'],
});

export const selectUncelebrated = (state: RootState): Spark[] =>
  state.sparks.celebration.waiting;

listen({
  matcher: sparksApi.endpoints.sparkList.matchFulfilled,
  effect: (_action, { dispatch, getState }) =>
    void dispatch(slice.actions.listed(selectSparks(getState()) ?? [])),
});
