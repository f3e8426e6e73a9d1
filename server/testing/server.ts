import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../src/platform/config';
import { startServer } from '../src/server';
import { apiClient, signUp } from './client';
import { emptyDatabase } from './emptyDatabase';
import { createDatabase } from './postgres';

/**
 * The in-memory server: the real one, on loopback, with a database that is never
 * written to disk. With `postgres` it has a new database on real PostgreSQL.
 */
export async function startTestServer(options = {}) {
  const { env = {}, parts = {}, postgres = false } = options;
  const folder = mkdtempSync(join(tmpdir(), 'lvm-test-'));
  const config = readConfig({
    PORT: '0',
    DATA_DIR: folder,
    DATABASE_URL: postgres ? await createDatabase() : 'memory:',
    SAMPLE_MEMBERS: '0',
    RATE_LIMITS: '0',
    LOG_LEVEL: 'error',
    ...env,
  });
  const { url, platform, close } = await startServer(config, {
    warmScreening: false,
    databaseArchive:
      config.DATABASE_URL === 'memory:' ? await emptyDatabase() : undefined,
    ...parts,
  });
  const anyone = apiClient(url);
  const setClock = now =>
    anyone.post('/local/clock', { now: new Date(now).toISOString() });
  return {
    url,
    platform,
    db: platform.database.db,
    anyone,
    signUp: member => signUp(url, member),
    /** Several new members at once. */
    members: (count, member?) =>
      Promise.all(Array.from({ length: count }, () => signUp(url, member))),
    setClock,
    advance: ms => setClock(platform.clock.now().getTime() + ms),
    async close() {
      await close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
