import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@lvm/core';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { codeOf } from '../../../testing/client';
import { meet } from '../../../testing/lounge';
import {
  filmed,
  handOut,
  like,
  likeInLounge,
  makeTeam,
  sparkedWith,
} from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';
import { blocks, dailyUsage, requests } from '../../schema';

const server = serverForSuite();
const ids = (...members) => members.map(member => member.id).sort();
const likesLeft = async member => (await member.get('/v1/me')).limits.likesLeft;
const block = (a, b) =>
  server.db
    .insert(blocks)
    .values({ blockerId: a.id, blockedId: b.id, createdAt: new Date() });

describe('a solo Like', () => {
  it('tells its target nothing, and both of them once it is returned', async () => {
    const [ana, bo] = await filmed(server, 2);
    const [anaLive, boLive] = await Promise.all([ana.connect(), bo.connect()]);
    const heard = [];
    boLive.socket.onAny(name => name !== 'clock:set' && heard.push(name));

    const first = await likeInLounge(ana, bo);
    expect(first).toMatchObject({ sparks: [], limits: { likesLeft: 49 } });
    expect(await sparkedWith(bo)).toEqual([]);
    expect(heard).toEqual([]);

    const { sparks } = await likeInLounge(bo, ana);
    expect(sparks).toMatchObject([
      { other: { id: ana.id }, unread: 0, knocksLeft: 1, asTeam: false },
    ]);
    expect(await boLive.next('spark:new')).toEqual(sparks[0]);
    expect(await anaLive.next('spark:new')).toMatchObject({
      id: sparks[0].id,
      other: { id: bo.id },
    });
  });

  it('is spent once, however often it is repeated', async () => {
    const [ana, bo, cy] = await filmed(server, 3);
    await likeInLounge(bo, ana);
    await Promise.all([meet(ana, bo), meet(ana, cy)]);
    const call = { id: randomUUID(), clipId: bo.clipId };

    const first = await ana.post('/v1/likes', call);
    expect(await ana.post('/v1/likes', call)).toEqual(first);
    expect((await like(ana, bo)).sparks).toEqual([]);
    expect(
      await codeOf(ana.post('/v1/likes', { ...call, clipId: cy.clipId }))
    ).toBe('INVALID_INPUT');
    expect(await likesLeft(ana)).toBe(49);
  });

  it('is forgotten after a month, when a repeat can no longer count', async () => {
    const [ana, bo] = await filmed(server, 2);
    await meet(ana, bo);
    const call = { id: randomUUID(), clipId: bo.clipId };
    const remembered = () =>
      server.db.$count(requests, eq(requests.id, call.id));
    await ana.post('/v1/likes', call);

    await server.advance(29 * DAY_MS);
    expect(await codeOf(ana.post('/v1/likes', call))).toBe('OK');
    await server.advance(3 * DAY_MS);
    expect(await remembered()).toBe(0);
    expect(await server.db.$count(dailyUsage)).toBe(0);
    expect(await codeOf(ana.post('/v1/likes', call))).toBe('NOT_FOUND');
    await handOut(server, ana, bo);
    await ana.post('/v1/likes', call);
    expect(await likesLeft(ana)).toBe(50);
  });

  it('spends nothing when refused', async () => {
    const [ana, bo, cy] = await filmed(server, 3);
    const clipless = await server.signUp();
    await Promise.all([meet(clipless, bo), meet(ana, cy)]);
    await block(cy, ana);

    expect(await codeOf(like(clipless, bo))).toBe('CLIP_REQUIRED');
    expect(await codeOf(like(ana, bo))).toBe('NOT_FOUND');
    expect(await codeOf(like(ana, ana))).toBe('NOT_FOUND');
    expect(await codeOf(like(ana, cy))).toBe('NOT_FOUND');
    expect(await codeOf(like(ana, { clipId: 'x' }))).toBe('INVALID_INPUT');
    expect([await likesLeft(ana), await likesLeft(clipless)]).toEqual([50, 50]);
  });
});

