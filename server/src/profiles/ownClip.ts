import type { Clip } from '@lvm/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import { clipAddresses } from '../platform/mediaAddress';
import type { Scope } from '../platform/platform';
import { prepared } from '../platform/prepared';
import { clips, type ClipRow, type Member } from '../schema';

/** A clip as its owner sees it. */
export function toClip(
  scope: Scope,
  clip: ClipRow,
  hiddenByReports = false
): Clip {
  return {
    id: clip.id,
    kind: clip.kind,
    status: clip.status,
    underReview:
      clip.status === 'live'
        ? hiddenByReports
        : clip.status === 'pending' && clip.heldAt !== null,
    durationSec: clip.durationSec,
    ...clipAddresses(scope, clip.ownerId, clip.id),
  };
}

const newestOfOwner = prepared(db =>
  db
    .select()
    .from(clips)
    .where(
      and(eq(clips.ownerId, sql.placeholder('id')), eq(clips.kind, 'lounge'))
    )
    .orderBy(desc(clips.createdAt))
    .limit(1)
);

export async function newestLoungeClip(
  scope: Scope,
  { id }: Member
): Promise<ClipRow | undefined> {
  return (await newestOfOwner(scope.db).execute({ id }))[0];
}

/** A Like needs a Lounge clip, live or under review: else no one could Like back. */
export async function canLike(scope: Scope, member: Member): Promise<boolean> {
  if (member.liveClipId !== null) return true;
  return (await newestLoungeClip(scope, member))?.status === 'pending';
}
