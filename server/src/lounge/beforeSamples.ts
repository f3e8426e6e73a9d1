import { sql } from 'drizzle-orm';
import { users } from '../schema';
import { finder, NEW_TODAY, type Candidate, type Visit } from './candidates';
import { weightedShuffle } from './lottery';

const MOST_READ = 256;

const findRealMembers = finder({
  source: sql`select id as author_id from ${users}
    where not sample and live_clip_id is not null limit ${MOST_READ}`,
  also: NEW_TODAY,
});

/**
 * Where there are sample members, the real ones, held or new. They go first:
 * samples outnumber a day's views, so two people trying the app might never meet.
 */
export async function beforeSamples(
  visit: Visit,
  held: Candidate[]
): Promise<Candidate[]> {
  if (!visit.platform.config.SAMPLE_MEMBERS) return [];
  const fresh = await findRealMembers(visit);
  return [...held.filter(one => !one.sample), ...weightedShuffle(visit, fresh)];
}
