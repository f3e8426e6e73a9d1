import { sql, type SQL } from 'drizzle-orm';
import type { Scope } from '../platform/platform';
import { prepared } from '../platform/prepared';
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
  sample: boolean;
  teamId: string | null;
  partnerId: string | null;
  /** Chosen for having Liked the viewer. */
  admirer: boolean;
}

/** Placeholders for a visit's fields. */
export const VIEWER = sql`${sql.placeholder('viewerId')}::uuid`;
export const DAY = sql`${sql.placeholder('day')}::timestamptz`;
export const NOW = sql`${sql.placeholder('now')}::timestamptz`;

/**
 * SQL: there is no such row. "offset 0" keeps it one index probe: else the
 * planner may read all of the viewer's rows, thousands of Likes, into a hash.
 */
export function noRow(from: SQL): SQL {
  return sql`not exists (select from ${from} offset 0)`;
}

export function notLiked(from: SQL, to: SQL): SQL {
  return noRow(sql`${likes} as l
    where l.from_user_id = ${from} and l.to_user_id = ${to}`);
}

function sparkWith(other: SQL): SQL {
  return sql`${sparks} as s where s.user_a_id = least(visit.viewer_id, ${other})
    and s.user_b_id = greatest(visit.viewer_id, ${other})`;
}

function visible(other: SQL): SQL {
  return visibleTo(sql`visit.viewer_id`, other, sql`visit.now`);
}

/** SQL: every exclusion that holds however the author was found. */
const SHOWABLE = sql`author.live_clip_id is not null
  and not author.hidden_by_reports
  and author.id <> visit.viewer_id
  and ${notLiked(sql`visit.viewer_id`, sql`author.id`)}
  and ${noRow(sparkWith(sql`author.id`))}
  and ${visible(sql`author.id`)}
  and (team.partner_id is null or (team.partner_id <> visit.viewer_id
    and ${noRow(sql`${sparkWith(sql`team.partner_id`)} and s.status = 'ended'`)}
    and ${visible(sql`team.partner_id`)}))`;

/** SQL: the author has a partner whom reports do not hide. */
const AS_TEAM = sql`(team.partner_id is not null
  and ${noRow(sql`${users} as p where p.id = team.partner_id and p.hidden_by_reports`)})`;

/** SQL: the viewer has not seen the author's Team today, through the partner. */
export const TEAM_UNSEEN = sql`(team.team_id is null
  or ${noRow(sql`${handouts} as h
    where h.viewer_id = visit.viewer_id and h.day = visit.day
      and h.team_id = team.team_id and h.author_id <> author.id
      and h.viewed_at is not null`)})`;

/** SQL: neither this clip nor the author's Team has had its turn today. */
export const NEW_TODAY = sql`visit.day is distinct from (
    select h.day from ${handouts} as h
    where h.viewer_id = visit.viewer_id and h.clip_id = author.live_clip_id)
  and ${TEAM_UNSEEN}`;

interface Search {
  /** A query with an `author_id` column. Its rows are called `source`. */
  source: SQL;
  /** A further condition, on `visit`, `source`, `author` and `team`. */
  also?: SQL;
  admirer?: SQL;
}

/** Its second argument fills the search's own placeholders, and may set `limit`. */
type Finder = (
  visit: Visit,
  values?: { limit?: number } & Record<string, unknown>
) => Promise<Candidate[]>;

/**
 * One statement that finds those of a source whom the viewer may be shown. The
 * lateral join checks them one by one, in the source's order, and stops at `limit`.
 */
export function finder({
  source,
  also = sql`true`,
  admirer = sql`false`,
}: Search): Finder {
  const query = prepared(db =>
    db
      .select({
        authorId: sql<string>`source.author_id`,
        clipId: sql<string>`shown.live_clip_id`,
        plusUntil: sql`shown.plus_until`.mapWith(users.plusUntil),
        sample: sql<boolean>`shown.sample`,
        teamId: sql<
          string | null
        >`case when shown.as_team then shown.team_id end`,
        partnerId: sql<
          string | null
        >`case when shown.as_team then shown.partner_id end`,
        admirer: sql<boolean>`${admirer}`,
      })
      // "is true" saves planning the conditions as joins.
      .from(
        sql`(select ${VIEWER} as viewer_id, ${DAY} as day, ${NOW} as now) as visit,
        (${source}) as source, lateral (
          select live_clip_id, plus_until, sample, team_id, partner_id,
            ${AS_TEAM} as as_team
          from ${users} as author
          left join ${partnerships} as team on team.user_id = author.id
          where author.id = source.author_id and (${also} and ${SHOWABLE}) is true
          offset 0) as shown`
      )
      .limit(sql.placeholder('limit'))
  );
  return (visit, values) =>
    query(visit.db).execute({ limit: null, ...visit, ...values });
}
