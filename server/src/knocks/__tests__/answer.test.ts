import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lvm/core';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { codeOf } from '../../../testing/client';
import { knocksLeft, sendKnock, sparkPair } from '../../../testing/knocks';
import { hasPostgres } from '../../../testing/postgres';
import { serverForSuite } from '../../../testing/suite';
import { clips } from '../../schema';

const server = serverForSuite({
  postgres: hasPostgres,
  env: { RATE_LIMITS: '1' },
});
const seated = room => room.members.map(seat => seat.person.id).sort();
const act = (member, knock, verb) =>
  member.post(`/v1/knocks/${knock.id}/${verb}`);
const read = (member, knock) => member.get(`/v1/knocks/${knock.id}`);
const hasClip = async ({ clipId }) =>
  (await server.db.$count(clips, eq(clips.id, clipId))) > 0;

let sender, recipient, sparkId, knock;
beforeEach(async () => {
  ({ sender, recipient, sparkId } = await sparkPair(server, { plus: true }));
  knock = await sendKnock(server, sender, sparkId);
});

describe('Accept', () => {
  test('opens a Spark Time of six, holds both seats and rings the sender', async () => {
    const socket = await sender.connect();
    const room = await act(recipient, knock, 'accept');

    expect(room).toMatchObject({ kind: 'sparkTime', capacity: 6 });
    expect(seated(room)).toEqual([sender.id, recipient.id].sort());
    expect(await socket.next('room:ring')).toMatchObject({
      roomId: room.id,
      reason: 'knock',
      knockId: knock.id,
    });
    expect((await socket.next('knock:update')).status).toBe('accepted');
    expect((await recipient.get('/v1/knocks')).knocks).toEqual([]);
    socket.close();
  });

  test('again, or of another Knock of the Spark, gives the same room', async () => {
    const second = await sendKnock(server, sender, sparkId);
    const crossed = await sendKnock(server, recipient, sparkId);
    const room = await act(recipient, knock, 'accept');

    expect(await act(recipient, knock, 'accept')).toEqual(room);
    expect((await act(recipient, second, 'accept')).id).toBe(room.id);
    expect(await act(sender, crossed, 'accept')).toMatchObject({
      id: room.id,
      seatsLeft: 4,
    });
  });

  test('and Decline are for the recipient alone', async () => {
    const stranger = await server.signUp();
    for (const verb of ['accept', 'decline']) {
      expect(await codeOf(act(sender, knock, verb))).toBe('NOT_FOUND');
      expect(await codeOf(act(stranger, knock, verb))).toBe('NOT_FOUND');
    }
    expect((await read(recipient, knock)).status).toBe('sent');
  });
});

describe('a closed Knock', () => {
  const ways = {
    declined: ['declined', () => act(recipient, knock, 'decline')],
    'run out': ['expired', () => server.advance(DAY_MS)],
    unsparked: ['expired', () => sender.delete(`/v1/sparks/${sparkId}`)],
  };

  test.each(Object.keys(ways))('takes no answer once %s', async way => {
    const [status, close] = ways[way];
    const sockets = [await sender.connect(), await recipient.connect()];
    await close();

    for (const socket of sockets) {
      const change = await socket.next('knock:update');
      expect(change).toEqual({ id: knock.id, sparkId, status });
      socket.close();
    }
    for (const verb of ['accept', 'decline', 'join']) {
      expect(await codeOf(act(recipient, knock, verb))).toBe('KNOCK_CLOSED');
    }
    expect(await recipient.get('/v1/knocks')).toEqual({
      knocks: [],
      joinable: [],
    });
  });

  test('does not tell its sender a block from an Unspark', async () => {
    await recipient.delete(`/v1/sparks/${sparkId}`);
    expect(await codeOf(read(sender, knock))).toBe('NOT_FOUND');
    await recipient.post('/v1/blocks', { userId: sender.id });
    expect(await codeOf(read(sender, knock))).toBe('NOT_FOUND');
  });

  test('is closed on time even before the sweep comes by', async () => {
    server.platform.clock.set(new Date(knock.expiresAt));
    expect(await codeOf(act(recipient, knock, 'accept'))).toBe('KNOCK_CLOSED');
    expect((await read(sender, knock)).status).toBe('expired');
  });

  test('keeps its clip for seven days of reports, and then only its entry', async () => {
    await server.advance(7 * DAY_MS + 23 * HOUR_MS);
    expect(await hasClip(knock)).toBe(true);
    await server.advance(2 * HOUR_MS);
    expect(await hasClip(knock)).toBe(false);
    expect(await read(recipient, knock)).toMatchObject({
      status: 'expired',
      delivery: 'delivered',
    });
  });

  test('keeps its clip for as long as a report on it is open', async () => {
    await recipient.post('/v1/reports', {
      id: randomUUID(),
      targetUserId: sender.id,
      contextType: 'clip',
      contextId: knock.clipId,
      reason: 'harassment',
    });
    expect(await codeOf(act(recipient, knock, 'accept'))).toBe('KNOCK_CLOSED');
    await server.advance(9 * DAY_MS);
    expect(await hasClip(knock)).toBe(true);
  });
});

