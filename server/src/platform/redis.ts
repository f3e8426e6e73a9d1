import { once } from 'node:events';
import { Redis, type RedisOptions } from 'ioredis';
import type { Logger } from 'pino';
import { unusable, type Config } from './config';

const OPTIONS = {
  lazyConnect: true,
  retryStrategy: attempt => Math.min(attempt * 100, 1000),
} satisfies RedisOptions;

/**
 * A command fails at once while Redis is away, so that no call waits for it.
 * The duplicates, which listen for other nodes, wait for it to come back.
 */
export class SharedRedis extends Redis {
  readonly #duplicates: Redis[] = [];

  constructor(
    private readonly url: string,
    private readonly onInterrupted: () => void
  ) {
    super(url, {
      ...OPTIONS,
      enableAutoPipelining: true,
      enableOfflineQueue: false,
      maxRetriesPerRequest: 0,
      socketTimeout: 5000,
    });
    this.on('close', onInterrupted);
  }

  get connected(): boolean {
    return [this, ...this.#duplicates].every(one => one.status === 'ready');
  }

  override duplicate(): Redis {
    const redis = new Redis(this.url, {
      ...OPTIONS,
      maxRetriesPerRequest: null,
      // Longer than the adapter's blocking read.
      socketTimeout: 15_000,
    });
    // The main connection reports the same errors.
    redis.on('error', () => undefined).on('close', this.onInterrupted);
    this.#duplicates.push(redis);
    return redis;
  }

  override disconnect(reconnect = false): void {
    if (!reconnect) this.#duplicates.forEach(redis => redis.disconnect());
    super.disconnect(reconnect);
  }
}

export async function openRedis(
  { REDIS_URL }: Config,
  log: Logger,
  onInterrupted: () => void
): Promise<SharedRedis | undefined> {
  if (!REDIS_URL) return undefined;
  const redis = new SharedRedis(REDIS_URL, onInterrupted);
  // Unlike `connect`, this rejects with the cause.
  const ready = once(redis, 'ready');
  await Promise.all([ready, redis.connect()]).catch((cause: unknown) => {
    redis.disconnect();
    throw unusable('REDIS_URL', cause);
  });
  redis.on('error', err => log.warn({ err }, 'Redis is unreachable'));
  return redis;
}
