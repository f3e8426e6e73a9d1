import { DAY_MS } from '@lvm/core';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { codeOf } from '../../../testing/client';
import { giveClip } from '../../../testing/clips';
import {
  emptyLounge,
  meet,
  seedAuthors,
  view,
  watch,
} from '../../../testing/lounge';
import { hasPostgres } from '../../../testing/postgres';
import { filmed, like, makeSpark, makeTeam } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';
import { removeClip } from '../../clips';
import { transact } from '../../platform/transact';
import { likes, users } from '../../schema';

const server = serverForSuite({ postgres: hasPostgres });
beforeEach(async () => {
  await emptyLounge(server);
  await server.setClock('2031-03-10T12:00:00Z');
});

const page = async viewer => (await viewer.get('/v1/lounge?limit=30')).moments;
const authorsOf = moments => moments.map(moment => moment.author.id);
const shownTo = async viewer => authorsOf(await page(viewer));
const change = (member, fields) =>
  server.db.update(users).set(fields).where(eq(users.id, member.id));
const block = (a, b) => a.post('/v1/blocks', { userId: b.id });

const EXCLUSIONS = {
  'blocked by the viewer': (viewer, other) => block(viewer, other),
  'blocking the viewer': (viewer, other) => block(other, viewer),
  Liked: async (viewer, other) => like(viewer, await meet(viewer, other)),
  "the viewer's partner": (viewer, other) => makeTeam(server, viewer, other),
  'an ended Spark': async (viewer, other) => {
    await viewer.delete(`/v1/sparks/${await makeSpark(server, viewer, other)}`);
    await server.db.delete(likes).where(eq(likes.fromUserId, viewer.id));
  },
  'left with a removed clip': (_, other) =>
    transact(server.platform, [other.id], tx => removeClip(tx, other.clipId)),
  suspended: (_, other) => change(other, { status: 'suspended' }),
  deleted: (_, other) => other.delete('/v1/me'),
  'hidden by reports': (_, other) => change(other, { hiddenByReports: true }),
};

describe.each(Object.entries(EXCLUSIONS))('someone who is %s', (_, exclude) => {
  it.each([false, true])('is left out (handed out before: %s)', async early => {
    const [viewer, other, bystander] = await filmed(server, 3);
    if (early) expect(await shownTo(viewer)).toContain(other.id);
    await exclude(viewer, other);
    expect(await shownTo(viewer)).toEqual([bystander.id]);
  });
});

describe('a page', () => {
  it('shows a name, an age and a clip that plays, and nothing private', async () => {
    const [viewer, other] = await filmed(server, 2);
    await other.patch('/v1/me', { gender: 'Woman', interest: 'Kites' });
    const [moment] = await page(viewer);
    expect(moment.author).toEqual({
      id: other.id,
      displayName: other.name,
      age: 35,
      gender: 'Woman',
      interest: 'Kites',
      posterUrl: moment.posterUrl,
    });
    expect((await fetch(server.url + moment.videoUrl)).status).toBe(200);
  });

  it('shows a suspended author again once the suspension has run out', async () => {
    const [viewer, other] = await filmed(server, 2);
    await page(viewer);
    const suspendedUntil = new Date('2031-03-10T13:00:00Z');
    await change(other, { status: 'suspended', suspendedUntil });
    expect(await shownTo(viewer)).toEqual([]);
    await server.setClock(suspendedUntil);
    expect(await shownTo(viewer)).toEqual([other.id]);
  });

  it('shows an author once a day, unless they have a new clip', async () => {
    const [viewer, other] = await filmed(server, 2);
    expect(await watch(viewer)).toHaveLength(1);
    const clipId = await giveClip(server, other);
    expect(await watch(viewer)).toMatchObject([{ clipId }]);
    expect(await watch(viewer)).toEqual([]);
    await server.advance(DAY_MS);
    expect(await watch(viewer)).toMatchObject([{ clipId }]);
  });

  it.each([40, 700])('serves all of a pool of %i, each once', async count => {
    const viewer = await server.signUp({ plus: true });
    await seedAuthors(server, count, { plusEvery: 3 });
    const seen = authorsOf(await watch(viewer));
    expect([seen.length, new Set(seen).size]).toEqual([count, count]);
  });

  it.each(['limit=0', 'limit=31', 'unplayable=x', 'share=%27%20or%201'])(
    'refuses %s',
    async query => {
      const viewer = await server.signUp();
      const code = await codeOf(viewer.get(`/v1/lounge?${query}`));
      expect(code).toBe('INVALID_INPUT');
    }
  );
});

