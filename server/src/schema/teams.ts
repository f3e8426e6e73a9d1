import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { recordId, time } from './columns';
import { memberId } from './profiles';
import { sparks } from './sparks';

/** Member A invited member B. */
export const teams = pgTable(
  'teams',
  {
    id: recordId(),
    memberAId: memberId(),
    memberBId: memberId(),
    sparkId: uuid()
      .notNull()
      .references(() => sparks.id, { onDelete: 'cascade' }),
    status: text({ enum: ['invited', 'active', 'ended'] }).notNull(),
    createdAt: time().notNull(),
  },
  table => [
    index().on(table.memberAId, table.status),
    index().on(table.memberBId, table.status),
    index().on(table.sparkId),
  ]
);

export type TeamRow = typeof teams.$inferSelect;

/** Two rows per active Team. The key allows a member only one. */
export const partnerships = pgTable(
  'partnerships',
  {
    userId: memberId().primaryKey(),
    partnerId: memberId(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
  },
  table => [index().on(table.teamId), index().on(table.partnerId)]
);
