import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lvm/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useKnockCount } from '../../../hooks/useKnocks';
import { usePush } from '../../../hooks/usePush';
import { LocalPushGateway } from '../../../services/pushGateway';
import { setServerNow } from '../../../services/serverClock';
import { selectConsentingKnockId } from '../../../store/knocks';
import { aMe, aPerson, moveApp, renderScreen, settle } from '../../../testing';
import { aSpark, sparkPage } from '../../../testing/sparks';
import { KnockButton } from '../../components/knocks/KnockButton';
import { KnockRecorderScreen } from '../KnockRecorderScreen';
import { KnocksScreen } from '../KnocksScreen';
import { KnockWaitingScreen } from '../KnockWaitingScreen';
import { SparksScreen } from '../SparksScreen';

let mockRecorder;
jest.mock('../../components/clips/ClipRecorder', () => ({
  ClipRecorder: props => (mockRecorder = props).children,
}));
jest.mock('../../components/clips/ClipPlayer', () => ({
  ClipPlayer: 'Player',
}));
jest.mock('../../components/live/SelfView', () => ({ SelfView: 'SelfView' }));

afterEach(() => setServerNow(inMs(0)));

const inMs = ms => new Date(Date.now() + ms).toISOString();
const button = name => screen.getByRole('button', { name });
const press = async name => {
  fireEvent.press(button(name));
  await settle();
};
const aTeam = () => ({ id: 'team', status: 'active', partner: aPerson() });
const aKnock = (fields = {}) => ({
  id: 'knock',
  sparkId: 'spark',
  from: aPerson({ displayName: 'Sample Ana' }),
  to: aPerson({ displayName: 'Sample Ben' }),
  status: 'sent',
  delivery: 'delivered',
  joinable: false,
  clipId: 'clip',
  videoUrl: '/video',
  posterUrl: '/poster',
  createdAt: inMs(0),
  expiresAt: inMs(DAY_MS),
  ...fields,
});

test("the wait runs on the server's time, and ends at midnight even offline", async () => {
  // This phone's clock is three hours slow.
  const app = await renderScreen(
    () => <KnockButton spark={{ id: 'spark', knocksLeft: 0 }} />,
    {
      me: aMe({ limits: { resetsAt: inMs(3 * HOUR_MS + 2 * MINUTE_MS) } }),
    }
  );
  await app.emit('clock:set', { now: inMs(3 * HOUR_MS) });
  expect(button('Next Knock Knock in 00:02')).toBeDisabled();
  await app.goOffline();
  await settle(MINUTE_MS + 1000);
  expect(button('Next Knock Knock in 00:01')).toBeDisabled();
  await settle(MINUTE_MS);
  expect(button('Knock Knock · 1 left today')).toBeEnabled();
});

test('the count follows a Plus that lapses while the app is open', async () => {
  const plusUntil = inMs(MINUTE_MS);
  const me = aMe({ plusUntil, limits: { knocksPerSpark: 5 } });
  const spark = aSpark('Sample Ben', { knocksLeft: 4 });
  const app = await renderScreen(SparksScreen, {
    me,
    routes: { 'GET /v1/sparks': sparkPage(spark) },
  });
  expect(screen.getByText('4 Knock Knocks left today')).toBeTruthy();

  const limits = { ...me.limits, knocksPerSpark: 1 };
  app.http.routes['GET /v1/me'] = { ...me, limits };
  spark.knocksLeft = 0;
  await settle(MINUTE_MS + 2000);
  expect(screen.getByText(/^Next Knock Knock in/)).toBeTruthy();
});

describe('the waiting screen', () => {
  async function wait(knock = aKnock()) {
    const app = await renderScreen(KnockWaitingScreen, {
      params: { knockId: 'knock' },
      routes: { 'GET /v1/knocks/:id': () => knock },
    });
    const consents = () =>
      selectConsentingKnockId(app.store.getState()) === 'knock';
    const seen = () => screen.UNSAFE_queryAllByType('SelfView').length > 0;
    return { ...app, consents, state: () => [consents(), seen()] };
  }

  test('counts as a tap for two minutes, and then only after another tap', async () => {
    const app = await wait();
    await settle(2 * MINUTE_MS - 5000);
    expect(app.state()).toEqual([true, true]);
    await settle(7000);
    expect(app.state()).toEqual([false, false]);
    await press('Wait with camera on');
    expect(app.state()).toEqual([true, true]);
  });

  test('still counts when word of the Accept comes before its ring', async () => {
    const knock = aKnock();
    const app = await wait(knock);
    Object.assign(knock, { status: 'accepted', joinable: true });
    await app.emit('knock:update', knock);
    await settle();
    expect(button('Join Spark Time with Sample Ana')).toBeTruthy();
    expect(app.state()).toEqual([true, true]);
  });

  test('stops counting when a sleeping device wakes past the deadline', async () => {
    const app = await wait();
    act(() => setServerNow(inMs(HOUR_MS)));
    expect(app.consents()).toBe(false);
  });

  test('stops counting in the background, and does not start again by itself', async () => {
    const app = await wait();
    for (const state of ['background', 'active'] as const) {
      await moveApp(state);
      expect(app.state()).toEqual([false, false]);
    }
  });

  test('stops counting under another screen', async () => {
    const app = await wait();
    act(() => app.navigation.navigate('Above'));
    expect(app.consents()).toBe(false);
    act(() => app.navigation.goBack());
    expect(app.state()).toEqual([false, false]);
  });

  test('does not count without the self view, nor anew after a long review', async () => {
    const knock = aKnock({ delivery: 'review' });
    const app = await wait(knock);
    expect(screen.getByText('Your clip is being checked')).toBeTruthy();
    expect(app.state()).toEqual([false, false]);

    await settle(3 * MINUTE_MS);
    knock.delivery = 'delivered';
    await app.emit('knock:update', knock);
    await settle();
    expect(button('Wait with camera on')).toBeTruthy();
    expect(app.state()).toEqual([false, false]);
  });
});

