import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { time } from './columns';
import { rooms } from './rooms';

/** Which node carries a room's media. */
export const relayPins = pgTable(
  'relay_pins',
  {
    roomId: uuid()
      .primaryKey()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    nodeId: uuid().notNull(),
    /** A lease, on the database's clock: nodes judge each other by it. */
    expiresAt: time().notNull(),
  },
  table => [index().on(table.nodeId), index().on(table.expiresAt)]
);
