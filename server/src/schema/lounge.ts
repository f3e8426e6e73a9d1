import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { time } from './columns';
import { likes } from './likes';
import { memberId, users } from './profiles';

/** A clip given to a viewer, as it was shown when last handed out. */
export const handouts = pgTable(
  'handouts',
  {
    viewerId: memberId(),
    clipId: uuid().notNull(),
    authorId: memberId(),
    teamId: uuid(),
    partnerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The viewer's day that a view of it is charged to. */
    day: time().notNull(),
    handedAt: time().notNull(),
    /** Its place in the page, so that it is offered again in the same order. */
    position: smallint().notNull().default(0),
    viewedAt: time(),
    unplayable: boolean().notNull().default(false),
    /** It was chosen because its author had Liked the viewer. */
    admirer: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.viewerId, table.clipId] }),
    index().on(table.viewerId, table.day),
    index('handouts_unviewed')
      .on(table.viewerId)
      .where(sql`${table.viewedAt} is null and not ${table.unplayable}`),
    index().on(table.authorId),
    index()
      .on(table.partnerId)
      .where(sql`${table.partnerId} is not null`),
    index().on(table.handedAt),
  ]
);

/** The views already counted, so that one sent twice counts once. */
export const countedViews = pgTable(
  'counted_views',
  {
    viewerId: memberId(),
    id: uuid().notNull(),
    clipId: uuid().notNull(),
    countedAt: time().notNull(),
  },
  table => [
    primaryKey({ columns: [table.viewerId, table.id] }),
    index().on(table.countedAt),
  ]
);

/** Everyone who has had a Lounge clip, numbered so that the feed can draw lots. */
export const loungeTickets = pgTable('lounge_tickets', {
  number: integer().primaryKey().generatedAlwaysAsIdentity(),
  ownerId: memberId().unique(),
});

/** Likes that have had their chance: the Liked member has seen the author since. */
export const shownLikes = pgTable('shown_likes', {
  likeId: uuid()
    .primaryKey()
    .references(() => likes.id, { onDelete: 'cascade' }),
});

export const shareLinks = pgTable('share_links', {
  ownerId: memberId().primaryKey(),
  code: text().notNull().unique(),
});
