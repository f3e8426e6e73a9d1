import { ageOn, type Person } from '@lvm/core';
import { localDate } from '@lvm/core/days';
import { clipAddresses } from '../platform/mediaAddress';
import type { Scope } from '../platform/platform';
import { among, prepared } from '../platform/prepared';
import { found } from '../platform/refusal';
import { users, type Member } from '../schema';

const membersById = prepared(db =>
  db.select().from(users).where(among(users.id, 'ids'))
);

export async function readMember(scope: Scope, id: string): Promise<Member> {
  const [member] = await membersById(scope.db).execute({ ids: [id] });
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
    displayName: member.displayName || 'New member',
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
  const rows = ids.length ? await membersById(scope.db).execute({ ids }) : [];
  const byId = new Map(rows.map(row => [row.id, row]));
  return id => toPerson(scope, viewerId, found(byId.get(id)));
}
