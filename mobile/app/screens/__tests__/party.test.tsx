import { HOUR_MS } from '@lvm/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { aMe, aPerson, renderScreen, settle } from '../../../testing';
import { aRoom, aSeat } from '../../../testing/rooms';
import { PartyScreen } from '../PartyScreen';

const me = aMe();
const buttons = name => screen.getAllByRole('button', { name });

function fullRoom(lastSeat) {
  const others = Array.from({ length: 7 }, () => aSeat(aPerson()));
  const party = { kind: 'party', capacity: 8, seatsLeft: 0 };
  return aRoom([...others, lastSeat], party);
}

const mine = fullRoom(
  aSeat(aPerson({ id: me.id, displayName: me.displayName }), { state: 'held' })
);

const openParty = (...rooms) =>
  renderScreen(PartyScreen, {
    me,
    routes: {
      'GET /v1/party': {
        open: true,
        opensAt: new Date(Date.now() - HOUR_MS).toISOString(),
        closesAt: new Date(Date.now() + HOUR_MS).toISOString(),
        rooms,
      },
      'POST /v1/rooms/:id/join': mine,
    },
  });

test('a full room can be joined only by someone who has one of its seats', async () => {
  const app = await openParty(mine, fullRoom(aSeat(aPerson())));
  const [own, other] = buttons('Join');
  expect(other).toBeDisabled();

  fireEvent.press(own);
  await settle();
  expect(app.navigated).toMatchObject([
    { name: 'Room', params: { roomId: mine.id, live: true } },
  ]);
});

test('a member is not offered to block themselves', async () => {
  await openParty(mine);
  fireEvent.press(buttons('Block someone in this room')[0]);
  await settle();
  expect(screen.getAllByText(/^Block Sample/)).toHaveLength(7);
});
