import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { users, type Member } from '../schema';
import type { Connection, Db } from './database';
import { scopeOf, type Platform, type Scope, type Tx } from './platform';
import { among, prepared } from './prepared';
import { found } from './refusal';
import { requireActive } from './standing';

/**
 * The members that a transaction involves. Give a function when finding them
 * takes a read, such as a partner: it is asked again under the locks, and the
 * transaction starts over if it then names someone else.
 */
export type Involved = string[] | ((scope: Scope) => Promise<string[]>);

const ATTEMPTS = 8;
const DEADLOCK = '40P01';

class InvolvedChanged extends Error {}

function mayRetry(error: unknown): boolean {
  return (
    error instanceof InvolvedChanged ||
    (error instanceof DrizzleQueryError &&
      error.cause instanceof pg.DatabaseError &&
      error.cause.code === DEADLOCK)
  );
}

const lockedMembers = prepared(db =>
  db
    .select()
    .from(users)
    .where(among(users.id, 'ids'))
    .orderBy(users.id)
    .for('no key update')
);

async function lockMembers(db: Db, ids: string[]): Promise<Member[]> {
  return ids.length === 0 ? [] : lockedMembers(db).execute({ ids });
}

function createTx(
  platform: Platform,
  connection: Connection,
  locked: Member[],
  effects: (() => unknown)[]
): Tx {
  const tx: Tx = {
    platform,
    db: connection.db,
    now: platform.clock.now(),
    member: id => found(locked.find(member => member.id === id)),
    actor: id => requireActive(tx.member(id), tx.now),
    afterCommit: work => void effects.push(work),
    emit(memberIds, name, payload) {
      effects.push(() => platform.realtime.emit(memberIds, name, payload));
    },
    async enqueue(job, data) {
      await platform.jobs.store(connection, job, data);
      effects.push(() => platform.jobs.announce(job));
    },
    async hook(name, event) {
      for (const hooks of platform.hooks) await hooks[name]?.(tx, event);
    },
  };
  return tx;
}

/**
 * Runs `work` in one transaction with the involved members locked in id order.
 * Rooms, if any, are locked after members. `work` may run more than once, so
 * whatever it does outside the database goes in `afterCommit`.
 */
export async function transact<Result>(
  platform: Platform,
  involved: Involved,
  work: (tx: Tx) => Promise<Result>
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    const effects: (() => unknown)[] = [];
    const fixed = Array.isArray(involved);
    const ids = fixed ? involved : await involved(scopeOf(platform));
    try {
      const result = await platform.database.transaction(async connection => {
        const locked = await lockMembers(connection.db, ids);
        const tx = createTx(platform, connection, locked, effects);
        if (!fixed && (await involved(tx)).some(id => !ids.includes(id))) {
          throw new InvolvedChanged();
        }
        return work(tx);
      });
      effects.forEach(platform.background);
      return result;
    } catch (error) {
      if (attempt === ATTEMPTS || !mayRetry(error)) throw error;
    }
  }
}
