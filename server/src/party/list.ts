import { ROOM, type Party } from '@lvm/core';
import { partyWindow } from '@lvm/core/days';
import { and, desc, eq, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Scope } from '../platform/platform';
import { transact } from '../platform/transact';
import { currentDuo } from '../profiles/duo';
import { partyRefusal, welcomes } from '../rooms/admission';
import { createRoom } from '../rooms/lifecycle';
import { readRooms } from '../rooms/present';
import { rooms, type Member, type RoomRow } from '../schema';

const CAPACITY = ROOM.capacity.party;
const LISTED = { joinable: 20, full: 5 };

/** Open Party rooms that all of `memberIds` could enter, fullest first. */
function findRooms(
  scope: Scope,
  memberIds: string[],
  seats: SQL,
  limit: number
): Promise<RoomRow[]> {
  return scope.db
    .select()
    .from(rooms)
    .where(
      and(
        eq(rooms.kind, 'party'),
        isNull(rooms.endedAt),
        seats,
        ...memberIds.map(id => welcomes(rooms.id, id, scope.now))
      )
    )
    .orderBy(desc(rooms.seatsTaken))
    .limit(limit);
}

/** A room with two free seats for the member and their partner, opened if need be. */
async function roomForTwo(scope: Scope, member: Member): Promise<RoomRow> {
  const { memberIds } = await currentDuo(scope, member.id);
  const twoFree = lte(rooms.seatsTaken, CAPACITY - 2);
  const [ready] = await findRooms(scope, memberIds, twoFree, 1);
  if (ready) return ready;
  return transact(scope.platform, [], async tx => {
    // At 20:00 everyone asks at once, and all should be offered the same room.
    await tx.db.execute(sql`select pg_advisory_xact_lock(hashtext('party'))`);
    const [opened] = await findRooms(tx, memberIds, twoFree, 1);
    return opened ?? createRoom(tx, 'party');
  });
}

async function listRooms(scope: Scope, member: Member): Promise<RoomRow[]> {
  const offered = await roomForTwo(scope, member);
  const oneFree = lte(rooms.seatsTaken, CAPACITY - 1);
  const full = eq(rooms.seatsTaken, CAPACITY);
  const listed = [
    ...(await findRooms(scope, [member.id], oneFree, LISTED.joinable)),
    offered,
    ...(await findRooms(scope, [member.id], full, LISTED.full)),
  ];
  return [...new Map(listed.map(room => [room.id, room])).values()];
}

export async function readParty(scope: Scope, member: Member): Promise<Party> {
  const { open, opensAt, closesAt } = partyWindow(scope.now, member.timezone);
  const list = partyRefusal(member, scope.now)
    ? []
    : await listRooms(scope, member);
  const shape = await readRooms(scope, list, [member.id]);
  return {
    open,
    opensAt: opensAt.toISOString(),
    closesAt: closesAt.toISOString(),
    rooms: list.map(room => shape(room, member.id)),
  };
}
