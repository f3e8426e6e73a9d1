import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { recordId, time } from './columns';
import { memberId } from './profiles';

export const sessions = pgTable(
  'sessions',
  {
    id: recordId(),
    userId: memberId(),
    tokenHash: text().notNull().unique(),
    createdAt: time().notNull(),
  },
  table => [index().on(table.userId)]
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