describe('the inbox', () => {
  const open = (knocks, routes = {}, me = aMe()) =>
    renderScreen(KnocksScreen, {
      me,
      routes: { 'GET /v1/knocks': () => ({ knocks, joinable: [] }), ...routes },
    });

  test('Accept as Team names the Team and enters the room live', async () => {
    const accept = 'POST /v1/knocks/:id/accept';
    const me = aMe({ team: aTeam() });
    const app = await open([aKnock()], { [accept]: { id: 'room' } }, me);
    await press('Accept as Team');

    expect(app.http.callsTo(accept)[0].body).toEqual({ teamId: 'team' });
    expect(app.navigated).toMatchObject([
      { name: 'Room', params: { roomId: 'room', live: true } },
    ]);
  });

  test('a Knock that was answered elsewhere says so and goes', async () => {
    const knocks = [aKnock()];
    const app = await open(knocks, {
      'POST /v1/knocks/:id/accept': { code: 'KNOCK_CLOSED', message: '' },
    });
    knocks.pop();
    await press('Accept');

    expect(screen.getByText(/already answered or has expired/)).toBeTruthy();
    expect(screen.getByText('No one at the door')).toBeTruthy();
    expect(app.navigated).toEqual([]);
  });

  test('its badge counts Knocks to answer, and an Accept that the sender missed', async () => {
    const me = aMe();
    const accepted = from =>
      aKnock({ from, status: 'accepted', joinable: true });
    const joinable = [accepted(aPerson({ id: me.id })), accepted(aPerson())];
    await renderScreen(() => <Text>{useKnockCount()} waiting</Text>, {
      me,
      routes: { 'GET /v1/knocks': { knocks: [aKnock()], joinable } },
    });
    expect(screen.getByText('2 waiting')).toBeTruthy();
  });

  test('catches up after time away, and drops a Knock that runs out offline', async () => {
    const knocks = [];
    const app = await open(knocks);
    await app.goOffline();
    knocks.push(aKnock({ expiresAt: inMs(MINUTE_MS) }));
    await app.goOnline();
    expect(screen.getByText('1 min left')).toBeTruthy();

    await app.goOffline();
    await settle(MINUTE_MS + 10_000);
    expect(screen.queryByTestId('knock-card')).toBeNull();
  });
});

test('a send whose answer was lost is found again, though the Team choice changed', async () => {
  const send = 'POST /v1/sparks/:id/knocks';
  const app = await renderScreen(KnockRecorderScreen, {
    params: { sparkId: 'spark' },
    me: aMe({ team: aTeam() }),
    routes: {
      'GET /v1/sparks/:id': { id: 'spark', other: aPerson(), knocksLeft: 1 },
      'GET /v1/knocks/:id': aKnock({ id: 'clip' }),
      [send]: ({ body }) => ({
        code: body.teamId ? 'RATE_LIMITED' : 'INVALID_INPUT',
        message: '',
      }),
    },
  });
  const submit = () => mockRecorder.onUploaded({ id: 'clip' });
  await act(() => expect(submit()).rejects.toBeTruthy());
  fireEvent.press(screen.getByRole('switch'));
  expect(mockRecorder.submitLabel).toBe('Send');
  await act(submit);

  expect(app.http.callsTo(send).map(call => call.body)).toEqual([
    { id: 'clip', clipId: 'clip', teamId: 'team' },
    { id: 'clip', clipId: 'clip' },
  ]);
  expect(app.navigated).toMatchObject([
    { type: 'REPLACE', name: 'KnockWaiting', params: { knockId: 'clip' } },
  ]);
});

describe('notifications', () => {
  const register = 'POST /v1/push-token';
  const notice = (target, opened = true) =>
    ({ topic: 'knocks', title: '', body: '', target, opened }) as const;
  const startWith = gateway =>
    renderScreen(() => usePush(gateway) ?? null, {
      routes: { [register]: {} },
    });

  test('opening one leads to its screen, and never turns the camera on', async () => {
    const gateway = new LocalPushGateway();
    const app = await startWith(gateway);
    gateway.trigger(notice({ screen: 'team' }, false));
    gateway.trigger(notice({ screen: 'chat', sparkId: 'spark' }));
    gateway.trigger(notice({ screen: 'knocks' }));
    gateway.trigger(notice({ screen: 'team' }));
    gateway.trigger(notice({ screen: 'room', roomId: 'room' }));

    expect(app.navigated).toMatchObject([
      { name: 'Chat', params: { sparkId: 'spark' } },
      { name: 'Knocks' },
      { name: 'Team' },
      { name: 'Room', params: { roomId: 'room', live: false } },
    ]);
    expect(app.http.callsTo(register)).toEqual([]);
  });

  test('the one that started the app is heard once', () => {
    const gateway = new LocalPushGateway();
    const heard = jest.fn();
    gateway.trigger(notice({ screen: 'knocks' }));
    gateway.onReceive(heard)();
    gateway.onReceive(heard);
    expect(heard).toHaveBeenCalledTimes(1);
  });

  test("a real gateway's token is registered", async () => {
    const gateway = new LocalPushGateway();
    gateway.registerToken = async () => 'phone-1';
    const app = await startWith(gateway);
    expect(app.http.callsTo(register)[0].body).toEqual({ token: 'phone-1' });
  });
});
