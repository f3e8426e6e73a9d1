import { randomUUID } from 'node:crypto';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import pg from 'pg';
import which from 'which';

const DEBIAN = '/usr/lib/postgresql';
const NOBODY = { uid: 65534, gid: 65534 };

/** The folder that holds PostgreSQL's server programs, if they are installed. */
export function findPostgres() {
  const debian = existsSync(DEBIAN) ? readdirSync(DEBIAN) : [];
  const folders = debian.map(version => join(DEBIAN, version, 'bin'));
  const initdb = which.sync('initdb', { nothrow: true });
  if (initdb) folders.push(dirname(initdb));
  return folders.find(folder => existsSync(join(folder, 'initdb')));
}

/** Starts a throw-away PostgreSQL on loopback. `durable` keeps fsync on. */
export async function startPostgres({ durable = false } = {}) {
  const bin = findPostgres();
  const folder = mkdtempSync(join(tmpdir(), 'lvm-postgres-'));
  const port = await getPort();
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? NOBODY : {};
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    execa(join(bin, program), ['-D', folder, ...args], {
      ...user,
      cwd: folder,
    });
  const settings = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=300 -c shared_buffers=512MB -c fsync=${durable}`;
  const start = () =>
    run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', settings, 'start');
  const halt = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '-N');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    halt,
    async stop() {
      await halt();
      rmSync(folder, { recursive: true });
    },
  };
}

/** The suite's PostgreSQL. Race tests are skipped where there is none. */
export const hasPostgres = Boolean(process.env.TEST_POSTGRES_URL);

/** Makes an empty database and answers with its URL. */
export async function createDatabase(url = process.env.TEST_POSTGRES_URL) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, url).href;
}
