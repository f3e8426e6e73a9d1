import { combineReducers, isAnyOf } from '@reduxjs/toolkit';
import { api } from '../services/api/base';
import { sparksApi } from '../services/api/sparks';
import { celebrationReducer } from './celebration';
import { chatsReducer } from './chats';
import { draftsReducer } from './drafts';
import { serverEvent } from './events';
import { personHidden } from './hidden';
import { listen, listenFor } from './listen';
import { deliveredOf, refusedOf } from './outbox';
import { sparkDropped, sparkListReducer } from './sparkList';
import type { AppThunk } from '.';

/** Stored apart, so that a keystroke does not rewrite every chat. */
export const sparksReducer = combineReducers({
  list: sparkListReducer,
  chats: chatsReducer,
  drafts: draftsReducer,
  celebration: celebrationReducer,
});

const { sparkList, unspark } = sparksApi.endpoints;

const refreshList = (): AppThunk => dispatch =>
  void dispatch(api.util.invalidateTags([{ type: 'Sparks', id: 'list' }]));

/** An event is applied to the list in place, unless that could come out wrong. */
const refreshUnlessListed =
  (sparkId: string): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const listed = state.sparks.list.sparks?.some(({ id }) => id === sparkId);
    const overtaken = sparkList.select()(state).status === 'pending';
    if (!listed || overtaken) dispatch(refreshList());
  };

listenFor(serverEvent('message:new'), ({ sparkId }, { dispatch }) =>
  dispatch(refreshUnlessListed(sparkId))
);

listenFor(serverEvent('spark:read'), ({ id }, { dispatch }) =>
  dispatch(refreshUnlessListed(id))
);

listenFor(deliveredOf('like'), ({ answer }, { dispatch }) => {
  if (answer.sparks.length > 0) dispatch(refreshList());
});

// No event tells of the other member's suspension.
listenFor(refusedOf('message'), (_item, { dispatch }) =>
  dispatch(api.util.invalidateTags(['Sparks']))
);

listen({
  matcher: isAnyOf(
    serverEvent('spark:new'),
    serverEvent('message:removed'),
    sparkDropped
  ),
  effect: (_action, { dispatch }) => dispatch(refreshList()),
});

listenFor(serverEvent('spark:ended'), ({ id }, { dispatch }) =>
  dispatch(sparkDropped(id))
);

listen({
  matcher: unspark.matchFulfilled,
  effect: ({ meta }, { dispatch }) =>
    void dispatch(sparkDropped(meta.arg.originalArgs)),
});

listen({
  actionCreator: personHidden,
  effect: ({ payload: id }, { dispatch, getState }) => {
    const spark = getState().sparks.list.sparks?.find(s => s.other.id === id);
    if (spark) dispatch(sparkDropped(spark.id));
  },
});
