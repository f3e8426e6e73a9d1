import type { Room } from '@lvm/core';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Platform, Scope, Tx } from '../platform/platform';
import { found, notFound, Refusal } from '../platform/refusal';
import { transact } from '../platform/transact';
import { actingDuo, currentDuo, solo, type Duo } from '../profiles/duo';
import { canSee } from '../profiles/visibility';
import { isWelcome, openSparkTime, presentRoom, takeSeats } from '../rooms';
import { knocks, type KnockRow } from '../schema';
import { changeKnocks, joinable, unanswered } from './life';
import { knownTo } from './lists';
import { facing } from './send';

function knockClosed(): Refusal {
  const message = 'That Knock Knock was already answered or has expired.';
  return new Refusal('KNOCK_CLOSED', message);
}

async function knownKnock(
  scope: Scope,
  memberId: string,
  id: string
): Promise<KnockRow> {
  const [knock] = await scope.db
    .select()
    .from(knocks)
    .where(and(eq(knocks.id, id), knownTo(memberId)));
  return found(knock);
}

/** The member with their partner while that very Team lasts, and alone after it. */
async function duoIfStill(
  scope: Scope,
  memberId: string,
  teamId: string | null
): Promise<Duo> {
  const duo = teamId ? await currentDuo(scope, memberId) : solo(memberId);
  return duo.teamId === teamId ? duo : solo(memberId);
}

/** Runs `work` on one of the caller's Knocks, with all whom it could seat locked. */
function withKnock<Result>(
  platform: Platform,
  callerId: string,
  id: string,
  work: (tx: Tx, knock: KnockRow) => Promise<Result>
): Promise<Result> {
  async function involved(scope: Scope): Promise<string[]> {
    const { fromUserId, toUserId } = await knownKnock(scope, callerId, id);
    const from = await currentDuo(scope, fromUserId);
    const to = await currentDuo(scope, toUserId);
    return [...from.memberIds, ...to.memberIds];
  }
  return transact(platform, involved, async tx =>
    work(tx, await knownKnock(tx, tx.actor(callerId).id, id))
  );
}

/** Both sides have seen each other in Spark Time, so their Knocks need no Join. */
export async function noteMeeting(
  tx: Tx,
  sparkId: string,
  presentIds: string[]
): Promise<void> {
  if (presentIds.length < 2) return;
  await changeKnocks(
    tx,
    [
      eq(knocks.sparkId, sparkId),
      eq(knocks.status, 'accepted'),
      isNull(knocks.metAt),
      inArray(knocks.fromUserId, presentIds),
      inArray(knocks.toUserId, presentIds),
    ],
    { metAt: tx.now }
  );
}

/** Seats the caller's side in the pair's Spark Time, and calls the other side in. */
async function meet(tx: Tx, knock: KnockRow, callerId: string): Promise<Room> {
  const { id: knockId, sparkId } = knock;
  const from = await duoIfStill(tx, knock.fromUserId, knock.teamId);
  const to = await duoIfStill(tx, knock.toUserId, knock.toTeamId);
  const [mine, theirs] = callerId === knock.toUserId ? [to, from] : [from, to];
  if (!(await canSee(tx, callerId, theirs.memberIds[0]))) throw knockClosed();

  const room = await openSparkTime(tx, sparkId);
  // A partner's block must neither keep the pair apart nor come to light.
  const [, partnerId] = mine.memberIds;
  const together = partnerId && (await isWelcome(tx, room, partnerId));
  await takeSeats(tx, room, together ? mine : solo(callerId));
  const call = { byUserId: callerId, reason: 'knock', knockId } as const;
  await takeSeats(tx, room, theirs, call);
  await tx.db
    .update(knocks)
    .set({ roomId: room.id })
    .where(eq(knocks.id, knockId));

  const shown = await presentRoom(tx, callerId, room.id);
  // No one enters again if both are inside already.
  const inside = shown.members.filter(seat => seat.state === 'present');
  await noteMeeting(
    tx,
    sparkId,
    inside.map(seat => seat.person.id)
  );
  return shown;
}

async function answer(
  tx: Tx,
  knock: KnockRow,
  change: Partial<KnockRow>
): Promise<KnockRow> {
  const where = [eq(knocks.id, knock.id), unanswered(tx.now)];
  const [answered] = await changeKnocks(tx, where, change);
  if (!answered) throw knockClosed();
  return answered;
}

export function acceptKnock(
  platform: Platform,
  callerId: string,
  id: string,
  teamId: string | null | undefined
): Promise<Room> {
  return withKnock(platform, callerId, id, async (tx, knock) => {
    if (knock.toUserId !== callerId) throw notFound();
    if (knock.roomId && knock.expiresAt > tx.now) {
      return presentRoom(tx, callerId, knock.roomId);
    }
    const duo = await actingDuo(tx, callerId, teamId);
    const toTeamId = facing(duo, knock.fromUserId).teamId;
    const accepted = await answer(tx, knock, { status: 'accepted', toTeamId });
    return meet(tx, accepted, callerId);
  });
}

export function declineKnock(
  platform: Platform,
  callerId: string,
  id: string
): Promise<void> {
  return withKnock(platform, callerId, id, async (tx, knock) => {
    if (knock.toUserId !== callerId) throw notFound();
    await answer(tx, knock, { status: 'declined' });
  });
}

/** For either side of an accepted Knock, until they have met. It spends nothing. */
export function joinKnock(
  platform: Platform,
  callerId: string,
  id: string
): Promise<Room> {
  return withKnock(platform, callerId, id, async (tx, knock) => {
    const open = and(eq(knocks.id, id), joinable(tx.now));
    if ((await tx.db.$count(knocks, open)) === 0) throw knockClosed();
    return meet(tx, knock, callerId);
  });
}
