import { eq, sql } from 'drizzle-orm';
import type { Scope } from '../platform/platform';
import { prepared } from '../platform/prepared';
import { Refusal } from '../platform/refusal';
import { partnerships } from '../schema';

/** Who acts together. A solo member is a duo of one; the one who tapped is first. */
export interface Duo {
  teamId: string | null;
  memberIds: [string] | [string, string];
}

export function solo(memberId: string): Duo {
  return { teamId: null, memberIds: [memberId] };
}

const partnershipOf = prepared(db =>
  db
    .select()
    .from(partnerships)
    .where(eq(partnerships.userId, sql.placeholder('memberId')))
);

/** The member with their active Team's partner, or alone if they have none. */
export async function currentDuo(scope: Scope, memberId: string): Promise<Duo> {
  const [row] = await partnershipOf(scope.db).execute({ memberId });
  return row
    ? { teamId: row.teamId, memberIds: [memberId, row.partnerId] }
    : solo(memberId);
}

/** Who a call is made as: solo without `teamId`, else that very Team or NO_TEAM. */
export async function actingDuo(
  scope: Scope,
  memberId: string,
  teamId: string | null | undefined
): Promise<Duo> {
  if (!teamId) return solo(memberId);
  const duo = await currentDuo(scope, memberId);
  if (duo.teamId !== teamId) {
    throw new Refusal('NO_TEAM', 'That is not your active Team.');
  }
  return duo;
}
