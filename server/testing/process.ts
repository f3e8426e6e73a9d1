import { join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import { packagePath } from '../src/platform/paths';
import { startDaemon } from './daemon';

const CLI = packagePath('dist/server/cli.js');

/** The built server as a process of its own, on loopback, with only `settings` set. */
export async function startServerProcess(settings = {}, nodeOptions = []) {
  const env = { PORT: String(await getPort()), ...settings };
  const url = `http://127.0.0.1:${env.PORT}`;
  const node = await startDaemon({
    program: process.execPath,
    args: [...nodeOptions, CLI],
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

/** Runs the built command to its end, with only `env` set. */
export function runCommand(args, env = {}) {
  return execa(process.execPath, [CLI, ...args], {
    env: { PATH: process.env.PATH, ...env },
    extendEnv: false,
    reject: false,
    timeout: 50_000,
  });
}
