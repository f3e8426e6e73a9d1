import { DAY_MS } from '@lvm/core';
import { beforeAll, describe, expect, it } from 'vitest';
import { codeOf, signUp } from '../../../testing/client';
import { giveClip } from '../../../testing/clips';
import { makeSparkTime } from '../../../testing/live';
import { meet } from '../../../testing/lounge';
import {
  aStill,
  decide,
  enter,
  itemOf,
  newModerator,
  openParty,
  queueOf,
  report,
  say,
  statusOf,
  suspend,
  uploadClip,
} from '../../../testing/safety';
import { makeSpark, makeTeam } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';
import { until } from '../../../testing/until';
import { setRole } from '../../profiles/role';
import { messages } from '../../schema';

const server = serverForSuite({
  parts: { scorer: async () => 0.8 },
  env: {
    FIRST_MODERATOR: ' First@Example.COM ',
    OPERATOR_NAME: 'Smith & <Sons>',
    OPERATOR_CONTACT: '"help"@example.com',
  },
});
let moderator;
beforeAll(async () => {
  moderator = await server.signUp({ contact: 'first@example.com' });
});

/** A report on a new member, about a chat in which they wrote `lines`. */
async function chatReport(lines, fields = {}) {
  const [reporter, target] = await server.members(2);
  const sparkId = await makeSpark(server, reporter, target);
  const socket = await target.connect();
  const sent = [];
  for (const line of lines) sent.push(await say(socket, sparkId, line));
  const message = fields.named === undefined ? sparkId : sent[fields.named].id;
  const { id } = await report(reporter, target, { message }, fields);
  return { id, reporter, target, sparkId };
}

const newestLog = async () =>
  (await moderator.get('/v1/moderation/log?limit=1')).entries[0];

describe('the role', () => {
  it('goes to FIRST_MODERATOR, but only while there is no moderator', async () => {
    expect((await moderator.get('/v1/me')).role).toBe('moderator');
    const second = await newModerator(server);
    await setRole(server.platform, moderator.id, 'member');
    const again = await signUp(server.url, { contact: moderator.contact });
    expect(await codeOf(queueOf(again))).toBe('NOT_FOUND');
    moderator = second;
  });

  it('gives no say, and no sight, in an item about oneself', async () => {
    const { id, target } = await chatReport(['Hello']);
    await setRole(server.platform, target.id, 'moderator');
    expect(await itemOf(target, id)).toBeUndefined();
    expect(await codeOf(decide(target, id, 'dismiss'))).toBe('NOT_FOUND');
    expect(await codeOf(decide(moderator, id, 'dismiss'))).toBe('OK');
  });
});

describe('the queue', () => {
  it('puts minors first and the rest by score, which decides nothing', async () => {
    const mild = await chatReport(['See you in Scunthorpe']);
    const obscene = await chatReport(['fuck off']);
    const minor = await chatReport(['Hello'], { reason: 'minor' });
    const [a, b] = await server.members(2);
    const room = await makeSparkTime(server, a, b);
    await enter(room, a, b);
    const shown = await report(a, b, { room }, { still: aStill() });
    const unseen = await report(
      b,
      a,
      { room },
      { still: 'data:image/jpeg;base64,/9j/AAAA' }
    );
    const items = await until(async () => {
      const queue = await queueOf(moderator);
      return queue.every(item => item.score !== null) && queue;
    }, 60_000);
    expect(
      items.map(item => [item.id, item.score, item.subjectStatus])
    ).toEqual([
      [minor.id, 0, 'active'],
      [shown.id, 0.8, 'active'],
      [obscene.id, 0.5, 'active'],
      [mild.id, 0, 'active'],
      [unseen.id, 0, 'active'],
    ]);
  });

  it('holds a flagged clip until it is approved or removed', async () => {
    const [owner, viewer] = await server.members(2);
    const first = await uploadClip(owner);
    const item = await itemOf(moderator, first.id);
    expect(item).toMatchObject({
      kind: 'clip',
      score: 0.8,
      subject: { id: owner.id },
    });
    expect(await statusOf(server, item.clip.videoUrl)).toBe(200);
    await decide(moderator, first.id, 'dismiss');
    expect((await newestLog()).action).toBe('approve');
    expect((await meet(viewer, owner)).clipId).toBe(first.id);

    const second = await uploadClip(owner);
    await decide(moderator, second.id, 'remove');
    expect((await owner.get('/v1/me')).clip).toMatchObject({
      id: second.id,
      status: 'removed',
    });
    expect(await itemOf(moderator, second.id)).toBeUndefined();
    expect(await codeOf(decide(moderator, second.id, 'dismiss'))).toBe(
      'NOT_FOUND'
    );
  }, 120_000);

  it("keeps a held clip apart from a report that was given the clip's id", async () => {
    const [owner, other] = await server.members(2);
    const message = await makeSpark(server, owner, other);
    const clip = await uploadClip(owner);
    const { id } = await report(owner, other, { message }, { id: clip.id });
    await decide(moderator, clip.id, 'suspend');
    expect((await other.get('/v1/me')).status).toBe('active');
    expect((await owner.get('/v1/me')).status).toBe('suspended');
    expect((await itemOf(moderator, id)).subject.id).toBe(other.id);
  }, 120_000);
});

