// Starts the server and Metro for a phone on this network. Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { root } from './cached.mjs';

const mobile = join(root, 'mobile');

/** Kept between starts, since an open app that sends an old secret is signed out. */
function keptSecret() {
  const file = join(mobile, '.expo/pairing-secret');
  if (!existsSync(file)) {
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, randomBytes(24).toString('base64url'), { mode: 0o600 });
  }
  return readFileSync(file, 'utf8');
}

const HOST = process.env.HOST || '0.0.0.0';
const PORT = process.env.PORT || '3000';
const PAIRING_SECRET = process.env.PAIRING_SECRET || keptSecret();

const expo = createRequire(join(mobile, 'package.json')).resolve(
  'expo/bin/cli'
);
const reach = /^(127\.|localhost$)/.test(HOST) ? '--localhost' : '--lan';

const server = spawn(
  process.execPath,
  ['--enable-source-maps', 'dist/server/cli.js'],
  {
    cwd: root,
    // The keyboard belongs to Metro.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, HOST, PORT, PAIRING_SECRET },
  }
);

const metro = spawn(
  process.execPath,
  [expo, 'start', reach, ...process.argv.slice(2)],
  {
    cwd: mobile,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      PHONE_SERVER_PORT: PORT,
      PHONE_PAIRING_SECRET: PAIRING_SECRET,
    },
  }
);

const stop = () => [server, metro].forEach(child => child.kill());

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
for (const child of [server, metro]) {
  child.on('exit', code => {
    process.exitCode ||= code ?? 0;
    stop();
  });
}
