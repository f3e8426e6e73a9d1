import type { Limits, View } from '@lvm/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Tx } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { countViews, limitsOf } from '../profiles/usage';
import { countedViews, handouts, type Member } from '../schema';
import { markLikesShown } from './admirers';

/** Those of `views` that were not counted before, each once. */
async function uncounted(
  tx: Tx,
  viewerId: string,
  views: View[]
): Promise<View[]> {
  const ids = views.map(view => view.id);
  const earlier = await tx.db
    .select()
    .from(countedViews)
    .where(
      and(eq(countedViews.viewerId, viewerId), inArray(countedViews.id, ids))
    );
  const clipOf = new Map(earlier.map(view => [view.id, view.clipId]));
  return views.filter(({ id, clipId }) => {
    const known = clipOf.get(id);
    if (known && known !== clipId) {
      throw new Refusal('INVALID_INPUT', 'That id was used for another view.');
    }
    clipOf.set(id, clipId);
    return !known;
  });
}

async function charge(tx: Tx, viewerId: string, views: View[]): Promise<void> {
  if (views.length === 0) return;
  const clipIds = views.map(view => view.clipId);
  const seen = await tx.db
    .update(handouts)
    .set({
      viewedAt: sql`coalesce(${handouts.viewedAt}, ${tx.now.toISOString()})`,
    })
    .where(
      and(eq(handouts.viewerId, viewerId), inArray(handouts.clipId, clipIds))
    )
    .returning();
  if (seen.length === 0) return;

  const dayOf = new Map(seen.map(row => [row.clipId, row.day.getTime()]));
  const counted = views.filter(view => dayOf.has(view.clipId));
  await tx.db
    .insert(countedViews)
    .values(counted.map(view => ({ ...view, viewerId, countedAt: tx.now })));
  for (const day of new Set(dayOf.values())) {
    const count = counted.filter(view => dayOf.get(view.clipId) === day).length;
    await countViews(tx, viewerId, new Date(day), count);
  }
  const shownIds = seen.flatMap(row => [row.authorId, row.partnerId ?? []]);
  await markLikesShown(tx, viewerId, shownIds.flat());
}

/**
 * Charges each view to the day on which its clip was last handed out. A view of
 * any other clip counts nothing, and does not hold up the rest of an offline batch.
 */
export async function recordViews(
  tx: Tx,
  viewer: Member,
  views: View[]
): Promise<Limits> {
  const fresh = await uncounted(tx, viewer.id, views);
  await charge(tx, viewer.id, fresh);
  const limits = await limitsOf(tx, viewer);
  // The member's other devices may hold clips that they must not play now.
  if (fresh.length > 0 && limits.viewsLeft === 0) {
    tx.emit(viewer.id, 'me:changed', {});
  }
  return limits;
}
