import { persistStore } from 'redux-persist';
import type { AppStore } from '../store';
import { restoreSession } from '../store/sessionActions';
import { connect } from './connect';
import type { Transport } from './socket/transport';

/** Reads what was stored and goes online. Needs no network to resolve. */
export async function start(
  store: AppStore,
  transport: Transport
): Promise<() => void> {
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  await store.dispatch(restoreSession());
  return connect(store, transport);
}
