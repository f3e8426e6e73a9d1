import type { Message, Spark } from '@lvm/core';
import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';
import { sparksApi } from '../services/api/sparks';
import { accountReducer } from './accountReducer';
import { serverEvent } from './events';
import { selectHiddenIds } from './hidden';
import type { RootState } from '.';

/** Drop all that is kept of this Spark: it has ended, or its member is hidden. */
export const sparkDropped = createAction<string>('sparks/dropped');

interface SparkList {
  /** Null until the first answer. */
  sparks: Spark[] | null;
  /** Counts the Sparks of pages not loaded, too. */
  unread: number;
  endedIds: string[];
}

const initialState: SparkList = { sparks: null, unread: 0, endedIds: [] };

function find(state: SparkList, id: string): Spark | undefined {
  return state.sparks?.find(spark => spark.id === id);
}

function setUnread(state: SparkList, id: string, unread: number): void {
  const spark = find(state, id);
  if (!spark) return;
  state.unread += unread - spark.unread;
  spark.unread = unread;
}

function addMessage(state: SparkList, message: Message): void {
  const spark = find(state, message.sparkId);
  if (!spark || message.createdAt <= spark.lastActivityAt) return;
  spark.lastMessage = message;
  spark.lastActivityAt = message.createdAt;
  if (message.senderId === spark.other.id) {
    setUnread(state, spark.id, spark.unread + 1);
  }
}

const { sparkList, unspark } = sparksApi.endpoints;

const slice = createSlice({
  name: 'sparkList',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sparkDropped, (state, { payload: id }) => {
        setUnread(state, id, 0);
        state.sparks &&= state.sparks.filter(spark => spark.id !== id);
      })
      .addMatcher(sparkList.matchFulfilled, (state, { payload: { pages } }) => {
        // A Spark that moved while the pages were read can be on two of them.
        const all = pages.flatMap(page => page.sparks);
        state.sparks = [...new Map(all.map(s => [s.id, s])).values()];
        state.unread = pages.at(-1)?.unread ?? 0;
      })
      .addMatcher(serverEvent('message:new'), (state, { payload }) =>
        addMessage(state, payload)
      )
      .addMatcher(serverEvent('spark:read'), (state, { payload }) =>
        setUnread(state, payload.id, payload.unread)
      )
      .addMatcher(serverEvent('spark:ended'), (state, { payload }) => {
        state.endedIds.push(payload.id);
      })
      .addMatcher(unspark.matchFulfilled, (state, { meta }) => {
        state.endedIds.push(meta.arg.originalArgs);
      }),
});

export const sparkListReducer = accountReducer(slice, {
  persist: ['sparks', 'unread'],
});

const selectList = (state: RootState): SparkList => state.sparks.list;

export const selectSparkEnded = (state: RootState, id: string): boolean =>
  selectList(state).endedIds.includes(id);

/** By last activity, as last known; undefined before the first answer. */
export const selectSparks: (state: RootState) => Spark[] | undefined =
  createSelector([selectList, selectHiddenIds], (list, hiddenIds) =>
    list.sparks
      ?.filter(
        ({ id, other }) =>
          !list.endedIds.includes(id) && !hiddenIds.includes(other.id)
      )
      .sort(
        (a, b) => Date.parse(b.lastActivityAt) - Date.parse(a.lastActivityAt)
      )
  );

export const selectUnread = (state: RootState): number =>
  selectList(state).unread;
