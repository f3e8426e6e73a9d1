import { TERMS_VERSION, type Me, type NotificationChoices } from '@lvm/core';
import { eq, sql } from 'drizzle-orm';
import type { Scope } from '../platform/platform';
import { prepared } from '../platform/prepared';
import { statusOf } from '../platform/standing';
import { partnerships, teams, users, type Member } from '../schema';
import { canLike, newestLoungeClip, toClip } from './ownClip';
import { toPerson } from './people';
import { limitsOf } from './usage';

const ALL_NOTIFICATIONS: NotificationChoices = {
  sparks: true,
  messages: true,
  knocks: true,
  rooms: true,
  teams: true,
};

export function notificationsOf(member: Member): NotificationChoices {
  return { ...ALL_NOTIFICATIONS, ...member.notifications };
}

export function hasAcceptedTerms(member: Member): boolean {
  return member.termsVersion >= TERMS_VERSION;
}

const teamOf = prepared(db =>
  db
    .select({ id: teams.id, sparkId: teams.sparkId, partner: users })
    .from(partnerships)
    .innerJoin(teams, eq(teams.id, partnerships.teamId))
    .innerJoin(users, eq(users.id, partnerships.partnerId))
    .where(eq(partnerships.userId, sql.placeholder('userId')))
);

async function activeTeam(scope: Scope, userId: string): Promise<Me['team']> {
  const [team] = await teamOf(scope.db).execute({ userId });
  if (!team) return undefined;
  const partner = toPerson(scope, userId, team.partner);
  return { ...team, status: 'active', partner };
}

export async function toMe(scope: Scope, member: Member): Promise<Me> {
  const status = statusOf(member, scope.now);
  const [clip, mayLike, team, limits] = await Promise.all([
    newestLoungeClip(scope, member),
    canLike(scope, member),
    activeTeam(scope, member.id),
    limitsOf(scope, member),
  ]);
  return {
    id: member.id,
    displayName: member.displayName,
    birthDate: member.birthDate,
    gender: member.gender,
    interest: member.interest,
    timezone: member.timezone,
    role: member.role,
    status,
    suspendedUntil:
      status === 'suspended'
        ? (member.suspendedUntil?.toISOString() ?? null)
        : null,
    plusUntil: member.plusUntil?.toISOString() ?? null,
    termsAccepted: hasAcceptedTerms(member),
    notifications: notificationsOf(member),
    clip: clip && toClip(scope, clip, member.hiddenByReports),
    canLike: mayLike,
    team,
    limits,
  };
}
