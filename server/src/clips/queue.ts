import { availableParallelism } from 'node:os';
import { SECOND_MS } from '@lvm/core';
import { and, eq, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import { after } from '../platform/clock';
import type { Job } from '../platform/jobs';
import { scopeOf, type Platform, type Tx } from '../platform/platform';
import { transact } from '../platform/transact';
import { clips, type ClipRow } from '../schema';

// The job queue notices a dead worker only when the longest encode would have timed
// out. So a worker also holds a short lease on its clip, which the sweep watches.
export const LEASE_MS = 10 * SECOND_MS;

type ClipJob = Job<{ clipId: string }>;

const PATIENCE = { retries: 10, timeoutSec: 20 * 60 };
const workers = Math.max(1, Math.floor(availableParallelism() / 2));

/** Two queues, so that a clip which is only copied never waits behind a transcode. */
export const COPY_CLIP: ClipJob = {
  name: 'clip-copy',
  workers: workers + 1,
  ...PATIENCE,
};
export const TRANSCODE_CLIP: ClipJob = {
  name: 'clip-transcode',
  workers,
  ...PATIENCE,
};

export function enqueueClip(tx: Tx, clip: ClipRow): Promise<void> {
  const job = clip.recipe?.copyVideo ? COPY_CLIP : TRANSCODE_CLIP;
  return tx.enqueue(job, { clipId: clip.id });
}

/** Takes the lease, unless the clip is settled or someone else has it. */
export async function claimClip(
  platform: Platform,
  clipId: string
): Promise<ClipRow | undefined> {
  const { db, now } = scopeOf(platform);
  const [clip] = await db
    .update(clips)
    .set({ leaseEnd: after(now, LEASE_MS), tries: sql`${clips.tries} + 1` })
    .where(
      and(
        eq(clips.id, clipId),
        eq(clips.status, 'pending'),
        isNull(clips.heldAt),
        isNull(clips.leaseEnd)
      )
    )
    .returning();
  return clip;
}

export async function extendLease(
  platform: Platform,
  clip: ClipRow,
  ms: number
): Promise<void> {
  const { db, now } = scopeOf(platform);
  await db
    .update(clips)
    .set({ leaseEnd: after(now, ms) })
    .where(
      and(
        eq(clips.id, clip.id),
        eq(clips.tries, clip.tries),
        isNotNull(clips.leaseEnd)
      )
    );
}

/** Queues again the clips whose worker died or failed. */
export async function requeueLapsed(platform: Platform): Promise<void> {
  const { db, now } = scopeOf(platform);
  const lapsed = lte(clips.leaseEnd, now);
  const [any] = await db
    .select({ id: clips.id })
    .from(clips)
    .where(lapsed)
    .limit(1);
  if (!any) return;
  await transact(platform, [], async tx => {
    const freed = await tx.db
      .update(clips)
      .set({ leaseEnd: null })
      .where(lapsed)
      .returning();
    for (const clip of freed) await enqueueClip(tx, clip);
  });
}
