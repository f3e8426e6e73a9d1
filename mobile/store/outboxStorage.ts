import { isAnyOf } from '@reduxjs/toolkit';
import { accountStorage, storedUnder } from '../services/accountStorage';
import { listen, listenFor } from './listen';
import {
  delivered,
  enqueue,
  refused,
  restored,
  selectOutbox,
  type OutboxItem,
  type Outgoing,
} from './outbox';
import type { AppThunk } from '.';

// Each item has a key of its own, so that two browser tabs never overwrite each other's.
const PREFIX = 'outbox:';

interface Stored {
  place: number;
  item: OutboxItem;
}

let lastPlace = 0;

/** Takes up what this account left unsent. Its ids make a second sending harmless. */
export const restoreOutbox = (): AppThunk<Promise<void>> => async dispatch => {
  const stored = (await storedUnder(PREFIX))
    .map(text => JSON.parse(text) as Stored)
    .sort((a, b) => a.place - b.place);
  lastPlace = stored.at(-1)?.place ?? 0;
  dispatch(restored(stored.map(({ item }) => item)));
};

listen({
  actionCreator: enqueue,
  effect: ({ payload: item }, { getOriginalState }) => {
    const { id } = item.body;
    if (selectOutbox(getOriginalState()).some(({ body }) => body.id === id)) {
      return;
    }
    lastPlace = Math.max(lastPlace + 1, Date.now());
    const stored: Stored = { place: lastPlace, item };
    return accountStorage.setItem(PREFIX + id, JSON.stringify(stored));
  },
});

listenFor<Outgoing>(isAnyOf(delivered, refused), ({ body }) =>
  accountStorage.removeItem(PREFIX + body.id)
);
