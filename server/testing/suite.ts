import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from './server';

/** One server for the enclosing file or `describe`; usable inside tests and hooks. */
export function serverForSuite(options?) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.close());
  return server;
}
