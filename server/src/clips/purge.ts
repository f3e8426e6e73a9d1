import { and, inArray, lte, ne, not, sql, type SQL } from 'drizzle-orm';
import { after } from '../platform/clock';
import { scopeOf, type Platform, type Tx } from '../platform/platform';
import { transact } from '../platform/transact';
import { clips, knocks, reports } from '../schema';
import { KEEP_UNUSED_MS, removeClip } from './status';
import { allFilesOf, ERASE_FILES } from './storage';

const BATCH = 100;

/** SQL: the clip is the evidence of an open report. */
export const isEvidence: SQL = sql`exists (select from ${reports} as r
  where r.evidence_clip_id = ${clips.id} and r.status = 'open')`;

const isInKnock = sql`exists (select from ${knocks} as k where k.clip_id = ${clips.id})`;

/**
 * Deletes clips, rows and files; their owners are locked. The evidence of an
 * open report is only removed, and the sweep deletes it once that is closed.
 */
export async function purgeClips(tx: Tx, clipIds: string[]): Promise<void> {
  if (clipIds.length === 0) return;
  for (const id of clipIds) await removeClip(tx, id);
  const named = inArray(clips.id, clipIds);
  const gone = await tx.db
    .delete(clips)
    .where(and(named, not(isEvidence)))
    .returning();
  await tx.db.update(clips).set({ purgeAt: tx.now }).where(named);
  const stored = gone.filter(clip => !clip.sampleName).map(clip => clip.id);
  if (stored.length > 0) await tx.enqueue(ERASE_FILES, allFilesOf(stored));
}

async function purgeOrKeep(tx: Tx, clipIds: string[]): Promise<void> {
  // A Knock purges its own clip; looking again covers a Knock that is deleted.
  const kept = await tx.db
    .update(clips)
    .set({ purgeAt: after(tx.now, KEEP_UNUSED_MS) })
    .where(
      and(inArray(clips.id, clipIds), ne(clips.status, 'removed'), isInKnock)
    )
    .returning({ id: clips.id });
  const unused = clipIds.filter(id => !kept.some(clip => clip.id === id));
  await purgeClips(tx, unused);
}

/** Purges replaced and removed clips, and Knock clips that were never sent. */
export async function purgeDueClips(platform: Platform): Promise<void> {
  const { db, now } = scopeOf(platform);
  const due = await db
    .select({ id: clips.id, ownerId: clips.ownerId })
    .from(clips)
    .where(and(lte(clips.purgeAt, now), not(isEvidence)))
    .orderBy(clips.purgeAt)
    .limit(BATCH);
  if (due.length === 0) return;
  const owners = due.map(clip => clip.ownerId);
  const ids = due.map(clip => clip.id);
  await transact(platform, owners, tx => purgeOrKeep(tx, ids));
  if (due.length === BATCH) await purgeDueClips(platform);
}
