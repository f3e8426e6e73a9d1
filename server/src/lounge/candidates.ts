import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Scope } from '../platform/platform';
import { visibleTo } from '../profiles/visibility';
import { handouts, likes, partnerships, sparks, users } from '../schema';

/** One viewer's visit to the Lounge. */
export interface Visit extends Scope {
  viewerId: string;
  /** The viewer's running day. */
  day: Date;
  /** Uniform in [0, 1). */
  random: () => number;
}

/** An author who may be shown, with the clip and Team that they have now. */
export interface Candidate {
  authorId: string;
  clipId: string;
  plusUntil: Date | null;
  teamId: string | null;
  partnerId: string | null;
  /** Chosen for having Liked the viewer. */
  admirer?: boolean;
}

/** SQL: every exclusion that holds however the author was found. */
function showable({ viewerId, now }: Visit): SQL {
  return sql`${users.liveClipId} is not null
    and not ${users.hiddenByReports}
    and ${users.id} <> ${viewerId}
    and not exists (select from ${likes} as l
      where l.from_user_id = ${viewerId} and l.to_user_id = ${users.id})
    and not exists (select from ${sparks} as s
      where s.user_a_id = least(${viewerId}::uuid, ${users.id})
        and s.user_b_id = greatest(${viewerId}::uuid, ${users.id}))
    and ${visibleTo(viewerId, users.id, now)}
    and (${partnerships.partnerId} is null
      or (${partnerships.partnerId} <> ${viewerId}
        and not exists (select from ${sparks} as s where s.status = 'ended'
          and s.user_a_id = least(${viewerId}::uuid, ${partnerships.partnerId})
          and s.user_b_id = greatest(${viewerId}::uuid, ${partnerships.partnerId}))
        and ${visibleTo(viewerId, partnerships.partnerId, now)}))`;
}

/** SQL: the viewer has not seen the author's Team today, through the partner. */
export function teamUnseen({ viewerId, day }: Visit): SQL {
  return sql`(${partnerships.teamId} is null
    or not exists (select from ${handouts} as h
      where h.viewer_id = ${viewerId} and h.day = ${day.toISOString()}
        and h.team_id = ${partnerships.teamId} and h.author_id <> ${users.id}
        and h.viewed_at is not null))`;
}

/** SQL: neither this clip nor the author's Team has had its turn today. */
export function newToday(visit: Visit): SQL {
  return sql`not exists (select from ${handouts} as h
      where h.viewer_id = ${visit.viewerId} and h.clip_id = ${users.liveClipId}
        and h.day = ${visit.day.toISOString()})
    and ${teamUnseen(visit)}`;
}

/** Those of `authorIds` whom the viewer may be shown, and who pass `also`. */
export async function candidatesAmong(
  visit: Visit,
  authorIds: string[],
  also: SQL = sql`true`
): Promise<Candidate[]> {
  if (authorIds.length === 0) return [];
  const rows = await visit.db
    .select({
      authorId: users.id,
      clipId: sql<string>`${users.liveClipId}`,
      plusUntil: users.plusUntil,
      teamId: partnerships.teamId,
      partnerId: partnerships.partnerId,
    })
    .from(users)
    .leftJoin(partnerships, eq(partnerships.userId, users.id))
    .where(
      and(
        sql`${users.id} = any(${sql.param(authorIds)}::uuid[])`,
        // "is true" keeps these as index probes per author: as joins, they
        // take longer to plan than to run.
        sql`(${also} and ${showable(visit)}) is true`
      )
    );
  const byId = new Map(rows.map(row => [row.authorId, row]));
  return authorIds.flatMap(id => byId.get(id) ?? []);
}
