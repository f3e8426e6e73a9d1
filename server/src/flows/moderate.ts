import type { Decision } from '@lvm/core';
import { and, eq } from 'drizzle-orm';
import { approveClip, removeClip } from '../clips';
import type { Platform, Scope, Tx } from '../platform/platform';
import { found, notFound, Refusal } from '../platform/refusal';
import { statusOf } from '../platform/standing';
import { transact } from '../platform/transact';
import { currentDuo } from '../profiles/duo';
import { removeFromRooms } from '../rooms';
import { logAction } from '../safety/log';
import { isHeld } from '../safety/queue';
import { closeReport, isOpen } from '../safety/reports';
import {
  clips,
  evidence,
  reports,
  type ClipRow,
  type ReportRow,
} from '../schema';
import { removeMessage } from '../sparks';
import { reinstate, suspend } from './suspend';

/** An open report, with its clip if it has one, or a held clip alone. */
interface Item {
  subjectId: string;
  report?: ReportRow;
  clip: ClipRow | null;
}

async function findItem({ db }: Scope, id: string): Promise<Item> {
  const [open] = await db
    .select({ report: reports, clip: clips })
    .from(reports)
    .leftJoin(clips, eq(clips.id, reports.evidenceClipId))
    .where(and(eq(reports.id, id), isOpen));
  if (open) return { ...open, subjectId: open.report.targetUserId };
  const [held] = await db
    .select()
    .from(clips)
    .where(and(eq(clips.id, id), isHeld));
  return { clip: found(held), subjectId: found(held).ownerId };
}

/** The named message, or with a Spark named, all of theirs in the excerpt. */
async function removeMessages(tx: Tx, report: ReportRow): Promise<void> {
  const [kept] = await tx.db
    .select({ messages: evidence.messages })
    .from(evidence)
    .where(eq(evidence.reportId, report.id));
  const theirs = kept?.messages?.filter(line => line.bySubject) ?? [];
  const named = theirs.find(line => line.id === report.contextId);
  for (const line of named ? [named] : theirs) await removeMessage(tx, line.id);
}

async function removeContent(tx: Tx, item: Item): Promise<void> {
  const { clip, report, subjectId } = item;
  if (clip) await removeClip(tx, clip.id);
  if (report?.contextType === 'message') await removeMessages(tx, report);
  if (report?.contextType === 'room') {
    const roomId = report.contextId;
    await removeFromRooms(tx, subjectId, { roomId, bar: true });
  }
}

/** Checked again under the lock, since the role may just have been revoked. */
function requireModerator(tx: Tx, id: string): void {
  if (tx.actor(id).role !== 'moderator') throw notFound();
}

/** The subject is locked, so of two moderators the second finds the item closed. */
export function decide(
  platform: Platform,
  moderatorId: string,
  itemId: string,
  { action, days = null }: Decision
): Promise<void> {
  if (days !== null && action !== 'suspend') {
    throw new Refusal('INVALID_INPUT', 'Only a suspension takes days.');
  }
  const involved = async (scope: Scope): Promise<string[]> => {
    const { subjectId, report, clip } = await findItem(scope, itemId);
    const { memberIds } = await currentDuo(scope, subjectId);
    const others = [report?.reporterId, clip?.ownerId].flatMap(id => id ?? []);
    return [moderatorId, ...memberIds, ...others];
  };

  return transact(platform, involved, async tx => {
    requireModerator(tx, moderatorId);
    const item = await findItem(tx, itemId);
    const { subjectId, report, clip } = item;
    if ([subjectId, clip?.ownerId].includes(moderatorId)) throw notFound();

    const approves = action === 'dismiss' && !report;
    if (approves) await approveClip(tx, itemId);
    // A suspension removes the content too, or it would return with the member.
    // A partner's clip is spared: its owner was not the one reported.
    const spared =
      action === 'suspend' && clip !== null && clip.ownerId !== subjectId;
    if (action !== 'dismiss' && !spared) await removeContent(tx, item);
    if (action === 'suspend') await suspend(tx, tx.member(subjectId), days);
    if (report) {
      const status = action === 'dismiss' ? 'dismissed' : 'actioned';
      await closeReport(tx, report, { status, moderatorId });
    }
    await logAction(tx, {
      moderatorId,
      subjectId,
      itemId,
      action: approves ? 'approve' : action,
      days,
    });
  });
}

export function liftSuspension(
  platform: Platform,
  moderatorId: string,
  subjectId: string
): Promise<void> {
  return transact(platform, [moderatorId, subjectId], async tx => {
    requireModerator(tx, moderatorId);
    if (statusOf(tx.member(subjectId), tx.now) !== 'suspended') {
      throw notFound();
    }
    await reinstate(tx, subjectId);
    await logAction(tx, { moderatorId, subjectId, action: 'lift' });
  });
}
