import NetInfo from '@react-native-community/netinfo';
import { selectOnline } from '../../store/connection';
import { selectMe } from '../../store/session';
import { beginSession, signOut } from '../../store/sessionActions';
import { aMe } from '../../testing/samples';
import { settle, startApp } from '../../testing/startApp';
import { errorText } from '../../utils/errors';
import { accountApi } from '../api/account';

const ROUTE = 'PATCH /v1/me';
const rename = app =>
  app.store.dispatch(
    accountApi.endpoints.changeProfile.initiate({ displayName: 'New' })
  );

test('repeats a call that the server failed, then gives up', async () => {
  const app = await startApp({
    routes: { [ROUTE]: { code: 'UNAVAILABLE', message: '' } },
  });
  const call = rename(app);
  await settle(5000);
  expect((await call).error.code).toBe('UNAVAILABLE');
  expect(app.http.callsTo(ROUTE)).toHaveLength(3);
});

test("never repeats a refusal, and shows the server's words for bad input", async () => {
  const app = await startApp({
    routes: { [ROUTE]: { code: 'INVALID_INPUT', message: 'Too long.' } },
  });
  const call = rename(app);
  await settle(5000);
  expect(errorText((await call).error)).toBe('Too long.');
  expect(app.http.callsTo(ROUTE)).toHaveLength(1);
});

test('is offline when the server is silent', async () => {
  const app = await startApp();
  app.http.offline = true;
  const call = rename(app);
  await settle(5000);
  expect(errorText((await call).error)).toBe("You're offline");
  expect(selectOnline(app.store.getState())).toBe(false);
});

test('notices a network lost while the server was last answering', async () => {
  const app = await startApp();
  const health = app.http.routes['GET /health'];
  app.http.routes['GET /health'] = async () => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    return health();
  };
  const hint = NetInfo.addEventListener.mock.lastCall[0];
  hint();
  await settle();
  app.http.offline = true;
  hint();
  await settle(1000);
  expect(selectOnline(app.store.getState())).toBe(false);
});

test('signs out with the token and no body', async () => {
  const app = await startApp();
  await app.store.dispatch(signOut());
  await settle();
  const [{ headers }] = app.http.callsTo('POST /v1/auth/sign-out');
  expect(Object.fromEntries(headers)).toEqual({
    authorization: 'Bearer test-token',
  });
});

test('a late answer never reaches the next account', async () => {
  const late = () => new Promise(answer => setTimeout(answer, 1000, aMe()));
  const app = await startApp({ routes: { [ROUTE]: late } });
  rename(app);
  await settle();
  const next = aMe();
  app.http.routes['GET /v1/me'] = next;
  await app.store.dispatch(signOut());
  await app.store.dispatch(beginSession({ token: 'next', me: next }));
  await settle(5000);
  expect(selectMe(app.store.getState()).id).toBe(next.id);
  expect(app.http.callsTo(ROUTE)).toHaveLength(1);
});

test('a call waiting to be repeated is never made as the next account', async () => {
  const app = await startApp({
    routes: { [ROUTE]: { code: 'UNAVAILABLE', message: '' } },
  });
  rename(app);
  await settle();
  await app.store.dispatch(signOut());
  await app.store.dispatch(beginSession({ token: 'next', me: app.me }));
  await settle(5000);
  expect(app.http.callsTo(ROUTE)).toHaveLength(1);
});
