import type { Member } from '../schema';
import { Refusal } from './refusal';

/** A suspension lifts by itself, whether or not the sweep has come by. */
export function statusOf(member: Member, now: Date): Member['status'] {
  const lifted = member.suspendedUntil !== null && member.suspendedUntil <= now;
  return member.status === 'suspended' && lifted ? 'active' : member.status;
}

export function unauthenticated(): Refusal {
  return new Refusal('UNAUTHENTICATED', 'Sign in to continue.');
}

export function requireActive(member: Member, now: Date): Member {
  const status = statusOf(member, now);
  if (status === 'deleted') throw unauthenticated();
  if (status === 'suspended') {
    const until = member.suspendedUntil ?? undefined;
    throw new Refusal('SUSPENDED', 'This account is suspended.', until);
  }
  return member;
}
