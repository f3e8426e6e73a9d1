import type { Block } from '@lvm/core';
import { desc, eq } from 'drizzle-orm';
import type { Scope } from '../platform/platform';
import { blocks, users } from '../schema';
import { readPage, type Page, type PageQuery } from './page';
import { nameAndAge } from './people';

export function listBlocks(
  scope: Scope,
  blockerId: string,
  query: PageQuery
): Promise<Page<Block>> {
  return readPage(
    query,
    (limit, offset) =>
      scope.db
        .select({ blocked: users, createdAt: blocks.createdAt })
        .from(blocks)
        .innerJoin(users, eq(users.id, blocks.blockedId))
        .where(eq(blocks.blockerId, blockerId))
        .orderBy(desc(blocks.createdAt), blocks.blockedId)
        .limit(limit)
        .offset(offset),
    ({ blocked, createdAt }) => ({
      person: nameAndAge(scope, blocked),
      createdAt: createdAt.toISOString(),
    })
  );
}
