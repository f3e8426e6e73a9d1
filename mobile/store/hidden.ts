import { MINUTE_MS } from '@lvm/core';
import {
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { api } from '../services/api/base';
import { newId } from '../utils/newId';
import { accountReducer } from './accountReducer';
import { serverEvent, signedOut } from './events';
import { listen, listenFor } from './listen';
import {
  avoidedBy,
  delivered,
  enqueue,
  refusedOf,
  selectOutbox,
  type Outgoing,
} from './outbox';
import type { RootState } from '.';

/** Long enough for answers already on their way; after that the server leaves the person out. */
const REMEMBER_MS = MINUTE_MS;

const slice = createSlice({
  name: 'hidden',
  initialState: { ids: [] as string[] },
  reducers: {
    /** Drop everything that is kept of this person. */
    personHidden(state, { payload: id }: PayloadAction<string>) {
      if (!state.ids.includes(id)) state.ids.push(id);
    },
    personUnhidden(state, { payload: id }: PayloadAction<string>) {
      state.ids = state.ids.filter(other => other !== id);
    },
  },
});

export const { personHidden, personUnhidden } = slice.actions;
export const hiddenReducer = accountReducer(slice);

/** People to leave out of whatever the server sent, until it has caught up. */
export const selectHiddenIds: (state: RootState) => string[] = createSelector(
  [(state: RootState) => state.hidden.ids, selectOutbox],
  (ids, items) => [...ids, ...items.flatMap(item => avoidedBy(item) ?? [])],
  {
    memoizeOptions: {
      resultEqualityCheck: (a: string[], b: string[]) => a.join() === b.join(),
    },
  }
);

listenFor(serverEvent('person:hidden'), (payload, { dispatch }) =>
  dispatch(personHidden(payload.id))
);

listenFor<Outgoing>(isAnyOf(enqueue, delivered), (item, { dispatch }) => {
  const id = avoidedBy(item);
  if (id) dispatch(personHidden(id));
});

// The member was promised a block, even if the report itself is turned down.
listenFor(refusedOf('report'), ({ body }, { dispatch }) =>
  dispatch(
    enqueue({ kind: 'block', body: { id: newId(), userId: body.targetUserId } })
  )
);

listen({
  actionCreator: personHidden,
  effect: async ({ payload: id }, { dispatch, condition }) => {
    dispatch(
      api.util.invalidateTags([
        'Me',
        'Sparks',
        'Knocks',
        'Teams',
        'Party',
        'Rings',
        'Blocks',
      ])
    );
    const superseded = await condition(
      action =>
        signedOut.match(action) ||
        (personHidden.match(action) && action.payload === id),
      REMEMBER_MS
    );
    if (!superseded) dispatch(personUnhidden(id));
  },
});
