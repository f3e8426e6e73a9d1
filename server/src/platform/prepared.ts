import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from './database';

let statements = 0;

/**
 * A query that is built, parsed and planned once for each connection, with
 * `sql.placeholder` for its values; any other is planned on every call. For
 * busy look-ups and writes by key, whose best plan is the same at any size.
 */
export function prepared<Query>(
  build: (db: Db) => { prepare(name: string): Query }
): (db: Db) => Query {
  const name = `statement_${(statements += 1)}`;
  const queries = new WeakMap<Db, Query>();
  return db => {
    const query = queries.get(db) ?? build(db).prepare(name);
    queries.set(db, query);
    return query;
  };
}

/**
 * SQL: `inArray` of ids for a prepared query. The sub-select hides the list's
 * length, for the sake of which PostgreSQL would plan every call anew.
 */
export function among(column: SQLWrapper, placeholder: string): SQL {
  return sql`${column} = any((select ${sql.placeholder(placeholder)}::uuid[])::uuid[])`;
}