describe('removing content', () => {
  it('takes a clip down, leaves it to other open reports, and is logged', async () => {
    const [author, a, b] = await server.members(3);
    const clip = await giveClip(server, author);
    await Promise.all([meet(a, author), meet(b, author)]);
    const first = await report(a, author, { clip });
    const second = await report(b, author, { clip });
    await decide(moderator, first.id, 'remove');
    expect((await author.get('/v1/me')).clip.status).toBe('removed');
    expect(
      await statusOf(server, (await itemOf(moderator, second.id)).clip.videoUrl)
    ).toBe(200);
    expect(await newestLog()).toMatchObject({
      action: 'remove',
      moderatorName: moderator.name,
      subjectName: author.name,
    });
  });

  it.each([
    ['the named message', 1, ['one', '', 'three']],
    ['their whole excerpt when none is named', undefined, ['', '', '']],
  ])('erases %s', async (_, named, left) => {
    const { id, sparkId } = await chatReport(['one', 'two', 'three'], {
      named,
    });
    await decide(moderator, id, 'remove');
    const rows = await server.db
      .select()
      .from(messages)
      .orderBy(messages.position);
    expect(
      rows.filter(row => row.sparkId === sparkId).map(row => row.body)
    ).toEqual(left);
  });

  it('puts a member out of the room, and keeps them out', async () => {
    const [a, b, other] = await server.members(3);
    const room = await openParty(server);
    const [mine, theirs] = await enter(room, a, b, other);
    const { id } = await report(a, b, { room });
    await mine.send('room:leave', { roomId: room });
    await decide(moderator, id, 'remove');
    expect(await theirs.next('room:out')).toEqual({
      roomId: room,
      reason: 'removed',
    });
    expect(await codeOf(b.post(`/v1/rooms/${room}/join`))).toBe('NOT_FOUND');
  });
});

describe('a suspension', () => {
  it('ends sockets, seats and the Team at once, and lifts by itself', async () => {
    const [member, partner] = await server.members(2);
    await makeTeam(server, member, partner);
    const room = await openParty(server);
    const [theirs, partners] = await enter(room, member, partner);
    await partners.next('room:update', update => update.members.length === 2);
    await suspend(server, moderator, member, 1);

    await theirs.next('me:changed');
    await until(() => theirs.socket.disconnected);
    await partners.next('room:update', update => update.seatsLeft === 7);
    expect((await partner.get('/v1/me')).team).toBeUndefined();
    expect((await partner.get('/v1/sparks')).sparks).toEqual([]);
    const { status, suspendedUntil } = await member.get('/v1/me');
    expect(status).toBe('suspended');
    await expect(member.get('/v1/sparks')).rejects.toMatchObject({
      code: 'SUSPENDED',
      retryAt: suspendedUntil,
    });

    await server.advance(DAY_MS - 60_000);
    expect(await codeOf(member.connect())).toBe('SUSPENDED');
    await server.advance(60_000);
    expect((await member.get('/v1/me')).status).toBe('active');
    expect((await partner.get('/v1/sparks')).sparks).toHaveLength(1);
  });

  it.each([
    [7, 1, 7],
    [1, 7, 7],
    [undefined, 1, null],
  ])('of %s days, then one of %s, lasts %s', async (first, second, days) => {
    const member = await server.signUp();
    await suspend(server, moderator, member, first);
    await suspend(server, moderator, member, second);
    const { status, suspendedUntil: end } = await member.get('/v1/me');
    const left =
      end &&
      Math.round((Date.parse(end) - +server.platform.clock.now()) / DAY_MS);
    expect([status, left]).toEqual(['suspended', days]);
  });

  it('is listed until a moderator lifts it', async () => {
    const member = await server.signUp();
    const listed = async () =>
      (await moderator.get('/v1/moderation/suspensions')).suspensions.find(
        row => row.person.id === member.id
      );
    const lift = () =>
      moderator.delete(`/v1/moderation/suspensions/${member.id}`);
    await suspend(server, moderator, member);
    expect((await listed()).until).toBeNull();
    await lift();
    expect(await listed()).toBeUndefined();
    expect(await codeOf(member.get('/v1/sparks'))).toBe('OK');
    expect(await newestLog()).toMatchObject({
      action: 'lift',
      subjectName: member.name,
    });
    expect(await codeOf(lift())).toBe('NOT_FOUND');
  });

  it('lasts 1 day, 7 days or for good, and nothing else takes days', async () => {
    const { id } = await chatReport([]);
    for (const [action, days] of [
      ['suspend', 0],
      ['suspend', 3],
      ['dismiss', 1],
      ['ban'],
    ]) {
      expect(await codeOf(decide(moderator, id, action, days))).toBe(
        'INVALID_INPUT'
      );
    }
    expect(await itemOf(moderator, id)).toBeDefined();
  });
});

it.each(['terms', 'privacy', 'child-safety'])(
  '/legal/%s names the operator, as text',
  async name => {
    const response = await fetch(`${server.url}/legal/${name}`);
    const html = await response.text();
    expect(response.headers.get('content-type')).toContain('text/html');
    expect(html).toContain('Smith &amp; &lt;Sons&gt;');
    expect(html).toContain('&quot;help&quot;@example.com');
    expect(html).not.toContain('<Sons>');
  }
);

it("suspending a partner reported on a Team's clip spares its author's clip", async () => {
  const [reporter, author, partner] = await server.members(3);
  await makeTeam(server, author, partner);
  const clip = await giveClip(server, author);
  await meet(reporter, author);
  const { id } = await report(reporter, partner, { clip });
  await decide(moderator, id, 'suspend', 1);
  expect((await partner.get('/v1/me')).status).toBe('suspended');
  expect((await author.get('/v1/me')).clip.status).toBe('live');
});
