import { Id } from '@lvm/core/wire';
import { sql, type SQL } from 'drizzle-orm';
import { Refusal } from '../platform/refusal';
import { sparks, type SparkRow } from '../schema';

export function badCursor(): Refusal {
  return new Refusal('INVALID_INPUT', 'That cursor is not one of ours.');
}

export function cursorAt(spark: SparkRow): string {
  return `${spark.lastActivityAt.getTime()}_${spark.id}`;
}

/** SQL: Sparks that come after the cursor in the list. */
export function pastCursor(cursor: string): SQL {
  const [, time, id] = /^(\d{1,14})_(.+)$/.exec(cursor) ?? [];
  if (!Id.safeParse(id).success) throw badCursor();
  return sql`(${sparks.lastActivityAt}, ${sparks.id})
    < (${new Date(Number(time)).toISOString()}, ${id})`;
}
