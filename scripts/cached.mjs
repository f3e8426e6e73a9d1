import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

const NOT_INPUT =
  /^(node_modules|__tests__|testing|ios|android|\..*|.*\.tsbuildinfo)$/;

function filesUnder(path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .filter(name => !NOT_INPUT.test(name))
    .sort()
    .flatMap(name => filesUnder(join(path, name)));
}

/** Runs `work` unless `stamp` shows that it has run on these very inputs. */
export async function whenChanged(inputs, stamp, work) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(join(root, file)));
  }
  const digest = hash.digest('hex');
  const stampPath = join(root, stamp);
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === digest) {
    return;
  }
  // Work that is interrupted must not pass for the last one that finished.
  rmSync(stampPath, { force: true });
  await work();
  writeFileSync(stampPath, digest);
}

/** Runs a command line with its output shown. Answers whether it succeeded. */
export function attempt(command, { cwd = '.', env = {} } = {}) {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    cwd: join(root, cwd),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  return status === 0;
}

/** The same, but exits if it fails. */
export function run(command, options) {
  if (!attempt(command, options)) process.exit(1);
}
