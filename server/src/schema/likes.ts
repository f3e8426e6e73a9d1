import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { recordId, time } from './columns';
import { memberId } from './profiles';

export const likes = pgTable(
  'likes',
  {
    id: recordId(),
    fromUserId: memberId(),
    toUserId: memberId(),
    fromTeamId: uuid(),
    /** The partner tapped it. Withdrawn if still unanswered when the Team ends. */
    byPartner: boolean().notNull().default(false),
    createdAt: time().notNull(),
  },
  table => [
    unique().on(table.fromUserId, table.toUserId),
    index().on(table.toUserId, table.createdAt),
    index()
      .on(table.fromTeamId, table.createdAt)
      .where(sql`${table.fromTeamId} is not null`),
  ]
);
