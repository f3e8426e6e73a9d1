import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Scope, Tx } from '../platform/platform';
import { prepared } from '../platform/prepared';
import { found } from '../platform/refusal';
import { visibleTo, type MemberRef } from '../profiles/visibility';
import { sparks, type SparkRow } from '../schema';

export type SparkSide = typeof sparks.userAId | typeof sparks.userBId;

export interface ActiveSpark extends SparkRow {
  otherId: string;
}

export function otherIn(spark: SparkRow, memberId: string): string {
  return spark.userAId === memberId ? spark.userBId : spark.userAId;
}

/** SQL: `otherIn`. */
export function otherThan(memberId: MemberRef): SQL {
  return sql`case when ${sparks.userAId} = ${memberId}
    then ${sparks.userBId} else ${sparks.userAId} end`;
}

/** SQL: the `sparks` row of this pair, whatever its status. */
export function ofPair(a: MemberRef, b: MemberRef): SQL {
  return sql`(${sparks.userAId} = least(${a}::uuid, ${b}::uuid)
    and ${sparks.userBId} = greatest(${a}::uuid, ${b}::uuid))`;
}

/** SQL: the member is one of the two. */
export function sparkOf(memberId: MemberRef): SQL | undefined {
  return or(eq(sparks.userAId, memberId), eq(sparks.userBId, memberId));
}

/**
 * SQL: an active Spark of the member, with someone whom they may see.
 * It offers no index, which keeps the planner on the key that the query names.
 */
export function openTo(
  memberId: MemberRef,
  now: Date | SQLWrapper
): SQL | undefined {
  return and(
    sql`${memberId} = any(array[${sparks.userAId}, ${sparks.userBId}])`,
    eq(sparks.status, 'active'),
    visibleTo(memberId, otherThan(memberId), now)
  );
}

const CALLER_ID = sql.placeholder('callerId');
const KEY = sql.placeholder('key');

function finderOf(
  which: SQL
): (scope: Scope, callerId: string, key: string) => Promise<ActiveSpark> {
  const open = and(which, openTo(CALLER_ID, sql.placeholder('now')));
  const query = prepared(db => db.select().from(sparks).where(open));
  return async ({ db, now }, callerId, key) => {
    const spark = found((await query(db).execute({ callerId, key, now }))[0]);
    return { ...spark, otherId: otherIn(spark, callerId) };
  };
}

/** The caller's active Spark by its id, or NOT_FOUND: also across a block or suspension. */
export const activeSpark = finderOf(eq(sparks.id, KEY));

/** The same, by the other member's id. */
export const activeSparkWith = finderOf(ofPair(CALLER_ID, KEY));

/** SQL: now, or just after the last activity if the clock has not passed it. */
export function nextActivity(now: string | SQLWrapper): SQL {
  return sql`greatest(${now}::timestamptz,
    ${sparks.lastActivityAt} + interval '1 millisecond')`;
}

/** Moves the Spark to the top of both lists. */
export async function touchSpark(tx: Tx, sparkId: string): Promise<void> {
  await tx.db
    .update(sparks)
    .set({ lastActivityAt: nextActivity(tx.now.toISOString()) })
    .where(eq(sparks.id, sparkId));
}
