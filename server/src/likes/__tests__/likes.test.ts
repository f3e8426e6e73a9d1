import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { codeOf } from '../../../testing/client';
import { meet } from '../../../testing/lounge';
import {
  filmed,
  handOut,
  like,
  makeSpark,
  makeTeam,
  sparkedWith,
} from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';
import { blocks } from '../../schema';

const server = serverForSuite();
const ids = (...members) => members.map(member => member.id).sort();
const likesLeft = async member => (await member.get('/v1/me')).limits.likesLeft;
const likeInLounge = async (viewer, author, teamId?) =>
  like(viewer, await meet(viewer, author), teamId);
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

describe('Teams', () => {
  const invite = (from, to) => from.post('/v1/teams', { partnerId: to.id });
  const accept = (member, team) => member.post(`/v1/teams/${team.id}/accept`);
  const teamsOf = async member => (await member.get('/v1/teams')).teams;

  it('go from invited to active to ended, live on both sides', async () => {
    const [ana, bo] = await server.members(2);
    await makeSpark(server, ana, bo);
    const [anaLive, boLive] = await Promise.all([ana.connect(), bo.connect()]);

    const team = await invite(ana, bo);
    expect(team).toMatchObject({ status: 'invited', incoming: false });
    expect(await invite(ana, bo)).toEqual(team);
    expect(await teamsOf(bo)).toEqual([await boLive.next('team:update')]);
    expect(await teamsOf(bo)).toMatchObject([
      { incoming: true, partner: { id: ana.id } },
    ]);

    const active = await accept(bo, team);
    expect(await accept(bo, team)).toEqual(active);
    await anaLive.next('team:update', ({ status }) => status === 'active');
    expect((await ana.get('/v1/me')).team.partner.id).toBe(bo.id);

    expect((await ana.delete(`/v1/teams/${team.id}`)).status).toBe('ended');
    await boLive.next('team:update', ({ status }) => status === 'ended');
    expect((await bo.get('/v1/me')).team).toBeUndefined();
    expect(await sparkedWith(bo)).toEqual([ana.id]);
  });

  it('are made once by crossed invitations, which end all others', async () => {
    const [ana, bo, cy, di] = await server.members(4);
    for (const other of [bo, cy, di]) await makeSpark(server, ana, other);
    const toCy = await invite(ana, cy);
    const fromDi = await invite(di, ana);
    const first = await invite(ana, bo);

    expect(await invite(bo, ana)).toMatchObject({
      id: first.id,
      status: 'active',
    });
    expect(await teamsOf(ana)).toHaveLength(1);
    expect([await teamsOf(cy), await teamsOf(di)]).toEqual([[], []]);
    expect(await codeOf(accept(cy, toCy))).toBe('NO_TEAM');
    expect(await codeOf(accept(ana, fromDi))).toBe('NO_TEAM');
    expect(await codeOf(invite(cy, ana))).toBe('ALREADY_IN_TEAM');
    expect(await codeOf(invite(ana, cy))).toBe('ALREADY_IN_TEAM');
  });

  it('refuse yourself, strangers, and answers that are not yours to give', async () => {
    const [ana, bo, stranger] = await server.members(3);
    await makeSpark(server, ana, bo);
    const team = await invite(ana, bo);
    const path = `/v1/teams/${team.id}`;

    expect(await codeOf(invite(ana, ana))).toBe('INVALID_INPUT');
    expect(await codeOf(invite(ana, stranger))).toBe('NOT_FOUND');
    expect(await codeOf(invite(ana, { id: randomUUID() }))).toBe('NOT_FOUND');
    expect(await codeOf(accept(ana, team))).toBe('NOT_FOUND');
    expect(await codeOf(accept(stranger, team))).toBe('NOT_FOUND');
    expect(await codeOf(stranger.delete(path))).toBe('NOT_FOUND');
    expect(await codeOf(stranger.get(`${path}/activity`))).toBe('NOT_FOUND');
    expect(await teamsOf(ana)).toEqual([team]);

    await ana.delete(path);
    expect(await codeOf(accept(bo, team))).toBe('NO_TEAM');
  });

  it('list who did what, and nothing done solo or to them', async () => {
    const [ana, bo, cy, di, admirer, own] = await filmed(server, 6);
    const teamId = await makeTeam(server, ana, bo);
    await makeTeam(server, cy, di);
    await likeInLounge(admirer, ana);
    await likeInLounge(bo, own);
    await likeInLounge(bo, cy, teamId);
    await handOut(server, cy, bo);
    const anaLive = await ana.connect();
    await like(cy, bo);
    expect(await anaLive.next('team:activity')).toEqual({ teamId });

    const { deeds } = await ana.get(`/v1/teams/${teamId}/activity`);
    expect(deeds.map(d => [d.kind, d.byId, ids(...d.people)])).toEqual([
      ['spark', bo.id, [cy.id]],
      ['like', bo.id, ids(cy, di)],
    ]);
  });
});
