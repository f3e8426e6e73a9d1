import { randomBytes } from 'node:crypto';
import type { ShareLink } from '@lvm/core';
import { eq } from 'drizzle-orm';
import type { Scope, Tx } from '../platform/platform';
import { shareLinks } from '../schema';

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

/** The id of the member whose link this is: one, or none. */
export async function shareLinkOwner(
  scope: Scope,
  code: string
): Promise<string[]> {
  const links = await scope.db
    .select()
    .from(shareLinks)
    .where(eq(shareLinks.code, code));
  return links.map(link => link.ownerId);
}
