import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  check,
  index,
  integer,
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
    /** One of its two Likes was made as a Team. */
    asTeam: boolean().notNull().default(false),
    /** Kept as counts, so that the list never walks the messages. */
    unreadA: integer().notNull().default(0),
    unreadB: integer().notNull().default(0),
  },
  table => [
    unique().on(table.userAId, table.userBId),
    check('sparks_ordered_pair', sql`${table.userAId} < ${table.userBId}`),
    index().on(table.userAId, table.lastActivityAt, table.id),
    index().on(table.userBId, table.lastActivityAt, table.id),
    index('sparks_unread_a')
      .on(table.userAId)
      .where(sql`${table.unreadA} > 0`),
    index('sparks_unread_b')
      .on(table.userBId)
      .where(sql`${table.unreadB} > 0`),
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
    /** Rises strictly within a Spark, so clients can sort by it. */
    createdAt: time().notNull(),
    /** A removed message loses its body but keeps its place, as a cursor. */
    removedAt: time(),
  },
  table => [
    index().on(table.sparkId, table.position),
    index().on(table.senderId),
  ]
);

export type MessageRow = typeof messages.$inferSelect;
