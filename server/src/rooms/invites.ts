import type { Tx } from '../platform/platform';
import { found, notFound, Refusal } from '../platform/refusal';
import { activeSparkWith } from '../sparks';
import { isWelcome, partyRefusal } from './admission';
import { lockRooms, publish } from './lifecycle';
import { ring } from './rings';
import { openSeats } from './roster';
import { requireFreeSeats } from './seats';

/** Someone with a seat rings one of their Sparks; a partner is always one. */
export async function invite(
  tx: Tx,
  roomId: string,
  byUserId: string,
  userId: string
): Promise<void> {
  const room = found((await lockRooms(tx, [roomId]))[0]);
  const seats = await openSeats(tx, [roomId]);
  const seated = (id: string): boolean => seats.some(s => s.userId === id);
  if (!seated(byUserId)) throw notFound();
  await activeSparkWith(tx, byUserId, userId);
  if (seated(userId)) return;
  if (!(await isWelcome(tx, room, userId))) throw notFound();
  if (room.kind === 'sparkTime' && !(await isWelcome(tx, room, byUserId))) {
    throw notFound();
  }
  if (room.kind === 'party' && partyRefusal(tx.member(userId), tx.now)) {
    throw new Refusal('PARTY_CLOSED', 'Party Time is not open for them now.');
  }
  requireFreeSeats(room, seats, 1);
  await ring(tx, room, { userId, byUserId, reason: 'invite' });
  await publish(tx, roomId);
}
