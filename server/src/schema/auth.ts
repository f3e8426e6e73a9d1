import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { recordId, time } from './columns';
import { memberId } from './profiles';

export const sessions = pgTable(
  'sessions',
  {
    id: recordId(),
    userId: memberId(),
    tokenHash: text().notNull().unique(),
    /** This device's own. The member's `pushToken` is the one in use. */
    pushToken: text(),
    createdAt: time().notNull(),
  },
  table => [
    index().on(table.userId),
    index()
      .on(table.pushToken)
      .where(sql`${table.pushToken} is not null`),
  ]
);

/** The contact is hashed too: someone who never joins leaves no trace. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    contactHash: text().primaryKey(),
    codeHash: text().notNull(),
    wrongTries: integer().notNull(),
    expiresAt: time().notNull(),
  },
  table => [index().on(table.expiresAt)]
);
