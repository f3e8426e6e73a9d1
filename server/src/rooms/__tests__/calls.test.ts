import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@lvm/core';
import { beforeEach, expect, test } from 'vitest';
import { codeOf } from '../../../testing/client';
import { sendKnock, sparkPair } from '../../../testing/knocks';
import { hasPostgres } from '../../../testing/postgres';
import { enter } from '../../../testing/rooms';
import {
  newModerator,
  openParty,
  report,
  suspend,
} from '../../../testing/safety';
import { makeSpark, makeTeam } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';

const server = serverForSuite({ postgres: hasPostgres });
const rings = async member => (await member.get('/v1/rings')).rings;
const invite = (by, { id: userId }, roomId) =>
  by.post(`/v1/rooms/${roomId}/invites`, { userId });

let sender, recipient, sparkId, friend;
beforeEach(async () => {
  ({ sender, recipient, sparkId } = await sparkPair(server));
  friend = await server.signUp();
});

async function acceptedKnock(fields = {}) {
  const { id } = await sendKnock(server, sender, sparkId, fields);
  return (await recipient.post(`/v1/knocks/${id}/accept`)).id;
}

async function expectShutOut(member, roomId, code = 'NOT_FOUND') {
  expect(await rings(member)).toEqual([]);
  expect(await codeOf(enter(member, roomId))).toBe(code);
}

test("a reported sender's partner cannot come in", async () => {
  const teamId = await makeTeam(server, sender, friend);
  const roomId = await acceptedKnock({ teamId });
  await enter(recipient, roomId);
  await report(recipient, sender, { room: roomId });
  await expectShutOut(friend, roomId);
});

test('someone reported inside keeps their seat, and brings in nobody', async () => {
  await makeSpark(server, sender, friend);
  const roomId = await acceptedKnock();
  await enter(recipient, roomId);
  await enter(sender, roomId);
  await invite(sender, friend, roomId);
  await report(recipient, sender, { room: roomId });
  await expectShutOut(friend, roomId);
  expect(await codeOf(invite(sender, friend, roomId))).toBe('NOT_FOUND');
  expect(await codeOf(enter(sender, roomId))).toBe('OK');
});

test("a suspended member's guest cannot come in", async () => {
  await makeSpark(server, sender, friend);
  const roomId = await acceptedKnock();
  await enter(recipient, roomId);
  await enter(sender, roomId);
  await invite(sender, friend, roomId);
  await suspend(server, await newModerator(server), sender);
  await expectShutOut(friend, roomId);
});

test('Unspark ends an invitation, and the call of a Knock', async () => {
  const friendship = await makeSpark(server, recipient, friend);
  const roomId = await acceptedKnock();
  await enter(recipient, roomId);
  await invite(recipient, friend, roomId);
  const device = await friend.connect();
  await recipient.delete(`/v1/sparks/${friendship}`);
  expect(await device.next('room:ringEnded')).toEqual({ roomId });
  await expectShutOut(friend, roomId);
  await recipient.delete(`/v1/sparks/${sparkId}`);
  await expectShutOut(sender, roomId, 'ROOM_CLOSED');
});

test("a blocked partner cannot take the absent recipient's place", async () => {
  const teamId = await makeTeam(server, sender, friend);
  await recipient.post('/v1/blocks', { userId: friend.id });
  const roomId = await acceptedKnock({ teamId });
  await enter(sender, roomId);
  await server.advance(2 * MINUTE_MS);
  const asTeam = sender.post(`/v1/rooms/${roomId}/join`, { teamId });
  expect(await codeOf(asTeam)).toBe('NOT_FOUND');
  expect(await codeOf(enter(recipient, roomId))).toBe('OK');
});

test("another's Accept does not cost a partner their seat in Party Time", async () => {
  const partyId = await openParty(server);
  const teamId = await makeTeam(server, sender, friend);
  await friend.post(`/v1/rooms/${partyId}/join`, { teamId });
  await acceptedKnock();
  const { rooms } = await friend.get('/v1/party');
  expect(rooms.find(room => room.id === partyId).seatsLeft).toBe(6);
});

test('devices ring until one is tapped, and turning it down elsewhere ends no call', async () => {
  const roomId = await acceptedKnock();
  const [laptop, phone] = [await sender.connect(), await sender.connect()];
  const visit = () => ({ roomId, visitId: randomUUID() });
  await laptop.send('room:join', { ...visit(), untapped: 'rung' });
  expect(await rings(sender)).toMatchObject([{ roomId }]);

  const onPhone = visit();
  await phone.send('room:join', onPhone);
  expect(await laptop.next('room:ringEnded')).toEqual({ roomId });
  await laptop.send('room:leave', visit());
  const devices = { roomId, microphone: true, camera: true };
  expect(await codeOf(phone.send('room:devices', devices))).toBe('OK');
  await phone.send('room:leave', onPhone);
  expect((await phone.next('room:out')).reason).toBe('left');
});
