import type { Db } from './database';

/**
 * A query that is built once for each connection, with `sql.placeholder` for its
 * values. Building takes longer than running, so the busiest queries use this.
 */
export function prepared<Query>(
  build: (db: Db) => { prepare(name: string): Query }
): (db: Db) => Query {
  const queries = new WeakMap<Db, Query>();
  return db => {
    const query = queries.get(db) ?? build(db).prepare('');
    queries.set(db, query);
    return query;
  };
}
