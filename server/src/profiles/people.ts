import { ageOn, type Person } from '@lvm/core';
import { localDate } from '@lvm/core/days';
import { eq, inArray } from 'drizzle-orm';
import { clipAddresses } from '../platform/mediaAddress';
import type { Scope } from '../platform/platform';
import { found } from '../platform/refusal';
import { users, type Member } from '../schema';

export async function readMember(scope: Scope, id: string): Promise<Member> {
  const [member] = await scope.db.select().from(users).where(eq(users.id, id));
  return found(member);
}

/** Shapes `member` for one viewer. Whether they may see each other is asked apart. */
export function toPerson(
  scope: Scope,
  viewerId: string,
  member: Member
): Person {
  const clipId = member.hiddenByReports ? null : member.liveClipId;
  return {
    id: member.id,
    displayName: member.displayName,
    age: ageOn(member.birthDate, localDate(scope.now, member.timezone)),
    gender: member.gender ?? undefined,
    interest: member.interest ?? undefined,
    posterUrl: clipId
      ? clipAddresses(scope, viewerId, clipId).posterUrl
      : undefined,
    sample: member.sample || undefined,
  };
}

/** Reads the members in one query, and answers with a look-up by id. */
export async function readPeople(
  scope: Scope,
  viewerId: string,
  ids: string[]
): Promise<(id: string) => Person> {
  const rows = ids.length
    ? await scope.db.select().from(users).where(inArray(users.id, ids))
    : [];
  const byId = new Map(rows.map(row => [row.id, row]));
  return id => toPerson(scope, viewerId, found(byId.get(id)));
}
