import { and, eq, inArray, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Scope } from '../platform/platform';
import { visibleTo } from '../profiles/visibility';
import { likes, sparks, users } from '../schema';
import { ofPair } from '../sparks';

/** Two members who may see each other, and what stands between them so far. */
export interface Pair {
  fromId: string;
  toId: string;
  given: { id: string; byPartner: boolean } | null;
  returned: { id: string; fromTeamId: string | null } | null;
  sparkStatus: 'active' | 'ended' | null;
}

const giver = alias(users, 'giver');
const back = alias(likes, 'back');

/** Every giver with every receiver, in one query however many there are. */
export function readPairs(
  scope: Scope,
  fromIds: string[],
  toIds: string[]
): Promise<Pair[]> {
  return scope.db
    .select({
      fromId: giver.id,
      toId: users.id,
      given: { id: likes.id, byPartner: likes.byPartner },
      returned: { id: back.id, fromTeamId: back.fromTeamId },
      sparkStatus: sparks.status,
    })
    .from(giver)
    .innerJoin(users, and(inArray(users.id, toIds), ne(users.id, giver.id)))
    .leftJoin(
      likes,
      and(eq(likes.fromUserId, giver.id), eq(likes.toUserId, users.id))
    )
    .leftJoin(
      back,
      and(eq(back.fromUserId, users.id), eq(back.toUserId, giver.id))
    )
    .leftJoin(sparks, ofPair(giver.id, users.id))
    .where(
      and(inArray(giver.id, fromIds), visibleTo(giver.id, users.id, scope.now))
    );
}
