import { AppState, Platform } from 'react-native';
import type { AppStore } from '../store';
import {
  callFailed,
  selectOnline,
  socketConnected,
  socketDropped,
} from '../store/connection';
import { serverEventAction } from '../store/events';
import { refreshMe } from '../store/sessionActions';
import { backoffMs } from '../utils/backoff';
import { accountApi } from './api/account';
import { api, TAGS } from './api/base';
import { NetInfo } from './netInfo';
import { socket } from './socket';
import type { Transport } from './socket/transport';

/** Ties the store to the socket, the network and the app's state, until the returned function is called. */
export function connect(store: AppStore, transport: Transport): () => void {
  const { dispatch } = store;
  let online = true;
  let stopped = false;
  let probes = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Only the server's own answer, or its silence, decides whether we are online.
  const probe = async (): Promise<void> => {
    // A probe already under way left before whatever prompted this one.
    await dispatch(accountApi.util.getRunningQueryThunk('service', undefined));
    if (stopped) return;
    await dispatch(
      accountApi.endpoints.service.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      })
    );
  };

  const keepProbing = (): void => {
    timer = setTimeout(() => {
      void probe();
      keepProbing();
    }, backoffMs(++probes));
  };

  const refetchAll = (): void =>
    void dispatch(api.util.invalidateTags([...TAGS]));

  socket.attach(transport, {
    connected() {
      dispatch(socketConnected());
      refetchAll();
    },
    dropped(refusal) {
      dispatch(socketDropped());
      if (refusal) dispatch(callFailed(refusal));
      else if (online) void probe();
    },
    event: (name, payload) => dispatch(serverEventAction(name, payload)),
  });

  const stopWatching = store.subscribe(() => {
    if (online === selectOnline(store.getState())) return;
    online = !online;
    clearTimeout(timer);
    probes = 0;
    if (!online) return keepProbing();
    socket.reconnectNow();
    refetchAll();
  });

  const stopHints = NetInfo.addEventListener(() => void probe());

  const appState = AppState.addEventListener('change', state => {
    // A hidden tab has no push to fall back on, so it stays connected.
    if (Platform.OS !== 'web') socket.setInBackground(state === 'background');
    if (state !== 'active') return;
    void probe();
    dispatch(refreshMe());
  });

  void probe();

  return () => {
    stopped = true;
    clearTimeout(timer);
    stopWatching();
    stopHints();
    appState.remove();
  };
}
