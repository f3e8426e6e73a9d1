import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { accountStorage } from '../services/accountStorage';
import { signedOut } from './events';

interface Storage<State> {
  /** The fields that survive a restart. */
  persist?: (keyof State & string)[];
  /** Raise it when their shape changes: what was stored is then dropped. */
  version?: number;
}

/** A slice's reducer, emptied on sign-out and stored as the slice asks. */
export function accountReducer<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  { persist = [], version = 1 }: Storage<NoInfer<State>> = {}
): Reducer<State> {
  const reducer: Reducer<State> = (state, action) =>
    slice.reducer(signedOut.match(action) ? undefined : state, action);
  if (persist.length === 0) return reducer;
  return persistReducer(
    {
      key: slice.name,
      storage: accountStorage,
      whitelist: persist,
      version,
      // With a time limit, slow storage would be overwritten with empty state.
      timeout: 0,
      migrate: async stored =>
        stored?._persist.version === version ? stored : undefined,
    },
    reducer
  ) as unknown as Reducer<State>;
}
