import getPort from 'get-port';
import { Redis } from 'ioredis';
import which from 'which';
import { startDaemon } from './daemon';

const program =
  which.sync('redis-server', { nothrow: true }) ??
  which.sync('valkey-server', { nothrow: true });

export const hasRedis = program !== null;

/** Starts a throw-away Redis on loopback. It keeps nothing over a restart. */
export async function startRedis() {
  const port = await getPort();
  const url = `redis://127.0.0.1:${port}`;
  const redis = await startDaemon({
    program,
    args: ['--bind', '127.0.0.1', '--port', `${port}`, '--save', ''],
    async isReady() {
      const client = new Redis(url, { retryStrategy: null });
      client.on('error', () => undefined);
      return client.ping().finally(() => client.disconnect());
    },
  });
  return Object.assign(redis, { url });
}
