import type { Person, Spark, SparkPage } from '@lvm/core';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Scope } from '../platform/platform';
import { among, prepared } from '../platform/prepared';
import { found } from '../platform/refusal';
import { toPerson } from '../profiles/people';
import { knocksLeftIn } from '../profiles/usage';
import { visibleTo } from '../profiles/visibility';
import { messages, sparks, users, type Member, type SparkRow } from '../schema';
import { openTo, otherThan, type SparkSide } from './active';
import { cursorAt, pastCursor } from './cursor';
import { toMessage } from './messages';
import { totalUnread, unreadKey } from './unread';

export function toSpark(
  spark: SparkRow,
  viewerId: string,
  other: Person,
  knocksLeft: number
): Spark {
  return {
    id: spark.id,
    other,
    unread: spark[unreadKey(spark, viewerId)],
    knocksLeft,
    createdAt: spark.createdAt.toISOString(),
    lastActivityAt: spark.lastActivityAt.toISOString(),
    asTeam: spark.asTeam,
  };
}

const NEWEST_FIRST = [desc(sparks.lastActivityAt), desc(sparks.id)];

const VIEWER_ID = sql.placeholder('viewerId');

const openSparks = prepared(db => {
  const newestMessage = db
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.sparkId, sparks.id), isNull(messages.removedAt)))
    .orderBy(desc(messages.position))
    .limit(1);
  return db
    .select()
    .from(sparks)
    .innerJoin(users, eq(users.id, otherThan(VIEWER_ID)))
    .leftJoin(messages, eq(messages.id, newestMessage))
    .where(
      and(among(sparks.id, 'ids'), openTo(VIEWER_ID, sql.placeholder('now')))
    )
    .orderBy(...NEWEST_FIRST);
});

/** Those of these Sparks that are open to the viewer, by last activity. */
export async function readSparks(
  scope: Scope,
  viewer: Member,
  ids: string[]
): Promise<Spark[]> {
  if (ids.length === 0) return [];
  const [rows, knocksLeft] = await Promise.all([
    openSparks(scope.db).execute({ ids, viewerId: viewer.id, now: scope.now }),
    knocksLeftIn(scope, viewer),
  ]);
  return rows.map(({ sparks: spark, users: other, messages: last }) => ({
    ...toSpark(
      spark,
      viewer.id,
      toPerson(scope, viewer.id, other),
      knocksLeft(spark.id)
    ),
    lastMessage: last ? toMessage(last) : undefined,
  }));
}

export async function readSpark(
  scope: Scope,
  viewer: Member,
  id: string
): Promise<Spark> {
  return found((await readSparks(scope, viewer, [id]))[0]);
}

export async function listSparks(
  scope: Scope,
  viewer: Member,
  { limit, cursor }: { limit: number; cursor?: string }
): Promise<SparkPage> {
  // One walk down each side's index, so a page costs the same in any list.
  const side = (own: SparkSide, other: SparkSide): Promise<SparkRow[]> =>
    scope.db
      .select()
      .from(sparks)
      .where(
        and(
          eq(own, viewer.id),
          eq(sparks.status, 'active'),
          cursor ? pastCursor(cursor) : undefined,
          visibleTo(viewer.id, other, scope.now)
        )
      )
      .orderBy(...NEWEST_FIRST)
      .limit(limit + 1);
  const [asA, asB, unread] = await Promise.all([
    side(sparks.userAId, sparks.userBId),
    side(sparks.userBId, sparks.userAId),
    totalUnread(scope, viewer.id),
  ]);
  const rows = [...asA, ...asB].sort(
    (a, b) =>
      b.lastActivityAt.getTime() - a.lastActivityAt.getTime() ||
      (a.id < b.id ? 1 : -1)
  );
  const page = rows.slice(0, limit);
  const edge = rows.length > limit ? page.at(-1) : undefined;
  const ids = page.map(spark => spark.id);
  return {
    sparks: await readSparks(scope, viewer, ids),
    nextCursor: edge ? cursorAt(edge) : null,
    unread,
  };
}
