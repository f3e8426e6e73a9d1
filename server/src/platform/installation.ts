import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { installation } from '../schema';
import type { Config } from './config';
import { only, type Db } from './database';

/** Stores `value` the first time, and answers with what is stored. */
async function settle(db: Db, name: string, value: string): Promise<string> {
  const rows = await db
    .insert(installation)
    .values({ name, value })
    .onConflictDoUpdate({
      target: installation.name,
      set: { value: sql`${installation.value}` },
    })
    .returning();
  return only(rows).value;
}

/** Local mode hands out sign-in codes, so the two modes never share a database. */
export async function claimForMode(db: Db, config: Config): Promise<void> {
  const mode = config.local ? 'local' : 'production';
  const usedBy = await settle(db, 'mode', mode);
  if (usedBy !== mode) {
    throw new Error(
      `This database was used in ${usedBy} mode, so ${mode} mode refuses it.`
    );
  }
}

/** The key that signs media addresses and hashes codes, shared by all nodes. */
export function signingKey(db: Db): Promise<string> {
  return settle(db, 'signingKey', randomBytes(32).toString('base64url'));
}
