import type { Team } from '@lvm/core';
import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import type { Scope, Tx } from '../platform/platform';
import { found } from '../platform/refusal';
import { readMember, toPerson } from '../profiles/people';
import { teams, type Member, type TeamRow } from '../schema';

export function membersOf(team: TeamRow): [string, string] {
  return [team.memberAId, team.memberBId];
}

export function partnerIn(team: TeamRow, memberId: string): string {
  return team.memberAId === memberId ? team.memberBId : team.memberAId;
}

/** SQL: Teams and invitations that hold any of these members. */
export function holdingAny(...memberIds: string[]): SQL | undefined {
  return or(
    inArray(teams.memberAId, memberIds),
    inArray(teams.memberBId, memberIds)
  );
}

/** SQL: Teams and invitations of these two, whoever asked. */
export function holdingBoth(a: string, b: string): SQL | undefined {
  return and(holdingAny(a), holdingAny(b));
}

export const NOT_ENDED = inArray(teams.status, ['invited', 'active']);

async function findTeam(
  scope: Scope,
  memberId: string,
  teamId: string
): Promise<TeamRow | undefined> {
  const [team] = await scope.db
    .select()
    .from(teams)
    .where(and(eq(teams.id, teamId), holdingAny(memberId)));
  return team;
}

/** One of the member's Teams or invitations, in any status, or NOT_FOUND. */
export async function ownTeam(
  scope: Scope,
  memberId: string,
  teamId: string
): Promise<TeamRow> {
  return found(await findTeam(scope, memberId, teamId));
}

/** Whom to lock for a call that names a Team. A Team's members never change. */
export async function involvedIn(
  scope: Scope,
  memberId: string,
  teamId: string | null | undefined
): Promise<string[]> {
  const team = teamId ? await findTeam(scope, memberId, teamId) : undefined;
  return team ? membersOf(team) : [memberId];
}

/** The Team as `partner`'s other half sees it. */
export function toTeam(scope: Scope, team: TeamRow, partner: Member): Team {
  const invited = team.status === 'invited';
  return {
    id: team.id,
    status: team.status,
    partner: toPerson(scope, partnerIn(team, partner.id), partner),
    sparkId: team.sparkId,
    incoming: invited ? team.memberAId === partner.id : undefined,
  };
}

export async function tellBoth(tx: Tx, team: TeamRow): Promise<void> {
  for (const id of membersOf(team)) {
    const partner = await readMember(tx, partnerIn(team, id));
    tx.emit(id, 'team:update', toTeam(tx, team, partner));
  }
}
