import { DAY_MS, type ClipKind } from '@lvm/core';
import { and, eq, gt, isNotNull, max, or } from 'drizzle-orm';
import { after } from '../platform/clock';
import { only } from '../platform/database';
import type { Scope, Tx } from '../platform/platform';
import { clips, users, type ClipRow } from '../schema';

// Every function here that takes a `Tx` needs the clip's owner locked.

/** A report that is sent late still finds its evidence. */
const KEEP_REMOVED_MS = 7 * DAY_MS;
export const KEEP_UNUSED_MS = DAY_MS;

type ClipValues = typeof clips.$inferInsert;

export async function readClip(
  scope: Scope,
  id: string
): Promise<ClipRow | undefined> {
  const [clip] = await scope.db.select().from(clips).where(eq(clips.id, id));
  return clip;
}

export async function insertClip(
  tx: Tx,
  ownerId: string,
  kind: ClipKind,
  values: Partial<ClipValues> & { durationSec: number }
): Promise<ClipRow> {
  const { newest } = only(
    await tx.db
      .select({ newest: max(clips.createdAt) })
      .from(clips)
      .where(and(eq(clips.ownerId, ownerId), eq(clips.kind, kind)))
  );
  // The order of uploads decides which clip stays, whatever the nodes' clocks say.
  const createdAt = newest && newest >= tx.now ? after(newest, 1) : tx.now;
  const purgeAt = kind === 'knock' ? after(tx.now, KEEP_UNUSED_MS) : null;
  const rows = await tx.db
    .insert(clips)
    .values({ ...values, ownerId, kind, status: 'pending', createdAt, purgeAt })
    .returning();
  tx.emit(ownerId, 'me:changed', {});
  return only(rows);
}

export async function changeClip(
  tx: Tx,
  clip: ClipRow,
  change: Partial<ClipValues>
): Promise<ClipRow> {
  const rows = await tx.db
    .update(clips)
    .set(change)
    .where(eq(clips.id, clip.id))
    .returning();
  tx.emit(clip.ownerId, 'me:changed', {});
  return only(rows);
}

function retire(tx: Tx, clip: ClipRow): Promise<ClipRow> {
  const purgeAt = after(tx.now, KEEP_REMOVED_MS);
  return changeClip(tx, clip, { status: 'removed', purgeAt, leaseEnd: null });
}

/** A later Lounge clip is live, or was screened and has since been removed. */
async function isReplaced({ db }: Scope, clip: ClipRow): Promise<boolean> {
  const later = and(
    eq(clips.ownerId, clip.ownerId),
    eq(clips.kind, 'lounge'),
    gt(clips.createdAt, clip.createdAt),
    or(
      eq(clips.status, 'live'),
      and(eq(clips.status, 'removed'), isNotNull(clips.aiScore))
    )
  );
  return (await db.$count(clips, later)) > 0;
}

/** Makes a pending clip live, unless a later Lounge clip got there first. */
export async function publish(tx: Tx, clip: ClipRow): Promise<void> {
  if (clip.kind === 'lounge') {
    if (await isReplaced(tx, clip)) return void (await retire(tx, clip));
    const [shown] = await tx.db
      .select({ clip: clips })
      .from(users)
      .innerJoin(clips, eq(clips.id, users.liveClipId))
      .where(eq(users.id, clip.ownerId));
    if (shown) await retire(tx, shown.clip);
    await tx.db
      .update(users)
      .set({ liveClipId: clip.id })
      .where(eq(users.id, clip.ownerId));
  }
  await tx.hook('clipLive', await changeClip(tx, clip, { status: 'live' }));
}

/** A moderator's yes to a clip that screening held. Any other clip is left as it is. */
export async function approveClip(tx: Tx, clipId: string): Promise<void> {
  const clip = await readClip(tx, clipId);
  if (clip?.status === 'pending' && clip.heldAt) await publish(tx, clip);
}

/** Stops a clip being served, at once. Its files go later, in the sweep. */
export async function removeClip(tx: Tx, clipId: string): Promise<void> {
  const clip = await readClip(tx, clipId);
  if (!clip || clip.status === 'removed') return;
  await tx.db
    .update(users)
    .set({ liveClipId: null })
    .where(and(eq(users.id, clip.ownerId), eq(users.liveClipId, clip.id)));
  await tx.hook('clipRemoved', await retire(tx, clip));
}
