import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { recordId, time } from './columns';
import { memberId } from './profiles';
import { sparks } from './sparks';

export const knocks = pgTable(
  'knocks',
  {
    id: recordId(),
    sparkId: uuid()
      .notNull()
      .references(() => sparks.id, { onDelete: 'cascade' }),
    fromUserId: memberId(),
    toUserId: memberId(),
    clipId: uuid().notNull().unique(),
    teamId: uuid(),
    /** The sender's partner, on a Knock sent as a Team. */
    partnerId: uuid(),
    status: text({
      enum: ['sent', 'accepted', 'declined', 'expired'],
    }).notNull(),
    createdAt: time().notNull(),
    /** Null until the clip is live and the recipient can see the Knock. */
    deliveredAt: time(),
    expiresAt: time().notNull(),
  },
  table => [
    index().on(table.toUserId, table.status),
    index().on(table.sparkId, table.createdAt),
  ]
);
