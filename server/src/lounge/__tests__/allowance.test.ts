import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@lvm/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { codeOf } from '../../../testing/client';
import {
  emptyLounge,
  meet,
  seedAuthors,
  view,
  watch,
} from '../../../testing/lounge';
import { hasPostgres } from '../../../testing/postgres';
import { filmed, like } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';
import { countedViews, handouts, users } from '../../schema';

const MIDNIGHT = '2031-03-11T00:00:00.000Z';

const server = serverForSuite({ postgres: hasPostgres });
beforeAll(() => seedAuthors(server, 200));
beforeEach(() => server.setClock('2031-03-10T12:00:00Z'));

const idsOf = moments => moments.map(moment => moment.clipId);
async function page(viewer, limit = 30, unplayable = []) {
  const broken = idsOf(unplayable).map(id => `&unplayable=${id}`);
  return (await viewer.get(`/v1/lounge?limit=${limit}${broken.join('')}`))
    .moments;
}
const viewsLeft = async viewer => (await viewer.get('/v1/me')).limits.viewsLeft;

describe('views', () => {
  it('end at 60 for a free member, until midnight', async () => {
    const viewer = await server.signUp();
    await watch(viewer, 59);
    const last = await page(viewer);
    expect(last).toHaveLength(1);
    await view(viewer, last);
    await expect(viewer.get('/v1/lounge')).rejects.toMatchObject({
      code: 'LOUNGE_LIMIT',
      retryAt: MIDNIGHT,
    });
    await server.setClock(MIDNIGHT);
    expect(await watch(viewer)).toHaveLength(60);
  });

  it('go on at once with Plus, and end when it lapses', async () => {
    const viewer = await server.signUp();
    await watch(viewer);
    const plusUntil = new Date('2031-03-10T13:00:00Z');
    await server.db
      .update(users)
      .set({ plusUntil })
      .where(eq(users.id, viewer.id));
    const { limits } = await viewer.get('/v1/lounge');
    expect(limits).toMatchObject({ momentSec: 20, viewsLeft: null });
    expect(await watch(viewer, 70)).toHaveLength(70);
    await server.setClock(plusUntil);
    expect(await codeOf(page(viewer))).toBe('LOUNGE_LIMIT');
  });

  it('count once each, however often they are sent', async () => {
    const viewer = await server.signUp();
    const [first, second] = await page(viewer);
    const once = { id: randomUUID(), clipId: first.clipId };
    const send = (...views) => viewer.post('/v1/lounge/views', { views });
    await Promise.all([send(once, once), send(once), send()]);
    expect(await viewsLeft(viewer)).toBe(59);
    const reused = send({ ...once, clipId: second.clipId });
    expect(await codeOf(reused)).toBe('INVALID_INPUT');
  });

  it('count nothing for a clip that was not handed out', async () => {
    const [viewer, other] = await server.members(2);
    const theirs = await page(other, 1);
    expect((await view(viewer, theirs)).viewsLeft).toBe(60);
  });

  it('sent after a week offline cost today nothing, and hold up no others', async () => {
    const viewer = await server.signUp();
    const old = await page(viewer, 3);
    await server.advance(9 * DAY_MS);
    await emptyLounge(server);
    await seedAuthors(server, 200);
    const today = await page(viewer, 2);
    expect((await view(viewer, [...old, ...today])).viewsLeft).toBe(58);
  });

  it('are charged to the day on which the clip was last handed out', async () => {
    const viewer = await server.signUp();
    const held = await page(viewer, 5);
    await server.setClock(MIDNIGHT);
    expect((await view(viewer, held.slice(0, 2))).viewsLeft).toBe(60);
    expect(idsOf(await page(viewer, 3))).toEqual(idsOf(held.slice(2)));
    expect((await view(viewer, held.slice(2))).viewsLeft).toBe(57);
  });

  it('share one allowance between devices, which are told when it ends', async () => {
    const phone = await server.signUp();
    const tablet = await server.signUp({ contact: phone.contact });
    const socket = await tablet.connect();
    await watch(tablet, 25);
    expect(await watch(phone)).toHaveLength(35);
    await socket.next('me:changed');
    expect(await codeOf(page(tablet))).toBe('LOUNGE_LIMIT');
    socket.close();
  });
});

