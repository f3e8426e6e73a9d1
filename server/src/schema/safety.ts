import { REPORT_REASONS } from '@lvm/core';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { recordId, time } from './columns';
import { memberId } from './profiles';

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
    status: text({ enum: ['open', 'dismissed', 'actioned'] }).notNull(),
    createdAt: time().notNull(),
    moderatorId: uuid(),
  },
  table => [
    index().on(table.targetUserId, table.status),
    index().on(table.evidenceClipId),
  ]
);
