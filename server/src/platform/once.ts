import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { requests } from '../schema';
import { after } from './clock';
import { only } from './database';
import { digest } from './digest';
import { scopeOf, type Platform, type Scope, type Tx } from './platform';
import { prepared } from './prepared';
import { prune } from './prune';
import { Refusal } from './refusal';

const KEY = { userId: sql.placeholder('userId'), id: sql.placeholder('id') };

const THIS_REQUEST = and(
  eq(requests.userId, KEY.userId),
  eq(requests.id, KEY.id)
);

const claimRequest = prepared(db =>
  db
    .insert(requests)
    .values({
      ...KEY,
      fingerprint: sql.placeholder('fingerprint'),
      recordIds: [],
      keptUntil: sql`${sql.placeholder('keptUntil')}`,
    })
    .onConflictDoNothing()
    .returning({ id: requests.id })
);

const earlierRequest = prepared(db =>
  db.select().from(requests).where(THIS_REQUEST)
);

const noteRecords = prepared(db =>
  db
    .update(requests)
    .set({ recordIds: sql`${sql.placeholder('recordIds')}` })
    .where(THIS_REQUEST)
);

export function reusedId(): Refusal {
  return new Refusal('INVALID_INPUT', 'That id was used for another request.');
}

interface RepeatableCall {
  callerId: string;
  id: string;
  /** All that the call asked for. */
  what: unknown[];
  /**
   * A device may repeat a call after any time offline, so give this only for
   * one that by then can have no second effect.
   */
  forgetAfterMs?: number;
}

/**
 * Makes a call with a client-made id safe to repeat. `work` runs the first time
 * and answers with the ids of the records it made; a repeat gets those ids
 * again. The caller must be locked.
 */
export async function once(
  tx: Tx,
  { callerId, id, what, forgetAfterMs }: RepeatableCall,
  work: () => Promise<string[]>
): Promise<string[]> {
  const key = { userId: callerId, id };
  const fingerprint = digest(JSON.stringify(what));
  const keptUntil = forgetAfterMs ? after(tx.now, forgetAfterMs) : null;
  const claim = { ...key, fingerprint, keptUntil };
  const [claimed] = await claimRequest(tx.db).execute(claim);
  if (!claimed) {
    const earlier = only(await earlierRequest(tx.db).execute(key));
    if (earlier.fingerprint !== fingerprint) throw reusedId();
    return earlier.recordIds;
  }
  const recordIds = await work();
  if (recordIds.length > 0) {
    await noteRecords(tx.db).execute({ ...key, recordIds });
  }
  return recordIds;
}

export function forgetOldRequests(platform: Platform): Promise<void> {
  const { db, now } = scopeOf(platform);
  return prune(db, requests.keptUntil, now);
}

/** The client's id, unless another member's record has it already. */
export async function recordIdFor(
  scope: Scope,
  table: PgTable & { id: PgColumn },
  id: string
): Promise<string> {
  const taken = await scope.db.$count(table, eq(table.id, id));
  return taken > 0 ? randomUUID() : id;
}
