import { randomUUID } from 'node:crypto';
import { DAY_MS, SAFETY } from '@lvm/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { codeOf } from '../../../testing/client';
import { giveClip } from '../../../testing/clips';
import { sendKnock } from '../../../testing/knocks';
import { meet } from '../../../testing/lounge';
import {
  aStill,
  decide,
  enter,
  itemOf,
  newModerator,
  openParty,
  report,
  say,
  statusOf,
} from '../../../testing/safety';
import { makeSpark, makeTeam } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';

const server = serverForSuite({ parts: { scorer: async () => 0.1 } });
let moderator;
beforeAll(async () => void (moderator = await newModerator(server)));

describe('a report', () => {
  it('needs a clip that was handed out, of the target or their partner', async () => {
    const [viewer, author, partner, other] = await server.members(4);
    await makeTeam(server, author, partner);
    const clip = await giveClip(server, author);
    expect(await codeOf(report(viewer, author, { clip }))).toBe('NOT_FOUND');
    expect((await viewer.get('/v1/blocks')).blocks).toEqual([]);
    await meet(viewer, author);
    expect(await codeOf(report(viewer, other, { clip }))).toBe('NOT_FOUND');
    const { id } = await report(viewer, partner, { clip });
    expect(await itemOf(moderator, id)).toMatchObject({
      subject: { id: partner.id },
      clip: { id: clip, ownerName: author.name },
    });
  });

  it('takes a Knock clip from its recipient alone', async () => {
    const [sender, recipient, other] = await server.members(3);
    const sparkId = await makeSpark(server, sender, recipient);
    const { clipId: clip } = await sendKnock(server, sender, sparkId);
    expect(await codeOf(report(other, sender, { clip }))).toBe('NOT_FOUND');
    const { id } = await report(recipient, sender, { clip });
    expect(
      await statusOf(server, (await itemOf(moderator, id)).clip.videoUrl)
    ).toBe(200);
  });

  it('keeps the clip and the name through a new recording and a new name', async () => {
    const [viewer, author] = await server.members(2);
    const clip = await giveClip(server, author);
    await meet(viewer, author);
    const { id } = await report(viewer, author, { clip });
    await giveClip(server, author);
    await author.patch('/v1/me', { displayName: 'Another name' });
    await server.advance(20 * DAY_MS);
    const item = await itemOf(moderator, id);
    expect([item.clip.id, item.report.subjectName]).toEqual([
      clip,
      author.name,
    ]);
    expect(await statusOf(server, item.clip.videoUrl)).toBe(200);
    await decide(moderator, id, 'dismiss');
    expect(await statusOf(server, item.clip.videoUrl)).toBe(404);
  });

  it('keeps the last 20 messages and the one named, also after an Unspark', async () => {
    const [a, b, other] = await server.members(3);
    const sparkId = await makeSpark(server, a, b);
    const socket = await b.connect();
    const { id: message } = await say(socket, sparkId, '<b>first</b>');
    const later = Array.from({ length: 22 }, (_, n) => `line ${n}`);
    for (const body of later) await say(socket, sparkId, body);
    await b.delete(`/v1/sparks/${sparkId}`);
    expect(await codeOf(report(other, b, { message }))).toBe('NOT_FOUND');
    expect(await codeOf(report(a, other, { message }))).toBe('NOT_FOUND');
    const { id } = await report(a, b, { message });
    const { messages } = await itemOf(moderator, id);
    expect(messages.map(line => line.body)).toEqual([
      '<b>first</b>',
      ...later.slice(-20),
    ]);
  });

  it("finds the Spark even if a message elsewhere was given the Spark's id", async () => {
    const [a, b, other] = await server.members(3);
    const message = await makeSpark(server, a, b);
    const sparkId = await makeSpark(server, b, other);
    const socket = await b.connect();
    await say(socket, message, 'Answer me');
    await socket.send('message:send', { id: message, sparkId, body: 'Hello' });
    const { id } = await report(a, b, { message });
    expect((await itemOf(moderator, id)).messages).toMatchObject([
      { body: 'Answer me' },
    ]);
  });

  it('needs a room shared at the same time, and keeps its roster and still', async () => {
    const [early, a, b, witness] = await server.members(4);
    const room = await openParty(server);
    const [gone] = await enter(room, early, witness);
    await gone.send('room:leave', { roomId: room });
    await server.advance(1000);
    const [mine, theirs] = await enter(room, a, b);
    expect(await codeOf(report(early, b, { room }))).toBe('NOT_FOUND');

    const { id } = await report(a, b, { room }, { still: aStill() });
    for (const [socket, hidden] of [
      [mine, b],
      [theirs, a],
    ]) {
      const ids = update => update.members.map(seat => seat.person.id);
      const view = await socket.next(
        'room:update',
        update => update.seatsLeft === 5 && !ids(update).includes(hidden.id)
      );
      expect(ids(view)).toEqual([witness.id, hidden === a ? b.id : a.id]);
    }
    const item = await itemOf(moderator, id);
    expect(item.room.roster.toSorted()).toEqual(
      [a.name, b.name, witness.name].sort()
    );
    const still = await fetch(server.url + item.room.stillUrl);
    expect(aStill()).toContain(
      Buffer.from(await still.arrayBuffer()).toString('base64')
    );
    expect(await statusOf(server, `/media/${id}/still.jpg`)).toBe(404);
    await decide(moderator, id, 'dismiss');
    expect(await statusOf(server, item.room.stillUrl)).toBe(404);
  });

  it('can name anyone from the last 7 days, and no one from before', async () => {
    const [a, ex, guest, friend] = await server.members(4);
    const room = await openParty(server);
    const [socket] = await enter(room, a, guest);
    await socket.send('room:leave', { roomId: room });
    const message = await makeSpark(server, a, ex);
    await makeSpark(server, a, friend);
    await ex.post('/v1/blocks', { userId: a.id });
    const met = async () => (await a.get('/v1/encounters')).encounters;

    await server.advance(SAFETY.reportableMs - 60_000);
    expect(await met()).toMatchObject([
      { person: { id: ex.id }, contextType: 'message', contextId: message },
      { person: { id: friend.id }, reported: false },
      { person: { id: guest.id }, contextType: 'room', contextId: room },
    ]);
    expect(await codeOf(report(guest, a, { room }))).toBe('OK');
    expect((await guest.get('/v1/encounters')).encounters[0].reported).toBe(
      true
    );

    await server.advance(120_000);
    expect(await met()).toMatchObject([{ person: { id: friend.id } }]);
    expect(await codeOf(report(a, ex, { message }))).toBe('NOT_FOUND');
    expect(await codeOf(report(a, guest, { room }))).toBe('NOT_FOUND');
  });

  it('is safe to repeat, and a member holds one open report per target', async () => {
    const [a, b] = await server.members(2);
    const message = await makeSpark(server, a, b);
    const id = randomUUID();
    const send = fields => report(a, b, { message }, fields);
    expect(await send({ id })).toEqual({ id, status: 'open' });
    expect(await send({ id })).toEqual({ id, status: 'open' });
    expect(await codeOf(send({ id, reason: 'spam' }))).toBe('INVALID_INPUT');
    expect(await send({ reason: 'minor' })).toEqual({ id, status: 'open' });
    expect(await itemOf(moderator, id)).toMatchObject({
      openReports: 1,
      report: { reason: 'minor' },
    });
    await decide(moderator, id, 'dismiss');
    expect(await send({ id })).toEqual({ id, status: 'dismissed' });
  });

  it('counts its note as people do, and refuses what is not a small JPEG', async () => {
    const [a, b] = await server.members(2);
    const message = await makeSpark(server, a, b);
    const family = '👩‍👩‍👧‍👦';
    for (const fields of [
      { note: family.repeat(501) },
      { reason: 'rude' },
      { still: 'data:image/svg+xml;base64,PHN2Zz4=' },
      {
        still: `data:image/jpeg;base64,/9j/${'A'.repeat(SAFETY.stillMaxChars)}`,
      },
    ]) {
      expect(await codeOf(report(a, b, { message }, fields))).toBe(
        'INVALID_INPUT'
      );
    }
    const note = family.repeat(500);
    const { id } = await report(a, b, { message }, { note: ` ${note}\n` });
    expect((await itemOf(moderator, id)).report.note).toBe(note);
  });

  it('from three members hides a clip and closes Party Time, until reviewed', async () => {
    const [target, viewer, ...reporters] = await server.members(5);
    await giveClip(server, target);
    const room = await openParty(server);
    const [socket] = await enter(room, target, ...reporters);
    const { id } = await report(reporters[0], target, { room });
    await report(reporters[1], target, { room });
    const { videoUrl } = await meet(viewer, target);
    await report(reporters[2], target, { room });

    expect(await socket.next('room:out')).toEqual({
      roomId: room,
      reason: 'removed',
    });
    expect((await target.get('/v1/party')).rooms).toEqual([]);
    expect((await target.get('/v1/me')).clip.underReview).toBe(true);
    expect(await meet(viewer, target)).toBeUndefined();
    expect(await statusOf(server, videoUrl)).toBe(404);

    await decide(moderator, id, 'dismiss');
    expect(await statusOf(server, videoUrl)).toBe(200);
    expect((await target.get('/v1/party')).rooms).not.toEqual([]);
  });

  it('hides its target exactly while three members hold open ones, in any order', async () => {
    const reporters = await server.members(4);
    const step = fc.record({
      by: fc.nat(3),
      act: fc.constantFrom('report', 'report', 'report', 'dismiss'),
    });
    const steps = fc.array(step, { minLength: 6, maxLength: 10 });
    const holds = fc.asyncProperty(steps, async all => {
      const target = await server.signUp();
      const clip = await giveClip(server, target);
      for (const reporter of reporters) await meet(reporter, target);
      const open = new Map();
      for (const { by, act } of all) {
        if (act === 'report') {
          open.set(by, (await report(reporters[by], target, { clip })).id);
        } else if (open.has(by)) {
          await decide(moderator, open.get(by), 'dismiss');
          open.delete(by);
        }
        expect((await target.get('/v1/me')).clip.underReview).toBe(
          open.size >= 3
        );
      }
    });
    await fc.assert(holds, { seed: 7, numRuns: 6 });
  });
});
