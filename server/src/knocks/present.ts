import type { Knock } from '@lvm/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { clipAddresses } from '../platform/mediaAddress';
import type { Scope } from '../platform/platform';
import { found } from '../platform/refusal';
import { readPeople } from '../profiles/people';
import { visibleTo } from '../profiles/visibility';
import { clips, knocks, type ClipRow, type KnockRow } from '../schema';
import { joinable, namedPartner } from './life';

function deliveryOf(knock: KnockRow, clip: ClipRow | null): Knock['delivery'] {
  if (knock.removed) return 'removed';
  if (knock.deliveredAt) return 'delivered';
  // A live clip is undelivered only while reports hide its sender's.
  return clip?.heldAt || clip?.status === 'live' ? 'review' : 'screening';
}

/** A Knock expires on time, whether or not the sweep has come by. */
function statusAt(knock: KnockRow, now: Date): Knock['status'] {
  const due = knock.deliveredAt !== null && knock.expiresAt <= now;
  return knock.status === 'sent' && due ? 'expired' : knock.status;
}

interface Selection {
  where: (SQL | undefined)[];
  order?: SQL[];
  limit?: number;
}

/** The selected Knocks as one member sees them: without a partner they may not see. */
export async function presentKnocks(
  scope: Scope,
  viewerId: string,
  { where, order = [], limit }: Selection
): Promise<Knock[]> {
  const { now } = scope;
  const query = scope.db
    .select({
      knock: knocks,
      clip: clips,
      joinable: sql<boolean>`${joinable(now)}`,
      seesPartner: sql<boolean>`${visibleTo(viewerId, knocks.partnerId, now)}`,
    })
    .from(knocks)
    .leftJoin(clips, eq(clips.id, knocks.clipId))
    .where(and(...where))
    .orderBy(...order);
  const rows = await (limit ? query.limit(limit) : query);
  const ids = rows.flatMap(({ knock }) => [
    knock.fromUserId,
    knock.toUserId,
    namedPartner(knock) ?? knock.fromUserId,
  ]);
  const person = await readPeople(scope, viewerId, [...new Set(ids)]);
  return rows.map(({ knock, clip, ...facts }) => {
    const partnerId = facts.seesPartner && namedPartner(knock);
    return {
      id: knock.id,
      sparkId: knock.sparkId,
      from: person(knock.fromUserId),
      partner: partnerId ? person(partnerId) : undefined,
      to: person(knock.toUserId),
      status: statusAt(knock, now),
      delivery: deliveryOf(knock, clip),
      joinable: facts.joinable,
      clipId: knock.clipId,
      ...clipAddresses(scope, viewerId, knock.clipId),
      createdAt: knock.createdAt.toISOString(),
      expiresAt: knock.expiresAt.toISOString(),
    };
  });
}

export async function presentKnock(
  scope: Scope,
  viewerId: string,
  id: string,
  ...where: SQL[]
): Promise<Knock> {
  const selection = { where: [eq(knocks.id, id), ...where] };
  const [knock] = await presentKnocks(scope, viewerId, selection);
  return found(knock);
}
