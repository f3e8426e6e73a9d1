import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Scope } from '../platform/platform';
import { statusOf } from '../platform/standing';
import { visibleTo } from '../profiles/visibility';
import { clips, knocks, users, type ClipRow, type Member } from '../schema';
import { isEvidence } from './purge';

const viewers = alias(users, 'viewer');

interface Facts {
  clip: ClipRow;
  viewer: Member;
  ownerHidden: boolean;
  ownerVisible: boolean;
  /** The viewer received this clip in a Knock that still stands, or is the partner it names. */
  inKnock: boolean;
  evidence: boolean;
}

function mayWatch(facts: Facts, now: Date): boolean {
  const { clip, viewer } = facts;
  if (statusOf(viewer, now) !== 'active') return false;
  const held = clip.status === 'pending' && clip.heldAt !== null;
  if (viewer.role === 'moderator' && (held || facts.evidence)) return true;
  if (clip.ownerId === viewer.id) return clip.status !== 'removed';
  return (
    clip.status === 'live' &&
    facts.ownerVisible &&
    !facts.ownerHidden &&
    (clip.kind === 'lounge' || facts.inKnock)
  );
}

/** The clip, if this viewer may have its files right now. One query. */
export async function watchableClip(
  { db, now }: Scope,
  viewerId: string,
  clipId: string
): Promise<ClipRow | null> {
  const [facts] = await db
    .select({
      clip: clips,
      viewer: viewers,
      ownerHidden: users.hiddenByReports,
      ownerVisible: sql<boolean>`${visibleTo(viewerId, clips.ownerId, now)}`,
      inKnock: sql<boolean>`exists (select from ${knocks} as k
        where k.clip_id = ${clips.id} and k.delivered_at is not null
          and k.status in ('sent', 'accepted') and k.expires_at > ${now.toISOString()}
          and (k.to_user_id = ${viewerId}
            or (k.partner_id = ${viewerId} and k.team_id is not null)))`,
      evidence: sql<boolean>`${isEvidence}`,
    })
    .from(clips)
    .innerJoin(users, eq(users.id, clips.ownerId))
    .innerJoin(viewers, eq(viewers.id, viewerId))
    .where(eq(clips.id, clipId));
  return facts && mayWatch(facts, now) ? facts.clip : null;
}
