import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Scope } from '../platform/platform';
import { prepared } from '../platform/prepared';
import { visibleTo } from '../profiles/visibility';
import { likes, sparks } from '../schema';
import { ofPair } from '../sparks';

/** Two members who may see each other, and what stands between them so far. */
export interface Pair {
  fromId: string;
  toId: string;
  given: { id: string; byPartner: boolean } | null;
  returned: { id: string; fromTeamId: string | null } | null;
  sparkStatus: 'active' | 'ended' | null;
}

const FROM_ID = sql.placeholder('fromId');
const TO_ID = sql.placeholder('toId');
const back = alias(likes, 'back');

const pairOf = prepared(db =>
  db
    .select({
      given: { id: likes.id, byPartner: likes.byPartner },
      returned: { id: back.id, fromTeamId: back.fromTeamId },
      sparkStatus: sparks.status,
    })
    .from(sql`(select) as pair`)
    .leftJoin(
      likes,
      and(eq(likes.fromUserId, FROM_ID), eq(likes.toUserId, TO_ID))
    )
    .leftJoin(back, and(eq(back.fromUserId, TO_ID), eq(back.toUserId, FROM_ID)))
    .leftJoin(sparks, ofPair(FROM_ID, TO_ID))
    .where(visibleTo(FROM_ID, TO_ID, sql.placeholder('now')))
);

/** Every giver with every receiver whom they may see, in one round trip. */
export async function readPairs(
  { db, now }: Scope,
  fromIds: string[],
  toIds: string[]
): Promise<Pair[]> {
  const reads = fromIds.flatMap(fromId =>
    toIds
      .filter(toId => toId !== fromId)
      .map(async toId => {
        const rows = await pairOf(db).execute({ fromId, toId, now });
        return rows.map(row => ({ fromId, toId, ...row }));
      })
  );
  return (await Promise.all(reads)).flat();
}
