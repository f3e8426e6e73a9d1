import type { LogEntry } from '@lvm/core';
import { desc, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Scope, Tx } from '../platform/platform';
import { moderationLog, users } from '../schema';
import { readPage, type Page, type PageQuery } from './page';

export async function logAction(
  tx: Tx,
  entry: Omit<typeof moderationLog.$inferInsert, 'id' | 'createdAt'>
): Promise<void> {
  await tx.db.insert(moderationLog).values({ ...entry, createdAt: tx.now });
}

export function readLog(
  { db }: Scope,
  query: PageQuery
): Promise<Page<LogEntry>> {
  const moderator = alias(users, 'moderator');
  return readPage(
    query,
    (limit, offset) =>
      db
        .select({
          id: moderationLog.id,
          action: moderationLog.action,
          days: moderationLog.days,
          moderatorName: moderator.displayName,
          subjectName: users.displayName,
          createdAt: moderationLog.createdAt,
        })
        .from(moderationLog)
        .innerJoin(users, eq(users.id, moderationLog.subjectId))
        .leftJoin(moderator, eq(moderator.id, moderationLog.moderatorId))
        .orderBy(desc(moderationLog.createdAt), moderationLog.id)
        .limit(limit)
        .offset(offset),
    row => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    })
  );
}
