import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { until } from './until';

const START_MS = 60_000;

/** A program in a throw-away folder that can be killed and started again. */
export async function startDaemon({ program, args, env = {}, isReady }) {
  const folder = mkdtempSync(join(tmpdir(), 'lvm-daemon-'));
  const log = [];
  let child;

  async function start() {
    child = execa(program, args, {
      cwd: folder,
      env: { PATH: process.env.PATH, ...env },
      extendEnv: false,
      reject: false,
      buffer: false,
      forceKillAfterDelay: 30_000,
    });
    child.stdout.on('data', bytes => log.push(bytes));
    child.stderr.on('data', bytes => log.push(bytes));
    await until(() => {
      if (child.exitCode === null) return isReady().catch(() => false);
      throw new Error(`${program} stopped:\n${Buffer.concat(log)}`);
    }, START_MS);
  }

  /** Answers with the exit code. `start` brings it back on the same ports. */
  async function halt(signal = 'SIGKILL') {
    child.kill(signal);
    return (await child).exitCode;
  }

  await start();
  return {
    folder,
    get pid() {
      return child.pid;
    },
    log: () => Buffer.concat(log).toString(),
    start,
    halt,
    async stop(signal?) {
      await halt(signal);
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
