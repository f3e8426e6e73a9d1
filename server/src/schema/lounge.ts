import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { time } from './columns';
import { memberId } from './profiles';

/** A clip given to a viewer, as it was shown when last handed out. */
export const handouts = pgTable(
  'handouts',
  {
    viewerId: memberId(),
    clipId: uuid().notNull(),
    authorId: memberId(),
    teamId: uuid(),
    partnerId: uuid(),
    /** The viewer's day that a view of it is charged to. */
    day: time().notNull(),
    handedAt: time().notNull(),
    viewedAt: time(),
  },
  table => [primaryKey({ columns: [table.viewerId, table.clipId] })]
);
