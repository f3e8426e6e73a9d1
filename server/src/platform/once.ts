import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { requests } from '../schema';
import { digest } from './digest';
import type { Scope, Tx } from './platform';
import { Refusal } from './refusal';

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
  const [earlier] = await tx.db
    .select()
    .from(requests)
    .where(and(eq(requests.userId, userId), eq(requests.id, id)));
  if (earlier?.fingerprint === fingerprint) return earlier.recordIds;
  if (earlier) {
    throw new Refusal('INVALID_INPUT', 'That id was used for another request.');
  }
  const recordIds = await work();
  await tx.db.insert(requests).values({ userId, id, fingerprint, recordIds });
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
