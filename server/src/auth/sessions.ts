import { randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { digest } from '../platform/digest';
import type { Identify } from '../platform/feature';
import type { Scope, Tx } from '../platform/platform';
import { prepared } from '../platform/prepared';
import { memberChannel, sessionChannel } from '../platform/realtime';
import { unauthenticated } from '../platform/standing';
import { releaseToken } from '../push/tokens';
import { sessions, users } from '../schema';

export async function openSession(
  scope: Scope,
  userId: string
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await scope.db
    .insert(sessions)
    .values({ userId, tokenHash: digest(token), createdAt: scope.now });
  return token;
}

const sessionByToken = prepared(db =>
  db
    .select({ member: users, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
);

export const identify: Identify = async (scope, token) => {
  if (typeof token !== 'string') throw unauthenticated();
  const tokenHash = digest(token);
  const [caller] = await sessionByToken(scope.db).execute({ tokenHash });
  if (!caller || caller.member.status === 'deleted') throw unauthenticated();
  return caller;
};

/** The member is locked. */
export async function signOut(tx: Tx, sessionId: string): Promise<void> {
  const [ended] = await tx.db
    .delete(sessions)
    .where(eq(sessions.id, sessionId))
    .returning();
  if (ended?.pushToken) await releaseToken(tx, ended.pushToken);
  tx.afterCommit(() =>
    tx.platform.realtime.disconnect(sessionChannel(sessionId))
  );
}

export async function revokeAllSessions(tx: Tx, userId: string): Promise<void> {
  await tx.db.delete(sessions).where(eq(sessions.userId, userId));
  tx.afterCommit(() => tx.platform.realtime.disconnect(memberChannel(userId)));
}
