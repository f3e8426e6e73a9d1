import type { Person } from '@lvm/core';
import type { Scope } from '../platform/platform';
import { toPerson } from '../profiles/people';
import type { Member } from '../schema';

/** For moderators, who may watch only the clips in the queue. */
export function withoutPicture(scope: Scope, member: Member): Person {
  return toPerson(scope, member.id, { ...member, liveClipId: null });
}

/**
 * Just enough to report or unblock someone. Everyone is listed alike, since a
 * picture that loaded for some and not for others would give a block away.
 */
export function nameAndAge(scope: Scope, member: Member): Person {
  return withoutPicture(scope, { ...member, gender: null, interest: null });
}
