import { SECOND_MS } from '@lvm/core';
import { and, eq, lte } from 'drizzle-orm';
import { acceptKnock } from '../knocks/answer';
import { unanswered } from '../knocks/life';
import { after } from '../platform/clock';
import { scopeOf, type Platform } from '../platform/platform';
import { knocks, users } from '../schema';
import { ignoreRefusal } from './answers';

/** Long enough for the sender to see the waiting screen. */
const ANSWER_AFTER_MS = 4 * SECOND_MS;

/** A sample accepts, so that one person alone reaches Spark Time. It never enters. */
export async function acceptKnocks(platform: Platform): Promise<void> {
  const { db, now } = scopeOf(platform);
  const waiting = await db
    .select({ id: knocks.id, sampleId: users.id })
    .from(knocks)
    .innerJoin(users, and(eq(users.id, knocks.toUserId), users.sample))
    .where(
      and(
        unanswered(now),
        lte(knocks.deliveredAt, after(now, -ANSWER_AFTER_MS))
      )
    );
  for (const { id, sampleId } of waiting) {
    await acceptKnock(platform, sampleId, id, null).catch(ignoreRefusal);
  }
}
