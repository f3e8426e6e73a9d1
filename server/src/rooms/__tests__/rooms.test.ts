import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@lvm/core';
import { describe, expect, test } from 'vitest';
import { codeOf } from '../../../testing/client';
import { enter, openSparkTimeFor, partyRoom } from '../../../testing/rooms';
import { hasPostgres } from '../../../testing/postgres';
import { makeSpark, makeTeam } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';
import { readRoster } from '..';
import { scopeOf } from '../../platform/platform';

const join = (member, roomId, teamId?) =>
  member.post(`/v1/rooms/${roomId}/join`, { teamId });
const roster = (server, id) => readRoster(scopeOf(server.platform), id);
const states = async (server, id) =>
  Object.fromEntries(
    (await roster(server, id)).seats.map(seat => [seat.userId, seat.state])
  );

describe('rooms', () => {
  const server = serverForSuite();
  let evenings = 0;
  const nextEvening = (time = '20:00') =>
    server.setClock(Date.parse(`2030-01-01T${time}Z`) + evenings++ * DAY_MS);

  async function sparkTime() {
    const [a, b] = await server.members(2);
    const sparkId = await makeSpark(server, a, b);
    return { a, b, sparkId, id: await openSparkTimeFor(server, sparkId, a, b) };
  }

  test('Party Time is open from 20:00 up to 23:00 where the member is', async () => {
    const member = await server.signUp({ timezone: 'Asia/Kolkata' });
    await server.setClock('2029-06-01T14:29:00Z');
    expect(await member.get('/v1/party')).toEqual({
      open: false,
      opensAt: '2029-06-01T14:30:00.000Z',
      closesAt: '2029-06-01T17:30:00.000Z',
      rooms: [],
    });
    await server.setClock('2029-06-01T14:30:00Z');
    const [room] = (await member.get('/v1/party')).rooms;
    const inside = await enter(member, room.id);

    const late = await server.signUp({ timezone: 'Asia/Kolkata' });
    await server.setClock('2029-06-01T17:30:00Z');
    expect(await codeOf(join(late, room.id))).toBe('PARTY_CLOSED');
    await makeSpark(server, member, late);
    const invited = member.post(`/v1/rooms/${room.id}/invites`, {
      userId: late.id,
    });
    expect(await codeOf(invited)).toBe('PARTY_CLOSED');
    expect(await states(server, room.id)).toEqual({ [member.id]: 'present' });
    await inside.send('room:leave', { roomId: room.id });
  });

  test('a Team takes two seats or none, and a room for it is always offered', async () => {
    await nextEvening();
    const [a, b, ...seven] = await server.members(9);
    const teamId = await makeTeam(server, a, b);
    const id = await partyRoom(server, seven);
    expect(await codeOf(join(a, id, teamId))).toBe('NOT_ENOUGH_SEATS');
    const { rooms } = await a.get('/v1/party');
    expect(rooms.map(room => room.seatsLeft)).toEqual([1, 8]);

    const partner = await b.connect();
    const room = await join(a, rooms[1].id, teamId);
    expect(room.members.map(seat => [seat.state, seat.teamId])).toEqual([
      ['held', teamId],
      ['held', teamId],
    ]);
    expect(await partner.next('room:ring')).toMatchObject({
      reason: 'partner',
      from: { id: a.id },
    });
    await enter(a, room.id);
    await server.advance(61 * SECOND_MS);
    expect(await states(server, room.id)).toEqual({ [a.id]: 'present' });
  });

  test("a Team that ends frees the partner's held seat and its ring", async () => {
    await nextEvening();
    const [a, b, host] = await server.members(3);
    const teamId = await makeTeam(server, a, b);
    const id = await partyRoom(server, [host]);
    await join(a, id, teamId);
    await b.delete(`/v1/teams/${teamId}`);
    expect(await states(server, id)).toEqual({
      [host.id]: 'held',
      [a.id]: 'held',
    });
    expect((await b.get('/v1/rings')).rings).toEqual([]);
    expect(await codeOf(join(a, id, teamId))).toBe('NO_TEAM');
  });

  test('a block hides a room, but costs no seat inside it', async () => {
    await nextEvening();
    const [a, b, outsider] = await server.members(3);
    const id = await partyRoom(server, [a, b]);
    const [first, second] = [await enter(a, id), await enter(b, id)];
    await a.post('/v1/blocks', { userId: b.id });
    await a.post('/v1/blocks', { userId: outsider.id });
    const seen = await first.next('room:update', r => r.members.length === 1);
    expect(seen.seatsLeft).toBe(6);

    second.close();
    await enter(b, id);
    const { seats } = await roster(server, id);
    expect(seats.map(seat => seat.hiddenFrom)).toEqual([[b.id], [a.id]]);
    const { rooms } = await outsider.get('/v1/party');
    expect(rooms.map(room => room.id)).not.toContain(id);
    expect(await codeOf(join(outsider, id))).toBe('NOT_FOUND');
  });

  test('a block ends the call and the held seat of one who is only being rung', async () => {
    await nextEvening();
    const [host, leader, partner, guest] = await server.members(4);
    const id = await partyRoom(server, [host]);
    await enter(host, id);
    await join(leader, id, await makeTeam(server, leader, partner));
    await makeSpark(server, leader, guest);
    await leader.post(`/v1/rooms/${id}/invites`, { userId: guest.id });
    for (const rung of [partner, guest]) {
      await host.post('/v1/blocks', { userId: rung.id });
      expect((await rung.get('/v1/rings')).rings).toEqual([]);
      expect(await codeOf(join(rung, id))).toBe('NOT_FOUND');
    }
    expect(await states(server, id)).toEqual({
      [host.id]: 'present',
      [leader.id]: 'held',
    });
  });

  test('whoever stays after the pair has parted can still invite, and waits five minutes', async () => {
    const { a, b, sparkId, id: roomId } = await sparkTime();
    const [friend, absent] = await server.members(2);
    const inside = await enter(a, roomId);
    await (await enter(b, roomId)).send('room:leave', { roomId });
    await b.delete(`/v1/sparks/${sparkId}`);
    for (const guest of [friend, absent]) {
      await makeSpark(server, a, guest);
      await a.post(`/v1/rooms/${roomId}/invites`, { userId: guest.id });
    }
    expect(await codeOf(join(b, roomId))).toBe('ROOM_CLOSED');
    expect((await friend.get('/v1/rings')).rings).toMatchObject([{ roomId }]);
    const coming = await friend.connect();
    const { awaited, revision, pairedWithId } = await coming.send('room:join', {
      roomId,
    });
    expect(awaited).toMatchObject([{ id: absent.id }]);
    expect(pairedWithId).toBeUndefined();

    await server.advance(5 * MINUTE_MS);
    const later = await inside.next('room:update', r => r.revision > revision);
    expect(later).toMatchObject({ awaited: [], pairedWithId: b.id });
  });

  test('a dropped member keeps the seat and its devices for 30 s', async () => {
    const { a, b, id: roomId } = await sparkTime();
    const [dropping, watching] = [
      await enter(a, roomId),
      await enter(b, roomId),
    ];
    const reconnecting = room =>
      room.members.some(s => s.state === 'reconnecting');
    await dropping.send('room:devices', {
      roomId,
      microphone: true,
      camera: false,
    });
    dropping.close();
    await watching.next('room:update', reconnecting);
    await server.advance(10 * SECOND_MS);
    const back = await a.connect();
    const { members } = await back.send('room:join', { roomId });
    expect(members.filter(seat => seat.person.id === a.id)).toMatchObject([
      { state: 'present', microphone: true, camera: false },
    ]);

    back.close();
    await watching.next('room:update', reconnecting);
    await server.advance(30 * SECOND_MS);
    expect(await states(server, roomId)).toEqual({ [b.id]: 'present' });
  });

  test('a member is in one room, on one device', async () => {
    await nextEvening();
    const { a, b, id } = await sparkTime();
    await enter(b, id);
    const [phone, tablet] = [await enter(a, id), await enter(a, id)];
    expect(await phone.next('room:out')).toEqual({
      roomId: id,
      reason: 'moved',
    });
    const devices = { roomId: id, microphone: true, camera: true };
    expect(await codeOf(phone.send('room:devices', devices))).toBe('NOT_FOUND');

    await partyRoom(server, [a]);
    expect((await tablet.next('room:out')).reason).toBe('moved');
    expect(await states(server, id)).toEqual({ [b.id]: 'present' });
  });

  test('a device that enters by itself leaves the member where they went', async () => {
    await nextEvening();
    const { a, b, id: roomId } = await sparkTime();
    await enter(b, roomId);
    const visit = { roomId, visitId: randomUUID() };
    const comeBack = async () =>
      (await a.connect()).send('room:join', {
        ...visit,
        untapped: 'returning',
      });
    await (await a.connect()).send('room:join', visit);
    await expect(comeBack()).resolves.toMatchObject({ id: roomId });

    const tablet = await enter(a, roomId);
    expect(await codeOf(comeBack())).toBe('SEAT_MOVED');
    const devices = { roomId, microphone: true, camera: true };
    await expect(tablet.send('room:devices', devices)).resolves.toEqual({});

    const partyId = await partyRoom(server, [a]);
    const partying = await enter(a, partyId);
    const answerRing = async () =>
      (await a.connect()).send('room:join', { ...visit, untapped: 'rung' });
    expect(await codeOf(comeBack())).toBe('SEAT_MOVED');
    expect(await codeOf(answerRing())).toBe('SEAT_MOVED');
    expect(await states(server, partyId)).toEqual({ [a.id]: 'present' });

    await partying.send('room:leave', { roomId: partyId });
    expect(await codeOf(comeBack())).toBe('SEAT_MOVED');
    await expect(answerRing()).resolves.toMatchObject({ id: roomId });
  });

  test('Spark Time admits the pair and those invited, up to six', async () => {
    const { a, b, id } = await sparkTime();
    const [stranger, ...friends] = await server.members(6);
    const invite = (by, { id: userId }) =>
      by.post(`/v1/rooms/${id}/invites`, { userId });
    await Promise.all([enter(a, id), enter(b, id)]);
    expect(await codeOf(join(stranger, id))).toBe('NOT_FOUND');
    expect(await codeOf(invite(a, stranger))).toBe('NOT_FOUND');
    for (const friend of friends) {
      await makeSpark(server, a, friend);
      await invite(a, friend);
    }
    expect((await friends[0].get('/v1/rings')).rings).toMatchObject([
      { roomId: id, reason: 'invite' },
    ]);
    const codes = [];
    for (const friend of friends) codes.push(await codeOf(join(friend, id)));
    expect(codes).toEqual(['OK', 'OK', 'OK', 'OK', 'NOT_ENOUGH_SEATS']);
  });

  test('a former partner cannot come back into Spark Time', async () => {
    const { a, id } = await sparkTime();
    const partner = await server.signUp();
    const teamId = await makeTeam(server, a, partner);
    await join(a, id, teamId);
    await enter(a, id);
    await (await enter(partner, id)).send('room:leave', { roomId: id });
    await a.delete(`/v1/teams/${teamId}`);
    expect(await codeOf(join(partner, id))).toBe('NOT_FOUND');
  });

  test('Spark Time closes with its last member, or after an hour', async () => {
    const left = await sparkTime();
    await (
      await enter(left.a, left.id)
    ).send('room:leave', { roomId: left.id });
    expect(await codeOf(join(left.b, left.id))).toBe('ROOM_CLOSED');

    const long = await sparkTime();
    const inside = await enter(long.a, long.id);
    await server.advance(59 * MINUTE_MS);
    expect(await states(server, long.id)).toEqual({ [long.a.id]: 'present' });
    await server.advance(MINUTE_MS);
    expect((await inside.next('room:out')).reason).toBe('closed');
  });
});

