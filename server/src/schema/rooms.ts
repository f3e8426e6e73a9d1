import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { recordId, time } from './columns';
import { memberId } from './profiles';

export const rooms = pgTable(
  'rooms',
  {
    id: recordId(),
    kind: text({ enum: ['sparkTime', 'party'] }).notNull(),
    sparkId: uuid(),
    capacity: integer().notNull(),
    status: text({ enum: ['open', 'live', 'closed'] }).notNull(),
    channelName: text().notNull(),
    /** Kept beside the seats so that the Party list is an index scan. */
    seatsTaken: integer().notNull().default(0),
    revision: integer().notNull().default(0),
    startedAt: time().notNull(),
    closesAt: time(),
    endedAt: time(),
  },
  table => [
    uniqueIndex()
      .on(table.sparkId)
      .where(sql`${table.endedAt} is null`),
    index()
      .on(table.kind, table.seatsTaken)
      .where(sql`${table.endedAt} is null`),
    index()
      .on(table.closesAt)
      .where(sql`${table.endedAt} is null`),
    index().on(table.endedAt),
  ]
);

export type RoomRow = typeof rooms.$inferSelect;

/** One stay in one seat. It is taken while `leftAt` is null. */
export const roomMembers = pgTable(
  'room_members',
  {
    id: recordId(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    userId: memberId(),
    teamId: uuid(),
    state: text({ enum: ['held', 'present', 'reconnecting'] }).notNull(),
    socketId: text(),
    visitId: uuid(),
    microphone: boolean().notNull().default(false),
    camera: boolean().notNull().default(false),
    takenAt: time().notNull(),
    /** The lease. A node renews it for as long as it holds the socket. */
    expiresAt: time().notNull(),
    /** Null for a seat that was held and never entered. */
    joinedAt: time(),
    leftAt: time(),
  },
  table => [
    uniqueIndex()
      .on(table.userId, table.roomId)
      .where(sql`${table.leftAt} is null`),
    uniqueIndex('room_members_one_room')
      .on(table.userId)
      .where(sql`${table.leftAt} is null and ${table.state} <> 'held'`),
    index().on(table.roomId, table.leftAt),
    index().on(table.userId, table.leftAt),
    index()
      .on(table.expiresAt)
      .where(sql`${table.leftAt} is null`),
  ]
);

export type SeatRow = typeof roomMembers.$inferSelect;

/** Who was called into a room. For Spark Time this is the guest list. */
export const roomGuests = pgTable(
  'room_guests',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    userId: memberId(),
    byUserId: memberId(),
    reason: text({ enum: ['knock', 'partner', 'invite'] }).notNull(),
    knockId: uuid(),
    /** Null once the guest has come in or turned the call down. */
    rungAt: time(),
    /** Put out by a moderator. */
    barred: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.roomId, table.userId] }),
    index().on(table.userId, table.rungAt),
    index().on(table.byUserId),
    index()
      .on(table.rungAt)
      .where(sql`${table.rungAt} is not null and ${table.reason} <> 'knock'`),
  ]
);
