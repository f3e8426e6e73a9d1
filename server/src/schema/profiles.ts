import type { NotificationChoices } from '@lvm/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { recordId, time } from './columns';

export const users = pgTable(
  'users',
  {
    id: recordId(),
    /** A lower-case email address or an E.164 number; null once deleted. */
    contact: text().unique(),
    displayName: text().notNull().default(''),
    birthDate: date().notNull(),
    gender: text(),
    interest: text(),
    role: text({ enum: ['member', 'moderator'] })
      .notNull()
      .default('member'),
    plusUntil: time(),
    status: text({ enum: ['active', 'suspended', 'deleted'] })
      .notNull()
      .default('active'),
    /** Null on a suspended member means for good. */
    suspendedUntil: time(),
    createdAt: time().notNull(),
    deletedAt: time(),
    pushToken: text(),
    timezone: text().notNull(),
    heldDayEnd: time(),
    termsVersion: integer().notNull().default(0),
    /** Only the switches that were changed; the rest are on. */
    notifications: jsonb()
      .$type<Partial<NotificationChoices>>()
      .notNull()
      .default({}),
    /** The Lounge clip that others see. */
    liveClipId: uuid(),
    /** Three or more reports on this member are open. */
    hiddenByReports: boolean().notNull().default(false),
    sample: boolean().notNull().default(false),
  },
  table => [
    index()
      .on(table.suspendedUntil)
      .where(sql`${table.status} = 'suspended'`),
    index()
      .on(table.pushToken)
      .where(sql`${table.pushToken} is not null`),
    index()
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null`),
  ]
);

export type Member = typeof users.$inferSelect;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- drizzle infers the column builder
export const memberId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A day is named by its end, since travel can repeat a local date. */
export const dailyUsage = pgTable(
  'daily_usage',
  {
    userId: memberId(),
    day: time().notNull(),
    loungeViews: integer().notNull().default(0),
    likesUsed: integer().notNull().default(0),
  },
  table => [
    primaryKey({ columns: [table.userId, table.day] }),
    index().on(table.day),
  ]
);

export const knockCounts = pgTable(
  'knock_counts',
  {
    userId: memberId(),
    day: time().notNull(),
    sparkId: uuid().notNull(),
    count: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.day, table.sparkId] }),
    index().on(table.day),
  ]
);
