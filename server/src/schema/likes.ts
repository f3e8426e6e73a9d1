import { index, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { recordId, time } from './columns';
import { memberId } from './profiles';

export const likes = pgTable(
  'likes',
  {
    id: recordId(),
    fromUserId: memberId(),
    toUserId: memberId(),
    fromTeamId: uuid(),
    createdAt: time().notNull(),
  },
  table => [
    unique().on(table.fromUserId, table.toUserId),
    index().on(table.toUserId, table.createdAt),
  ]
);
