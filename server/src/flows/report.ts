import type { ReportReceipt, ReportRequest } from '@lvm/core';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { once } from '../platform/once';
import type { Tx } from '../platform/platform';
import { found } from '../platform/refusal';
import { removeFromRooms } from '../rooms';
import { openReport, recountReports } from '../safety/reports';
import { reports, roomMembers, rooms } from '../schema';
import { block } from './block';

async function leaveParty(tx: Tx, memberId: string): Promise<void> {
  const seats = await tx.db
    .select({ roomId: rooms.id })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .where(
      and(
        eq(roomMembers.userId, memberId),
        isNull(roomMembers.leftAt),
        eq(rooms.kind, 'party')
      )
    );
  for (const seat of seats) await removeFromRooms(tx, memberId, seat);
}

export async function report(
  tx: Tx,
  reporterId: string,
  request: ReportRequest
): Promise<ReportReceipt> {
  const { id, targetUserId, contextType, contextId, reason, note } = request;
  const what = ['report', targetUserId, contextType, contextId, reason, note];
  const ids = await once(tx, { callerId: reporterId, id, what }, async () => {
    // First, while the evidence is as the reporter saw it.
    const reportId = await openReport(tx, reporterId, request);
    await block(tx, reporterId, targetUserId);
    const nowHidden = await recountReports(tx, targetUserId);
    if (nowHidden) await leaveParty(tx, targetUserId);
    return [reportId];
  });
  const [receipt] = await tx.db
    .select({ id: reports.id, status: reports.status })
    .from(reports)
    .where(inArray(reports.id, ids));
  return found(receipt);
}
