import { KNOCK_LIFE_MS, type Knock, type KnockDraft } from '@lvm/core';
import { and, eq } from 'drizzle-orm';
import { after } from '../platform/clock';
import { only } from '../platform/database';
import { once, recordIdFor } from '../platform/once';
import type { Platform, Tx } from '../platform/platform';
import { found, Refusal } from '../platform/refusal';
import { transact } from '../platform/transact';
import { actingDuo, solo, type Duo } from '../profiles/duo';
import { readMember, toPerson } from '../profiles/people';
import { spendKnock } from '../profiles/usage';
import { canSee } from '../profiles/visibility';
import { notify } from '../push/notify';
import {
  clips,
  knocks,
  type ClipRow,
  type KnockRow,
  type Member,
} from '../schema';
import { activeSpark } from '../sparks';
import { deliverKnockOf } from './deliver';
import { announce } from './life';
import { presentKnock } from './present';

/** Between two partners there is no Team to bring along. */
export function facing(duo: Duo, otherId: string): Duo {
  return duo.memberIds.includes(otherId) ? solo(duo.memberIds[0]) : duo;
}

async function unusedClip(
  tx: Tx,
  ownerId: string,
  clipId: string
): Promise<ClipRow> {
  const [row] = await tx.db
    .select({ clip: clips, usedBy: knocks.id })
    .from(clips)
    .leftJoin(knocks, eq(knocks.clipId, clips.id))
    .where(and(eq(clips.id, clipId), eq(clips.ownerId, ownerId)));
  const { clip, usedBy } = found(row);
  if (clip.status === 'removed') {
    throw new Refusal('CLIP_INVALID', 'That clip was removed.');
  }
  if (clip.kind !== 'knock') {
    const message = 'That clip was not recorded for a Knock Knock.';
    throw new Refusal('INVALID_INPUT', message);
  }
  if (usedBy) {
    const message = 'That clip was already sent. Record a new one.';
    throw new Refusal('INVALID_INPUT', message);
  }
  return clip;
}

/** A partner who has a block with the recipient is not shown, and so not told. */
async function tellPartner(
  tx: Tx,
  sender: Member,
  { teamId, partnerId, toUserId }: KnockRow
): Promise<void> {
  if (!teamId || !partnerId) return;
  if (!(await canSee(tx, partnerId, toUserId))) return;
  const by = toPerson(tx, partnerId, sender);
  const to = toPerson(tx, partnerId, await readMember(tx, toUserId));
  tx.emit(partnerId, 'team:knocked', { teamId, by, to });
  notify(tx, partnerId, {
    topic: 'teams',
    title: 'Team Up',
    body: `${by.displayName} sent ${to.displayName} a Knock Knock from you both.`,
    target: { screen: 'team' },
  });
}

async function createKnock(
  tx: Tx,
  sender: Member,
  sparkId: string,
  draft: KnockDraft
): Promise<string> {
  const { otherId } = await activeSpark(tx, sender.id, sparkId);
  const duo = facing(await actingDuo(tx, sender.id, draft.teamId), otherId);
  const [, partnerId] = duo.memberIds;
  await spendKnock(tx, sender, sparkId);
  const clip = await unusedClip(tx, sender.id, draft.clipId);
  const rows = await tx.db
    .insert(knocks)
    .values({
      id: await recordIdFor(tx, knocks, draft.id),
      sparkId,
      fromUserId: sender.id,
      toUserId: otherId,
      clipId: clip.id,
      teamId: duo.teamId,
      partnerId,
      status: 'sent',
      createdAt: tx.now,
      expiresAt: after(tx.now, KNOCK_LIFE_MS),
    })
    .returning();
  const knock = only(rows);
  if (clip.status === 'live') await deliverKnockOf(tx, clip);
  else announce(tx, knock);
  tx.emit(sender.id, 'me:changed', {});
  await tellPartner(tx, sender, knock);
  return knock.id;
}

/**
 * Only the sender is locked: whatever could race with a send (another send,
 * Unspark, the Team's end, the clip going live) locks the sender too.
 */
export function sendKnock(
  platform: Platform,
  senderId: string,
  sparkId: string,
  draft: KnockDraft
): Promise<Knock> {
  const what = ['knock', sparkId, draft.clipId, draft.teamId ?? null];
  return transact(platform, [senderId], async tx => {
    const sender = tx.actor(senderId);
    const ids = await once(
      tx,
      { callerId: senderId, id: draft.id, what },
      async () => [await createKnock(tx, sender, sparkId, draft)]
    );
    return presentKnock(tx, senderId, only(ids));
  });
}
