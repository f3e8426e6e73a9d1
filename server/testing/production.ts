import { randomUUID } from 'node:crypto';
import which from 'which';
import { apiClient } from './client';
import { startInbox } from './inbox';
import { createDatabase, hasPostgres } from './postgres';
import { startServerProcess } from './process';
import { hasRedis, startRedis } from './redis';
import { hasS3, startS3 } from './s3';

export const hasProductionEngines =
  hasPostgres &&
  hasRedis &&
  hasS3 &&
  which.sync('ffmpeg', { nothrow: true }) !== null;

export const FIRST_MODERATOR = 'moderator@example.com';

/**
 * Server processes in production mode, started together on an empty database,
 * Redis and S3. `nodes` holds each one's own settings.
 */
export async function startProduction({ nodes = [{}, {}], postgresUrl } = {}) {
  const [DATABASE_URL, redis, s3, inbox] = await Promise.all([
    createDatabase(postgresUrl),
    startRedis(),
    startS3(),
    startInbox(),
  ]);
  const env = {
    NODE_ENV: 'production',
    DATABASE_URL,
    REDIS_URL: redis.url,
    TRUST_PROXY: 'none',
    RELAY_PUBLIC_ADDRESS: '127.0.0.1',
    FIRST_MODERATOR,
    OPERATOR_NAME: 'Example Operator',
    OPERATOR_CONTACT: 'help@example.com',
    ...s3.env,
    ...inbox.env,
  };
  const starts = await Promise.allSettled(
    nodes.map(own => startServerProcess({ ...env, ...own }))
  );
  const running = starts.flatMap(start => start.value ?? []);
  async function stop() {
    await Promise.all(running.map(node => node.stop()));
    await Promise.all([redis.stop(), s3.stop(), inbox.stop()]);
  }
  const failure = starts.find(start => start.status === 'rejected');
  if (failure) {
    await stop();
    throw failure.reason;
  }

  /** A member who signed in on `node` with the code that was sent to them. */
  async function signUp(node, contact = `${randomUUID()}@example.com`) {
    const anyone = apiClient(node.url);
    await anyone.post('/v1/auth/code', { contact });
    const { token, me } = await anyone.post('/v1/auth/verify', {
      contact,
      code: inbox.codeFor(contact),
      timezone: 'UTC',
      birthDate: '1995-05-20',
    });
    const client = apiClient(node.url, token);
    await client.patch('/v1/me', { displayName: 'Tester', acceptTerms: true });
    const on = other => apiClient(other.url, token);
    return { ...client, id: me.id, contact, on };
  }

  return { env, nodes: running, redis, s3, inbox, signUp, stop };
}
