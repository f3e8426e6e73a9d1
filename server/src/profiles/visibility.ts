import { and, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Scope } from '../platform/platform';
import { blocks, users } from '../schema';

/** A member's id, or SQL for one. */
export type MemberRef = string | SQLWrapper;

/** SQL: either has blocked the other. */
export function blockBetween(a: MemberRef, b: MemberRef): SQL {
  return sql`exists (select from ${blocks} as b
    where (b.blocker_id = ${a} and b.blocked_id = ${b})
       or (b.blocker_id = ${b} and b.blocked_id = ${a}))`;
}

/**
 * SQL: the one answer to "may these two see each other?". The other member is
 * in good standing, and there is no block in either direction.
 */
export function visibleTo(
  viewer: MemberRef,
  other: MemberRef,
  now: Date | SQLWrapper
): SQL {
  return sql`(exists (select from ${users} as u where u.id = ${other}
      and (u.status = 'active' or (u.status = 'suspended'
        and u.suspended_until <= ${now instanceof Date ? now.toISOString() : now})))
    and not ${blockBetween(viewer, other)})`;
}

/** Those of `ids` that the viewer may see. */
export async function visibleAmong(
  scope: Scope,
  viewerId: string,
  ids: string[]
): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await scope.db
    .select({ id: users.id })
    .from(users)
    .where(
      and(inArray(users.id, ids), visibleTo(viewerId, users.id, scope.now))
    );
  return rows.map(row => row.id);
}

export async function canSee(
  scope: Scope,
  viewerId: string,
  otherId: string
): Promise<boolean> {
  return (await visibleAmong(scope, viewerId, [otherId])).length > 0;
}
