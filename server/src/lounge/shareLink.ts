import { randomBytes } from 'node:crypto';
import type { ShareLink } from '@lvm/core';
import { eq, sql } from 'drizzle-orm';
import type { Scope, Tx } from '../platform/platform';
import { shareLinks } from '../schema';
import { finder, type Candidate, type Visit } from './candidates';

const CODE_BYTES = 10;

export async function readShareLink(
  scope: Scope,
  ownerId: string
): Promise<ShareLink> {
  const [link] = await scope.db
    .select()
    .from(shareLinks)
    .where(eq(shareLinks.ownerId, ownerId));
  return { code: link?.code ?? null };
}

export async function makeShareLink(
  tx: Tx,
  ownerId: string
): Promise<ShareLink> {
  await tx.db
    .insert(shareLinks)
    .values({ ownerId, code: randomBytes(CODE_BYTES).toString('hex') })
    .onConflictDoNothing({ target: shareLinks.ownerId });
  return readShareLink(tx, ownerId);
}

export async function revokeShareLink(tx: Tx, ownerId: string): Promise<void> {
  await tx.db.delete(shareLinks).where(eq(shareLinks.ownerId, ownerId));
}

const findOwner = finder({
  source: sql`select owner_id as author_id from ${shareLinks}
    where code = ${sql.placeholder('code')}`,
});

/** The member whose link this is, if the viewer may be shown them: one, or none. */
export async function linkOwner(
  visit: Visit,
  code: string | undefined
): Promise<Candidate[]> {
  return code === undefined ? [] : findOwner(visit, { code });
}
