import { partyWindow } from '@lvm/core/days';
import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Scope, Tx } from '../platform/platform';
import { notFound, Refusal } from '../platform/refusal';
import type { Duo } from '../profiles/duo';
import { blockBetween, visibleTo } from '../profiles/visibility';
import {
  roomGuests,
  roomMembers,
  rooms,
  sparks,
  type Member,
  type RoomRow,
} from '../schema';

export function roomClosed(): Refusal {
  return new Refusal('ROOM_CLOSED', 'This room has closed.');
}

/** SQL: the member is not barred from the room, nor in a block with anyone seated there or, as a guest, with its pair. */
export function welcomes(roomId: SQLWrapper, userId: string, now: Date): SQL {
  return sql`(not exists (select from ${roomMembers} as seat
      where seat.room_id = ${roomId} and seat.left_at is null
        and not ${visibleTo(userId, sql`seat.user_id`, now)})
    and not exists (select from ${rooms} as room
      join ${sparks} as pair on pair.id = room.spark_id
      where room.id = ${roomId}
        and ${userId} not in (pair.user_a_id, pair.user_b_id)
        and (${blockBetween(userId, sql`pair.user_a_id`)}
          or ${blockBetween(userId, sql`pair.user_b_id`)}))
    and not exists (select from ${roomGuests} as guest
      where guest.room_id = ${roomId} and guest.user_id = ${userId}
        and guest.barred))`;
}

export async function isWelcome(
  { db, now }: Scope,
  room: RoomRow,
  userId: string
): Promise<boolean> {
  const welcoming = and(eq(rooms.id, room.id), welcomes(rooms.id, userId, now));
  return (await db.$count(rooms, welcoming)) > 0;
}

/** Why Party Time is closed to a member now, if it is. */
export function partyRefusal(member: Member, now: Date): Refusal | undefined {
  if (member.hiddenByReports) {
    const message = 'Party Time is closed to you while reports are reviewed.';
    return new Refusal('PARTY_CLOSED', message);
  }
  const { open, opensAt } = partyWindow(now, member.timezone);
  const message = 'Party Time runs from 20:00 to 23:00.';
  return open ? undefined : new Refusal('PARTY_CLOSED', message, opensAt);
}

function admitToParty(tx: Tx, duo: Duo, newcomers: string[]): void {
  for (const id of newcomers) {
    const refusal = partyRefusal(tx.member(id), tx.now);
    if (refusal && id === duo.memberIds[0]) throw refusal;
    if (refusal) {
      const message = 'Party Time is not open for your partner now.';
      throw new Refusal('PARTY_CLOSED', message);
    }
  }
}

/** The pair while they are Sparks, whoever they bring as a Team, and the guest list. */
async function admitToSparkTime(
  tx: Tx,
  room: RoomRow,
  duo: Duo,
  newcomers: string[]
): Promise<void> {
  const [spark] = room.sparkId
    ? await tx.db.select().from(sparks).where(eq(sparks.id, room.sparkId))
    : [];
  const ofThePair = [spark?.userAId, spark?.userBId].includes(duo.memberIds[0]);
  if (ofThePair) {
    if (spark?.status !== 'active') throw roomClosed();
    return;
  }
  const invited = await tx.db.$count(
    roomGuests,
    and(eq(roomGuests.roomId, room.id), inArray(roomGuests.userId, newcomers))
  );
  if (invited < newcomers.length) throw notFound();
}

/** Refuses unless the room's kind lets these members of `duo` take new seats. */
export async function admit(
  tx: Tx,
  room: RoomRow,
  duo: Duo,
  newcomers: string[]
): Promise<void> {
  if (newcomers.length === 0) return;
  if (room.kind === 'party') admitToParty(tx, duo, newcomers);
  else await admitToSparkTime(tx, room, duo, newcomers);
}
