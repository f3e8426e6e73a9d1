import { HOUR_MS } from '@lvm/core';
import { eq, lte } from 'drizzle-orm';
import { after } from '../platform/clock';
import { only } from '../platform/database';
import { scopeOf, type Platform, type Tx } from '../platform/platform';
import { transact } from '../platform/transact';
import { intakes } from '../schema';
import { allFilesOf, ERASE_FILES, fileKey, SOURCE } from './storage';

// An upload is stored before its clip exists. It is noted first, so that whatever fails
// in between, no member's recording stays in the store with nothing that leads to it.

/** Stores the upload at `path`. Answers with the id that its clip must take. */
export async function beginIntake(
  platform: Platform,
  path: string
): Promise<string> {
  const { db, now } = scopeOf(platform);
  const { id } = only(
    await db
      .insert(intakes)
      .values({ expiresAt: after(now, HOUR_MS) })
      .returning()
  );
  await platform.files.put(fileKey(id, SOURCE), path);
  return id;
}

/** In the transaction that makes the clip. */
export async function finishIntake(tx: Tx, id: string): Promise<void> {
  only(await tx.db.delete(intakes).where(eq(intakes.id, id)).returning());
}

export async function eraseAbandonedIntakes(platform: Platform): Promise<void> {
  const { db, now } = scopeOf(platform);
  const abandoned = lte(intakes.expiresAt, now);
  if ((await db.$count(intakes, abandoned)) === 0) return;
  await transact(platform, [], async tx => {
    const gone = await tx.db.delete(intakes).where(abandoned).returning();
    for (const { id } of gone) await tx.enqueue(ERASE_FILES, allFilesOf([id]));
  });
}
