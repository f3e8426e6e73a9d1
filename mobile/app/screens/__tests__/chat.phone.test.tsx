import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { aMe, renderScreen, settle } from '../../../testing';
import { aSpark, sparkPage } from '../../../testing/sparks';
import { SparkCelebration } from '../../components/sparks/SparkCelebration';
import { ChatScreen } from '../ChatScreen';
import { SparksScreen } from '../SparksScreen';

const me = aMe();
const spark = aSpark('Sample Bo');
const MESSAGES = 'GET /v1/sparks/:id/messages';
const READ = 'POST /v1/sparks/:id/read';
let sent = 0;

const fromBo = (body, fields = {}) => ({
  id: randomUUID(),
  sparkId: spark.id,
  senderId: spark.other.id,
  body,
  createdAt: new Date(Date.now() + ++sent).toISOString(),
  ...fields,
});
const field = () => screen.getByLabelText('Message');

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

async function say(text) {
  fireEvent.changeText(field(), text);
  await press('Send');
}

function openChat(messages = [], options = {}) {
  return renderScreen(ChatScreen, {
    name: 'Chat',
    params: { sparkId: spark.id },
    me,
    routes: {
      'GET /v1/sparks': sparkPage(spark),
      'GET /v1/sparks/:id': spark,
      'GET /v1/sparks/:id/knocks': { knocks: [], nextCursor: null },
      [MESSAGES]: () => ({ messages, nextCursor: null }),
      [READ]: {},
    },
    ...options,
  });
}

describe('Chat', () => {
  it('marks a message as sending, then failed, and sends it under one id', async () => {
    const app = await openChat();
    let drop;
    app.emitter.answer(
      'message:send',
      () => new Promise((_, no) => (drop = no))
    );
    await say('  Hello ');
    expect(screen.getByText('Sending')).toBeTruthy();

    drop(new Error('timeout'));
    await settle();
    app.emitter.answer('message:send', draft =>
      fromBo(draft.body, { id: draft.id, senderId: me.id })
    );
    await press('Not sent. Tap to retry');

    const [first, second] = app.emitter.sent.map(({ payload }) => payload);
    expect(second).toEqual(first);
    expect(screen.getAllByText('Hello')).toHaveLength(1);
    expect(screen.queryByText(/Not sent|Sending/)).toBeNull();
  });

  it('gives a refused message back to the composer', async () => {
    const app = await openChat();
    app.emitter.answer('message:send', () => ({
      code: 'INVALID_INPUT',
      message: 'No.',
    }));
    await say('Keep me');
    expect(field().props.value).toBe('Keep me');
  });

  it('marks messages read only while it is on top', async () => {
    const app = await openChat();
    act(() => app.navigation.navigate('Above'));
    const message = fromBo('Hi');
    await app.emit('message:new', message);
    await settle();
    expect(app.http.callsTo(READ)).toEqual([]);

    act(() => app.navigation.goBack());
    await settle();
    expect(app.http.callsTo(READ).map(call => call.body)).toEqual([
      { upTo: message.id },
    ]);
  });

  it('drops a message that a moderator removed', async () => {
    const rude = fromBo('Rude');
    const app = await openChat([fromBo('Fine'), rude]);
    await app.emit('message:removed', rude);
    expect(screen.queryByText('Rude')).toBeNull();
    expect(screen.getByText('Fine')).toBeTruthy();
  });

  it('closes on a reconnect if the Spark ended meanwhile', async () => {
    const app = await openChat([fromBo('Hi')]);
    await app.goOffline();
    app.http.routes['GET /v1/sparks/:id'] = { code: 'NOT_FOUND', message: '' };
    await app.goOnline();
    await settle();
    expect(screen.queryByLabelText('Message')).toBeNull();
    expect(app.navigated).toMatchObject([{ name: 'Sparks' }]);
  });

  it('closes when a message finds the other member gone', async () => {
    const app = await openChat();
    const gone = { code: 'NOT_FOUND', message: '' };
    app.http.routes['GET /v1/sparks/:id'] = gone;
    app.emitter.answer('message:send', () => gone);
    await say('Still there?');
    await settle();
    expect(screen.queryByLabelText('Message')).toBeNull();
    expect(app.navigated).toMatchObject([{ name: 'Sparks' }]);
  });

  it('asks before a block, which keeps nothing, offline too', async () => {
    const app = await openChat([fromBo('Secret')]);
    await app.goOffline();
    await press('More options');
    await press(/^Block/);
    expect(app.navigated).toEqual([]);
    await press('Block');
    expect(app.navigated).toMatchObject([{ name: 'Sparks' }]);
    expect(JSON.stringify(app.store.getState().sparks)).not.toContain('Secret');
  });
});

describe('the Sparks list', () => {
  const openList = (options = {}) =>
    renderScreen(SparksScreen, {
      me,
      routes: { 'GET /v1/sparks': sparkPage(aSpark('Sample Cy'), spark) },
      ...options,
    });

  it('follows messages and read marks without asking the server', async () => {
    const app = await openList();
    const asked = app.http.callsTo('GET /v1/sparks').length;
    const message = fromBo('Hi there');
    await app.emit('message:new', message);
    await app.emit('message:new', message);
    expect(screen.getAllByTestId('spark-row')[0]).toHaveTextContent(/Hi there/);
    expect(screen.getByLabelText('1 unread')).toBeTruthy();

    await app.emit('spark:read', { id: spark.id, unread: 0 });
    await settle();
    expect(screen.queryByLabelText('1 unread')).toBeNull();
    expect(app.http.callsTo('GET /v1/sparks')).toHaveLength(asked);
  });

  it('and an opened chat can be read after a restart with no connection', async () => {
    await openList();
    screen.unmount();
    await openChat([fromBo('Stored')]);
    fireEvent.changeText(field(), 'A draft');
    await settle(100);
    screen.unmount();

    await openChat([], { offline: true });
    expect(screen.getByText('Stored')).toBeTruthy();
    expect(field().props.value).toBe('A draft');
  });
});

if (Platform.OS === 'android') {
  it("closes the celebration on Android's Back", async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const app = await renderScreen(SparkCelebration);
    await app.emit('spark:new', aSpark('Sample Cy'));
    expect(screen.getByTestId('spark-celebration')).toBeTruthy();
    act(() => expect(listen.mock.lastCall[1]()).toBe(true));
    expect(screen.queryByTestId('spark-celebration')).toBeNull();
  });
}
