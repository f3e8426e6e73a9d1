import { KNOCK_LIFE_MS } from '@lvm/core';
import { and, eq, isNull } from 'drizzle-orm';
import { after } from '../platform/clock';
import type { Tx } from '../platform/platform';
import { canSee } from '../profiles/visibility';
import { notify } from '../push/notify';
import { clips, knocks, type ClipRow } from '../schema';
import { touchSpark } from '../sparks';
import { announce, changeKnocks, purgeTime, unanswered } from './life';
import { presentKnock } from './present';

const undelivered = [eq(knocks.status, 'sent'), isNull(knocks.deliveredAt)];

async function deliver(tx: Tx, clipId: string): Promise<void> {
  const expiresAt = after(tx.now, KNOCK_LIFE_MS);
  const [row] = await changeKnocks(
    tx,
    [eq(knocks.clipId, clipId), ...undelivered],
    { deliveredAt: tx.now, expiresAt, purgeAt: purgeTime(expiresAt) }
  );
  if (!row) return;
  const { fromUserId, toUserId } = row;
  // It shows in the inbox if a suspended sender is back in time.
  if (!(await canSee(tx, toUserId, fromUserId))) return;

  await touchSpark(tx, row.sparkId);
  const knock = await presentKnock(tx, toUserId, row.id);
  const names = [knock.from, knock.partner].flatMap(
    person => person?.displayName ?? []
  );
  tx.emit(toUserId, 'knock:new', knock);
  notify(tx, toUserId, {
    topic: 'knocks',
    title: 'Knock Knock',
    body: `From ${names.join(' and ')}`,
    target: { screen: 'knocks' },
  });
}

/** Hands over the Knock, if any, that waited for this live clip. Its sender is locked. */
export async function deliverKnockOf(tx: Tx, clip: ClipRow): Promise<void> {
  if (!tx.member(clip.ownerId).hiddenByReports) return deliver(tx, clip.id);
  const waiting = await tx.db
    .select()
    .from(knocks)
    .where(and(eq(knocks.clipId, clip.id), ...undelivered));
  for (const knock of waiting) announce(tx, knock);
}

/** Hands over what a member sent while reports hid their clips. */
export async function deliverWithheld(tx: Tx, senderId: string): Promise<void> {
  const withheld = await tx.db
    .select({ clipId: clips.id })
    .from(knocks)
    .innerJoin(clips, eq(clips.id, knocks.clipId))
    .where(
      and(eq(clips.ownerId, senderId), eq(clips.status, 'live'), ...undelivered)
    );
  for (const { clipId } of withheld) await deliver(tx, clipId);
}

/** These leave their inboxes while reports hide the sender's clips, and return after. */
export async function announceUnanswered(
  tx: Tx,
  senderId: string
): Promise<void> {
  const open = await tx.db
    .select()
    .from(knocks)
    .where(and(eq(knocks.fromUserId, senderId), unanswered(tx.now)));
  for (const knock of open) announce(tx, knock);
}
