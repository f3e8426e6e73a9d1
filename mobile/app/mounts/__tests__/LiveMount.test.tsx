import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { consentGiven } from '../../../store/knocks';
import { seenInRoom } from '../../../store/live';
import { aPerson, renderScreen, settle } from '../../../testing';
import { sentAs } from '../../../testing/rooms';
import { LiveMount } from '../LiveMount';

const from = aPerson({ displayName: 'Sample Ben' });
const knock = {
  roomId: 'r1',
  kind: 'sparkTime',
  reason: 'knock',
  from,
  knockId: 'k1',
};
const invite = { roomId: 'r2', kind: 'party', reason: 'invite', from };

async function mount(name = 'Chat', params?) {
  const rings = [];
  const routes = { 'GET /v1/rings': () => ({ rings: [...rings] }) };
  const app = await renderScreen(LiveMount, { name, params, routes });
  const ring = async each => {
    rings.push(each);
    await app.emit('room:ring', each);
    await settle();
  };
  const consent = (knockId, ms = 60_000) =>
    app.store.dispatch(consentGiven({ knockId, until: Date.now() + ms }));
  const entered = () => app.navigated.map(move => move.params);
  return { ...app, rings, ring, consent, entered };
}

it.each([
  ['waits on that Knock', 'k1', 60_000, true],
  ['waits on another Knock', 'k2', 60_000, false],
  ['has waited too long', 'k1', -1000, false],
])('takes in a sender who %s', async (_name, knockId, ms, live) => {
  const app = await mount();
  app.consent(knockId, ms);
  await app.ring(knock);
  expect(app.entered()[0]).toEqual({
    roomId: 'r1',
    live,
    untapped: live ? undefined : 'rung',
  });
});

it.each([
  ['KnockRecorder', knock],
  ['Chat', invite],
])('only offers Join on %s', async (name, ring) => {
  const app = await mount(name);
  await app.ring(ring);
  expect(app.entered()).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Join' }));
  await settle();
  expect(app.entered()).toEqual([{ roomId: ring.roomId, live: true }]);
});

it('moves a member out of another room only by their tap', async () => {
  const app = await mount('Room', { roomId: 'r0', live: false });
  await app.ring(knock);
  const params = () => app.navigation.getCurrentRoute().params;
  expect(params()).toMatchObject({ roomId: 'r0' });
  fireEvent.press(screen.getByRole('button', { name: 'Join' }));
  await settle();
  expect(params()).toEqual({ roomId: 'r1', live: true });
});

it.each([
  ['Lounge', undefined, 'r3'],
  ['Room', { roomId: 'r0', live: false }, 'r0'],
])(
  'reopened on %s, returns to its room unless in another',
  async (name, params, roomId) => {
    function Reopened() {
      const dispatch = useAppDispatch();
      useState(() =>
        dispatch(seenInRoom({ roomId: 'r3', seenAt: Date.now() }))
      );
      return <LiveMount />;
    }
    const app = await renderScreen(Reopened, { name, params });
    await settle();
    const opened = app.navigated.at(-1) ?? app.navigation.getCurrentRoute();
    expect(opened.params).toMatchObject({ roomId, live: false });
  }
);

it('finds a ring that came while offline, and turns it down', async () => {
  const app = await mount();
  await app.goOffline();
  app.rings.push(invite);
  await app.goOnline();
  expect(
    screen.getByText('Sample Ben invites you to Party Time')
  ).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Not now' }));
  await settle();
  expect(sentAs(app, 'room:leave')).toMatchObject([{ roomId: 'r2' }]);
  expect(screen.queryByTestId('ring')).toBeNull();
});
