import { beforeEach, expect, test } from 'vitest';
import { buyPlus, codeOf } from '../../../testing/client';
import { knocksLeft, sendKnock, sparkPair } from '../../../testing/knocks';
import { hasPostgres } from '../../../testing/postgres';
import { makeSpark, makeTeam } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';

const server = serverForSuite({ postgres: hasPostgres });
const seated = room => room.members.map(seat => seat.person.id).sort();
const ids = (...members) => members.map(member => member.id).sort();

let sender, recipient, partner, sparkId, teamId;
const knockAsTeam = () => sendKnock(server, sender, sparkId, { teamId });
const accept = (knock, body?) =>
  recipient.post(`/v1/knocks/${knock.id}/accept`, body);
const received = async () => (await recipient.get('/v1/knocks')).knocks[0];

beforeEach(async () => {
  ({ sender, recipient, sparkId } = await sparkPair(server));
  partner = await server.signUp({ name: 'Sample Cy' });
  teamId = await makeTeam(server, sender, partner);
});

test("a Team Knock shows both names, and spends the sender's own quota only", async () => {
  await buyPlus(partner);
  const partnersSpark = await makeSpark(server, partner, recipient);
  const socket = await partner.connect();
  const knock = await knockAsTeam();

  expect(await received()).toMatchObject({
    from: { displayName: 'Sample Ana' },
    partner: { displayName: 'Sample Cy' },
  });
  expect((await socket.next('knock:update')).id).toBe(knock.id);
  expect(await socket.next('team:knocked')).toMatchObject({
    teamId,
    by: { id: sender.id },
    to: { id: recipient.id },
  });
  expect(await codeOf(knockAsTeam())).toBe('KNOCK_LIMIT');
  expect(await knocksLeft(partner, partnersSpark)).toBe(5);
  const answer = partner.post(`/v1/knocks/${knock.id}/accept`);
  expect(await codeOf(answer)).toBe('NOT_FOUND');
  socket.close();
});

test('accepting as a Team seats all four, and rings both partners', async () => {
  const fourth = await server.signUp();
  const theirTeamId = await makeTeam(server, recipient, fourth);
  const sockets = [await partner.connect(), await fourth.connect()];
  const room = await accept(await knockAsTeam(), { teamId: theirTeamId });

  expect(seated(room)).toEqual(ids(sender, partner, recipient, fourth));
  expect(room.members.filter(seat => seat.teamId === teamId)).toHaveLength(2);
  for (const socket of sockets) {
    const ring = await socket.next('room:ring');
    expect(ring).toMatchObject({ roomId: room.id, reason: 'partner' });
    await socket.send('room:join', { roomId: room.id });
    socket.close();
  }
});

test('a solo Knock of a Team member seats no partner', async () => {
  const room = await accept(await sendKnock(server, sender, sparkId));
  expect(seated(room)).toEqual(ids(sender, recipient));
});

test('Join brings the same Teams again', async () => {
  const knock = await knockAsTeam();
  const first = await accept(knock);
  await server.advance(5 * 60_000);
  const room = await recipient.post(`/v1/knocks/${knock.id}/join`);

  expect(room.id).not.toBe(first.id);
  expect(seated(room)).toEqual(ids(sender, partner, recipient));
});

test('when the Team ends, its Knock goes on solo, even into a new Team', async () => {
  const knock = await knockAsTeam();
  const socket = await recipient.connect();
  await partner.delete(`/v1/teams/${teamId}`);
  await socket.next('knock:update');
  await makeTeam(server, sender, await server.signUp());

  expect(await received()).not.toHaveProperty('partner');
  expect(seated(await accept(knock))).toEqual(ids(sender, recipient));
  socket.close();
});

test('a Team that has ended neither sends nor accepts, and nothing is lost', async () => {
  const theirTeamId = await makeTeam(server, recipient, await server.signUp());
  await sender.delete(`/v1/teams/${teamId}`);
  await recipient.delete(`/v1/teams/${theirTeamId}`);

  expect(await codeOf(knockAsTeam())).toBe('NO_TEAM');
  const knock = await sendKnock(server, sender, sparkId);
  expect(await codeOf(accept(knock, { teamId: theirTeamId }))).toBe('NO_TEAM');
  expect(await codeOf(accept(knock))).toBe('OK');
});

test('a partner whom the recipient blocked is neither shown nor seated', async () => {
  await makeSpark(server, partner, recipient);
  await recipient.post('/v1/blocks', { userId: partner.id });
  const knock = await knockAsTeam();

  expect(knock.partner.id).toBe(partner.id);
  expect(await received()).not.toHaveProperty('partner');
  expect((await accept(knock)).seatsLeft).toBe(4);
});

test("a partner's block keeps neither Join nor Accept from the pair", async () => {
  await makeSpark(server, partner, recipient);
  await recipient.post('/v1/blocks', { userId: partner.id });
  const knock = await knockAsTeam();
  await accept(knock);
  await server.advance(2 * 60_000);
  const joined = await sender.post(`/v1/knocks/${knock.id}/join`);
  expect(seated(joined)).toEqual(ids(sender, recipient));

  await server.advance(2 * 60_000);
  const back = await sendKnock(server, recipient, sparkId);
  const room = await sender.post(`/v1/knocks/${back.id}/accept`, { teamId });
  expect(seated(room)).toEqual(ids(sender, recipient));
});

test('between the partners themselves a Knock is solo', async () => {
  const { sparks } = await partner.get('/v1/sparks');
  const knock = await sendKnock(server, sender, sparks[0].id, { teamId });
  const room = await partner.post(`/v1/knocks/${knock.id}/accept`, { teamId });

  expect(knock).not.toHaveProperty('partner');
  expect(seated(room)).toEqual(ids(sender, partner));
});

test('a Team that does not fit leaves the Knock unanswered', async () => {
  const room = await accept(await sendKnock(server, sender, sparkId));
  for (const guest of await server.members(4)) {
    await makeSpark(server, recipient, guest);
    await recipient.post(`/v1/rooms/${room.id}/invites`, { userId: guest.id });
    await guest.post(`/v1/rooms/${room.id}/join`);
  }
  await buyPlus(sender);
  const knock = await knockAsTeam();

  expect(await codeOf(accept(knock))).toBe('NOT_ENOUGH_SEATS');
  expect((await received()).id).toBe(knock.id);
});
