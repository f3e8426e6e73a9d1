import {
  and,
  desc,
  eq,
  inArray,
  isNotNull,
  isNull,
  not,
  ne,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Scope } from '../platform/platform';
import { visibleTo } from '../profiles/visibility';
import {
  roomMembers,
  rooms,
  users,
  type RoomRow,
  type SeatRow,
} from '../schema';

export function isHere(scope: Scope, socketId: string | null): boolean {
  const { sockets } = scope.platform.realtime.io.sockets;
  return socketId !== null && sockets.has(socketId);
}

/** A seat counts until its lease ends, or for as long as this node has its socket. */
export function isTaken(scope: Scope, seat: SeatRow): boolean {
  return seat.expiresAt > scope.now || isHere(scope, seat.socketId);
}

export function isOver(scope: Scope, room: RoomRow): boolean {
  const timeUp = room.closesAt !== null && room.closesAt <= scope.now;
  return room.status === 'closed' || timeUp;
}

/** The rooms' seats that nobody has left, in the order taken. */
export function openSeats(scope: Scope, roomIds: string[]): Promise<SeatRow[]> {
  return scope.db
    .select()
    .from(roomMembers)
    .where(
      and(inArray(roomMembers.roomId, roomIds), isNull(roomMembers.leftAt))
    )
    .orderBy(roomMembers.takenAt, roomMembers.id);
}

export function seatsOf(scope: Scope, userIds: string[]): Promise<SeatRow[]> {
  return scope.db
    .select()
    .from(roomMembers)
    .where(
      and(inArray(roomMembers.userId, userIds), isNull(roomMembers.leftAt))
    );
}

/** The seat that the member sits in, or else the one they left last. */
export async function latestSeatOf(
  scope: Scope,
  userId: string
): Promise<SeatRow | undefined> {
  const [seat] = await scope.db
    .select()
    .from(roomMembers)
    .where(and(eq(roomMembers.userId, userId), isNotNull(roomMembers.joinedAt)))
    // Nulls come first.
    .orderBy(desc(roomMembers.leftAt))
    .limit(1);
  return seat;
}

/** A look-up of which of `otherIds` each of `viewerIds` may not see. */
export async function readHidden(
  scope: Scope,
  viewerIds: string[],
  otherIds: string[]
): Promise<(viewerId: string) => string[]> {
  const viewer = alias(users, 'viewer');
  const other = alias(users, 'other');
  const pairs = await scope.db
    .select({ viewerId: viewer.id, otherId: other.id })
    .from(viewer)
    .innerJoin(other, ne(viewer.id, other.id))
    .where(
      and(
        inArray(viewer.id, viewerIds),
        inArray(other.id, otherIds),
        not(visibleTo(viewer.id, other.id, scope.now))
      )
    );
  return viewerId =>
    pairs.filter(pair => pair.viewerId === viewerId).map(pair => pair.otherId);
}

export interface Roster {
  room: RoomRow;
  /** `hiddenFrom` are those in the room with whom no media may pass. */
  seats: (SeatRow & { hiddenFrom: string[] })[];
}

/** Who is in a room now. A closed room has no seats. */
export async function readRoster(
  scope: Scope,
  roomId: string
): Promise<Roster | undefined> {
  const [room] = await scope.db
    .select()
    .from(rooms)
    .where(eq(rooms.id, roomId));
  if (!room) return undefined;
  const open = isOver(scope, room) ? [] : await openSeats(scope, [roomId]);
  const seats = open.filter(seat => isTaken(scope, seat));
  const ids = seats.map(seat => seat.userId);
  const hidden = await readHidden(scope, ids, ids);
  return {
    room,
    seats: seats.map(seat => ({ ...seat, hiddenFrom: hidden(seat.userId) })),
  };
}