describe('Join', () => {
  test('lets two who missed each other try again, for nothing, until they meet', async () => {
    const [ana, ben] = [await sender.connect(), await recipient.connect()];
    const missed = await act(recipient, knock, 'accept');
    await ben.send('room:join', { roomId: missed.id });
    await ben.send('room:leave', { roomId: missed.id });
    for (const member of [sender, recipient]) {
      const { joinable } = await member.get('/v1/knocks');
      expect(joinable.map(k => k.id)).toEqual([knock.id]);
    }

    const left = await knocksLeft(sender, sparkId);
    const room = await act(sender, knock, 'join');
    expect(room.id).not.toBe(missed.id);
    expect(await knocksLeft(sender, sparkId)).toBe(left);
    const { roomId } = await ben.next('room:ring');
    expect(roomId).toBe(room.id);
    await ana.send('room:join', { roomId });
    expect((await read(sender, knock)).joinable).toBe(true);
    await ben.send('room:join', { roomId });

    expect((await read(sender, knock)).joinable).toBe(false);
    expect(await codeOf(act(sender, knock, 'join'))).toBe('KNOCK_CLOSED');
    const whileInside = await sendKnock(server, sender, sparkId);
    await act(recipient, whileInside, 'accept');
    expect((await read(sender, whileInside)).joinable).toBe(false);
    [ana, ben].forEach(socket => socket.close());
  });

  test('rings the other at most five times in ten minutes', async () => {
    await act(recipient, knock, 'accept');
    // On the hour, so that all six fall in one window of the limit.
    await server.advance(HOUR_MS - (server.platform.clock.now() % HOUR_MS));
    const join = member => codeOf(act(member, knock, 'join'));
    for (let i = 0; i < 5; i += 1) expect(await join(sender)).toBe('OK');
    expect([await join(sender), await join(recipient)]).toEqual([
      'RATE_LIMITED',
      'OK',
    ]);
    await server.advance(10 * MINUTE_MS);
    expect(await join(sender)).toBe('OK');
  });

  test('is no way past an unanswered Knock, its expiry or an Unspark', async () => {
    const join = k => codeOf(act(sender, k, 'join'));
    expect(await join(knock)).toBe('KNOCK_CLOSED');
    await act(recipient, knock, 'accept');
    await server.advance(DAY_MS - 5 * MINUTE_MS);
    expect(await join(knock)).toBe('OK');
    await server.advance(5 * MINUTE_MS);
    expect(await join(knock)).toBe('KNOCK_CLOSED');

    const next = await sendKnock(server, sender, sparkId);
    await act(recipient, next, 'accept');
    await recipient.delete(`/v1/sparks/${sparkId}`);
    expect(await join(next)).toBe('KNOCK_CLOSED');
  });
});
