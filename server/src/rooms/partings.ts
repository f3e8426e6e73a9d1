import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Tx } from '../platform/platform';
import { roomGuests, roomMembers, rooms, type SeatRow } from '../schema';
import { isWelcome } from './admission';
import { lockRooms, publish } from './lifecycle';
import { stopRinging } from './rings';
import { seatsOf } from './roster';
import { freeSeats } from './seats';

async function republish(tx: Tx, roomIds: string[]): Promise<void> {
  for (const room of await lockRooms(tx, roomIds)) {
    if (room.status !== 'closed') await publish(tx, room.id);
  }
}

/** Takes the chosen guests off their lists: rings stop, and seats held with them are freed. */
async function withdrawCalls(
  tx: Tx,
  ...chosen: (SQL | undefined)[]
): Promise<void> {
  const these = and(...chosen, eq(roomGuests.barred, false));
  const listed = await tx.db.select().from(roomGuests).where(these);
  if (listed.length === 0) return;
  const roomIds = listed.map(guest => guest.roomId);
  await lockRooms(tx, roomIds);
  const guests = await tx.db.delete(roomGuests).where(these).returning();
  await freeSeats(
    tx,
    guests.map(guest => guest.userId),
    seat =>
      seat.state === 'held' &&
      guests.some(g => g.roomId === seat.roomId && g.userId === seat.userId),
    'removed'
  );
  for (const { userId, roomId } of guests) {
    tx.emit(userId, 'room:ringEnded', { roomId });
  }
  await republish(tx, roomIds);
}

function between(memberIds: string[]): SQL | undefined {
  return and(
    inArray(roomGuests.userId, memberIds),
    inArray(roomGuests.byUserId, memberIds)
  );
}

/** Two locked members who part can no longer enter on each other's call. */
export function withdrawCallsBetween(
  tx: Tx,
  a: string,
  b: string
): Promise<void> {
  return withdrawCalls(tx, between([a, b]));
}

function withdrawCallsBy(
  tx: Tx,
  userId: string,
  roomId?: string
): Promise<void> {
  const inRoom = roomId ? eq(roomGuests.roomId, roomId) : undefined;
  return withdrawCalls(tx, eq(roomGuests.byUserId, userId), inRoom);
}

/**
 * After a block or unblock between two locked members. Those inside keep their
 * seats; their view of the room, and the media between them, follows the block.
 * One who is only being rung loses the call, and any seat held with it.
 * In Spark Time, one who could not come in now brings in nobody else.
 */
export async function separateInRooms(
  tx: Tx,
  a: string,
  b: string
): Promise<void> {
  const roomIds = (await seatsOf(tx, [a, b])).map(seat => seat.roomId);
  for (const room of await lockRooms(tx, roomIds)) {
    const heldHere = (seat: SeatRow): boolean =>
      seat.roomId === room.id && seat.state === 'held';
    for (const userId of [a, b]) {
      if (await isWelcome(tx, room, userId)) continue;
      if (!(await stopRinging(tx, room.id, userId))) continue;
      await freeSeats(tx, [userId], heldHere, 'removed');
    }
    for (const userId of room.kind === 'sparkTime' ? [a, b] : []) {
      if (await isWelcome(tx, room, userId)) continue;
      await withdrawCallsBy(tx, userId, room.id);
    }
  }
  await republish(tx, roomIds);
}

/** Puts a locked member out of one room or of all; `bar` keeps them out of that one. */
export async function removeFromRooms(
  tx: Tx,
  userId: string,
  { roomId, bar = false }: { roomId?: string; bar?: boolean } = {}
): Promise<void> {
  if (roomId && bar && (await tx.db.$count(rooms, eq(rooms.id, roomId)))) {
    const barred = { barred: true, rungAt: null };
    await tx.db
      .insert(roomGuests)
      .values({ roomId, userId, byUserId: userId, reason: 'invite', ...barred })
      .onConflictDoUpdate({
        target: [roomGuests.roomId, roomGuests.userId],
        set: barred,
      });
  }
  await freeSeats(
    tx,
    [userId],
    seat => roomId === undefined || seat.roomId === roomId,
    'removed'
  );
  await withdrawCallsBy(tx, userId, roomId);
}

/** Partners who are inside stay, as solo members. A seat held for one is freed. */
export async function releaseTeam(
  tx: Tx,
  teamId: string,
  memberIds: string[]
): Promise<void> {
  const seats = await seatsOf(tx, memberIds);
  const roomIds = seats.filter(s => s.teamId === teamId).map(s => s.roomId);
  await lockRooms(tx, roomIds);
  await withdrawCalls(tx, between(memberIds), eq(roomGuests.reason, 'partner'));
  await tx.db
    .update(roomMembers)
    .set({ teamId: null })
    .where(
      and(
        inArray(roomMembers.userId, memberIds),
        eq(roomMembers.teamId, teamId),
        isNull(roomMembers.leftAt)
      )
    );
  await republish(tx, roomIds);
}
