import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { unusable } from './config';
import { PLAN_AFRESH, type Connection, type Database } from './database';
import { digest } from './digest';
import { packagePath } from './paths';

const CONNECT_TIMEOUT_MS = 10_000;
/** A node that hangs must not keep members locked. */
const ABANDONED_TRANSACTION_MS = 60_000;

// Lists of many lengths would otherwise fill each connection's memory with plans.
const MOST_VALUES = 24;
const MOST_STATEMENTS = 600;

export interface PostgresOptions {
  url: string;
  connections: number;
  log: Logger;
  onInterrupted(): void;
}

const statementNames = new Map<string, string>();

/** PostgreSQL plans a named statement once for each connection, not on each call. */
function nameOf(text: string, values: unknown[]): string | undefined {
  const worthKeeping =
    !text.includes(PLAN_AFRESH) &&
    values.length > 0 &&
    values.length <= MOST_VALUES &&
    statementNames.size < MOST_STATEMENTS;
  if (worthKeeping && !statementNames.has(text)) {
    statementNames.set(text, digest(text));
  }
  return statementNames.get(text);
}

function connection(client: pg.Pool | pg.PoolClient): Connection {
  const query = (config: pg.QueryConfig, values: unknown[] = []): unknown =>
    client.query({ ...config, values, name: nameOf(config.text, values) });
  return {
    // drizzle only calls `query`.
    db: drizzle({ client: { query } as pg.Pool, casing: 'snake_case' }),
    executeSql: (text, values) => client.query(text, values),
  };
}

/** Nodes that start together take turns; the lock goes with the connection. */
async function migrateInTurn(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), {
      migrationsFolder: packagePath('server/migrations'),
    });
  } finally {
    client.release(true);
  }
}

export async function openPostgres({
  url,
  connections: max,
  log,
  onInterrupted,
}: PostgresOptions): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    keepAlive: true,
    pipeline: true,
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  const connections = new WeakMap<pg.PoolClient, Connection>();
  pool.on('error', err => log.warn({ err }, 'A database connection dropped'));
  // Without a listener, a connection that drops while lent out ends the process.
  pool.on('connect', client => client.on('error', onInterrupted));
  await migrateInTurn(pool).catch(async (cause: unknown) => {
    await pool.end();
    throw unusable('DATABASE_URL', cause);
  });

  return {
    ...connection(pool),
    async transaction(work) {
      const client = await pool.connect();
      const lent = connections.get(client) ?? connection(client);
      connections.set(client, lent);
      try {
        await client.query('begin');
        const result = await work(lent);
        await client.query('commit');
        client.release();
        return result;
      } catch (error) {
        await client.query('rollback').then(
          () => client.release(),
          () => client.release(true)
        );
        throw error;
      }
    },
    close: () => pool.end(),
  };
}
