import { randomUUID } from 'node:crypto';
import { ROOM, type ServerEvents } from '@lvm/core';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { after } from '../platform/clock';
import { only } from '../platform/database';
import type { Tx } from '../platform/platform';
import { roomMembers, rooms, type RoomRow, type SeatRow } from '../schema';
import { readRooms } from './present';
import { isOver, isTaken, openSeats } from './roster';

export type OutReason = ServerEvents['room:out']['reason'];

export async function createRoom(
  tx: Tx,
  kind: RoomRow['kind'],
  sparkId?: string
): Promise<RoomRow> {
  const id = randomUUID();
  const rows = await tx.db
    .insert(rooms)
    .values({
      id,
      kind,
      sparkId,
      capacity: ROOM.capacity[kind],
      status: 'open',
      channelName: `room:${id}`,
      startedAt: tx.now,
      closesAt: kind === 'sparkTime' ? after(tx.now, ROOM.sparkTimeMs) : null,
    })
    .returning();
  return only(rows);
}

/** Tells the device that had `seat`, or all of the member's if none had, that it is out. */
export function showOut(
  tx: Tx,
  room: RoomRow,
  seat: SeatRow,
  reason: OutReason
): void {
  const out = { roomId: room.id, reason };
  const { socketId } = seat;
  if (socketId === null) return tx.emit(seat.userId, 'room:out', out);
  tx.afterCommit(() => {
    const { realtime } = tx.platform;
    realtime.emitTo(socketId, 'room:out', out);
    realtime.io.in(socketId).socketsLeave(room.channelName);
  });
}

async function endSeats(
  tx: Tx,
  room: RoomRow,
  seats: SeatRow[],
  reason: OutReason
): Promise<void> {
  if (seats.length === 0) return;
  const ids = seats.map(seat => seat.id);
  await tx.db
    .update(roomMembers)
    .set({ leftAt: tx.now, socketId: null })
    .where(inArray(roomMembers.id, ids));
  for (const seat of seats) showOut(tx, room, seat, reason);
}

/** Records a change to a locked room, and tells its members and every node. */
export async function publish(
  tx: Tx,
  roomId: string,
  change: Partial<RoomRow> = {},
  alsoTell: string[] = []
): Promise<RoomRow> {
  const seats = await openSeats(tx, [roomId]);
  const rows = await tx.db
    .update(rooms)
    .set({
      ...change,
      seatsTaken: seats.length,
      revision: sql`${rooms.revision} + 1`,
    })
    .where(eq(rooms.id, roomId))
    .returning();
  const room = only(rows);
  const viewerIds = [...seats.map(seat => seat.userId), ...alsoTell];
  const shape = await readRooms(tx, [room], viewerIds);
  tx.afterCommit(() =>
    tx.platform.realtime.announce('room:changed', { roomId })
  );
  for (const id of viewerIds) tx.emit(id, 'room:update', shape(room, id));
  return room;
}

async function close(
  tx: Tx,
  room: RoomRow,
  seats: SeatRow[]
): Promise<RoomRow> {
  await endSeats(tx, room, seats, 'closed');
  const closed = await publish(
    tx,
    room.id,
    { status: 'closed', endedAt: tx.now },
    seats.map(seat => seat.userId)
  );
  await tx.hook('roomClosed', closed);
  return closed;
}

/** Frees seats of a locked room, which closes if that was its last member. */
export async function vacate(
  tx: Tx,
  room: RoomRow,
  leaving: SeatRow[],
  reason: OutReason
): Promise<RoomRow> {
  await endSeats(tx, room, leaving, reason);
  const rest = await openSeats(tx, [room.id]);
  // Seats held for others do not keep open a Spark Time that everyone has left.
  const deserted =
    room.kind === 'sparkTime' &&
    room.status === 'live' &&
    rest.every(seat => seat.state === 'held');
  return rest.length === 0 || deserted
    ? close(tx, room, rest)
    : publish(tx, room.id);
}

async function settle(tx: Tx, room: RoomRow): Promise<RoomRow> {
  if (room.status === 'closed') return room;
  const seats = await openSeats(tx, [room.id]);
  if (isOver(tx, room)) return close(tx, room, seats);
  const lapsed = seats.filter(seat => !isTaken(tx, seat));
  return lapsed.length > 0 ? vacate(tx, room, lapsed, 'timeout') : room;
}

/** Locks rooms in id order, with their lapsed seats and time limits settled. */
export async function lockRooms(tx: Tx, ids: string[]): Promise<RoomRow[]> {
  if (ids.length === 0) return [];
  const locked = await tx.db
    .select()
    .from(rooms)
    .where(inArray(rooms.id, ids))
    .orderBy(rooms.id)
    .for('no key update');
  const settled = [];
  for (const room of locked) settled.push(await settle(tx, room));
  return settled;
}

/** The pair's open Spark Time, or a new one. The pair must be locked; the room then is. */
export async function openSparkTime(tx: Tx, sparkId: string): Promise<RoomRow> {
  const open = await tx.db
    .select({ id: rooms.id })
    .from(rooms)
    .where(and(eq(rooms.sparkId, sparkId), isNull(rooms.endedAt)));
  const [room] = await lockRooms(
    tx,
    open.map(({ id }) => id)
  );
  return room && room.status !== 'closed'
    ? room
    : createRoom(tx, 'sparkTime', sparkId);
}
