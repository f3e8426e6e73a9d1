import { KNOCK_LIFE_MS } from '@lvm/core';
import { eq, isNull } from 'drizzle-orm';
import { after } from '../platform/clock';
import type { Tx } from '../platform/platform';
import { canSee } from '../profiles/visibility';
import { notify } from '../push/notify';
import { knocks } from '../schema';
import { touchSpark } from '../sparks';
import { changeKnocks, purgeTime } from './life';
import { presentKnock } from './present';

/** Hands over the Knock, if any, that waited for this live clip. Its sender is locked. */
export async function deliverKnockOf(tx: Tx, clipId: string): Promise<void> {
  const expiresAt = after(tx.now, KNOCK_LIFE_MS);
  const [row] = await changeKnocks(
    tx,
    [
      eq(knocks.clipId, clipId),
      eq(knocks.status, 'sent'),
      isNull(knocks.deliveredAt),
    ],
    { deliveredAt: tx.now, expiresAt, purgeAt: purgeTime(expiresAt) }
  );
  if (!row) return;
  const { fromUserId, toUserId } = row;
  // It shows in the inbox if the sender is back in good standing in time.
  if (tx.member(fromUserId).hiddenByReports) return;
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
