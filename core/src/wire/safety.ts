import { z } from 'zod';
import { TEXT } from '../fields';
import { REPORT_REASONS } from '../limits';
import { isStill, SAFETY, SUSPENSION_DAYS } from '../safety';
import { ById, Empty, Id, Paging, text, Time, type Routes } from './common';
import { Person } from './people';
import { Me } from './profiles';

const ContextType = z.enum(['clip', 'message', 'room']);
const Reason = z.enum(REPORT_REASONS);
const ByUserId = z.object({ userId: Id });
const nextCursor = z.string().nullable();

export const ReportRequest = z.object({
  id: Id,
  targetUserId: Id,
  contextType: ContextType,
  /** A clip, a room, or for `message` either a message or its Spark. */
  contextId: Id,
  reason: Reason,
  note: text(TEXT.note).nullish(),
  /** The reported member's tile in a room. */
  still: z
    .string()
    .refine(
      isStill,
      `is not a JPEG data address of at most ${SAFETY.stillMaxChars} characters`
    )
    .optional(),
});
export type ReportRequest = z.infer<typeof ReportRequest>;

export const ReportReceipt = z.object({
  id: Id,
  status: z.enum(['open', 'dismissed', 'actioned']),
});
export type ReportReceipt = z.infer<typeof ReportReceipt>;

export const Block = z.object({ person: Person, createdAt: Time });
export type Block = z.infer<typeof Block>;

/** Someone who can still be reported, and the context to name in that report. */
export const Encounter = z.object({
  person: Person,
  contextType: ContextType,
  contextId: Id,
  at: Time,
  /** The caller has an open report on them. */
  reported: z.boolean(),
});
export type Encounter = z.infer<typeof Encounter>;

export const ExcerptLine = z.object({
  id: Id,
  /** Written by the reported member, not by the reporter. */
  bySubject: z.boolean(),
  body: z.string(),
  createdAt: Time,
});
export type ExcerptLine = z.infer<typeof ExcerptLine>;

/** An open report, or a clip that screening held. */
export const QueueItem = z.object({
  id: Id,
  kind: z.enum(['report', 'clip']),
  subject: Person,
  subjectStatus: Me.shape.status,
  openReports: z.number(),
  /** From 0 to 1; null until it is worked out, or if a held clip's screening failed. */
  score: z.number().nullable(),
  createdAt: Time,
  report: z
    .object({
      reason: Reason,
      note: z.string().nullable(),
      reporterName: z.string(),
      /** The reported member's name at the time. */
      subjectName: z.string(),
      contextType: ContextType,
      contextId: Id,
    })
    .optional(),
  clip: z
    .object({
      id: Id,
      videoUrl: z.string(),
      posterUrl: z.string(),
      /** Set when the clip is the subject's Team partner's. */
      ownerName: z.string().optional(),
    })
    .optional(),
  messages: z.array(ExcerptLine).optional(),
  room: z
    .object({
      roster: z.array(z.string()),
      /** Supplied by the reporter; the server cannot vouch for it. */
      stillUrl: z.string().optional(),
    })
    .optional(),
});
export type QueueItem = z.infer<typeof QueueItem>;

export const Decision = z.object({
  action: z.enum(['dismiss', 'remove', 'suspend']),
  /** For `suspend`; without it the suspension is for good. */
  days: z.literal(SUSPENSION_DAYS).nullish(),
});
export type Decision = z.infer<typeof Decision>;

export const Suspension = z.object({ person: Person, until: Time.nullable() });
export type Suspension = z.infer<typeof Suspension>;

export const LogEntry = z.object({
  id: Id,
  action: z.enum(['dismiss', 'approve', 'remove', 'suspend', 'lift']),
  days: z.number().nullable(),
  /** Null once the moderator's own account is gone. */
  moderatorName: z.string().nullable(),
  subjectName: z.string(),
  createdAt: Time,
});
export type LogEntry = z.infer<typeof LogEntry>;

export const safetyRoutes = {
  report: {
    method: 'POST',
    path: '/v1/reports',
    summary: 'Report a member, which also blocks them',
    body: ReportRequest,
    answer: ReportReceipt,
  },
  encounters: {
    method: 'GET',
    path: '/v1/encounters',
    summary: 'Who shared a Spark or a room with you in the last 7 days',
    query: Paging,
    answer: z.object({ encounters: z.array(Encounter), nextCursor }),
  },
  blocks: {
    method: 'GET',
    path: '/v1/blocks',
    summary: 'The members you have blocked, newest first',
    query: Paging,
    answer: z.object({ blocks: z.array(Block), nextCursor }),
  },
  block: {
    method: 'POST',
    path: '/v1/blocks',
    summary: 'Block a member',
    body: ByUserId,
    answer: Empty,
  },
  unblock: {
    method: 'DELETE',
    path: '/v1/blocks/:userId',
    summary: 'Take back your block; an ended Spark stays ended',
    params: ByUserId,
    answer: Empty,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/v1/me',
    summary: 'Delete your account',
    answer: Me,
  },
} as const satisfies Routes;

export const moderationRoutes = {
  queue: {
    method: 'GET',
    path: '/v1/moderation/queue',
    summary: 'Open reports and held clips: about minors first, then by score',
    access: 'moderator',
    query: Paging,
    answer: z.object({ items: z.array(QueueItem), nextCursor }),
  },
  decide: {
    method: 'POST',
    path: '/v1/moderation/items/:id',
    summary: 'Close an item of the queue',
    access: 'moderator',
    params: ById,
    body: Decision,
    answer: Empty,
  },
  suspensions: {
    method: 'GET',
    path: '/v1/moderation/suspensions',
    summary: 'Suspended members',
    access: 'moderator',
    query: Paging,
    answer: z.object({ suspensions: z.array(Suspension), nextCursor }),
  },
  lift: {
    method: 'DELETE',
    path: '/v1/moderation/suspensions/:userId',
    summary: 'Lift a suspension',
    access: 'moderator',
    params: ByUserId,
    answer: Empty,
  },
  log: {
    method: 'GET',
    path: '/v1/moderation/log',
    summary: 'What moderators did, newest first',
    access: 'moderator',
    query: Paging,
    answer: z.object({ entries: z.array(LogEntry), nextCursor }),
  },
} as const satisfies Routes;
