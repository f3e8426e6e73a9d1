import { HOUR_MS } from '@lvm/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { enqueue, selectOutbox } from '../../store/outbox';
import { selectGate, selectLimits } from '../../store/session';
import { beginSession, signOut } from '../../store/sessionActions';
import { aMe, someLimits } from '../../testing/samples';
import { moveApp, settle, startApp } from '../../testing/startApp';
import { serverNow, setServerNow } from '../serverClock';
import { socket } from '../socket';

const gate = app => selectGate(app.store.getState());
const inAnHour = () => new Date(Date.now() + HOUR_MS).toISOString();
const draft = {
  kind: 'message',
  body: { id: '1', sparkId: 's', body: 'private words' },
};

async function stored() {
  return JSON.stringify(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  );
}

test('keeps the token in the secure store alone, and leaves nothing on sign-out', async () => {
  const app = await startApp({ offline: true });
  app.store.dispatch(enqueue(draft));
  await settle();
  expect(await SecureStore.getItemAsync('session')).toContain('test-token');
  expect(await stored()).toContain('private words');
  expect(await stored()).not.toContain('test-token');

  await app.store.dispatch(signOut());
  await settle();
  expect(await SecureStore.getItemAsync('session')).toBeNull();
  expect(await stored()).not.toMatch(/private words|Sample Max/);
});

test('a sign-out made offline reaches the server later, once, also after a restart', async () => {
  const route = 'POST /v1/auth/sign-out';
  const offline = await startApp({ offline: true });
  await offline.store.dispatch(signOut());
  await settle();

  const routes = { [route]: { code: 'UNAVAILABLE', message: '' } };
  const app = await startApp({ me: null, routes });
  await app.store.dispatch(beginSession({ token: 'next', me: aMe() }));
  app.http.routes['GET /v1/me'] = aMe();
  await settle();
  app.http.routes[route] = {};
  app.http.calls.length = 0;
  await moveApp('active');
  await moveApp('active');
  expect(
    app.http.callsTo(route).map(call => call.headers.get('authorization'))
  ).toEqual(['Bearer test-token']);
  expect(await SecureStore.getItemAsync('signOuts')).toBeNull();
});

test('a cold start with no network is still signed in', async () => {
  await startApp();
  expect(gate(await startApp({ me: null, offline: true }))).toBe('member');
});

test("never reads another account's stored state", async () => {
  const before = await startApp({ offline: true });
  before.store.dispatch(enqueue(draft));
  await settle();
  await SecureStore.setItemAsync('session', '{"token":"t","userId":"other"}');
  const after = await startApp({ me: null, offline: true });
  expect(gate(after)).toBe('loading');
  expect(selectOutbox(after.store.getState())).toEqual([]);
});

test('a revoked session signs out, and the next gets its own socket', async () => {
  const app = await startApp();
  app.emitter.drop({ code: 'UNAUTHENTICATED', message: '' });
  await settle();
  expect(gate(app)).toBe('signedOut');
  expect(app.emitter.token).toBeUndefined();

  await app.store.dispatch(beginSession({ token: 'second', me: app.me }));
  expect(app.emitter.token).toBe('second');
});

test('a suspension closes the socket, and lifts by itself', async () => {
  const app = await startApp();
  app.http.routes['GET /v1/me'] = {
    ...app.me,
    status: 'suspended',
    suspendedUntil: inAnHour(),
  };
  app.emitter.drop({ code: 'SUSPENDED', message: '' });
  await settle();
  expect([gate(app), app.emitter.token]).toEqual(['suspended', undefined]);

  app.http.routes['GET /v1/me'] = app.me;
  await settle(HOUR_MS + 2000);
  expect([gate(app), app.emitter.token]).toEqual(['member', 'test-token']);
});

test("limits renew at the server's midnight, whatever the phone's clock says", async () => {
  const now = new Date(Date.now() + 5 * HOUR_MS).toISOString();
  const resetsAt = new Date(Date.parse(now) + 60_000).toISOString();
  const app = await startApp({
    me: aMe({ limits: { likesLeft: 0, resetsAt } }),
  });
  await app.emit('clock:set', { now });
  await settle();
  expect(serverNow() - Date.now()).toBeGreaterThan(4.9 * HOUR_MS);

  app.http.routes['GET /v1/me'] = { ...app.me, limits: someLimits() };
  await settle(50_000);
  expect(selectLimits(app.store.getState()).likesLeft).toBe(0);
  await settle(12_000);
  expect(selectLimits(app.store.getState()).likesLeft).toBe(50);
});

test('Likes renew at midnight with no network too', async () => {
  const limits = { likesLeft: 0, resetsAt: inAnHour() };
  const app = await startApp({ me: aMe({ limits }) });
  await app.goOffline();
  await settle(HOUR_MS - 10_000);
  expect(selectLimits(app.store.getState()).likesLeft).toBe(0);
  await settle(15_000);
  expect(selectLimits(app.store.getState()).likesLeft).toBe(50);
});

test("a start with no network goes by the server's time as last known", async () => {
  const app = await startApp();
  await app.emit('clock:set', { now: inAnHour() });
  const kept = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  // A new process has nothing in memory.
  setServerNow(new Date().toISOString());
  await AsyncStorage.multiSet(kept);

  await startApp({ me: null, offline: true });
  expect(serverNow() - Date.now()).toBe(HOUR_MS);
});

test("reports the phone's time zone at the start, and when it has changed", async () => {
  const reported = () => app.http.callsTo('PATCH /v1/me').map(c => c.body);
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Kolkata' }]);
  const app = await startApp();
  await moveApp('active');
  expect(reported()).toEqual([{ timezone: 'Asia/Kolkata' }]);

  getCalendars.mockReturnValue([{ timeZone: 'Europe/Oslo' }]);
  await moveApp('active');
  expect(reported().at(-1)).toEqual({ timezone: 'Europe/Oslo' });
  getCalendars.mockReturnValue([{ timeZone: 'UTC' }]);
});

test('the socket closes in the background unless it is held open', async () => {
  const app = await startApp();
  const release = socket.holdOpen();
  await moveApp('background');
  expect(socket.connected).toBe(true);
  release();
  expect(socket.connected).toBe(false);
  await expect(
    socket.send('room:leave', { roomId: 'r' })
  ).rejects.toMatchObject({ code: 'OFFLINE' });

  app.http.routes['GET /v1/me'] = { ...app.me, displayName: 'Missed' };
  await moveApp('active');
  expect(socket.connected).toBe(true);
  expect(app.store.getState().session.me.displayName).toBe('Missed');
});

test('a refused command rejects with its code', async () => {
  const app = await startApp();
  app.emitter.answer('room:join', () => ({ code: 'ROOM_CLOSED', message: '' }));
  await expect(socket.send('room:join', { roomId: 'r' })).rejects.toMatchObject(
    { code: 'ROOM_CLOSED' }
  );
});
