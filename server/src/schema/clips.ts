import { index, pgTable, real, text } from 'drizzle-orm/pg-core';
import { recordId, time } from './columns';
import { memberId } from './profiles';

/** A clip's files are named after its id; its addresses are signed per viewer. */
export const clips = pgTable(
  'clips',
  {
    id: recordId(),
    ownerId: memberId(),
    kind: text({ enum: ['lounge', 'knock'] }).notNull(),
    durationSec: real().notNull(),
    status: text({ enum: ['pending', 'live', 'removed'] }).notNull(),
    aiScore: real(),
    /** When screening passed a pending clip on to the moderators. */
    heldAt: time(),
    createdAt: time().notNull(),
  },
  table => [index().on(table.ownerId, table.kind, table.createdAt)]
);

export type ClipRow = typeof clips.$inferSelect;
