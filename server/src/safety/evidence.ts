import { SAFETY, type ExcerptLine, type ReportRequest } from '@lvm/core';
import { and, desc, eq, gte, isNotNull, isNull, lte, or } from 'drizzle-orm';
import type { Scope } from '../platform/platform';
import { found, notFound } from '../platform/refusal';
import {
  handouts,
  knocks,
  messages,
  roomMembers,
  rooms,
  sparks,
  users,
} from '../schema';
import { lastTogether } from './encounters';

export interface Seen {
  clipId?: string;
  messages?: ExcerptLine[];
  roster?: { userId: string; displayName: string }[];
  still?: string;
}

type Gather = (
  scope: Scope,
  reporterId: string,
  request: ReportRequest
) => Promise<Seen>;

/** A clip from the Lounge or a Knock, in which the target was author or partner. */
const seenClip: Gather = async ({ db }, reporterId, request) => {
  const { contextId: clipId, targetUserId: target } = request;
  const inLounge = and(
    eq(handouts.viewerId, reporterId),
    eq(handouts.clipId, clipId),
    or(eq(handouts.authorId, target), eq(handouts.partnerId, target))
  );
  const inKnock = and(
    eq(knocks.toUserId, reporterId),
    eq(knocks.clipId, clipId),
    isNotNull(knocks.deliveredAt),
    or(eq(knocks.fromUserId, target), eq(knocks.partnerId, target))
  );
  const seen =
    (await db.$count(handouts, inLounge)) || (await db.$count(knocks, inKnock));
  if (!seen) throw notFound();
  return { clipId };
};

const seenChat: Gather = async (scope, reporterId, request) => {
  const { contextId, targetUserId: otherId } = request;
  // A sender chooses a message's id, so a Spark with that id comes first.
  const isSpark = await scope.db.$count(sparks, eq(sparks.id, contextId));
  const [named] = isSpark
    ? []
    : await scope.db.select().from(messages).where(eq(messages.id, contextId));
  const sparkId = named?.sparkId ?? contextId;
  const met = { otherId, contextType: 'message', contextId: sparkId } as const;
  found(await lastTogether(scope, reporterId, met));
  const lines = await scope.db
    .select()
    .from(messages)
    .where(and(eq(messages.sparkId, sparkId), isNull(messages.removedAt)))
    .orderBy(desc(messages.position))
    .limit(SAFETY.excerptMessages);
  // Writing twenty more must not push the reported message out of sight.
  if (named && !lines.some(line => line.id === named.id)) lines.push(named);
  return {
    messages: lines.toReversed().map(({ id, senderId, body, createdAt }) => ({
      id,
      bySubject: senderId === otherId,
      body,
      createdAt: createdAt.toISOString(),
    })),
  };
};

/** A pair's own Spark Time can be named before the other comes in; their chat is all there is to see. */
const seenBeforeMeeting: Gather = async (scope, reporterId, request) => {
  const [room] = await scope.db
    .select()
    .from(rooms)
    .where(eq(rooms.id, request.contextId));
  return seenChat(scope, reporterId, {
    ...request,
    contextId: found(room?.sparkId),
  });
};

const seenRoom: Gather = async (scope, reporterId, request) => {
  const { contextId, targetUserId: otherId, still } = request;
  const met = { otherId, contextType: 'room', contextId } as const;
  const at = await lastTogether(scope, reporterId, met);
  if (!at) return seenBeforeMeeting(scope, reporterId, request);
  const roster = await scope.db
    .selectDistinct({ userId: users.id, displayName: users.displayName })
    .from(roomMembers)
    .innerJoin(users, eq(users.id, roomMembers.userId))
    .where(
      and(
        eq(roomMembers.roomId, contextId),
        lte(roomMembers.joinedAt, at),
        or(isNull(roomMembers.leftAt), gte(roomMembers.leftAt, at))
      )
    );
  return { roster, still: still?.slice(still.indexOf(',') + 1) };
};

const GATHER = { clip: seenClip, message: seenChat, room: seenRoom };

/** What the reporter saw, or NOT_FOUND if they never had that context. */
export const gatherEvidence: Gather = (scope, reporterId, request) =>
  GATHER[request.contextType](scope, reporterId, request);
