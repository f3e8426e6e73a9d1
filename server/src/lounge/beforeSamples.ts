import { and, isNotNull, not } from 'drizzle-orm';
import { users } from '../schema';
import {
  candidatesAmong,
  newToday,
  type Candidate,
  type Visit,
} from './candidates';
import { weightedShuffle } from './lottery';

const MOST_READ = 256;

/**
 * Where there are sample members, the real ones, held or new. They go first:
 * samples outnumber a day's views, so two people trying the app might never meet.
 */
export async function beforeSamples(
  visit: Visit,
  held: Candidate[]
): Promise<Candidate[]> {
  if (!visit.platform.config.SAMPLE_MEMBERS) return [];
  const real = await visit.db
    .select({ id: users.id })
    .from(users)
    .where(and(not(users.sample), isNotNull(users.liveClipId)))
    .limit(MOST_READ);
  const ids = real.map(member => member.id);
  const fresh = await candidatesAmong(visit, ids, newToday(visit));
  return [
    ...held.filter(one => ids.includes(one.authorId)),
    ...weightedShuffle(visit, fresh),
  ];
}
