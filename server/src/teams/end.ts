import { and, eq, inArray, notExists, type SQL } from 'drizzle-orm';
import type { Tx } from '../platform/platform';
import { likes, partnerships, sparks, teams, type TeamRow } from '../schema';
import { ofPair } from '../sparks';
import {
  holdingAny,
  holdingBoth,
  membersOf,
  NOT_ENDED,
  tellBoth,
} from './present';

async function withdrawLikes(tx: Tx, teamId: string): Promise<void> {
  const answered = tx.db
    .select({ id: sparks.id })
    .from(sparks)
    .where(ofPair(likes.fromUserId, likes.toUserId));
  await tx.db
    .delete(likes)
    .where(
      and(
        eq(likes.fromTeamId, teamId),
        eq(likes.byPartner, true),
        notExists(answered)
      )
    );
}

async function dissolve(tx: Tx, team: TeamRow): Promise<void> {
  const parted = await tx.db
    .delete(partnerships)
    .where(eq(partnerships.teamId, team.id))
    .returning();
  // An invitation has no partnerships, and nothing was done in its name.
  if (parted.length === 0) return;
  const memberIds = membersOf(team);
  await withdrawLikes(tx, team.id);
  await tx.hook('teamEnded', { teamId: team.id, memberIds });
  for (const id of memberIds) tx.emit(id, 'me:changed', {});
}

/**
 * The one way a Team or an invitation ends. Both partners of an active Team
 * must be locked; for an invitation, either member is enough.
 */
export async function endTeamsWhere(
  tx: Tx,
  which: SQL | undefined
): Promise<void> {
  // In id order, since two acceptances may end the same invitations.
  const open = tx.db
    .select({ id: teams.id })
    .from(teams)
    .where(and(which, NOT_ENDED))
    .orderBy(teams.id)
    .for('no key update');
  const ended = await tx.db
    .update(teams)
    .set({ status: 'ended' })
    .where(inArray(teams.id, open))
    .returning();
  for (const team of ended) {
    await dissolve(tx, team);
    await tellBoth(tx, team);
  }
}

/** Ends a Team or an invitation. Does nothing if there is none to end. */
export async function endTeam(
  tx: Tx,
  teamId: string | null | undefined
): Promise<void> {
  if (teamId) await endTeamsWhere(tx, eq(teams.id, teamId));
}

/** For Unspark and block: the pair's Team, or an invitation between them. */
export function endTeamsBetween(tx: Tx, a: string, b: string): Promise<void> {
  return endTeamsWhere(tx, holdingBoth(a, b));
}

/** For suspension and deletion: the member's Team and all their invitations. */
export function endTeamsOf(tx: Tx, memberId: string): Promise<void> {
  return endTeamsWhere(tx, holdingAny(memberId));
}
