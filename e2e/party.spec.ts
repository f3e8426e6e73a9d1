import { enter, partyRoom } from '../server/testing/rooms';
import { makeTeam } from '../server/testing/sparks';
import { expect, shot, test } from './fixtures';
import { button, named } from './sparks';

test.use({ freshServer: true });

test('acceptance check 9: Party Time counts down at 19:59 and is joinable at 20:00', async ({
  server,
  openAs,
}) => {
  const member = await server.signUp({ name: 'Sample Ana' });
  await server.setClock('2030-05-01T19:59:00Z');
  const page = await openAs(member, '/party');
  await expect(page.getByRole('timer')).toHaveText(/^00:00:\d\d$/);
  await expect(button(page, 'Join')).toBeHidden();
  await shot(page, 'party-countdown');

  await server.setClock('2030-05-01T19:59:58Z');
  await button(page, 'Join').click();
  await expect
    .poll(async () => (await member.get('/v1/party')).rooms[0].members)
    .toMatchObject([{ person: { id: member.id }, state: 'present' }]);
});

test('acceptance check 10: a Team is refused a room of 7 with "Not enough seats"', async ({
  server,
  openAs,
}) => {
  await server.setClock('2030-05-01T20:30:00Z');
  const [ana, bo, ...seven] = await named(
    server,
    'Ana',
    'Bo',
    'Cy',
    'Dee',
    'مريم',
    'Eli',
    'Fen',
    'Gus',
    'Hana'
  );
  await makeTeam(server, ana, bo);
  const roomId = await partyRoom(server, seven);
  await Promise.all(seven.map(member => enter(member, roomId)));
  const page = await openAs(ana, '/party');
  const partner = await openAs(bo, '/sparks');
  const cards = page.getByTestId('party-room');
  await expect(cards).toContainText(['7 of 8', 'New room']);
  await shot(page, 'party-rooms');

  await button(cards.first(), 'Join as Team').click();
  await expect(page.getByText('Not enough seats')).toBeVisible();
  expect((await ana.get('/v1/party')).rooms[0].seatsLeft).toBe(1);

  await button(cards.last(), 'Join as Team').click();
  await partner.getByRole('button', { name: /^Join/ }).click();
  await expect
    .poll(async () => (await ana.get('/v1/party')).rooms[1].members)
    .toMatchObject([{ state: 'present' }, { state: 'present' }]);
  await shot(page, 'party-team-room');
});

test('someone in a listed room, and a partner, can each be blocked where they appear', async ({
  server,
  openAs,
}) => {
  await server.setClock('2030-05-01T20:30:00Z');
  const [ana, bo, cy] = await named(server, 'Ana', 'Bo', 'Cy');
  await makeTeam(server, ana, bo);
  await enter(cy, await partyRoom(server, [cy]));
  const party = await openAs(ana, '/party');
  await expect(party.getByTestId('party-room')).toContainText(['Sample Cy']);
  await button(party, 'Block someone in this room').click();
  await shot(party, 'party-block');
  await party.getByRole('button', { name: /Block Sample Cy/ }).click();
  await expect(party.getByTestId('party-room')).toHaveText([/New room/]);

  const team = await openAs(ana, '/team');
  await button(team, 'Report Sample Bo').click();
  await button(team, 'Block').click();
  await expect.poll(async () => (await bo.get('/v1/me')).team).toBeUndefined();
});
