import { SAFETY, type ReportRequest } from '@lvm/core';
import { and, eq, ne } from 'drizzle-orm';
import { recordIdFor } from '../platform/once';
import type { Tx } from '../platform/platform';
import {
  clips,
  evidence,
  evidenceRoster,
  reports,
  users,
  type ReportRow,
} from '../schema';
import { gatherEvidence } from './evidence';
import { SCORE_REPORT } from './score';

export const isOpen = eq(reports.status, 'open');

/** Keeps `hiddenByReports` right. True if the member has just become hidden. */
export async function recountReports(
  tx: Tx,
  memberId: string
): Promise<boolean> {
  const about = and(eq(reports.targetUserId, memberId), isOpen);
  const hidden = (await tx.db.$count(reports, about)) >= SAFETY.reportsToHide;
  const changed = await tx.db
    .update(users)
    .set({ hiddenByReports: hidden })
    .where(and(eq(users.id, memberId), ne(users.hiddenByReports, hidden)))
    .returning({ id: users.id });
  if (changed.length === 0) return false;
  tx.emit(memberId, 'me:changed', {});
  await tx.hook('hiddenByReports', { memberId, hidden });
  return hidden;
}

/** Stores a report with its evidence, and answers with its id. */
export async function openReport(
  tx: Tx,
  reporterId: string,
  request: ReportRequest
): Promise<string> {
  const { targetUserId, contextType, contextId, reason } = request;
  const seen = await gatherEvidence(tx, reporterId, request);
  const [earlier] = await tx.db
    .select({ id: reports.id })
    .from(reports)
    .where(
      and(
        eq(reports.reporterId, reporterId),
        eq(reports.targetUserId, targetUserId),
        isOpen
      )
    );
  if (earlier) {
    // A member holds one open report per target, but word of a minor is not lost.
    if (reason === 'minor') {
      await tx.db
        .update(reports)
        .set({ reason })
        .where(eq(reports.id, earlier.id));
    }
    return earlier.id;
  }

  // Reports and held clips share the queue, where an id must name one item.
  const freeId = await recordIdFor(tx, clips, request.id);
  const reportId = await recordIdFor(tx, reports, freeId);
  await tx.db.insert(reports).values({
    id: reportId,
    reporterId,
    targetUserId,
    contextType,
    contextId,
    evidenceClipId: seen.clipId,
    reason,
    note: request.note || null,
    status: 'open',
    createdAt: tx.now,
  });
  await tx.db.insert(evidence).values({
    reportId,
    subjectName: tx.member(targetUserId).displayName,
    messages: seen.messages,
    still: seen.still,
  });
  if (seen.roster?.length) {
    const rows = seen.roster.map(member => ({ reportId, ...member }));
    await tx.db.insert(evidenceRoster).values(rows);
  }
  await tx.enqueue(SCORE_REPORT, { reportId });
  return reportId;
}

/** Closes a report and lets go of its evidence. The target is locked. */
export async function closeReport(
  tx: Tx,
  report: ReportRow,
  outcome: Pick<ReportRow, 'status' | 'moderatorId'>
): Promise<void> {
  await tx.db
    .update(reports)
    .set({ ...outcome, evidenceClipId: null })
    .where(eq(reports.id, report.id));
  await tx.db.delete(evidence).where(eq(evidence.reportId, report.id));
  await recountReports(tx, report.targetUserId);
}