describe('a Team Like', () => {
  it('links a solo member with both partners, for one Like each way', async () => {
    const [ana, bo, sol] = await filmed(server, 3);
    const teamId = await makeTeam(server, ana, bo);
    const boLive = await bo.connect();
    await likeInLounge(sol, bo);
    const { sparks } = await likeInLounge(ana, sol, teamId);

    expect(sparks).toMatchObject([
      { other: { id: sol.id }, asTeam: true, alongside: { id: bo.id } },
    ]);
    expect(await sparkedWith(sol)).toEqual(ids(ana, bo));
    expect(await boLive.next('spark:new')).toMatchObject({
      other: { id: sol.id },
      alongside: { id: ana.id },
    });
    expect(await boLive.next('team:liked')).toMatchObject({
      by: { id: ana.id },
      people: [{ id: sol.id }],
    });
    const left = await Promise.all([ana, bo, sol].map(likesLeft));
    expect(left).toEqual([49, 50, 49]);
  });

  it('makes four Sparks between two Teams', async () => {
    const [ana, bo, cy, di] = await filmed(server, 4);
    const ours = await makeTeam(server, ana, bo);
    const theirs = await makeTeam(server, cy, di);
    await likeInLounge(ana, cy, ours);
    const { sparks } = await likeInLounge(di, bo, theirs);

    expect(sparks.map(spark => spark.other.id).sort()).toEqual(ids(ana, bo));
    expect(await sparkedWith(ana)).toEqual(ids(bo, cy, di));
    expect(await sparkedWith(cy)).toEqual(ids(ana, bo, di));
  });

  it('goes to those shown on the clip, whatever has changed since', async () => {
    const [ana, bo, early, late] = await filmed(server, 4);
    await meet(early, ana);
    const teamId = await makeTeam(server, ana, bo);
    await meet(late, ana);
    await like(early, ana);
    await ana.delete(`/v1/teams/${teamId}`);
    await like(late, ana);

    expect((await likeInLounge(bo, early)).sparks).toHaveLength(0);
    expect((await likeInLounge(bo, late)).sparks).toHaveLength(1);
  });

  it('leaves out a pair with a block between them', async () => {
    const [ana, bo, sol] = await filmed(server, 3);
    const teamId = await makeTeam(server, ana, bo);
    await likeInLounge(sol, ana);
    await meet(ana, sol);
    await block(bo, sol);

    const { sparks } = await like(ana, sol, teamId);
    expect(sparks).toHaveLength(1);
    expect(sparks[0].alongside).toBeUndefined();
    expect((await bo.get(`/v1/teams/${teamId}/activity`)).deeds).toEqual([]);
  });

  it('shows partners alongside each other only while their Team lasts', async () => {
    const [ana, bo, early, late] = await filmed(server, 4);
    await makeTeam(server, ana, bo);
    for (const liked of [early, late]) {
      for (const partner of [ana, bo]) await likeInLounge(partner, liked);
      await meet(liked, ana);
    }
    const anaLive = await ana.connect();

    await like(early, ana);
    expect((await anaLive.next('spark:new')).alongside.id).toBe(bo.id);
    await ana.post('/v1/blocks', { userId: bo.id });
    expect((await like(late, ana)).sparks).toHaveLength(2);
    expect(await anaLive.next('spark:new')).not.toHaveProperty('alongside');
  });

  it('is refused as an ended Team, an invitation or the Team of others', async () => {
    const [ana, bo, cy, di, sol] = await filmed(server, 5);
    const ended = await makeTeam(server, ana, bo);
    const theirs = await makeTeam(server, cy, di);
    await ana.delete(`/v1/teams/${ended}`);
    const invited = await ana.post('/v1/teams', { partnerId: bo.id });
    await meet(ana, sol);

    for (const teamId of [ended, theirs, invited.id, randomUUID()]) {
      expect(await codeOf(like(ana, sol, teamId))).toBe('NO_TEAM');
    }
    expect(await likesLeft(ana)).toBe(50);
  });

  it('still answers a repeat after the Team has ended', async () => {
    const [ana, bo, sol] = await filmed(server, 3);
    const teamId = await makeTeam(server, ana, bo);
    await meet(ana, sol);
    const call = { id: randomUUID(), clipId: sol.clipId, teamId };
    const first = await ana.post('/v1/likes', call);
    await bo.delete(`/v1/teams/${teamId}`);
    expect(await ana.post('/v1/likes', call)).toEqual(first);
  });

  it("is withdrawn from the partner's name, unless answered or their own", async () => {
    const [ana, bo, quiet, keen, before, both] = await filmed(server, 6);
    await likeInLounge(bo, before);
    const teamId = await makeTeam(server, ana, bo);
    await meet(bo, both);
    for (const target of [quiet, keen, before, both]) {
      await likeInLounge(ana, target, teamId);
    }
    await likeInLounge(keen, bo);
    expect((await like(bo, both, teamId)).limits.likesLeft).toBe(49);
    await bo.delete(`/v1/teams/${teamId}`);

    for (const target of [quiet, before, both]) {
      await handOut(server, target, bo);
      await like(target, bo);
    }
    await likeInLounge(quiet, ana);
    expect(await sparkedWith(bo)).toEqual(ids(ana, keen, before, both));
    expect(await sparkedWith(ana)).toEqual(ids(bo, keen, quiet));
  });
});
