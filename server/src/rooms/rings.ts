import { MINUTE_MS, type Ring } from '@lvm/core';
import {
  and,
  desc,
  eq,
  isNotNull,
  isNull,
  lte,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import { after } from '../platform/clock';
import type { Scope, Tx } from '../platform/platform';
import { readMember, toPerson } from '../profiles/people';
import { visibleTo } from '../profiles/visibility';
import { notify } from '../push/notify';
import { roomGuests, rooms, sparks, users, type RoomRow } from '../schema';
import { welcomes } from './admission';

/** A Knock rings for as long as its room is open; other calls, this long. */
const RING_MS = 5 * MINUTE_MS;

/** SQL: the guest has been rung for long enough. */
export function rungOut(now: Date): SQL {
  return sql`(${roomGuests.reason} <> 'knock'
    and ${lte(roomGuests.rungAt, after(now, -RING_MS))})`;
}

export interface Call {
  byUserId: string;
  reason: Ring['reason'];
  knockId?: string;
}

const INVITATIONS: Record<Ring['reason'], string> = {
  knock: 'is waiting for you in',
  partner: 'is holding your seat in',
  invite: 'invites you to',
};

/** Puts a member on a locked room's guest list and calls them in. */
export async function ring(
  tx: Tx,
  room: RoomRow,
  { userId, byUserId, reason, knockId }: Call & { userId: string }
): Promise<void> {
  const call = { byUserId, reason, knockId: knockId ?? null, rungAt: tx.now };
  await tx.db
    .insert(roomGuests)
    .values({ roomId: room.id, userId, ...call })
    .onConflictDoUpdate({
      target: [roomGuests.roomId, roomGuests.userId],
      set: call,
    });
  const from = toPerson(tx, userId, await readMember(tx, byUserId));
  const { id: roomId, kind } = room;
  tx.emit(userId, 'room:ring', { roomId, kind, reason, from, knockId });
  const place = kind === 'party' ? 'Party Time' : 'Spark Time';
  notify(tx, userId, {
    topic: reason === 'knock' ? 'knocks' : 'rooms',
    title: place,
    body: `${from.displayName} ${INVITATIONS[reason]} ${place}.`,
    target: { screen: 'room', roomId },
  });
}

/** Answers whether the member was being rung. */
export async function stopRinging(
  tx: Tx,
  roomId: string,
  userId: string
): Promise<boolean> {
  const stopped = await tx.db
    .update(roomGuests)
    .set({ rungAt: null })
    .where(
      and(
        eq(roomGuests.roomId, roomId),
        eq(roomGuests.userId, userId),
        isNotNull(roomGuests.rungAt)
      )
    )
    .returning();
  if (stopped.length === 0) return false;
  tx.emit(userId, 'room:ringEnded', { roomId });
  return true;
}

export async function ringsFor(scope: Scope, userId: string): Promise<Ring[]> {
  const rows = await scope.db
    .select({ guest: roomGuests, kind: rooms.kind, caller: users })
    .from(roomGuests)
    .innerJoin(rooms, eq(rooms.id, roomGuests.roomId))
    .innerJoin(users, eq(users.id, roomGuests.byUserId))
    .leftJoin(sparks, eq(sparks.id, rooms.sparkId))
    .where(
      and(
        eq(roomGuests.userId, userId),
        isNotNull(roomGuests.rungAt),
        isNull(rooms.endedAt),
        sql`(${sparks.status} = 'ended'
          and ${userId} in (${sparks.userAId}, ${sparks.userBId})) is not true`,
        not(rungOut(scope.now)),
        welcomes(rooms.id, userId, scope.now),
        visibleTo(userId, roomGuests.byUserId, scope.now)
      )
    )
    .orderBy(desc(roomGuests.rungAt));
  return rows.map(({ guest, kind, caller }) => ({
    roomId: guest.roomId,
    kind,
    reason: guest.reason,
    from: toPerson(scope, userId, caller),
    knockId: guest.knockId ?? undefined,
  }));
}
