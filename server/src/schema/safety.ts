import { REPORT_REASONS, type ExcerptLine } from '@lvm/core';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { recordId, time } from './columns';
import { memberId, users } from './profiles';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- drizzle infers the column builder
const moderatorId = () =>
  uuid().references(() => users.id, { onDelete: 'set null' });

export const blocks = pgTable(
  'blocks',
  { blockerId: memberId(), blockedId: memberId(), createdAt: time().notNull() },
  table => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ]
);

export const reports = pgTable(
  'reports',
  {
    id: recordId(),
    reporterId: memberId(),
    targetUserId: memberId(),
    contextType: text({ enum: ['clip', 'message', 'room'] }).notNull(),
    contextId: uuid().notNull(),
    /** A clip that is kept, as evidence, while the report is open. */
    evidenceClipId: uuid(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text(),
    score: real(),
    status: text({ enum: ['open', 'dismissed', 'actioned'] }).notNull(),
    createdAt: time().notNull(),
    moderatorId: moderatorId(),
  },
  table => [
    uniqueIndex('reports_one_open')
      .on(table.reporterId, table.targetUserId)
      .where(sql`${table.status} = 'open'`),
    index().on(table.reporterId),
    index().on(table.targetUserId, table.status),
    index().on(table.evidenceClipId),
    index().on(table.moderatorId),
  ]
);

export type ReportRow = typeof reports.$inferSelect;

/** Copies of what was reported. The row lasts while the report is open. */
export const evidence = pgTable('evidence', {
  reportId: uuid()
    .primaryKey()
    .references(() => reports.id, { onDelete: 'cascade' }),
  subjectName: text().notNull(),
  messages: jsonb().$type<ExcerptLine[]>(),
  /** A JPEG, in base64. */
  still: text(),
});

/** Who was in a reported room. One row each, so that it goes with their account. */
export const evidenceRoster = pgTable(
  'evidence_roster',
  {
    reportId: uuid()
      .notNull()
      .references(() => evidence.reportId, { onDelete: 'cascade' }),
    userId: memberId(),
    displayName: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.reportId, table.userId] }),
    index().on(table.userId),
  ]
);

export const moderationLog = pgTable(
  'moderation_log',
  {
    id: recordId(),
    moderatorId: moderatorId(),
    subjectId: memberId(),
    /** The report or held clip; null when a suspension was lifted. */
    itemId: uuid(),
    action: text({
      enum: ['dismiss', 'approve', 'remove', 'suspend', 'lift'],
    }).notNull(),
    days: integer(),
    createdAt: time().notNull(),
  },
  table => [
    index().on(table.createdAt),
    index().on(table.moderatorId),
    index().on(table.subjectId),
  ]
);
