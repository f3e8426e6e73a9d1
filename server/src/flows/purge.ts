import { SAFETY } from '@lvm/core';
import { and, eq, inArray, lte, not, or, sql, type SQL } from 'drizzle-orm';
import { purgeClips } from '../clips';
import { after } from '../platform/clock';
import { scopeOf, type Platform, type Scope } from '../platform/platform';
import { transact } from '../platform/transact';
import { isOpen, recountReports } from '../safety/reports';
import { clips, evidenceRoster, reports, users } from '../schema';

/** SQL: an open report is by the member, is about them, or shows them. */
const IN_OPEN_REPORT = sql`(
  exists (select from ${reports} as r
    where r.status = 'open' and r.reporter_id = ${users.id})
  or exists (select from ${reports} as r
    where r.status = 'open' and r.target_user_id = ${users.id})
  or exists (select from ${clips} as c
    join ${reports} as r on r.evidence_clip_id = c.id
    where c.owner_id = ${users.id})
  or exists (select from ${evidenceRoster} as e where e.user_id = ${users.id}))`;

/** SQL: deleted, and past being reported. Open reports delay it, up to a limit. */
function isDue(now: Date): SQL | undefined {
  return and(
    lte(users.deletedAt, after(now, -SAFETY.reportableMs)),
    or(
      lte(users.deletedAt, after(now, -SAFETY.purgeWithinMs)),
      not(IN_OPEN_REPORT)
    )
  );
}

async function reportedBy({ db }: Scope, id: string): Promise<string[]> {
  const open = await db
    .select({ id: reports.targetUserId })
    .from(reports)
    .where(and(eq(reports.reporterId, id), isOpen));
  return open.map(row => row.id);
}

/** Every column that names a member follows the deletion of their row. */
function purge(platform: Platform, id: string): Promise<void> {
  const involved = async (scope: Scope): Promise<string[]> => [
    id,
    ...(await reportedBy(scope, id)),
  ];
  return transact(platform, involved, async tx => {
    const member = eq(users.id, id);
    if ((await tx.db.$count(users, and(member, isDue(tx.now)))) === 0) return;
    const targetIds = await reportedBy(tx, id);
    const owned = await tx.db
      .select({ id: clips.id })
      .from(clips)
      .where(eq(clips.ownerId, id));
    const clipIds = owned.map(clip => clip.id);
    await tx.db
      .update(reports)
      .set({ evidenceClipId: null })
      .where(inArray(reports.evidenceClipId, clipIds));
    await purgeClips(tx, clipIds);
    await tx.db.delete(users).where(member);
    for (const targetId of targetIds) await recountReports(tx, targetId);
  });
}

/** An account stays due until its purge commits, so a crash only delays it. */
export async function purgeDue(platform: Platform): Promise<void> {
  const { db, now } = scopeOf(platform);
  const due = await db
    .select({ id: users.id })
    .from(users)
    .where(isDue(now))
    .orderBy(users.deletedAt);
  for (const { id } of due) {
    await purge(platform, id).catch((err: unknown) =>
      platform.log.error({ err }, 'A purge failed')
    );
  }
}
