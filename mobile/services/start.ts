import { persistStore } from 'redux-persist';
import type { AppStore } from '../store';
import { signedIn } from '../store/events';
import { restoreOutbox } from '../store/outboxStorage';
import { connect } from './connect';
import { loadCredentials } from './credentials';
import { restoreClock } from './serverClock';
import type { Transport } from './socket/transport';

/** Reads what was stored and goes online. Needs no network to resolve. */
export async function start(
  store: AppStore,
  transport: Transport
): Promise<() => void> {
  const credentials = await loadCredentials();
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  // Storage that cannot be read must not keep the app on its splash screen.
  await Promise.all([restoreClock(), store.dispatch(restoreOutbox())]).catch(
    console.error
  );
  if (credentials) store.dispatch(signedIn());
  return connect(store, transport);
}
