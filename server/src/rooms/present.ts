import type { Room } from '@lvm/core';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Scope } from '../platform/platform';
import { found } from '../platform/refusal';
import { toPerson } from '../profiles/people';
import {
  roomGuests,
  rooms,
  sparks,
  users,
  type RoomRow,
  type SeatRow,
} from '../schema';
import { isOver, isTaken, openSeats, readHidden } from './roster';

/** Each seat in the order taken, but with a partner's right after it. */
function sideBySide(seats: SeatRow[]): SeatRow[] {
  const place = (seat: SeatRow): number =>
    seats.findIndex(
      other => other === seat || (other.teamId && other.teamId === seat.teamId)
    );
  return seats.toSorted((a, b) => place(a) - place(b));
}

/** A look-up of the other one of a room's pair. */
async function readPairs(
  scope: Scope,
  list: RoomRow[]
): Promise<(room: RoomRow, viewerId: string) => string | undefined> {
  const ids = list.flatMap(room => room.sparkId ?? []);
  const pairs =
    ids.length > 0
      ? await scope.db.select().from(sparks).where(inArray(sparks.id, ids))
      : [];
  return (room, viewerId) => {
    const pair = pairs.find(({ id }) => id === room.sparkId);
    if (pair?.userAId === viewerId) return pair.userBId;
    return pair?.userBId === viewerId ? pair.userAId : undefined;
  };
}

/**
 * Reads `list` in a fixed number of queries, and answers with a function that
 * shapes any of those rooms for any of `viewerIds`.
 */
export async function readRooms(
  scope: Scope,
  list: RoomRow[],
  viewerIds: string[]
): Promise<(room: RoomRow, viewerId: string) => Room> {
  const roomIds = list.filter(room => !isOver(scope, room)).map(({ id }) => id);
  const open = await openSeats(scope, roomIds);
  const seats = open.filter(seat => isTaken(scope, seat));
  const rung = await scope.db
    .select()
    .from(roomGuests)
    .where(
      and(inArray(roomGuests.roomId, roomIds), isNotNull(roomGuests.rungAt))
    );
  const ids = [...seats, ...rung].map(({ userId }) => userId);
  const rows = await scope.db
    .select()
    .from(users)
    .where(inArray(users.id, ids));
  const members = new Map(rows.map(row => [row.id, row]));
  const hiddenFrom = await readHidden(scope, viewerIds, ids);
  const pairedWith = await readPairs(scope, list);

  return (room, viewerId) => {
    const hidden = hiddenFrom(viewerId);
    const shown = (row: { roomId: string; userId: string }): boolean =>
      row.roomId === room.id && !hidden.includes(row.userId);
    const person = (id: string): Room['awaited'][number] =>
      toPerson(scope, viewerId, found(members.get(id)));
    const taken = seats.filter(seat => seat.roomId === room.id);
    const unseated = rung.filter(
      guest => shown(guest) && !taken.some(seat => seat.userId === guest.userId)
    );
    return {
      id: room.id,
      kind: room.kind,
      status: isOver(scope, room) ? 'closed' : room.status,
      channelName: room.channelName,
      capacity: room.capacity,
      seatsLeft: room.capacity - taken.length,
      members: sideBySide(taken.filter(shown)).map(seat => ({
        person: person(seat.userId),
        state: seat.state,
        teamId: seat.teamId ?? undefined,
        microphone: seat.microphone,
        camera: seat.camera,
      })),
      awaited:
        room.kind === 'sparkTime'
          ? unseated.map(guest => person(guest.userId))
          : [],
      pairedWithId: pairedWith(room, viewerId),
      closesAt: room.closesAt?.toISOString(),
      revision: room.revision,
    };
  };
}

/** The room as one member sees it. Whether they may is asked apart. */
export async function presentRoom(
  scope: Scope,
  viewerId: string,
  roomId: string
): Promise<Room> {
  const [row] = await scope.db.select().from(rooms).where(eq(rooms.id, roomId));
  const room = found(row);
  return (await readRooms(scope, [room], [viewerId]))(room, viewerId);
}
