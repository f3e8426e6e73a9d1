import { fireEvent, screen } from '@testing-library/react-native';
import { aMe, aPerson, settle } from '../../../testing';
import { aRoom, aSeat, renderRoom, sentAs } from '../../../testing/rooms';

// With no WebRTC module, as in Expo Go, these run on the local RoomMedia.

const me = aMe();
const [ben, cy, di] = ['Ben', 'Cy', 'Di'].map(displayName =>
  aPerson({ displayName })
);
const labels = () =>
  screen
    .getAllByTestId('tile')
    .map(tile => tile.props['aria-label'] ?? tile.props.accessibilityLabel);

it('works without WebRTC, and says what is missing', async () => {
  const app = await renderRoom(me, aRoom([aSeat(me), aSeat(ben)]), true);
  expect(screen.getByText(/Expo Go cannot carry live video/)).toBeVisible();
  expect(labels()).toEqual(['Ben', 'You']);
  fireEvent.press(screen.getByRole('button', { name: 'Mute' }));
  await settle();
  expect(labels()).toEqual(['Ben', 'You, muted']);
  expect(sentAs(app, 'live:connect')).toEqual([]);
});

it('puts partners first, shows who is awaited, and ignores a late update', async () => {
  const room = aRoom([aSeat(me)], { awaited: [ben] });
  const app = await renderRoom(me, room, true);
  expect(labels()).toEqual(['Ben, Not here yet', 'You']);

  const team = [
    aSeat(cy, { teamId: 't' }),
    aSeat(di, { teamId: 't', state: 'held' }),
  ];
  const members = [aSeat(me), aSeat(ben), ...team];
  await app.emit('room:update', { ...room, members, awaited: [], revision: 3 });
  await app.emit('room:update', { ...room, revision: 2 });
  expect(labels()).toEqual([
    'Cy, Team',
    'Di, Team, Not here yet',
    'Ben',
    'You',
  ]);

  await app.emit('person:hidden', { id: ben.id });
  expect(labels()).not.toContain('Ben');
});

it('still offers Report on someone who has just left, after the room has closed too', async () => {
  const room = aRoom([aSeat(me), aSeat(ben)]);
  const app = await renderRoom(me, room, true);
  await app.emit('room:update', { ...room, members: [aSeat(me)], revision: 2 });
  await app.emit('room:out', { roomId: room.id, reason: 'closed' });
  expect(screen.getByText('This room has closed')).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Report' }));
  await settle();
  expect(app.navigated.at(-1).params.people).toEqual([ben]);
});

it('offers Report on the other of the pair before they come in, and on no other absent', async () => {
  const held = [ben, cy].map(person => aSeat(person, { state: 'held' }));
  const room = aRoom([aSeat(me), ...held], {
    awaited: [di],
    pairedWithId: ben.id,
  });
  const app = await renderRoom(me, room, true);
  fireEvent.press(screen.getByRole('button', { name: 'Report' }));
  await settle();
  expect(app.navigated.at(-1).params.people).toEqual([ben]);
});

it('says that a sample member will not come, and when nobody is left', async () => {
  const room = aRoom([aSeat(me)], { awaited: [{ ...ben, sample: true }] });
  const app = await renderRoom(me, room, true);
  expect(screen.getByText(/Sample members never come in/)).toBeVisible();
  await app.emit('room:update', { ...room, awaited: [], revision: 2 });
  expect(screen.getByText(/No one else is here/)).toBeVisible();
});

it('says why a seat was refused', async () => {
  await renderRoom(me, aRoom([]), true, {
    code: 'NOT_ENOUGH_SEATS',
    message: '',
  });
  expect(screen.getByText('Not enough seats')).toBeVisible();
});

it('gives way after a drop to the device that the member moved to', async () => {
  const app = await renderRoom(me, aRoom([aSeat(me)]), true);
  await app.goOffline();
  app.emitter.answer('room:join', () => ({ code: 'SEAT_MOVED', message: '' }));
  await app.goOnline();
  const [first, second] = sentAs(app, 'room:join');
  expect(first.untapped).toBeUndefined();
  expect(second).toEqual({ ...first, untapped: 'returning' });
  expect(screen.getByText('You moved to another room or device')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Rejoin' })).toBeVisible();
  expect(sentAs(app, 'room:leave')).toEqual([]);
});

it('does not free the seat that another device has taken over', async () => {
  const room = aRoom([aSeat(me)]);
  const app = await renderRoom(me, room, true);
  await app.emit('room:out', { roomId: room.id, reason: 'moved' });
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  await settle();
  expect(sentAs(app, 'room:leave')).toEqual([]);
});
