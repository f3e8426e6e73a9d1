import { ROOM } from '@lvm/core';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { after } from '../platform/clock';
import type { Tx } from '../platform/platform';
import { found, notFound, Refusal } from '../platform/refusal';
import { solo, type Duo } from '../profiles/duo';
import { roomMembers, type RoomRow, type SeatRow } from '../schema';
import { admit, isWelcome, roomClosed } from './admission';
import { lockRooms, publish, vacate, type OutReason } from './lifecycle';
import { ring, type Call } from './rings';
import { openSeats, seatsOf } from './roster';

export function requireFreeSeats(
  room: RoomRow,
  seats: SeatRow[],
  wanted: number
): void {
  if (seats.length + wanted > room.capacity) {
    throw new Refusal('NOT_ENOUGH_SEATS', 'Not enough seats');
  }
}

/** Frees those of the locked members' seats that `chosen` picks, in any room. */
export async function freeSeats(
  tx: Tx,
  userIds: string[],
  chosen: (seat: SeatRow) => boolean,
  reason: OutReason
): Promise<void> {
  const picked = (await seatsOf(tx, userIds)).filter(chosen);
  const roomIds = picked.map(seat => seat.roomId);
  for (const room of await lockRooms(tx, roomIds)) {
    const leaving = (await openSeats(tx, [room.id])).filter(seat =>
      picked.some(({ id }) => id === seat.id)
    );
    if (leaving.length > 0) await vacate(tx, room, leaving, reason);
  }
}

/** Locks a room together with those its newcomers sit in, so that swaps cannot deadlock. */
export async function lockRoomFor(
  tx: Tx,
  roomId: string,
  userIds: string[]
): Promise<RoomRow> {
  const current = (await seatsOf(tx, userIds)).map(seat => seat.roomId);
  const locked = await lockRooms(tx, [roomId, ...current]);
  return found(locked.find(room => room.id === roomId));
}

/**
 * Holds seats in a locked room for a locked duo, all or none, and rings the
 * partner. Members who have a seat there keep it.
 *
 * Without `call`, the duo's first member tapped, and so leaves any other room.
 * With it they are being called in: they are rung too, stay where they are
 * meanwhile, and come alone if their partner cannot join this company.
 */
export async function takeSeats(
  tx: Tx,
  room: RoomRow,
  duo: Duo,
  call?: Call
): Promise<void> {
  const [leaderId, partnerId] = duo.memberIds;
  const seats = await openSeats(tx, [room.id]);
  const newcomers = duo.memberIds.filter(
    id => !seats.some(seat => seat.userId === id)
  );
  for (const id of newcomers) {
    if (await isWelcome(tx, room, id)) continue;
    if (!call || id === leaderId) throw notFound();
    return takeSeats(tx, room, solo(leaderId), call);
  }
  await admit(tx, room, duo, newcomers);
  if (room.status === 'closed') throw roomClosed();
  requireFreeSeats(room, seats, newcomers.length);

  // A tap gives up seats held elsewhere; being called costs none.
  if (!call) {
    const givenUp = (seat: SeatRow): boolean =>
      seat.roomId !== room.id &&
      (seat.state === 'held' || seat.userId === leaderId);
    await freeSeats(tx, duo.memberIds, givenUp, 'moved');
  }
  for (const userId of newcomers) {
    await tx.db.insert(roomMembers).values({
      roomId: room.id,
      userId,
      state: 'held',
      takenAt: tx.now,
      expiresAt: after(tx.now, ROOM.holdMs),
    });
  }
  if (duo.teamId) {
    await tx.db
      .update(roomMembers)
      .set({ teamId: duo.teamId })
      .where(
        and(
          eq(roomMembers.roomId, room.id),
          inArray(roomMembers.userId, duo.memberIds),
          isNull(roomMembers.leftAt)
        )
      );
  }
  const inside = seats.some(s => s.userId === leaderId && s.state !== 'held');
  if (call && !inside) await ring(tx, room, { ...call, userId: leaderId });
  if (partnerId && newcomers.includes(partnerId)) {
    const partnerCall = { byUserId: leaderId, reason: 'partner' } as const;
    await ring(tx, room, { ...partnerCall, userId: partnerId });
  }
  if (newcomers.length > 0 || duo.teamId) await publish(tx, room.id);
}
