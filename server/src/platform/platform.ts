import type { ServerEventName, ServerEvents } from '@lvm/core';
import type { Logger } from 'pino';
import type { Member } from '../schema';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Database, Db } from './database';
import type { FileStore } from './files';
import type { HookEvents } from './hooks';
import type { Job, Jobs } from './jobs';
import type { Limiter } from './limiter';
import type { Realtime } from './realtime';

export type Hooks = {
  [Name in keyof HookEvents]?: (
    tx: Tx,
    event: HookEvents[Name]
  ) => Promise<void>;
};

/** Everything outside the product's own logic. */
export interface Platform {
  config: Config;
  log: Logger;
  clock: Clock;
  database: Database;
  files: FileStore;
  jobs: Jobs;
  realtime: Realtime;
  limit: Limiter;
  hooks: Hooks[];
  /** Signs media addresses and hashes codes. */
  key: string;
  /** Runs work that nobody waits for. A failure is logged; shutdown waits. */
  background(work: () => unknown): void;
  close(): Promise<void>;
}

/** One moment's view of the database: all that a read needs. */
export interface Scope {
  platform: Platform;
  db: Db;
  now: Date;
}

export interface Tx extends Scope {
  /** A locked member's row, as it was when locked. */
  member(id: string): Member;
  /** The same, but refuses one who is suspended or deleted. */
  actor(id: string): Member;
  /** Sent after the commit, to every device of one member or of several. */
  emit<Name extends ServerEventName>(
    memberIds: string | string[],
    name: Name,
    payload: ServerEvents[Name]
  ): void;
  /** Started after the commit, in order, and not waited for. */
  afterCommit(work: () => unknown): void;
  enqueue<Data extends object>(job: Job<Data>, data: Data): Promise<void>;
  hook<Name extends keyof HookEvents>(
    name: Name,
    event: HookEvents[Name]
  ): Promise<void>;
}

/** Never use this inside a transaction: on the embedded database that hangs. */
export function scopeOf(platform: Platform): Scope {
  return { platform, db: platform.database.db, now: platform.clock.now() };
}
