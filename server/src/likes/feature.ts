import { DAY_MS, type LikeRequest, type LikeResult } from '@lvm/core';
import { likeRoutes } from '@lvm/core/wire';
import { and, eq, sql } from 'drizzle-orm';
import type { Feature } from '../platform/feature';
import { forgetOldRequests, once } from '../platform/once';
import type { Scope } from '../platform/platform';
import { prepared } from '../platform/prepared';
import { notFound } from '../platform/refusal';
import { transact } from '../platform/transact';
import { actingDuo } from '../profiles/duo';
import { limitsOf } from '../profiles/usage';
import { handouts } from '../schema';
import { readSparks } from '../sparks';
import { involvedIn } from '../teams';
import { giveLike } from './give';

/** By then its clip is no longer a handout, and a pair is only ever Liked once. */
const FORGET_AFTER_MS = 30 * DAY_MS;

const handoutOf = prepared(db =>
  db
    .select({ authorId: handouts.authorId, partnerId: handouts.partnerId })
    .from(handouts)
    .where(
      and(
        eq(handouts.viewerId, sql.placeholder('viewerId')),
        eq(handouts.clipId, sql.placeholder('clipId'))
      )
    )
);

/** Whom the clip showed when it was last handed out, its author first. */
async function shownIn(
  scope: Scope,
  viewerId: string,
  clipId: string
): Promise<string[]> {
  const [handout] = await handoutOf(scope.db).execute({ viewerId, clipId });
  if (!handout) return [];
  const { authorId, partnerId } = handout;
  return partnerId ? [authorId, partnerId] : [authorId];
}

async function like(
  scope: Scope,
  callerId: string,
  { id, clipId, teamId }: LikeRequest
): Promise<LikeResult> {
  const [fromIds, toIds] = await Promise.all([
    involvedIn(scope, callerId, teamId),
    shownIn(scope, callerId, clipId),
  ]);
  const what = ['like', clipId, teamId ?? null];
  const call = { callerId, id, what, forgetAfterMs: FORGET_AFTER_MS };
  return transact(scope.platform, [...fromIds, ...toIds], async tx => {
    const caller = tx.actor(callerId);
    let first: LikeResult | undefined;
    const sparkIds = await once(tx, call, async () => {
      const duo = await actingDuo(tx, callerId, teamId);
      if (toIds.length === 0) throw notFound();
      first = await giveLike(tx, duo, toIds);
      return first.sparks.map(spark => spark.id);
    });
    return (
      first ?? {
        sparks: await readSparks(tx, caller, sparkIds),
        limits: await limitsOf(tx, caller),
      }
    );
  });
}

export function likesFeature(): Feature {
  return {
    sweep: forgetOldRequests,
    register({ route }) {
      route(likeRoutes.like, call => like(call, call.member.id, call.body));
    },
  };
}
