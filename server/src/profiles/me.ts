import { TERMS_VERSION, type Me, type NotificationChoices } from '@lvm/core';
import type { Scope } from '../platform/platform';
import { statusOf } from '../platform/standing';
import type { Member } from '../schema';
import { currentDuo } from './duo';
import { canLike, newestLoungeClip, toClip } from './ownClip';
import { readMember, toPerson } from './people';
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

async function activeTeam(scope: Scope, member: Member): Promise<Me['team']> {
  const { teamId, memberIds } = await currentDuo(scope, member.id);
  if (!teamId || !memberIds[1]) return undefined;
  const partner = await readMember(scope, memberIds[1]);
  return {
    id: teamId,
    status: 'active',
    partner: toPerson(scope, member.id, partner),
  };
}

export async function toMe(scope: Scope, member: Member): Promise<Me> {
  const status = statusOf(member, scope.now);
  const clip = await newestLoungeClip(scope, member);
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
    canLike: await canLike(scope, member),
    team: await activeTeam(scope, member),
    limits: await limitsOf(scope, member),
  };
}
