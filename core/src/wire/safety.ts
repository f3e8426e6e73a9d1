import { z } from 'zod';
import { TEXT } from '../fields';
import { REPORT_REASONS } from '../limits';
import { Empty, Id, text, type Routes } from './common';

export const ReportRequest = z.object({
  id: Id,
  targetUserId: Id,
  contextType: z.enum(['clip', 'message', 'room']),
  contextId: Id,
  reason: z.enum(REPORT_REASONS),
  note: text(TEXT.note).optional(),
});
export type ReportRequest = z.infer<typeof ReportRequest>;

export const safetyRoutes = {
  report: {
    method: 'POST',
    path: '/v1/reports',
    summary: 'Report a member, which also blocks them',
    body: ReportRequest,
    answer: z.object({
      id: Id,
      status: z.enum(['open', 'dismissed', 'actioned']),
    }),
  },
  block: {
    method: 'POST',
    path: '/v1/blocks',
    summary: 'Block a member',
    body: z.object({ userId: Id }),
    answer: Empty,
  },
} as const satisfies Routes;
