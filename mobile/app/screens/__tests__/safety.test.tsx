import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { selectHiddenIds } from '../../../store/hidden';
import { enqueue } from '../../../store/outbox';
import { aMe, aPerson, renderScreen, settle } from '../../../testing';
import { ReportScreen } from '../ReportScreen';
import { SettingsScreen } from '../SettingsScreen';
import { SuspendedScreen } from '../SuspendedScreen';

async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settle();
}

describe('the report sheet', () => {
  const [ana, ben] = ['Ana', 'Ben'].map(name =>
    aPerson({ displayName: `Sample ${name}` })
  );
  const still = 'data:image/jpeg;base64,/9j/AAAA';

  async function open(params = {}, options = {}) {
    const app = await renderScreen(ReportScreen, {
      name: 'Report',
      params: {
        people: [ben],
        contextType: 'room',
        contextId: randomUUID(),
        ...params,
      },
      routes: {
        'POST /v1/reports': ({ body }) => ({ id: body.id, status: 'open' }),
      },
      ...options,
    });
    return {
      ...app,
      sent: () => app.http.callsTo('POST /v1/reports').map(call => call.body),
      route: () => app.navigation.getCurrentRoute().name,
    };
  }

  it('asks who, and sends that person’s still once for a double tap', async () => {
    const app = await open({
      people: [ana, ben],
      stills: { [ana.id]: `${still}BBBB`, [ben.id]: still },
    });
    await press(/Sample Ben/);
    await press(/Nudity/, 'radio');
    fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
    await press('Send report');
    expect(app.sent()).toMatchObject([
      { targetUserId: ben.id, reason: 'nudity', still },
    ]);
    expect([app.route(), app.navigated]).toEqual(['Below', []]);
  });

  it('keeps a note that is too long, and goes without a still that would be refused', async () => {
    const app = await open({ stills: { [ben.id]: 'file:///tile.jpg' } });
    const type = note =>
      fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);
    await press(/Other/, 'radio');
    type('🙂'.repeat(501));
    await press('Send report');
    expect(screen.getByRole('alert')).toHaveTextContent(/500/);
    expect(app.sent()).toEqual([]);
    type(` ${'🙂'.repeat(500)} `);
    await press('Send report');
    expect(app.sent()[0].note).toBe('🙂'.repeat(500));
    expect(app.sent()[0]).not.toHaveProperty('still');
  });

  it('asks before a typed note is thrown away, with no second modal', async () => {
    const app = await open();
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'He said');
    await press('Cancel');
    await press('Keep writing');
    expect(screen.getByDisplayValue('He said')).toBeOnTheScreen();
    await press('Cancel');
    act(() => app.navigation.goBack());
    expect(screen.getByDisplayValue('He said')).toBeOnTheScreen();
    await press('Cancel');
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
    await press('Discard');
    expect([app.route(), app.sent()]).toEqual(['Below', []]);
  });

  it('offline, a block hides the person at once and goes later', async () => {
    const routes = { 'POST /v1/blocks': {} };
    const app = await open({}, { offline: true, routes });
    await press('Block');
    expect(app.route()).toBe('Below');
    expect(selectHiddenIds(app.store.getState())).toContain(ben.id);
    await app.goOnline();
    expect(app.http.callsTo('POST /v1/blocks')).toMatchObject([
      { body: { userId: ben.id } },
    ]);
  });

  it('offline, a report hides the person at once and goes later', async () => {
    const app = await open({}, { offline: true });
    await press(/Spam/, 'radio');
    await press('Send report');
    expect(selectHiddenIds(app.store.getState())).toContain(ben.id);
    await app.goOnline();
    expect(app.sent()).toHaveLength(1);
  });
});

describe('Settings', () => {
  it.each([
    [undefined, /need a clip/],
    [{ status: 'pending', underReview: false }, /being checked/],
    [{ status: 'pending', underReview: true }, /under review/],
    [{ status: 'removed', underReview: false }, /was removed/],
  ])(
    'tells the state of the clip %j, and leads to the recorder',
    async (clip, words) => {
      const app = await renderScreen(SettingsScreen, { me: aMe({ clip }) });
      await press(words);
      expect(app.navigated).toMatchObject([{ name: 'Recorder' }]);
    }
  );

  it('puts a dialog away while another screen is on top', async () => {
    const { navigation } = await renderScreen(SettingsScreen);
    await press(/Delete account/);
    act(() => navigation.navigate('Above'));
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
    act(() => navigation.goBack());
    expect(screen.getByText('Delete your account?')).toBeOnTheScreen();
  });

  it('moves a switch back, with a message, when its save fails', async () => {
    const routes = { 'PATCH /v1/me': { code: 'RATE_LIMITED', message: '' } };
    await renderScreen(SettingsScreen, { routes });
    fireEvent.press(screen.getByRole('switch', { name: 'Messages' }));
    expect(screen.getByRole('switch', { name: 'Messages' })).not.toBeChecked();
    await settle();
    expect(screen.getByRole('switch', { name: 'Messages' })).toBeChecked();
    expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
  });

  it('offline, warns before signing out with a full queue, and does not pretend to delete', async () => {
    const app = await renderScreen(SettingsScreen, { offline: true });
    await act(async () =>
      app.store.dispatch(
        enqueue({
          kind: 'like',
          body: { id: randomUUID(), clipId: randomUUID() },
        })
      )
    );
    await press(/Sign out/);
    expect(screen.getByText(/have not been sent yet/)).toBeOnTheScreen();
    await press('Cancel');
    await press(/Delete account/);
    await press('Delete for good');
    expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
    expect(app.store.getState().session.active).toBe(true);
  });
});

it('the suspension notice finds out by itself that it was lifted', async () => {
  const app = await renderScreen(SuspendedScreen, {
    me: aMe({ status: 'suspended' }),
  });
  expect(screen.getByText(/no end date/)).toBeOnTheScreen();
  expect(screen.getByText('help@example.com')).toBeOnTheScreen();
  app.http.routes['GET /v1/me'] = { ...app.me, status: 'active' };
  await settle(16_000);
  expect(app.store.getState().session.me.status).toBe('active');
});
