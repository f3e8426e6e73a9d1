import { sql } from 'drizzle-orm';
import {
  bigserial,
  check,
  index,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { recordId, time } from './columns';
import { memberId } from './profiles';

/** One row per pair, for good: an ended Spark keeps the two apart. */
export const sparks = pgTable(
  'sparks',
  {
    id: recordId(),
    userAId: memberId(),
    userBId: memberId(),
    status: text({ enum: ['active', 'ended'] }).notNull(),
    createdAt: time().notNull(),
    lastActivityAt: time().notNull(),
    endedAt: time(),
  },
  table => [
    unique().on(table.userAId, table.userBId),
    check('sparks_ordered_pair', sql`${table.userAId} < ${table.userBId}`),
    index().on(table.userAId, table.lastActivityAt),
    index().on(table.userBId, table.lastActivityAt),
  ]
);

export type SparkRow = typeof sparks.$inferSelect;

/** A stored message is sent; the app's queue holds those sending or failed. */
export const messages = pgTable(
  'messages',
  {
    id: recordId(),
    position: bigserial({ mode: 'number' }).notNull(),
    sparkId: uuid()
      .notNull()
      .references(() => sparks.id, { onDelete: 'cascade' }),
    senderId: memberId(),
    body: text().notNull(),
    createdAt: time().notNull(),
  },
  table => [index().on(table.sparkId, table.position)]
);
