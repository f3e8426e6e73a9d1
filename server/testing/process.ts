import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import { packagePath } from '../src/platform/paths';
import { until } from './until';

const START_MS = 90_000;

/** The built server as a process of its own, on loopback, with only `settings` set. */
export async function startServerProcess(settings = {}, nodeOptions = []) {
  const folder = mkdtempSync(join(tmpdir(), 'lvm-node-'));
  const env = { PORT: String(await getPort()), DATA_DIR: folder, ...settings };
  const url = `http://127.0.0.1:${env.PORT}`;
  const log = [];
  let child;

  async function start() {
    const command = [...nodeOptions, packagePath('dist/server/cli.js')];
    child = execa(process.execPath, command, {
      env: { PATH: process.env.PATH, ...env },
      extendEnv: false,
      reject: false,
      buffer: false,
      forceKillAfterDelay: 30_000,
    });
    child.stdout.on('data', bytes => log.push(bytes));
    child.stderr.on('data', bytes => log.push(bytes));
    const isReady = () =>
      fetch(`${url}/health`).then(
        answer => answer.ok,
        () => false
      );
    await until(async () => {
      if (child.exitCode === null) return isReady();
      throw new Error(`The server stopped:\n${Buffer.concat(log)}`);
    }, START_MS);
  }

  /** Answers with the exit code. `start` brings it back on the same port. */
  async function halt(signal = 'SIGTERM') {
    child.kill(signal);
    return (await child).exitCode;
  }

  await start();
  return {
    url,
    env,
    get pid() {
      return child.pid;
    },
    log: () => Buffer.concat(log).toString(),
    start,
    halt,
    async stop() {
      await halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
