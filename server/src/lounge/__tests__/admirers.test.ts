import { DAY_MS } from '@lvm/core';
import { inArray } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { emptyLounge, meet, seedAuthors, watch } from '../../../testing/lounge';
import { hasPostgres } from '../../../testing/postgres';
import { filmed, like } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';
import { transact } from '../../platform/transact';
import { blocks, likes, loungeTickets, users } from '../../schema';
import { servePage } from '../page';

const server = serverForSuite({ postgres: hasPostgres });
beforeEach(() => server.setClock('2031-03-10T12:00:00Z'));

const page = async (viewer, limit = 30) =>
  (await viewer.get(`/v1/lounge?limit=${limit}`)).moments;
const change = (ids, fields) =>
  server.db.update(users).set(fields).where(inArray(users.id, ids));
const now = () => server.platform.clock.now();
const by = ids => moment => ids.includes(moment.author.id);

/** The ids of authors who have no tickets, and so can come only through their Likes. */
async function outsiders(count, options?) {
  await emptyLounge(server);
  await seedAuthors(server, count, options);
  const tickets = await server.db
    .select()
    .from(loungeTickets)
    .orderBy(loungeTickets.number);
  await emptyLounge(server);
  await seedAuthors(server, 150);
  return tickets.map(ticket => ticket.ownerId);
}

const addLikes = pairs =>
  server.db.insert(likes).values(
    pairs.map(([fromUserId, toUserId]) => ({
      fromUserId,
      toUserId,
      createdAt: now(),
    }))
  );
const admire = (viewer, ids) => addLikes(ids.map(id => [id, viewer.id]));

async function admired(count, { heldBefore = 0 } = {}) {
  const viewer = await server.signUp();
  const fans = await outsiders(count);
  if (heldBefore) await page(viewer, heldBefore);
  await admire(viewer, fans);
  return { viewer, isFan: by(fans) };
}

describe('those who Liked the viewer', () => {
  it('get one moment in five, unmarked and at no fixed place', async () => {
    const { viewer, isFan } = await admired(14);
    const seen = [];
    for (const count of [1, 3, 7, 19, 30]) {
      seen.push(...(await watch(viewer, count)));
    }
    const places = seen.flatMap((moment, at) => (isFan(moment) ? [at] : []));
    expect(places.map(at => Math.floor(at / 5))).toEqual([...Array(12).keys()]);
    expect(new Set(places.map(at => at % 5)).size).toBeGreaterThan(1);
    const shapes = seen.map(m => Object.keys({ ...m, ...m.author }).join());
    expect(new Set(shapes).size).toBe(1);
  });

  it('lose no chances to clips that were fetched before they Liked', async () => {
    const { viewer, isFan } = await admired(14, { heldBefore: 20 });
    expect((await watch(viewer)).filter(isFan)).toHaveLength(12);
  });

  it('get no more than a fifth when clips are held over midnight', async () => {
    const { viewer, isFan } = await admired(14);
    await page(viewer, 20);
    await server.advance(DAY_MS);
    expect((await page(viewer)).filter(isFan)).toHaveLength(6);
  });

  it("lose no chances to an earlier day's admirer who is shown again", async () => {
    const [viewer, early] = await filmed(server, 2);
    const fans = await outsiders(14);
    await like(early, await meet(early, viewer));
    expect((await watch(viewer, 5)).filter(by([early.id]))).toHaveLength(1);
    await server.advance(DAY_MS);
    await admire(viewer, fans);
    await meet(viewer, early);
    expect((await watch(viewer)).filter(by(fans))).toHaveLength(12);
  });

  it('keep their chance until they are seen, and then lose it', async () => {
    const { viewer, isFan } = await admired(2);
    expect((await page(viewer)).filter(isFan)).toHaveLength(2);
    await server.advance(9 * DAY_MS);
    expect((await watch(viewer, 30)).filter(isFan)).toHaveLength(2);
    await server.advance(9 * DAY_MS);
    expect((await watch(viewer, 30)).filter(isFan)).toEqual([]);
  });

  it('go by their weight when their luck is equal', async () => {
    const { id } = await server.signUp();
    await admire({ id }, await outsiders(9, { plusEvery: 5 }));
    await emptyLounge(server);
    const { moments } = await transact(server.platform, [id], tx =>
      servePage(tx, tx.actor(id), { limit: 5, unplayable: [] }, () => 0.5)
    );
    expect(moments).toMatchObject([
      { author: { displayName: 'Sample Plus 5' } },
    ]);
  });

  it.each(
    Object.entries({
      blocked: (viewer, ids) =>
        server.db.insert(blocks).values(
          ids.map(blockedId => ({
            blockerId: viewer.id,
            blockedId,
            createdAt: now(),
          }))
        ),
      'Liked back': (viewer, ids) => addLikes(ids.map(id => [viewer.id, id])),
      suspended: (_, ids) => change(ids, { status: 'suspended' }),
      'hidden by reports': (_, ids) => change(ids, { hiddenByReports: true }),
      'without a clip': (_, ids) => change(ids, { liveClipId: null }),
    })
  )('are not crowded out by later ones who are %s', async (_, hide) => {
    const viewer = await server.signUp();
    const [fan, ...later] = await outsiders(100);
    await admire(viewer, [fan]);
    await server.advance(1000);
    await admire(viewer, later);
    await hide(viewer, later);
    const fans = (await page(viewer, 5)).filter(by([fan, ...later]));
    expect(fans).toMatchObject([{ author: { id: fan } }]);
  });
});
