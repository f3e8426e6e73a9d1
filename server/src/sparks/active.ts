import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Scope, Tx } from '../platform/platform';
import { found } from '../platform/refusal';
import { visibleTo } from '../profiles/visibility';
import { sparks, type SparkRow } from '../schema';

type MemberRef = string | SQLWrapper;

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

/** SQL: an active Spark of the member, with someone whom they may see. */
export function openTo(
  memberId: MemberRef,
  now: Date | SQLWrapper
): SQL | undefined {
  return and(
    sparkOf(memberId),
    eq(sparks.status, 'active'),
    visibleTo(memberId, otherThan(memberId), now)
  );
}

async function findOpen(
  scope: Scope,
  callerId: string,
  which: SQL
): Promise<ActiveSpark> {
  const [row] = await scope.db
    .select()
    .from(sparks)
    .where(and(which, openTo(callerId, scope.now)));
  const spark = found(row);
  return { ...spark, otherId: otherIn(spark, callerId) };
}

/** The caller's active Spark, or NOT_FOUND: also across a block or suspension. */
export function activeSpark(
  scope: Scope,
  callerId: string,
  sparkId: string
): Promise<ActiveSpark> {
  return findOpen(scope, callerId, eq(sparks.id, sparkId));
}

/** The same, found by the other member. */
export function activeSparkWith(
  scope: Scope,
  callerId: string,
  otherId: string
): Promise<ActiveSpark> {
  return findOpen(scope, callerId, ofPair(callerId, otherId));
}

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
