import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { codeOf } from '../../../testing/client';
import { giveClip } from '../../../testing/clips';
import {
  filmed,
  handOut,
  like,
  likeInLounge,
  makeSpark,
  makeTeam,
  sparkedWith,
} from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';

const server = serverForSuite();
const ids = (...members) => members.map(member => member.id).sort();

describe('Teams', () => {
  const invite = (from, to) => from.post('/v1/teams', { partnerId: to.id });
  const accept = (member, team) => member.post(`/v1/teams/${team.id}/accept`);
  const teamsOf = async member => (await member.get('/v1/teams')).teams;

  it('go from invited to active to ended, live on both sides', async () => {
    const [ana, bo] = await server.members(2);
    const sparkId = await makeSpark(server, ana, bo);
    const [anaLive, boLive] = await Promise.all([ana.connect(), bo.connect()]);

    const team = await invite(ana, bo);
    expect(team).toMatchObject({ status: 'invited', incoming: false, sparkId });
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
    const { sparks } = await like(cy, bo);
    expect(await anaLive.next('team:activity')).toEqual({ teamId });

    const clipId = await giveClip(server, bo, { kind: 'knock' });
    const knock = { id: randomUUID(), clipId, teamId };
    await bo.post(`/v1/sparks/${sparks[0].id}/knocks`, knock);

    const { deeds } = await ana.get(`/v1/teams/${teamId}/activity`);
    expect(deeds.map(d => [d.kind, d.byId, ids(...d.people)])).toEqual([
      ['knock', bo.id, [cy.id]],
      ['spark', bo.id, [cy.id]],
      ['like', bo.id, ids(cy, di)],
    ]);
  });
});
