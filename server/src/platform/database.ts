import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type PgBoss from 'pg-boss';

/** Both drivers answer raw SQL with `rows`; nothing else of theirs is relied on. */
interface Rows extends PgQueryResultHKT {
  type: Answer<this['row']>;
}

interface Answer<Row> {
  rows: Row[];
}

export type Db = PgDatabase<Rows>;

/** One way into the database, for our queries and for the job queue's. */
export interface Connection extends PgBoss.Db {
  db: Db;
}

export interface Database extends Connection {
  transaction<Result>(
    work: (connection: Connection) => Promise<Result>
  ): Promise<Result>;
  close(): Promise<void>;
}

/** The row of a statement that always returns one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
