import { and, eq } from 'drizzle-orm';
import type { Tx } from '../platform/platform';
import { found, notFound } from '../platform/refusal';
import { canSee } from '../profiles/visibility';
import { sparks } from '../schema';
import { isWelcome } from './admission';
import { lockRooms, publish } from './lifecycle';
import { ring } from './rings';
import { openSeats } from './roster';
import { requireFreeSeats } from './seats';

async function areSparks(tx: Tx, a: string, b: string): Promise<boolean> {
  const [userAId, userBId] = a < b ? [a, b] : [b, a];
  const count = await tx.db.$count(
    sparks,
    and(
      eq(sparks.userAId, userAId),
      eq(sparks.userBId, userBId),
      eq(sparks.status, 'active')
    )
  );
  return count > 0 && canSee(tx, a, b);
}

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
  if (!seated(byUserId) || !(await areSparks(tx, byUserId, userId))) {
    throw notFound();
  }
  if (seated(userId)) return;
  if (!(await isWelcome(tx, room, userId))) throw notFound();
  requireFreeSeats(room, seats, 1);
  await ring(tx, room, { userId, byUserId, reason: 'invite' });
  await publish(tx, roomId);
}
