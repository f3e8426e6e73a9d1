import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { CHAT_PAGE, sparksApi } from '../services/api/sparks';
import {
  asking,
  EMPTY_TRANSCRIPT,
  trimmed,
  withMessage,
  withNewestPage,
  withOlderPage,
  withoutMessage,
  type Transcript,
} from '../utils/transcript';
import { accountReducer } from './accountReducer';
import { serverEvent } from './events';
import { deliveredOf } from './outbox';
import { selectSparks, sparkDropped } from './sparkList';
import type { AppThunk, RootState } from '.';

/** How many chats stay readable offline. */
const KEPT_CHATS = 30;

interface Chats {
  bySpark: Partial<Record<string, Transcript>>;
}

function update(
  state: Chats,
  sparkId: string,
  change: (held: Transcript) => Transcript
): void {
  const held = state.bySpark[sparkId];
  if (held) state.bySpark[sparkId] = change(held);
}

const { newestMessages, olderMessages } = sparksApi.endpoints;

const slice = createSlice({
  name: 'chats',
  initialState: { bySpark: {} } as Chats,
  reducers: {
    /** Keeps the last page of the first few of these Sparks, and nothing else. */
    chatsTrimmed(state, { payload: sparkIds }: PayloadAction<string[]>) {
      const kept = sparkIds.slice(0, KEPT_CHATS);
      for (const id of Object.keys(state.bySpark)) {
        if (!kept.includes(id)) delete state.bySpark[id];
        update(state, id, held => trimmed(held, CHAT_PAGE));
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sparkDropped, (state, { payload: id }) => {
        delete state.bySpark[id];
      })
      .addMatcher(newestMessages.matchPending, (state, { meta }) => {
        const id = meta.arg.originalArgs;
        state.bySpark[id] = asking(state.bySpark[id] ?? EMPTY_TRANSCRIPT);
      })
      .addMatcher(newestMessages.matchFulfilled, (state, { meta, payload }) =>
        update(state, meta.arg.originalArgs, held =>
          withNewestPage(held, payload)
        )
      )
      .addMatcher(olderMessages.matchFulfilled, (state, { meta, payload }) => {
        const { sparkId, before } = meta.arg.originalArgs;
        update(state, sparkId, held => withOlderPage(held, before, payload));
      })
      .addMatcher(serverEvent('message:new'), (state, { payload }) =>
        update(state, payload.sparkId, held => withMessage(held, payload))
      )
      .addMatcher(deliveredOf('message'), (state, { payload: { answer } }) =>
        update(state, answer.sparkId, held => withMessage(held, answer))
      )
      .addMatcher(serverEvent('message:removed'), (state, { payload }) =>
        update(state, payload.sparkId, held => withoutMessage(held, payload.id))
      ),
});

export const chatsReducer = accountReducer(slice, { persist: ['bySpark'] });

export const selectTranscript = (state: RootState, id: string): Transcript =>
  state.sparks.chats.bySpark[id] ?? EMPTY_TRANSCRIPT;

/** Call it only while no chat is open. */
export const trimChats = (): AppThunk => (dispatch, getState) => {
  const ids = selectSparks(getState())?.map(spark => spark.id) ?? [];
  dispatch(slice.actions.chatsTrimmed(ids));
};
