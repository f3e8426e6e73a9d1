import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { connect } from '../services/connect';
import { clearCredentials } from '../services/credentials';
import { socket } from '../services/socket';
import { start } from '../services/start';
import { createAppStore } from '../store';
import { beginSession, forgetSession } from '../store/sessionActions';
import { FakeEmitter } from './FakeEmitter';
import { aMe } from './samples';
import { StubHttp } from './StubHttp';

const running: { store: any; stop: ReturnType<typeof connect> }[] = [];

const appStateListeners = new Set<(state: string) => void>();

beforeEach(() => {
  // Time moves only in `settle`, so that a slow machine changes nothing.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  AppState.currentState = 'active';
  socket.setInBackground(false);
  AppState.addEventListener.mockImplementation((name, listener) => {
    if (name === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  cleanup();
  for (const { store, stop } of running.splice(0)) {
    stop();
    await store.dispatch(forgetSession());
  }
  await settle();
  await clearCredentials();
  await SecureStore.deleteItemAsync('signOuts');
  await AsyncStorage.clear();
  jest.clearAllTimers();
});

/** Moves time on, and lets whatever that sets off finish. */
export function settle(ms = 20) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Sends the app to the background, or brings it back. */
export async function moveApp(state: 'active' | 'background') {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach(heard => heard(state)));
  await settle();
}

/**
 * The real store and services, on stubbed HTTP and the fake emitter.
 * With `me: null` no one signs in, and the app finds only what was stored.
 */
export async function startApp({
  me = aMe(),
  routes = {},
  offline = false,
}: any = {}) {
  const http = new StubHttp({
    'GET /health': () => ({
      now: new Date().toISOString(),
      mode: 'local',
      operator: { name: 'Sample operator', contact: 'help@example.com' },
    }),
    'GET /v1/me': me,
    ...routes,
  });
  const emitter = new FakeEmitter();
  if (offline) {
    http.offline = true;
    emitter.drop();
  }
  global.fetch = http.fetch;
  // Left over from a start that this one follows, as a restart does.
  running.at(-1)?.stop();
  socket.setSession(undefined);
  const store = createAppStore();
  running.push({ store, stop: await start(store, emitter) });
  if (me) await store.dispatch(beginSession({ token: 'test-token', me }));
  await settle();
  return {
    store,
    http,
    emitter,
    me,
    /** Delivers a server event. */
    emit: (name, payload) => act(async () => emitter.emit(name, payload)),
    async goOffline() {
      http.offline = true;
      act(() => emitter.drop());
      await settle();
    },
    async goOnline() {
      http.offline = false;
      act(() => emitter.reconnect());
      await settle();
    },
  };
}