describe('a Team', () => {
  async function viewerAndTeam() {
    const [viewer, ...pair] = await filmed(server, 3);
    return { viewer, pair, teamId: await makeTeam(server, ...pair) };
  }

  it('carries its badge, and is shown once a day', async () => {
    const { viewer, pair, teamId } = await viewerAndTeam();
    const seen = await watch(viewer);
    const partner = pair.find(member => member.id !== seen[0].author.id);
    expect(seen).toMatchObject([
      { team: { id: teamId, partner: { id: partner.id } } },
    ]);
    await server.advance(DAY_MS);
    expect(await watch(viewer)).toHaveLength(1);
  });

  it('is shown as its other partner alone while reports hide one', async () => {
    const { viewer, pair } = await viewerAndTeam();
    await change(pair[1], { hiddenByReports: true });
    const seen = await watch(viewer);
    expect(seen).toMatchObject([{ author: { id: pair[0].id } }]);
    expect(seen[0]).not.toHaveProperty('team');
  });

  it('is shown once though both were handed out before it formed', async () => {
    const [viewer, ...pair] = await filmed(server, 3);
    expect(await page(viewer)).toHaveLength(2);
    const id = await makeTeam(server, ...pair);
    expect(await watch(viewer)).toMatchObject([{ team: { id } }]);
  });

  it("is shown by the partner's clip when the first will not play", async () => {
    const { viewer, teamId } = await viewerAndTeam();
    const [first] = await page(viewer);
    const next = await viewer.get(`/v1/lounge?unplayable=${first.clipId}`);
    expect(next.moments).toMatchObject([
      { author: { id: first.team.partner.id }, team: { id: teamId } },
    ]);
  });

  it('is hidden whole by a block with either partner, either way', async () => {
    const { viewer, pair } = await viewerAndTeam();
    const blocked = await server.signUp();
    await block(viewer, pair[0]);
    await block(pair[1], blocked);
    expect(await shownTo(viewer)).toEqual([]);
    expect(await shownTo(blocked)).toEqual([viewer.id]);
    expect(await meet(viewer, pair[1])).toBeUndefined();
  });

  it('is hidden whole by an Unspark with either partner', async () => {
    const { viewer, pair } = await viewerAndTeam();
    const sparkId = await makeSpark(server, viewer, pair[0]);
    expect(await shownTo(viewer)).toEqual([pair[1].id]);
    await pair[0].delete(`/v1/sparks/${sparkId}`);
    expect(await shownTo(viewer)).toEqual([]);
    expect(await meet(viewer, pair[1])).toBeUndefined();
  });
});

describe('a share link', () => {
  const open = (viewer, code) => viewer.get(`/v1/lounge?share=${code}`);

  it('puts its owner first, even if seen today, and costs a view', async () => {
    const [viewer, friend] = await filmed(server, 2);
    await watch(viewer);
    await seedAuthors(server, 20);
    const held = (await viewer.get('/v1/lounge')).moments;
    const { code } = await friend.post('/v1/share-link');
    const { shared, moments } = await open(viewer, code.toUpperCase());
    expect(shared).toBe(true);
    expect(authorsOf(moments)).toEqual([
      friend.id,
      ...authorsOf(held.slice(0, 9)),
    ]);
    expect((await view(viewer, [moments[0]])).viewsLeft).toBe(58);
  });

  it('stays the same until it is revoked, and then never works again', async () => {
    const [viewer, friend] = await filmed(server, 2);
    expect(await friend.get('/v1/share-link')).toEqual({ code: null });
    const link = await friend.post('/v1/share-link');
    expect(await friend.post('/v1/share-link')).toEqual(link);
    await friend.delete('/v1/share-link');
    expect(await friend.post('/v1/share-link')).not.toEqual(link);
    expect((await open(viewer, link.code)).shared).toBe(false);
  });

  it('keeps to blocks and limits, and shows no one their own clip', async () => {
    const [viewer, friend, blocker] = await filmed(server, 3);
    await block(blocker, viewer);
    expect(await meet(viewer, blocker)).toBeUndefined();
    expect(await meet(viewer, viewer)).toBeUndefined();
    await seedAuthors(server, 70);
    await watch(viewer);
    expect(await codeOf(meet(viewer, friend))).toBe('LOUNGE_LIMIT');
  });
});
