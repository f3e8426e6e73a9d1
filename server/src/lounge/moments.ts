import type { Moment } from '@lvm/core';
import { clipAddresses } from '../platform/mediaAddress';
import { among, prepared } from '../platform/prepared';
import { readPeople } from '../profiles/people';
import { clips } from '../schema';
import type { Candidate, Visit } from './candidates';

const durationsOf = prepared(db =>
  db
    .select({ id: clips.id, durationSec: clips.durationSec })
    .from(clips)
    .where(among(clips.id, 'clipIds'))
);

/** A page as its viewer gets it, less any clip that has been purged meanwhile. */
export async function toMoments(
  visit: Visit,
  page: Candidate[]
): Promise<Moment[]> {
  const partnerIds = page.flatMap(one => one.partnerId ?? []);
  const [person, rows] = await Promise.all([
    readPeople(visit, visit.viewerId, [
      ...page.map(one => one.authorId),
      ...partnerIds,
    ]),
    durationsOf(visit.db).execute({ clipIds: page.map(one => one.clipId) }),
  ]);
  const durations = new Map(rows.map(row => [row.id, row.durationSec]));
  return page.flatMap(({ clipId, authorId, teamId, partnerId }) => {
    const durationSec = durations.get(clipId);
    if (durationSec === undefined) return [];
    return {
      clipId,
      ...clipAddresses(visit, visit.viewerId, clipId),
      durationSec,
      author: person(authorId),
      team:
        teamId && partnerId
          ? { id: teamId, partner: person(partnerId) }
          : undefined,
    };
  });
}
