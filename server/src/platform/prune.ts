import { lt, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from './database';

const AT_ONCE = 5000;

/**
 * Deletes a batch of the rows whose time in this indexed column is before
 * `cutoff`. It waits for no lock, so every node's sweep may call it.
 */
export async function prune(
  db: Db,
  column: PgColumn,
  cutoff: Date
): Promise<void> {
  await db.execute(sql`delete from ${column.table} where ctid = any(array(
    select ctid from ${column.table} where ${lt(column, cutoff)}
    limit ${AT_ONCE} for update skip locked))`);
}
