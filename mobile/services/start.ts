import { persistStore } from 'redux-persist';
import type { AppStore } from '../store';
import { signedIn } from '../store/events';
import { connect } from './connect';
import { loadCredentials } from './credentials';
import type { Transport } from './socket/transport';

/** Reads what was stored and goes online. Needs no network to resolve. */
export async function start(
  store: AppStore,
  transport: Transport
): Promise<() => void> {
  const credentials = await loadCredentials();
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  if (credentials) store.dispatch(signedIn());
  return connect(store, transport);
}
