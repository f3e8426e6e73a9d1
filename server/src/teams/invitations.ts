import type { Team } from '@lvm/core';
import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm';
import { only } from '../platform/database';
import type { Scope, Tx } from '../platform/platform';
import { notFound, Refusal } from '../platform/refusal';
import { visibleTo } from '../profiles/visibility';
import { notify } from '../push/notify';
import { partnerships, teams, users, type TeamRow } from '../schema';
import { activeSparkWith } from '../sparks';
import { endTeam, endTeamsWhere } from './end';
import {
  holdingAny,
  holdingBoth,
  membersOf,
  NOT_ENDED,
  ownTeam,
  partnerIn,
  tellBoth,
  toTeam,
} from './present';

const MAX_LISTED = 100;

function seenBy(tx: Tx, memberId: string, team: TeamRow): Team {
  return toTeam(tx, team, tx.member(partnerIn(team, memberId)));
}

function notifyPartner(
  tx: Tx,
  team: TeamRow,
  callerId: string,
  deed: string
): void {
  notify(tx, partnerIn(team, callerId), {
    topic: 'teams',
    title: 'Team Up',
    body: `${tx.member(callerId).displayName} ${deed}.`,
    target: { screen: 'team' },
  });
}

async function requireFree(
  tx: Tx,
  callerId: string,
  otherId: string
): Promise<void> {
  const teamed = await tx.db
    .select()
    .from(partnerships)
    .where(inArray(partnerships.userId, [callerId, otherId]));
  if (teamed.length === 0) return;
  const mine = teamed.some(row => row.userId === callerId);
  const message = `${mine ? 'You are' : 'They are'} already in a Team.`;
  throw new Refusal('ALREADY_IN_TEAM', message);
}

async function activate(tx: Tx, invitation: TeamRow): Promise<Team> {
  const { id: teamId, memberAId, memberBId } = invitation;
  await endTeamsWhere(
    tx,
    and(holdingAny(memberAId, memberBId), ne(teams.id, teamId))
  );
  await tx.db.insert(partnerships).values([
    { userId: memberAId, partnerId: memberBId, teamId },
    { userId: memberBId, partnerId: memberAId, teamId },
  ]);
  const team = only(
    await tx.db
      .update(teams)
      .set({ status: 'active' })
      .where(eq(teams.id, teamId))
      .returning()
  );
  await tellBoth(tx, team);
  for (const id of membersOf(team)) tx.emit(id, 'me:changed', {});
  notifyPartner(tx, team, memberBId, 'accepted your invitation');
  return seenBy(tx, memberBId, team);
}

/** Inviting someone who has already invited you accepts their invitation. */
export async function invite(
  tx: Tx,
  callerId: string,
  partnerId: string
): Promise<Team> {
  if (partnerId === callerId) {
    throw new Refusal('INVALID_INPUT', 'You cannot team up with yourself.');
  }
  const spark = await activeSparkWith(tx, callerId, partnerId);
  await requireFree(tx, callerId, partnerId);
  const [open] = await tx.db
    .select()
    .from(teams)
    .where(and(holdingBoth(callerId, partnerId), NOT_ENDED));
  if (open?.memberBId === callerId) return activate(tx, open);
  if (open) return seenBy(tx, callerId, open);

  const team = only(
    await tx.db
      .insert(teams)
      .values({
        memberAId: callerId,
        memberBId: partnerId,
        sparkId: spark.id,
        status: 'invited',
        createdAt: tx.now,
      })
      .returning()
  );
  await tellBoth(tx, team);
  notifyPartner(tx, team, callerId, 'invited you to team up');
  await tx.hook('teamInvited', { teamId: team.id, inviteeId: partnerId });
  return seenBy(tx, callerId, team);
}

export async function acceptInvitation(
  tx: Tx,
  callerId: string,
  teamId: string
): Promise<Team> {
  const team = await ownTeam(tx, callerId, teamId);
  if (team.memberBId !== callerId) throw notFound();
  if (team.status === 'ended') {
    throw new Refusal('NO_TEAM', 'That invitation is no longer open.');
  }
  if (team.status === 'active') return seenBy(tx, callerId, team);
  await activeSparkWith(tx, callerId, team.memberAId);
  await requireFree(tx, callerId, team.memberAId);
  return activate(tx, team);
}

/** Withdraws, declines or leaves, whichever fits. */
export async function leave(
  tx: Tx,
  callerId: string,
  teamId: string
): Promise<Team> {
  const team = await ownTeam(tx, callerId, teamId);
  // A repeat is answered, but shows no one the profile of a former Spark.
  if (team.status === 'ended') {
    await activeSparkWith(tx, callerId, partnerIn(team, callerId));
  }
  await endTeam(tx, teamId);
  if (team.status === 'active') {
    notifyPartner(tx, team, callerId, 'left your Team');
  }
  return seenBy(tx, callerId, { ...team, status: 'ended' });
}

export async function listTeams(
  scope: Scope,
  memberId: string
): Promise<Team[]> {
  const partnerId = sql`case when ${teams.memberAId} = ${memberId}
    then ${teams.memberBId} else ${teams.memberAId} end`;
  const rows = await scope.db
    .select()
    .from(teams)
    .innerJoin(users, eq(users.id, partnerId))
    .where(
      and(
        holdingAny(memberId),
        NOT_ENDED,
        visibleTo(memberId, users.id, scope.now)
      )
    )
    .orderBy(desc(teams.createdAt))
    .limit(MAX_LISTED);
  return rows.map(row => toTeam(scope, row.teams, row.users));
}
