import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, it, onTestFinished } from 'vitest';
import { apiClient } from '../../../testing/client';
import {
  goLive,
  hear,
  makeSparkTime,
  relayPids,
  relayPidsOf,
} from '../../../testing/live';
import { createDatabase, hasPostgres } from '../../../testing/postgres';
import { startServerProcess } from '../../../testing/process';
import { hasRedis, startRedis } from '../../../testing/redis';
import { startTestServer } from '../../../testing/server';
import { makeSpark } from '../../../testing/sparks';
import { relayPins } from '../../schema';

/** An orphan that nobody reaps stays listed, as a zombie. */
function isRunning(pid) {
  const path = `/proc/${pid}/stat`;
  return existsSync(path) && !/\) Z /.test(readFileSync(path, 'utf8'));
}

describe.skipIf(!hasPostgres || !hasRedis)('two nodes', () => {
  it('carry a room on one relay, and on the other when that node dies', async () => {
    const redis = await startRedis();
    onTestFinished(() => redis.stop());
    const env = {
      DATABASE_URL: await createDatabase(),
      REDIS_URL: redis.url,
      SAMPLE_MEMBERS: '0',
      RATE_LIMITS: '0',
    };
    const [survivor, doomed] = await Promise.all([
      startTestServer({ env }),
      startServerProcess(env),
    ]);
    onTestFinished(() => Promise.all([survivor.close(), doomed.stop()]));

    const [a, b, c] = await survivor.members(3);
    const roomId = await makeSparkTime(survivor, a, b);
    const ana = await goLive(
      { ...a, ...apiClient(doomed.url, a.token) },
      roomId
    );
    await makeSpark(survivor, a, c);
    await a.post(`/v1/rooms/${roomId}/invites`, { userId: c.id });
    const [bo, cy] = [await goLive(b, roomId), await goLive(c, roomId)];
    const guests = [ana, bo, cy];
    onTestFinished(() => guests.forEach(guest => guest.close()));

    await hear(guests, ana, bo);
    await hear(guests, cy, ana);
    expect(relayPids()).toEqual([]);
    const [relay] = await relayPidsOf(doomed.pid);
    expect(isRunning(relay)).toBe(true);

    await doomed.halt();
    await expect.poll(() => isRunning(relay)).toBe(false);
    // The app keeps trying through both of these; the test waits them out.
    await expect.poll(() => bo.session.socket.connected).toBe(false);
    await expect.poll(() => survivor.db.$count(relayPins)).toBe(0);
    const back = [await goLive(a, roomId), await goLive(b, roomId)];
    guests.push(...back);
    await hear(back, back[0], back[1]);
    await hear(back, back[1], back[0]);
    expect(relayPids()).toHaveLength(1);
  });
});
