import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Caller } from '../platform/feature';
import type { Tx } from '../platform/platform';
import { sessions, users } from '../schema';

/** Stops notifying a device. Its member's go to another of their devices, if any. */
export async function releaseToken(tx: Tx, token: string): Promise<void> {
  await tx.db
    .update(sessions)
    .set({ pushToken: null })
    .where(eq(sessions.pushToken, token));
  const another = tx.db
    .select({ token: sessions.pushToken })
    .from(sessions)
    .where(and(eq(sessions.userId, users.id), isNotNull(sessions.pushToken)))
    .orderBy(desc(sessions.createdAt))
    .limit(1);
  await tx.db
    .update(users)
    .set({ pushToken: sql`${another}` })
    .where(eq(users.pushToken, token));
}

/** A device gets one account's notifications: that of whoever registered last. */
export async function keepToken(
  tx: Tx,
  { member, sessionId }: Caller,
  pushToken: string
): Promise<void> {
  await releaseToken(tx, pushToken);
  const signedIn = await tx.db
    .update(sessions)
    .set({ pushToken })
    .where(eq(sessions.id, sessionId))
    .returning();
  if (signedIn.length === 0) return;
  await tx.db.update(users).set({ pushToken }).where(eq(users.id, member.id));
}
