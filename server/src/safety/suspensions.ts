import type { Suspension } from '@lvm/core';
import { and, desc, eq, gt, isNull, or } from 'drizzle-orm';
import type { Scope } from '../platform/platform';
import { users } from '../schema';
import { readPage, type Page, type PageQuery } from './page';
import { withoutPicture } from './people';

export function listSuspensions(
  scope: Scope,
  query: PageQuery
): Promise<Page<Suspension>> {
  const until = users.suspendedUntil;
  return readPage(
    query,
    (limit, offset) =>
      scope.db
        .select()
        .from(users)
        .where(
          and(
            eq(users.status, 'suspended'),
            or(isNull(until), gt(until, scope.now))
          )
        )
        .orderBy(desc(until), users.id)
        .limit(limit)
        .offset(offset),
    member => ({
      person: withoutPicture(scope, member),
      until: member.suspendedUntil?.toISOString() ?? null,
    })
  );
}
