import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { requests } from '../schema';
import { digest } from './digest';
import type { Scope, Tx } from './platform';
import { prepared } from './prepared';
import { Refusal } from './refusal';

const KEY = { userId: sql.placeholder('userId'), id: sql.placeholder('id') };

const earlierRequest = prepared(db =>
  db
    .select()
    .from(requests)
    .where(and(eq(requests.userId, KEY.userId), eq(requests.id, KEY.id)))
);

const newRequest = prepared(db =>
  db.insert(requests).values({
    ...KEY,
    fingerprint: sql.placeholder('fingerprint'),
    recordIds: sql.placeholder('recordIds'),
  })
);

/**
 * Makes a call with a client-made id safe to repeat. `work` runs the first time
 * and answers with the ids of the records it made; a repeat gets those ids
 * again. `what` is all that the call asked for. The caller must be locked.
 */
export async function once(
  tx: Tx,
  call: { callerId: string; id: string; what: unknown[] },
  work: () => Promise<string[]>
): Promise<string[]> {
  const { callerId: userId, id } = call;
  const fingerprint = digest(JSON.stringify(call.what));
  const [earlier] = await earlierRequest(tx.db).execute({ userId, id });
  if (earlier?.fingerprint === fingerprint) return earlier.recordIds;
  if (earlier) {
    throw new Refusal('INVALID_INPUT', 'That id was used for another request.');
  }
  const recordIds = await work();
  await newRequest(tx.db).execute({ userId, id, fingerprint, recordIds });
  return recordIds;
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