describe('clips handed out', () => {
  it('cost nothing, and come again in order until they are viewed', async () => {
    const viewer = await server.signUp();
    const held = await page(viewer, 10);
    await view(viewer, held.slice(0, 3));
    const again = await page(viewer, 10);
    expect(idsOf(again.slice(0, 7))).toEqual(idsOf(held.slice(3)));
    expect(await viewsLeft(viewer)).toBe(57);
  });

  it('are replaced when unplayable or since blocked, up to ten', async () => {
    const viewer = await server.signUp();
    const held = await page(viewer, 12);
    await viewer.post('/v1/blocks', { userId: held[0].author.id });
    await page(viewer, 1, held.slice(1, 10));
    await watch(viewer, 50);
    const rest = await page(viewer);
    expect(rest).toHaveLength(10);
    expect(await page(viewer, 30, rest.slice(0, 2))).toHaveLength(8);
  });

  it('come again after an outage in which none would play', async () => {
    const viewer = await server.signUp();
    let failed = await page(viewer);
    while (failed.length > 0) failed = await page(viewer, 30, failed);
    await server.advance(5 * MINUTE_MS);
    expect(new Set(idsOf(await watch(viewer))).size).toBe(60);
  });

  it('are not replaced by Liking them with no view', async () => {
    const [viewer] = await filmed(server, 1);
    await watch(viewer, 57);
    await like(viewer, (await page(viewer))[0]);
    expect(await page(viewer)).toHaveLength(2);
  });

  it('make way for a shared clip when the whole allowance is held', async () => {
    const [viewer, friend] = await filmed(server, 2);
    await watch(viewer, 58);
    await page(viewer);
    const shared = await meet(viewer, friend);
    const moments = await page(viewer);
    expect(moments).toHaveLength(2);
    expect(moments[0].clipId).toBe(shared.clipId);
  });

  it('never pass 60 and ten replacements, whatever a client does', async () => {
    const step = fc.record({
      limit: fc.integer({ min: 10, max: 30 }),
      viewed: fc.nat(20),
      broken: fc.nat(12),
    });
    const steps = fc.array(step, { minLength: 8, maxLength: 8 });
    const run = fc.asyncProperty(steps, async script => {
      const viewer = await server.signUp();
      const handed = new Set();
      let unplayable = [];
      let left = 60;
      for (const { limit, viewed, broken } of script) {
        if (left === 0) break;
        const moments = await page(viewer, limit, unplayable);
        expect(moments.length).toBeLessThanOrEqual(left);
        idsOf(moments).forEach(id => handed.add(id));
        left -= moments.slice(0, viewed).length;
        const limits = await view(viewer, moments.slice(0, viewed));
        expect(limits.viewsLeft).toBe(left);
        unplayable = moments.slice(viewed, viewed + broken);
      }
      expect(handed.size).toBeLessThanOrEqual(70);
    });
    await fc.assert(run, { seed: 3, numRuns: 6 });
  });

  it('are kept for a week, and then forgotten', async () => {
    const viewer = await server.signUp();
    await watch(viewer, 2);
    const kept = () =>
      Promise.all(
        [handouts, countedViews].map(table =>
          server.db.$count(table, eq(table.viewerId, viewer.id))
        )
      );
    await server.advance(7 * DAY_MS);
    expect(await kept()).toEqual([2, 2]);
    await server.advance(2 * DAY_MS);
    expect(await kept()).toEqual([0, 0]);
  });

  it.skipIf(!hasPostgres)('stay within the allowance in a race', async () => {
    const viewer = await server.signUp();
    await watch(viewer, 55);
    const pages = await Promise.all(
      Array.from({ length: 30 }, () => page(viewer))
    );
    expect(new Set(idsOf(pages.flat())).size).toBe(5);
  });
});
