import { DAY_MS, ROOM } from '@lvm/core';
import { and, eq, inArray, isNull, lte } from 'drizzle-orm';
import { after } from '../platform/clock';
import { scopeOf, type Platform } from '../platform/platform';
import { transact } from '../platform/transact';
import { roomGuests, roomMembers, rooms } from '../schema';
import { lockRooms, publish } from './lifecycle';
import { rungOut } from './rings';
import { isHere, isTaken } from './roster';

const RENEW_WITHIN_MS = (ROOM.reconnectMs * 2) / 3;
/** Longer than the week in which someone from a room can be reported. */
const KEEP_CLOSED_MS = 14 * DAY_MS;

/** Takes those who never answered off the tiles of the members who wait for them. */
async function endRings(platform: Platform): Promise<void> {
  const { db, now } = scopeOf(platform);
  const ringing = await db
    .selectDistinct({ roomId: roomGuests.roomId })
    .from(roomGuests)
    .where(rungOut(now));
  for (const { roomId } of ringing) {
    await transact(platform, [], async tx => {
      const [room] = await lockRooms(tx, [roomId]);
      await tx.db
        .update(roomGuests)
        .set({ rungAt: null })
        .where(and(eq(roomGuests.roomId, roomId), rungOut(now)));
      if (room && room.status !== 'closed') await publish(tx, roomId);
    });
  }
}

/** Renews this node's leases, and ends the seats, rings and rooms that are out of time. */
export async function sweepRooms(platform: Platform): Promise<void> {
  const scope = scopeOf(platform);
  const { db, now } = scope;
  const ending = await db
    .select()
    .from(roomMembers)
    .where(
      and(
        isNull(roomMembers.leftAt),
        lte(roomMembers.expiresAt, after(now, RENEW_WITHIN_MS))
      )
    );
  const mine = ending.filter(seat => isHere(scope, seat.socketId));
  if (mine.length > 0) {
    // Seats that a transaction has locked are renewed by the next sweep.
    const free = db
      .select({ id: roomMembers.id })
      .from(roomMembers)
      .where(
        inArray(
          roomMembers.id,
          mine.map(seat => seat.id)
        )
      )
      .for('no key update', { skipLocked: true });
    await db
      .update(roomMembers)
      .set({ expiresAt: after(now, ROOM.reconnectMs) })
      .where(inArray(roomMembers.id, free));
  }

  const timeUp = await db
    .select({ roomId: rooms.id })
    .from(rooms)
    .where(and(isNull(rooms.endedAt), lte(rooms.closesAt, now)));
  const lapsed = ending.filter(seat => !isTaken(scope, seat));
  for (const id of new Set([...lapsed, ...timeUp].map(row => row.roomId))) {
    await transact(platform, [], tx => lockRooms(tx, [id]));
  }
  await endRings(platform);
  await db.delete(rooms).where(lte(rooms.endedAt, after(now, -KEEP_CLOSED_MS)));
}
