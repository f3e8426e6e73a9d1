import { expect, test } from 'vitest';
import { codeOf } from '../../../testing/client';
import { sendKnock, sparkPair } from '../../../testing/knocks';
import { hasPostgres } from '../../../testing/postgres';
import {
  enter,
  itemOf,
  newModerator,
  openParty,
  report,
  say,
} from '../../../testing/safety';
import { makeTeam } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';

const server = serverForSuite({ postgres: hasPostgres });
const met = async member =>
  (await member.get('/v1/encounters')).encounters.map(
    ({ person }) => person.id
  );

test('a held seat is no encounter, either way, and is on no roster', async () => {
  const [ana, bo, absent] = await server.members(3);
  const room = await openParty(server);
  await enter(room, ana, bo);
  await absent.post(`/v1/rooms/${room}/join`);

  expect([await met(ana), await met(absent)]).toEqual([[bo.id], []]);
  expect(await codeOf(report(ana, absent, { room }))).toBe('NOT_FOUND');
  expect(await codeOf(report(absent, ana, { room }))).toBe('NOT_FOUND');
  const { id } = await report(ana, bo, { room });
  const item = await itemOf(await newModerator(server), id);
  expect(item.room.roster.toSorted()).toEqual([ana.name, bo.name].sort());
});

test('in their own Spark Time the pair can report before the other comes in', async () => {
  const { sender, recipient, sparkId } = await sparkPair(server);
  const partner = await server.signUp();
  const teamId = await makeTeam(server, sender, partner);
  await say(await sender.connect(), sparkId, 'Open up');
  const knock = await sendKnock(server, sender, sparkId, { teamId });
  const { id: room } = await recipient.post(`/v1/knocks/${knock.id}/accept`);
  await enter(room, recipient);

  expect(await codeOf(report(recipient, partner, { room }))).toBe('NOT_FOUND');
  expect(await codeOf(report(partner, sender, { room }))).toBe('NOT_FOUND');
  const { id } = await report(recipient, sender, { room });
  const item = await itemOf(await newModerator(server), id);
  expect(item.messages).toMatchObject([{ body: 'Open up', bySubject: true }]);
});
