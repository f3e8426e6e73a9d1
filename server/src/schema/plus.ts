import { PLANS } from '@lvm/core';
import { sql } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { recordId, time } from './columns';
import { memberId } from './profiles';

export const subscriptions = pgTable(
  'subscriptions',
  {
    id: recordId(),
    userId: memberId(),
    plan: text({ enum: PLANS }).notNull(),
    status: text({
      enum: ['active', 'canceled', 'past_due', 'expired'],
    }).notNull(),
    currentPeriodEnd: time().notNull(),
    providerRef: text().notNull().unique(),
    /** When the store is next asked about it; null once it has expired. */
    checkAt: time(),
  },
  table => [
    index().on(table.userId),
    index()
      .on(table.checkAt)
      .where(sql`${table.checkAt} is not null`),
  ]
);

export type SubscriptionRow = typeof subscriptions.$inferSelect;
