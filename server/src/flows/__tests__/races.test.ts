import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { codeOf } from '../../../testing/client';
import { giveClip } from '../../../testing/clips';
import { knockDraft, sendKnock } from '../../../testing/knocks';
import { meet } from '../../../testing/lounge';
import { hasPostgres } from '../../../testing/postgres';
import {
  decide,
  newModerator,
  queueOf,
  report,
  statusOf,
} from '../../../testing/safety';
import { makeSpark } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';
import { transact } from '../../platform/transact';
import { knocks, partnerships, sparks } from '../../schema';

const times = (count, run) => Promise.all(Array.from({ length: count }, run));

describe.skipIf(!hasPostgres)('on PostgreSQL', () => {
  const server = serverForSuite({ postgres: true });

  it('of two moderators acting on one item, one succeeds', async () => {
    const [one, two] = await times(2, () => newModerator(server));
    await times(20, async () => {
      const [a, b] = await server.members(2);
      const { id } = await report(a, b, {
        message: await makeSpark(server, a, b),
      });
      const codes = await Promise.all([
        codeOf(decide(one, id, 'dismiss')),
        codeOf(decide(two, id, 'suspend', 1)),
      ]);
      expect(codes.toSorted()).toEqual(['NOT_FOUND', 'OK']);
      expect((await b.get('/v1/me')).status).toBe(
        codes[1] === 'OK' ? 'suspended' : 'active'
      );
    });
    expect((await one.get('/v1/moderation/log')).entries).toHaveLength(20);
  });

  it('three reports at once hide the clip, and doubled ones count once', async () => {
    const moderator = await newModerator(server);
    await times(8, async () => {
      const [target, ...reporters] = await server.members(4);
      const clip = await giveClip(server, target);
      for (const reporter of reporters) await meet(reporter, target);
      await Promise.all(
        [...reporters, ...reporters].map(one => report(one, target, { clip }))
      );
      expect((await target.get('/v1/me')).clip.underReview).toBe(true);
    });
    const counts = (await queueOf(moderator)).map(item => item.openReports);
    expect(counts).toEqual(Array(24).fill(3));
  });

  it.each([
    ['a block', (a, b) => a.post('/v1/blocks', { userId: b.id })],
    ['a deletion', a => a.delete('/v1/me')],
  ])('%s leaves no Spark, Team or Knock that raced it', async (_, part) => {
    const leavers = await times(12, async () => {
      const [a, friend, admirer] = await server.members(3);
      const [clipId, admirersClip] = await Promise.all([
        giveClip(server, a),
        giveClip(server, admirer),
      ]);
      await Promise.all([meet(a, admirer), meet(admirer, a)]);
      await a.post('/v1/likes', { id: randomUUID(), clipId: admirersClip });
      const sparkId = await makeSpark(server, a, friend);
      const team = await a.post('/v1/teams', { partnerId: friend.id });
      const draft = await knockDraft(server, friend);
      const codes = await Promise.all(
        [
          admirer.post('/v1/likes', { id: randomUUID(), clipId }),
          friend.post(`/v1/teams/${team.id}/accept`),
          part(a, friend),
          part(a, admirer),
          friend.post(`/v1/sparks/${sparkId}/knocks`, draft),
        ].map(codeOf)
      );
      expect(codes).not.toContain('UNAVAILABLE');
      return a.id;
    });
    const theirs = async (table, status?) =>
      (await server.db.select().from(table)).filter(
        row =>
          row.status === status &&
          Object.values(row).some(value => leavers.includes(value))
      );
    expect(await theirs(partnerships)).toEqual([]);
    await expect.poll(() => theirs(sparks, 'active')).toEqual([]);
    await expect.poll(() => theirs(knocks, 'sent')).toEqual([]);
  });

  it('a deletion waits for no Spark, and hides the member before it is wound up', async () => {
    const [member, friend] = await server.members(2);
    const sparkId = await makeSpark(server, member, friend);
    const { videoUrl } = await sendKnock(server, member, sparkId).then(
      ({ id }) => friend.get(`/v1/knocks/${id}`)
    );
    const socket = await friend.connect();
    await transact(server.platform, [friend.id], async () => {
      await member.delete('/v1/me');
      expect((await friend.get('/v1/sparks')).sparks).toEqual([]);
      expect((await friend.get('/v1/knocks')).knocks).toEqual([]);
      const chat = friend.get(`/v1/sparks/${sparkId}/messages`);
      expect(await codeOf(chat)).toBe('NOT_FOUND');
      expect(await statusOf(server, videoUrl)).toBe(404);
    });
    expect(await socket.next('spark:ended')).toEqual({ id: sparkId });
    expect(await socket.next('person:hidden')).toEqual({ id: member.id });
  });
});
