import { randomUUID } from 'node:crypto';
import NetInfo from '@react-native-community/netinfo';
import { aMe, someLimits } from '../../testing/samples';
import { settle, startApp } from '../../testing/startApp';
import { selectOnline } from '../connection';
import { selectHiddenIds } from '../hidden';
import { enqueue, retryOutbox, selectOutbox } from '../outbox';
import { selectLimits } from '../session';
import { beginSession, signOut } from '../sessionActions';

const item = (kind, fields) =>
  enqueue({ kind, body: { id: randomUUID(), ...fields } });
const view = clipId => item('view', { clipId });
const like = clipId => item('like', { clipId });
const message = body => item('message', { sparkId: 's', body });
const report = targetUserId => item('report', { targetUserId });
const block = userId => item('block', { userId });

const routes = {
  'POST /v1/blocks': {},
  'POST /v1/lounge/views': { limits: someLimits() },
  'POST /v1/likes': { sparks: [], limits: someLimits({ likesLeft: 49 }) },
  'POST /v1/reports': { id: 'r', status: 'open' },
};

const posts = app =>
  app.http.calls.filter(call => call.route.startsWith('POST'));
const statuses = app =>
  selectOutbox(app.store.getState()).map(each => each.status);

async function queue(app, ...actions) {
  actions.forEach(action => app.store.dispatch(action));
  await settle();
}

test('sends reports and blocks first, the rest in order, and consecutive views together', async () => {
  const app = await startApp({ routes });
  await app.goOffline();
  await queue(app, view('a'), view('b'), like('b'), view('c'), report('c'));
  await queue(app, block('d'));
  expect(statuses(app)).toEqual(Array(6).fill('failed'));

  await app.goOnline();
  expect(
    posts(app).map(({ path, body }) => [
      path,
      body.views?.map(each => each.clipId),
    ])
  ).toEqual([
    ['/v1/reports', undefined],
    ['/v1/blocks', undefined],
    ['/v1/lounge/views', ['a', 'b']],
    ['/v1/likes', undefined],
    ['/v1/lounge/views', ['c']],
  ]);
  expect(statuses(app)).toEqual([]);
});

test('is sent when netinfo says offline while the server answers', async () => {
  const app = await startApp({ routes });
  const [hint] = NetInfo.addEventListener.mock.calls.at(-1);
  hint({ isConnected: false, isInternetReachable: false });
  await settle();
  await queue(app, like('a'));
  expect(selectOnline(app.store.getState())).toBe(true);
  expect(posts(app)).toHaveLength(1);
  expect(statuses(app)).toEqual([]);
});

test('finds by itself that the server is back', async () => {
  const app = await startApp({ routes });
  await app.goOffline();
  await queue(app, like('a'));
  app.http.offline = false;
  await settle(2000);
  expect(statuses(app)).toEqual([]);
});

test('survives a restart with no network, and keeps its report and block in force', async () => {
  const before = await startApp({ routes });
  await before.goOffline();
  await queue(before, message('hello'), report('rude'), block('dull'));

  const after = await startApp({
    me: null,
    offline: true,
    routes: { ...routes, 'GET /v1/me': before.me },
  });
  expect(selectHiddenIds(after.store.getState())).toEqual(['rude', 'dull']);
  await after.goOnline();
  expect(after.emitter.sent.map(each => each.payload.body)).toEqual(['hello']);
});

test("two tabs keep each other's items, in order, until they have gone", async () => {
  const reopen = () => startApp({ me: null, offline: true });
  const waiting = app =>
    selectOutbox(app.store.getState()).map(each => each.body.body);
  const first = await startApp({ offline: true });
  const second = await reopen();
  await queue(second, message('one'), message('two'));
  await queue(first, message('three'));
  await queue(second, message('four'));

  const third = await reopen();
  expect(waiting(third)).toEqual(['one', 'two', 'three', 'four']);
  await third.goOnline();
  expect(third.emitter.sent).toHaveLength(4);
  expect(waiting(await reopen())).toEqual([]);
});

test("never sends one account's items as another", async () => {
  const app = await startApp({ routes });
  await app.goOffline();
  await queue(app, like('a'));
  await app.store.dispatch(signOut());
  await app.store.dispatch(beginSession({ token: 'other', me: aMe() }));
  await app.goOnline();
  await settle(30_000);
  const paths = new Set(posts(app).map(call => call.path));
  expect([...paths]).toEqual(['/v1/auth/sign-out']);
});

test('resends under the same id when the acknowledgement is lost', async () => {
  const app = await startApp();
  app.emitter.answer('message:send', () => Promise.reject(new Error('lost')));
  await queue(app, message('one'), message('two'));
  expect(statuses(app)).toEqual(['failed', 'failed']);

  app.emitter.answer('message:send', draft => draft);
  await queue(app, retryOutbox());
  const sent = app.emitter.sent.map(each => each.payload);
  expect(sent.map(draft => draft.body)).toEqual(['one', 'one', 'two']);
  expect(sent[1].id).toBe(sent[0].id);
  expect(statuses(app)).toEqual([]);
});

test('drops a refused item, says why, and goes on', async () => {
  const refusal = { code: 'LIKE_LIMIT', message: '' };
  const app = await startApp({
    routes: { ...routes, 'POST /v1/likes': refusal },
  });
  await queue(app, like('a'), view('b'));
  expect(app.store.getState().toast.current.text).toMatch(
    /all of today's Likes/
  );
  expect(posts(app)).toHaveLength(2);
  expect(statuses(app)).toEqual([]);
});

test('a refused report still blocks', async () => {
  const refusal = { code: 'NOT_FOUND', message: '' };
  const app = await startApp({
    routes: { ...routes, 'POST /v1/reports': refusal },
  });
  await queue(app, report('rude'));
  expect(posts(app).at(-1)).toMatchObject({
    path: '/v1/blocks',
    body: { userId: 'rude' },
  });
});

test('waits out a rate limit without holding up other kinds', async () => {
  const retryAt = new Date(Date.now() + 60_000).toISOString();
  const app = await startApp({
    routes: {
      'POST /v1/likes': { code: 'RATE_LIMITED', message: '', retryAt },
    },
  });
  await queue(app, like('a'), message('hello'));
  expect(app.emitter.sent).toHaveLength(1);

  Object.assign(app.http.routes, routes);
  await settle(30_000);
  expect(posts(app)).toHaveLength(1);
  await settle(31_000);
  expect(statuses(app)).toEqual([]);
});

test('counts what waits against the limits, and once only on arrival', async () => {
  const app = await startApp({ routes });
  const seen = new Set();
  app.store.dispatch(like('a'));
  app.store.subscribe(() =>
    seen.add(selectLimits(app.store.getState())?.likesLeft)
  );
  await settle();
  expect(statuses(app)).toEqual([]);
  expect([...seen]).toEqual([49]);
});
