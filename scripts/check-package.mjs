// Installs the packed tarball outside the checkout and uses it as a newcomer would.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { execa } from 'execa';
import { root } from './cached.mjs';

const folder = mkdtempSync(join(tmpdir(), 'lvm-package-'));
const outside = execa({ cwd: folder });
const command = join(folder, 'node_modules/.bin/live-video-meeting');

async function pack() {
  const args = ['pack', '--silent', '--pack-destination', folder];
  const { stdout } = await execa('npm', args, { cwd: root, lines: true });
  return join(folder, stdout.at(-1));
}

async function addressOf(server) {
  for await (const line of createInterface(server.stdout)) {
    const address = /ready at (\S+)/.exec(line)?.[1];
    if (address) return address;
  }
  throw new Error((await server).all);
}

async function visit(url) {
  async function call(path, { body, token } = {}) {
    const answer = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        'content-type': 'application/json',
        authorization: `Bearer ${token}`,
      },
      body: JSON.stringify(body),
    });
    assert.equal(answer.status, 200, path);
    return answer;
  }
  const json = async (...args) => (await call(...args)).json();

  const page = await (await call('/')).text();
  const bundle = await call(/src="(.+?\.js)"/.exec(page)[1]);
  assert.match(bundle.headers.get('cache-control'), /immutable/);
  assert.match(bundle.headers.get('content-encoding'), /br|gzip/);
  const script = await bundle.text();
  const assets = script.match(/(?<=")\/assets\/[^"]+\.ttf(?=")/g);
  await Promise.all(assets.map(path => call(path)));

  const contact = 'newcomer@example.com';
  const { localCode: code } = await json('/v1/auth/code', {
    body: { contact },
  });
  const { token } = await json('/v1/auth/verify', {
    body: { contact, code, timezone: 'UTC', birthDate: '1990-01-01' },
  });
  const { moments } = await json('/v1/lounge', { token });
  await call(moments[0].videoUrl);
}

try {
  const source = process.argv[2] ?? (await pack());
  writeFileSync(join(folder, 'package.json'), '{}');
  await outside`npm install --prefer-offline --no-audit --no-fund ${source}`;
  assert.match((await outside`${command} --help`).stdout, /moderator/);
  const options = { env: { PORT: '0' }, reject: false, timeout: 120_000 };
  const server = outside(command, { ...options, all: true });
  try {
    await visit(await addressOf(server));
  } finally {
    server.kill();
    await server;
  }
  console.log('The installed package serves the API and the web app.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
