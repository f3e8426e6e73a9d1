import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { apiClient, signUp } from '../../../testing/client';
import { runCommand, startServerProcess } from '../../../testing/process';

const scratch = mkdtempSync(join(tmpdir(), 'lvm-cli-'));
let server;

beforeAll(async () => {
  server = await startServerProcess({ SAMPLE_MEMBERS: '0' });
});
afterAll(async () => {
  await server.stop();
  rmSync(scratch, { recursive: true });
});

it('describes its commands and settings', async () => {
  const { stdout, exitCode } = await runCommand(['--help']);
  expect(stdout).toMatch(/moderator[^]*plus[^]*PORT/);
  expect(exitCode).toBe(0);
});

it.concurrent('says in one line what stops it from starting', async () => {
  const { PORT } = server.env;
  const closed = `127.0.0.1:${await getPort()}`;
  const env = {
    DATABASE_URL: 'memory:',
    DATA_DIR: scratch,
    SAMPLE_MEMBERS: '0',
  };
  const runs = await Promise.all([
    runCommand([], { ...env, PORT }),
    runCommand([], {
      ...env,
      DATABASE_URL: `postgres://app:hunter2@${closed}/app`,
    }),
  ]);
  expect(runs.map(run => [run.exitCode, run.stderr])).toEqual([
    [
      1,
      `Port ${PORT} is in use. Stop what is using it, or set PORT to another.`,
    ],
    [1, `DATABASE_URL cannot be used: connect ECONNREFUSED ${closed}`],
  ]);
});

it.concurrent('refuses production without its settings', async () => {
  const { stderr, exitCode } = await runCommand([], { NODE_ENV: 'production' });
  expect(stderr).toMatch(
    /DATABASE_URL is missing[^]*FIRST_MODERATOR is missing/
  );
  expect(exitCode).toBe(1);
});

it.concurrent(
  'says why a command cannot share the embedded database',
  async () => {
    const run = await runCommand(
      ['plus', 'grant', 'a@example.com'],
      server.env
    );
    expect(run.stderr).toMatch(/stop the server, run this again/);
  }
);

it('keeps its data over a restart, and takes a command in between', async () => {
  const { contact, token } = await signUp(server.url);
  expect(await server.halt('SIGINT')).toBe(0);
  const typed = ` ${contact.toUpperCase()}`;
  const run = await runCommand(['moderator', 'grant', typed], server.env);
  expect(run.stdout).toBe(`${contact} is now a moderator.`);
  await server.start();
  const me = await apiClient(server.url, token).get('/v1/me');
  expect(me.role).toBe('moderator');
});
