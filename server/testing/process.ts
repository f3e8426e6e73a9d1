import { join } from 'node:path';
import getPort from 'get-port';
import { packagePath } from '../src/platform/paths';
import { startDaemon } from './daemon';

/** The built server as a process of its own, on loopback, with only `settings` set. */
export async function startServerProcess(settings = {}, nodeOptions = []) {
  const env = { PORT: String(await getPort()), ...settings };
  const url = `http://127.0.0.1:${env.PORT}`;
  const node = await startDaemon({
    program: process.execPath,
    args: [...nodeOptions, packagePath('dist/server/cli.js')],
    env,
    isReady: async () => (await fetch(`${url}/health`)).ok,
  });
  const { stop } = node;
  return Object.assign(node, {
    url,
    env: { DATA_DIR: join(node.folder, '.data'), ...env },
    stop: () => stop('SIGTERM'),
  });
}
