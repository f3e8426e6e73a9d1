import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  real,
  text,
} from 'drizzle-orm/pg-core';
import { recordId, time } from './columns';
import { memberId } from './profiles';

/** What measuring an upload decided about how to encode it. */
export interface Recipe {
  videoStream: number;
  audioStream: number | null;
  /** Sound from before the first frame, which is left out. */
  skipSec: number;
  /** The video already fits the delivery format. */
  copyVideo: boolean;
  /** Key frames come often enough to screen the upload by them alone. */
  keyEachSecond: boolean;
  hdr: 'hlg' | 'pq' | null;
  fps: number;
}

/** A clip's files are named after its id; its addresses are signed per viewer. */
export const clips = pgTable(
  'clips',
  {
    id: recordId(),
    ownerId: memberId(),
    kind: text({ enum: ['lounge', 'knock'] }).notNull(),
    durationSec: real().notNull(),
    /** A Lounge clip that was replaced is `removed` too. */
    status: text({ enum: ['pending', 'live', 'removed'] }).notNull(),
    aiScore: real(),
    /** When screening passed a pending clip on to the moderators. */
    heldAt: time(),
    createdAt: time().notNull(),
    /** Null until the clip is encoded. */
    videoBytes: integer(),
    posterBytes: integer(),
    /** Set when the files are those of a sample that ships with the package. */
    sampleName: text(),
    recipe: jsonb().$type<Recipe>(),
    /** A worker keeps this ahead of the clock. Once it passes, the job is queued again. */
    leaseEnd: time(),
    tries: integer().notNull().default(0),
    /** When the sweep next asks whether the clip is still needed. */
    purgeAt: time(),
  },
  table => [
    index().on(table.ownerId, table.kind, table.createdAt),
    index()
      .on(table.heldAt)
      .where(sql`${table.status} = 'pending'`),
    index()
      .on(table.leaseEnd)
      .where(sql`${table.leaseEnd} is not null`),
    index()
      .on(table.purgeAt)
      .where(sql`${table.purgeAt} is not null`),
  ]
);

export type ClipRow = typeof clips.$inferSelect;

/** Uploads that may be in the store, but have no clip yet. */
export const intakes = pgTable(
  'intakes',
  { id: recordId(), expiresAt: time().notNull() },
  table => [index().on(table.expiresAt)]
);
