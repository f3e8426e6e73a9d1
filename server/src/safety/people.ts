import type { Person } from '@lvm/core';
import type { Scope } from '../platform/platform';
import { toPerson } from '../profiles/people';
import type { Member } from '../schema';

/**
 * These lists name people whose clips the viewer may not see. A picture that
 * loaded for some and not for others would also give a block away.
 */
export function withoutPicture(scope: Scope, member: Member): Person {
  return toPerson(scope, member.id, { ...member, liveClipId: null });
}
