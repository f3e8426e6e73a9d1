import { createHash } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { emptyLounge, seedAuthors } from '../../../testing/lounge';
import { hasPostgres } from '../../../testing/postgres';
import { serverForSuite } from '../../../testing/suite';
import { transact } from '../../platform/transact';
import { users } from '../../schema';
import { servePage } from '../page';

const server = serverForSuite({ postgres: hasPostgres });
beforeEach(() => emptyLounge(server));

function seeded(seed) {
  let calls = 0;
  return () =>
    createHash('md5').update(`${seed}:${calls++}`).digest().readUInt32BE() /
    2 ** 32;
}

/** How often each author, by name, is among the first `limit` of `count` new viewers. */
async function firstDraws(count, limit) {
  const viewer = { birthDate: '1995-05-20', timezone: 'UTC' };
  const createdAt = server.platform.clock.now();
  const viewers = await server.db
    .insert(users)
    .values(Array(count).fill({ ...viewer, createdAt }))
    .returning();
  const draws = new Map();
  const waiting = viewers.entries();
  const serve = async () => {
    for (const [n, member] of waiting) {
      const { moments } = await transact(server.platform, [member.id], tx =>
        servePage(tx, member, { limit, unplayable: [] }, seeded(n))
      );
      for (const { displayName: name } of moments.map(m => m.author)) {
        draws.set(name, (draws.get(name) ?? 0) + 1);
      }
    }
  };
  await Promise.all([serve(), serve()]);
  return draws;
}

// The first pool is read whole and the second is probed. A page takes so little
// of either that drawing without replacement moves the ratio by about 0.01.
it.each([
  { pool: 250, viewers: 1000, limit: 10 },
  { pool: 5000, viewers: 400, limit: 30 },
])(
  'draws Plus 1.5 times as often in a pool of $pool, and each tier evenly',
  async ({ pool, viewers, limit }) => {
    await seedAuthors(server, pool, { plusEvery: 2 });
    const draws = await firstDraws(viewers, limit);
    const [plus, free] = [2, 1].map(first => {
      const counts = Array.from({ length: pool / 2 }, (_, n) => {
        const name = `${first === 2 ? 'Plus' : 'Free'} ${first + 2 * n}`;
        return draws.get(`Sample ${name}`) ?? 0;
      });
      const mean = counts.reduce((a, b) => a + b) / counts.length;
      const squares = counts.reduce((sum, n) => sum + (n - mean) ** 2, 0);
      return { mean, dispersion: squares / counts.length / mean };
    });

    expect(((plus.mean + free.mean) * pool) / 2).toBeCloseTo(viewers * limit);
    expect(plus.mean / free.mean).toBeCloseTo(1.5, 1);
    // Equal chances give a variance equal to the mean; any favourites add to it.
    expect(Math.max(plus.dispersion, free.dispersion)).toBeLessThan(1.3);
  }
);
