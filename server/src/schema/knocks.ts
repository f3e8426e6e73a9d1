import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { recordId, time } from './columns';
import { memberId, users } from './profiles';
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
    /** The sender's Team. Cleared if it ends while the Knock is open. */
    teamId: uuid(),
    /** The partner who was named, who can be reported even after the Team ends. */
    partnerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The Team that the recipient accepted as. */
    toTeamId: uuid(),
    status: text({
      enum: ['sent', 'accepted', 'declined', 'expired'],
    }).notNull(),
    /** A moderator removed the clip before there was an answer. */
    removed: boolean().notNull().default(false),
    /** The Spark Time that it last led to. */
    roomId: uuid(),
    createdAt: time().notNull(),
    /** Null until the clip is live and the recipient can see the Knock. */
    deliveredAt: time(),
    expiresAt: time().notNull(),
    /** When sender and recipient were first in Spark Time together. */
    metAt: time(),
    /** When the clip goes. Null while it awaits delivery, and once it has gone. */
    purgeAt: time(),
  },
  table => [
    index().on(table.toUserId, table.expiresAt),
    index().on(table.fromUserId, table.expiresAt),
    index().on(table.sparkId, table.createdAt),
    index()
      .on(table.teamId, table.createdAt)
      .where(sql`${table.teamId} is not null`),
    index()
      .on(table.partnerId)
      .where(sql`${table.partnerId} is not null`),
    index()
      .on(table.expiresAt)
      .where(sql`${table.status} = 'sent'`),
    index()
      .on(table.purgeAt)
      .where(sql`${table.purgeAt} is not null`),
  ]
);

export type KnockRow = typeof knocks.$inferSelect;
