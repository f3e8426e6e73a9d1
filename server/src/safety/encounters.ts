import { SAFETY, type Encounter } from '@lvm/core';
import {
  and,
  desc,
  eq,
  gte,
  isNotNull,
  isNull,
  ne,
  or,
  sql,
} from 'drizzle-orm';
import { alias, unionAll } from 'drizzle-orm/pg-core';
import { after } from '../platform/clock';
import type { Scope } from '../platform/platform';
import { reports, roomMembers, sparks, users } from '../schema';
import { otherThan, sparkOf } from '../sparks/active';
import { readPage, type Page, type PageQuery } from './page';
import { nameAndAge } from './people';

type ContextType = Encounter['contextType'];

/**
 * SQL: each Spark and each stay in a room that the member shared with someone
 * lately. Both the list in Settings and the check of a report read this.
 */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- drizzle infers the subquery
function sharedLately({ db, now }: Scope, memberId: string) {
  const since = after(now, -SAFETY.reportableMs);
  const nowSql = sql`${now.toISOString()}::timestamptz`;
  const mine = alias(roomMembers, 'mine');
  const theirs = alias(roomMembers, 'theirs');
  const parted = sql`least(${mine.leftAt}, ${theirs.leftAt}, ${nowSql})`;

  const bySpark = db
    .select({
      otherId: sql<string>`${otherThan(memberId)}`.as('other_id'),
      contextType: sql<ContextType>`'message'`.as('met_by'),
      contextId: sql<string>`${sparks.id}`.as('met_in'),
      at: sql`coalesce(${sparks.endedAt}, ${sparks.lastActivityAt})`
        .mapWith(sparks.createdAt)
        .as('met_at'),
    })
    .from(sparks)
    .where(
      and(
        sparkOf(memberId),
        or(eq(sparks.status, 'active'), gte(sparks.endedAt, since))
      )
    );
  const byRoom = db
    .select({
      otherId: sql<string>`${theirs.userId}`.as('other_id'),
      contextType: sql<ContextType>`'room'`.as('met_by'),
      contextId: sql<string>`${mine.roomId}`.as('met_in'),
      at: parted.mapWith(sparks.createdAt).as('met_at'),
    })
    .from(mine)
    .innerJoin(theirs, eq(theirs.roomId, mine.roomId))
    .where(
      and(
        eq(mine.userId, memberId),
        or(isNull(mine.leftAt), gte(mine.leftAt, since)),
        ne(theirs.userId, memberId),
        isNotNull(mine.joinedAt),
        isNotNull(theirs.joinedAt),
        sql`greatest(${mine.joinedAt}, ${theirs.joinedAt}, ${since.toISOString()})
          <= ${parted}`
      )
    );
  return unionAll(bySpark, byRoom).as('shared');
}

/** When the two were last together in that Spark or room, if it was lately. */
export async function lastTogether(
  scope: Scope,
  memberId: string,
  met: { otherId: string; contextType: ContextType; contextId: string }
): Promise<Date | undefined> {
  const shared = sharedLately(scope, memberId);
  const [latest] = await scope.db
    .select({ at: shared.at })
    .from(shared)
    .where(
      and(
        eq(shared.otherId, met.otherId),
        eq(shared.contextType, met.contextType),
        eq(shared.contextId, met.contextId)
      )
    )
    .orderBy(desc(shared.at))
    .limit(1);
  return latest?.at;
}

/** Blocked, suspended and deleted members stay listed: leaving escapes no report. */
export function listEncounters(
  scope: Scope,
  memberId: string,
  query: PageQuery
): Promise<Page<Encounter>> {
  const shared = sharedLately(scope, memberId);
  const latest = scope.db
    .selectDistinctOn([shared.otherId])
    .from(shared)
    .orderBy(shared.otherId, desc(shared.at))
    .as('latest');
  return readPage(
    query,
    (limit, offset) =>
      scope.db
        .select({
          other: users,
          contextType: latest.contextType,
          contextId: latest.contextId,
          at: latest.at,
          reportId: reports.id,
        })
        .from(latest)
        .innerJoin(users, eq(users.id, latest.otherId))
        .leftJoin(
          reports,
          and(
            eq(reports.reporterId, memberId),
            eq(reports.targetUserId, users.id),
            eq(reports.status, 'open')
          )
        )
        .orderBy(desc(latest.at), users.id)
        .limit(limit)
        .offset(offset),
    ({ other, at, reportId, ...context }) => ({
      ...context,
      person: nameAndAge(scope, other),
      at: at.toISOString(),
      reported: reportId !== null,
    })
  );
}
