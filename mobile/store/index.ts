import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from '../services/api/base';
import { connectionReducer } from './connection';
import { hiddenReducer } from './hidden';
import { listeners } from './listen';
import { outboxReducer } from './outbox';
import { sessionReducer } from './session';
import { toastReducer } from './toast';
import { knocksReducer } from './knocks';
import { liveReducer } from './live';
import { loungeReducer } from './lounge';
import { plusReducer } from './plus';
import { sparksReducer } from './sparks';
import { teamsReducer } from './teams';
import './outboxSender';
import './outboxStorage';
import './sessionEffects';

const reducer = combineReducers({
  api: api.reducer,
  connection: connectionReducer,
  hidden: hiddenReducer,
  outbox: outboxReducer,
  session: sessionReducer,
  toast: toastReducer,
  knocks: knocksReducer,
  live: liveReducer,
  lounge: loungeReducer,
  plus: plusReducer,
  sparks: sparksReducer,
  teams: teamsReducer,
});

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  unknown,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(): AppStore {
  return configureStore({
    reducer,
    middleware: defaults =>
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
}
