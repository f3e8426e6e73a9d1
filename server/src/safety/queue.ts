import type { QueueItem } from '@lvm/core';
import { and, desc, eq, isNotNull, isNull, ne, or, sql } from 'drizzle-orm';
import { alias, unionAll } from 'drizzle-orm/pg-core';
import { clipAddresses } from '../platform/mediaAddress';
import type { Scope } from '../platform/platform';
import { statusOf } from '../platform/standing';
import { clips, evidence, evidenceRoster, reports, users } from '../schema';
import { readPage, type Page, type PageQuery } from './page';
import { withoutPicture } from './people';
import { isOpen } from './reports';
import { stillAddress } from './still';

export const isHeld = and(eq(clips.status, 'pending'), isNotNull(clips.heldAt));

/** SQL: every waiting item but those about this moderator or their clip. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- drizzle infers the subquery
function waitingFor({ db }: Scope, moderatorId: string) {
  const openReports = db
    .select({
      id: sql<string>`${reports.id}`.as('item_id'),
      subjectId: sql<string>`${reports.targetUserId}`.as('subject_id'),
      clipId: sql<string | null>`${clips.id}`.as('shown_clip_id'),
      urgent: sql<boolean>`${reports.reason} = 'minor'`.as('urgent'),
      score: sql<number | null>`${reports.score}`.as('item_score'),
      since: sql`${reports.createdAt}`.mapWith(reports.createdAt).as('since'),
    })
    .from(reports)
    .leftJoin(clips, eq(clips.id, reports.evidenceClipId))
    .where(
      and(
        isOpen,
        ne(reports.targetUserId, moderatorId),
        or(isNull(clips.id), ne(clips.ownerId, moderatorId))
      )
    );
  const heldClips = db
    .select({
      id: sql<string>`${clips.id}`.as('item_id'),
      subjectId: sql<string>`${clips.ownerId}`.as('subject_id'),
      clipId: sql<string | null>`${clips.id}`.as('shown_clip_id'),
      urgent: sql<boolean>`false`.as('urgent'),
      score: sql<number | null>`${clips.aiScore}`.as('item_score'),
      since: sql`${clips.heldAt}`.mapWith(reports.createdAt).as('since'),
    })
    .from(clips)
    .where(and(isHeld, ne(clips.ownerId, moderatorId)));
  return unionAll(openReports, heldClips).as('waiting');
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- drizzle infers the rows
function readRows(
  scope: Scope,
  moderatorId: string,
  limit: number,
  offset: number
) {
  const waiting = waitingFor(scope, moderatorId);
  const reporter = alias(users, 'reporter');
  const owner = alias(users, 'clip_owner');
  return (
    scope.db
      .select({
        id: waiting.id,
        score: waiting.score,
        since: waiting.since,
        clipId: waiting.clipId,
        subject: users,
        report: reports,
        reporterName: reporter.displayName,
        owner: { id: owner.id, displayName: owner.displayName },
        subjectName: evidence.subjectName,
        messages: evidence.messages,
        hasStill: sql<boolean>`${evidence.still} is not null`,
        roster: sql<string[]>`array(select r.display_name
          from ${evidenceRoster} as r where r.report_id = ${reports.id} order by 1)`,
        openReports: sql`(select count(*) from ${reports} as r
          where r.target_user_id = ${users.id} and r.status = 'open')`.mapWith(
          Number
        ),
      })
      .from(waiting)
      .innerJoin(users, eq(users.id, waiting.subjectId))
      .leftJoin(reports, eq(reports.id, waiting.id))
      .leftJoin(reporter, eq(reporter.id, reports.reporterId))
      .leftJoin(evidence, eq(evidence.reportId, reports.id))
      .leftJoin(clips, eq(clips.id, waiting.clipId))
      .leftJoin(owner, eq(owner.id, clips.ownerId))
      // Descending puts no score first: a clip that screening failed on needs a person.
      .orderBy(
        desc(waiting.urgent),
        desc(waiting.score),
        waiting.since,
        waiting.id
      )
      .limit(limit)
      .offset(offset)
  );
}

type Row = Awaited<ReturnType<typeof readRows>>[number];

function toItem(scope: Scope, moderatorId: string, row: Row): QueueItem {
  const { id, subject, report, clipId, owner } = row;
  const item: QueueItem = {
    id,
    kind: report ? 'report' : 'clip',
    subject: withoutPicture(scope, subject),
    subjectStatus: statusOf(subject, scope.now),
    openReports: row.openReports,
    score: row.score,
    createdAt: row.since.toISOString(),
    messages: row.messages ?? undefined,
  };
  if (report) {
    item.report = {
      reason: report.reason,
      note: report.note,
      reporterName: row.reporterName ?? '',
      subjectName: row.subjectName ?? '',
      contextType: report.contextType,
      contextId: report.contextId,
    };
  }
  if (clipId) {
    item.clip = {
      id: clipId,
      ...clipAddresses(scope, moderatorId, clipId),
      ownerName: owner?.id === subject.id ? undefined : owner?.displayName,
    };
  }
  if (report?.contextType === 'room') {
    item.room = {
      roster: row.roster,
      stillUrl: row.hasStill ? stillAddress(scope, moderatorId, id) : undefined,
    };
  }
  return item;
}

export function readQueue(
  scope: Scope,
  moderatorId: string,
  query: PageQuery
): Promise<Page<QueueItem>> {
  return readPage(
    query,
    (limit, offset) => readRows(scope, moderatorId, limit, offset),
    row => toItem(scope, moderatorId, row)
  );
}
