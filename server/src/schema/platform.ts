import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { time } from './columns';
import { memberId } from './profiles';

/** Facts about this installation, each written once. */
export const installation = pgTable('installation', {
  name: text().primaryKey(),
  value: text().notNull(),
});

/** Calls that carried a client-made id, and the records that each one made. */
export const requests = pgTable(
  'requests',
  {
    userId: memberId(),
    id: uuid().notNull(),
    fingerprint: text().notNull(),
    recordIds: uuid().array().notNull(),
    /** Null keeps it for as long as the member. */
    keptUntil: time(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index()
      .on(table.keptUntil)
      .where(sql`${table.keptUntil} is not null`),
  ]
);
