import type { Limits, View } from '@lvm/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Tx } from '../platform/platform';
import { among, prepared } from '../platform/prepared';
import { Refusal } from '../platform/refusal';
import { countViews, limitsOf } from '../profiles/usage';
import { countedViews, handouts, type Member } from '../schema';
import { markLikesShown } from './admirers';
import { NOW, VIEWER } from './candidates';

const countedBefore = prepared(db =>
  db
    .select({ id: countedViews.id, clipId: countedViews.clipId })
    .from(countedViews)
    .where(
      and(eq(countedViews.viewerId, VIEWER), among(countedViews.id, 'ids'))
    )
);

const markViewed = prepared(db =>
  db
    .update(handouts)
    .set({ viewedAt: sql`coalesce(${handouts.viewedAt}, ${NOW})` })
    .where(
      and(eq(handouts.viewerId, VIEWER), among(handouts.clipId, 'clipIds'))
    )
    .returning()
);

const markCounted = prepared(db =>
  db.insert(countedViews)
    .select(sql`select ${VIEWER}, unnest(${sql.placeholder('ids')}::uuid[]),
      unnest(${sql.placeholder('clipIds')}::uuid[]), ${NOW}`)
);

/** The values of the statements above. */
function valuesOf(
  { now }: Tx,
  viewerId: string,
  views: View[]
): Record<string, unknown> {
  const ids = views.map(view => view.id);
  return { viewerId, now, ids, clipIds: views.map(view => view.clipId) };
}

/** Those of `views` that were not counted before, each once. */
async function uncounted(
  tx: Tx,
  viewerId: string,
  views: View[]
): Promise<View[]> {
  const earlier = await countedBefore(tx.db).execute(
    valuesOf(tx, viewerId, views)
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
  const seen = await markViewed(tx.db).execute(valuesOf(tx, viewerId, views));
  const dayOf = new Map(seen.map(row => [row.clipId, row.day.getTime()]));
  const counted = views.filter(view => dayOf.has(view.clipId));
  const countOn = (day: number): number =>
    counted.filter(view => dayOf.get(view.clipId) === day).length;
  const shownIds = seen.flatMap(row => [row.authorId, row.partnerId ?? []]);
  await Promise.all([
    markCounted(tx.db).execute(valuesOf(tx, viewerId, counted)),
    markLikesShown(tx, viewerId, shownIds.flat()),
    ...[...new Set(dayOf.values())].map(day =>
      countViews(tx, viewerId, new Date(day), countOn(day))
    ),
  ]);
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