describe.skipIf(!hasPostgres)('seat races', () => {
  const server = serverForSuite({ postgres: true });

  test('100 racing solo and Team joins never overfill a room or split a Team', async () => {
    await server.setClock('2030-01-01T20:00:00Z');
    const roomIds = [];
    for (const hosts of [1, 2, 5, 6, 7]) {
      roomIds.push(await partyRoom(server, await server.members(hosts)));
    }
    const duos = await Promise.all(
      Array.from({ length: 100 }, async (_, index) => {
        const members = await server.members(1 + (index % 2));
        const teamId = members[1] && (await makeTeam(server, ...members));
        return { members, teamId, roomId: roomIds[index % roomIds.length] };
      })
    );
    const codes = await Promise.all(
      duos.map(duo => codeOf(join(duo.members[0], duo.roomId, duo.teamId)))
    );
    expect(new Set(codes)).toEqual(new Set(['OK', 'NOT_ENOUGH_SEATS']));
    for (const roomId of roomIds) {
      const seated = await states(server, roomId);
      expect(Object.keys(seated)).toHaveLength(8);
      duos.forEach(({ members, ...duo }, index) => {
        const won = duo.roomId === roomId && codes[index] === 'OK';
        for (const { id } of members) expect(id in seated).toBe(won);
      });
    }
  });

  test('a member racing into two rooms ends up in one', async () => {
    const [a, b, racer] = await server.members(3);
    const ids = [await partyRoom(server, [a]), await partyRoom(server, [b])];
    await Promise.all([...ids, ...ids].map(id => enter(racer, id)));
    const rosters = await Promise.all(ids.map(id => states(server, id)));
    expect(rosters.filter(seated => racer.id in seated)).toHaveLength(1);
  });

  test('everyone who asks at 20:00 is offered the same new room', async () => {
    await server.setClock('2030-01-03T20:00:00Z');
    const members = await server.members(20);
    const offers = await Promise.all(members.map(m => m.get('/v1/party')));
    const ids = offers.flatMap(({ rooms }) => rooms.map(room => room.id));
    expect(new Set(ids).size).toBe(1);
  });
});
