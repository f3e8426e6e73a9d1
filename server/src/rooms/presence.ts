import { ROOM, type CommandPayload, type Room } from '@lvm/core';
import { eq } from 'drizzle-orm';
import type { Socket } from 'socket.io';
import { after } from '../platform/clock';
import type { Tx } from '../platform/platform';
import { found, Refusal } from '../platform/refusal';
import { solo } from '../profiles/duo';
import { roomMembers, type SeatRow } from '../schema';
import { lockRooms, publish, showOut } from './lifecycle';
import { presentRoom } from './present';
import { stopRinging } from './rings';
import { latestSeatOf, openSeats, seatsOf } from './roster';
import { freeSeats, lockRoomFor, takeSeats } from './seats';

async function changeSeat(
  tx: Tx,
  seat: SeatRow,
  change: Partial<SeatRow>
): Promise<void> {
  await tx.db
    .update(roomMembers)
    .set(change)
    .where(eq(roomMembers.id, seat.id));
}

type Entry = CommandPayload<'room:join'>;

/** Whether the member sits somewhere by another visit, or has done so since the one that returns. */
async function hasMovedOn(
  tx: Tx,
  userId: string,
  { visitId, untapped }: Entry
): Promise<boolean> {
  const latest = await latestSeatOf(tx, userId);
  if (!latest || latest.visitId === visitId) return false;
  return latest.leftAt === null || untapped === 'returning';
}

/** Seats `socket` in the room. A tap takes the seat over from any other device. */
export async function enter(
  tx: Tx,
  userId: string,
  entry: Entry,
  socket: Socket
): Promise<Room> {
  const { roomId, visitId } = entry;
  if (entry.untapped && (await hasMovedOn(tx, userId, entry))) {
    throw new Refusal('SEAT_MOVED', 'You moved to another room or device.');
  }
  const room = await lockRoomFor(tx, roomId, [userId]);
  await takeSeats(tx, room, solo(userId));
  const seats = await openSeats(tx, [roomId]);
  const seat = found(seats.find(other => other.userId === userId));
  if (seat.socketId && seat.socketId !== socket.id) {
    showOut(tx, room, seat, 'moved');
  }
  await changeSeat(tx, seat, {
    state: 'present',
    socketId: socket.id,
    visitId: visitId ?? null,
    joinedAt: seat.joinedAt ?? tx.now,
    expiresAt: after(tx.now, ROOM.reconnectMs),
  });
  // The device may be unattended, so the member's others ring until one is tapped.
  if (!entry.untapped) await stopRinging(tx, roomId, userId);
  tx.afterCommit(() => socket.join(room.channelName));
  await tx.hook('roomEntered', {
    room: await publish(tx, roomId, { status: 'live' }),
    presentIds: seats
      .filter(other => other === seat || other.state === 'present')
      .map(other => other.userId),
  });
  return presentRoom(tx, userId, roomId);
}

/** Gives up the seat, held or taken, and turns down any ring. */
export async function leave(
  tx: Tx,
  userId: string,
  { roomId, visitId }: CommandPayload<'room:leave'>
): Promise<void> {
  const [room] = await lockRooms(tx, [roomId]);
  if (!room) return;
  if (await stopRinging(tx, roomId, userId)) await publish(tx, roomId);
  const own = (seat: SeatRow): boolean =>
    seat.roomId === roomId &&
    (!visitId || seat.state === 'held' || seat.visitId === visitId);
  await freeSeats(tx, [userId], own, 'left');
}

/** The seat that this very socket sits in, with its room locked. */
async function lockSeatOn(
  tx: Tx,
  userId: string,
  socketId: string
): Promise<SeatRow | undefined> {
  const onSocket = async (): Promise<SeatRow | undefined> =>
    (await seatsOf(tx, [userId])).find(seat => seat.socketId === socketId);
  const seat = await onSocket();
  if (!seat) return undefined;
  await lockRooms(tx, [seat.roomId]);
  return onSocket();
}

export async function setDevices(
  tx: Tx,
  userId: string,
  socketId: string,
  { roomId, microphone, camera }: CommandPayload<'room:devices'>
): Promise<void> {
  const seat = await lockSeatOn(tx, userId, socketId);
  const here = found(seat?.roomId === roomId ? seat : undefined);
  await changeSeat(tx, here, { microphone, camera });
  if (microphone || camera) await stopRinging(tx, roomId, userId);
  await publish(tx, roomId);
}

/** The socket is gone: its seat waits for the member to return. */
export async function drop(
  tx: Tx,
  userId: string,
  socketId: string
): Promise<void> {
  const seat = await lockSeatOn(tx, userId, socketId);
  if (!seat) return;
  await changeSeat(tx, seat, {
    state: 'reconnecting',
    socketId: null,
    expiresAt: after(tx.now, ROOM.reconnectMs),
  });
  await publish(tx, seat.roomId);
}
