import { join } from 'node:path';
import type { Logger } from 'pino';
import { Clock } from './clock';
import type { Config } from './config';
import type { Database } from './database';
import { openEmbedded } from './embedded';
import { openFiles } from './files';
import { claimForMode, signingKey } from './installation';
import { Jobs } from './jobs';
import { createLimiter, noLimiter } from './limiter';
import { openLog } from './log';
import type { Hooks, Platform } from './platform';
import { openPostgres } from './postgres';
import { Realtime } from './realtime';
import { openRedis } from './redis';

function openDatabase(config: Config, log: Logger): Promise<Database> {
  const url = config.DATABASE_URL;
  if (url === 'memory:') return openEmbedded(undefined, log);
  if (url) return openPostgres(url, log);
  return openEmbedded(join(config.DATA_DIR, 'database'), log);
}

export async function openPlatform(
  config: Config,
  hooks: Hooks[]
): Promise<Platform> {
  const log = openLog(config);
  const clock = new Clock();
  const database = await openDatabase(config, log);
  await claimForMode(database.db, config).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  const redis = config.REDIS_URL ? openRedis(config.REDIS_URL, log) : undefined;
  const realtime = new Realtime(redis);
  const files = openFiles(config);
  const jobs = new Jobs(database, realtime, log, config.RUN_JOBS);
  await jobs.start();
  const running = new Set<Promise<unknown>>();

  return {
    config,
    log,
    clock,
    database,
    files,
    jobs,
    realtime,
    hooks,
    limit: config.RATE_LIMITS ? createLimiter(clock, redis) : noLimiter,
    key: await signingKey(database.db),
    background(work) {
      const task = Promise.resolve()
        .then(work)
        .catch(err => log.error({ err }, 'Background work failed'))
        .finally(() => running.delete(task));
      running.add(task);
    },
    async close() {
      await jobs.stop();
      while (running.size > 0) await Promise.all(running);
      files.close();
      redis?.disconnect();
      await database.close();
    },
  };
}
