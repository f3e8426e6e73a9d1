import { DAY_MS, remaining, tierOf, type Limits, type Tier } from '@lvm/core';
import { dayEnd } from '@lvm/core/days';
import { and, eq, sql } from 'drizzle-orm';
import { after } from '../platform/clock';
import { only } from '../platform/database';
import {
  scopeOf,
  type Platform,
  type Scope,
  type Tx,
} from '../platform/platform';
import { prepared } from '../platform/prepared';
import { prune } from '../platform/prune';
import { Refusal } from '../platform/refusal';
import { dailyUsage, knockCounts, type Member } from '../schema';

/** Only the running day's counts are ever read. */
const KEPT_MS = 30 * DAY_MS;

interface Used {
  loungeViews: number;
  likesUsed: number;
}

function toLimits(tier: Tier, day: Date, used: Used): Limits {
  return {
    momentSec: tier.momentSec,
    clipMaxSec: tier.clipMaxSec,
    viewsLeft:
      tier.viewsPerDay === null
        ? null
        : remaining(tier.viewsPerDay, used.loungeViews),
    likesPerDay: tier.likesPerDay,
    likesLeft: remaining(tier.likesPerDay, used.likesUsed),
    knocksPerSpark: tier.knocksPerSpark,
    resetsAt: day.toISOString(),
  };
}

const USER_ID = sql.placeholder('userId');
const DAY = sql.placeholder('day');

const usageOn = prepared(db =>
  db
    .select()
    .from(dailyUsage)
    .where(and(eq(dailyUsage.userId, USER_ID), eq(dailyUsage.day, DAY)))
);

export async function limitsOf(scope: Scope, member: Member): Promise<Limits> {
  const day = dayEnd(member, scope.now);
  const [used = { loungeViews: 0, likesUsed: 0 }] = await usageOn(
    scope.db
  ).execute({ userId: member.id, day });
  return toLimits(tierOf(member.plusUntil, scope.now), day, used);
}

const moreUse = prepared(db =>
  db
    .insert(dailyUsage)
    .values({
      userId: USER_ID,
      day: DAY,
      loungeViews: sql.placeholder('loungeViews'),
      likesUsed: sql.placeholder('likesUsed'),
    })
    .onConflictDoUpdate({
      target: [dailyUsage.userId, dailyUsage.day],
      set: {
        loungeViews: sql`${dailyUsage.loungeViews} + excluded.lounge_views`,
        likesUsed: sql`${dailyUsage.likesUsed} + excluded.likes_used`,
      },
    })
    .returning()
);

async function addUse(
  tx: Tx,
  userId: string,
  day: Date,
  { loungeViews = 0, likesUsed = 0 }: Partial<Used>
): Promise<Used> {
  const use = { userId, day, loungeViews, likesUsed };
  return only(await moreUse(tx.db).execute(use));
}

/** Charges views to `day`, the day on which their clips were handed out. */
export async function countViews(
  tx: Tx,
  userId: string,
  day: Date,
  loungeViews: number
): Promise<void> {
  await addUse(tx, userId, day, { loungeViews });
}

/** Spends one of today's Likes, or refuses, which undoes the transaction. */
export async function spendLike(tx: Tx, member: Member): Promise<Limits> {
  const day = dayEnd(member, tx.now);
  const used = await addUse(tx, member.id, day, { likesUsed: 1 });
  const tier = tierOf(member.plusUntil, tx.now);
  if (used.likesUsed > tier.likesPerDay) {
    throw new Refusal('LIKE_LIMIT', "You have used today's Likes.", day);
  }
  return toLimits(tier, day, used);
}

const knocksSentOn = prepared(db =>
  db
    .select()
    .from(knockCounts)
    .where(and(eq(knockCounts.userId, USER_ID), eq(knockCounts.day, DAY)))
);

/** A look-up of the Knocks that `member` may still send today, by Spark id. */
export async function knocksLeftIn(
  scope: Scope,
  member: Member
): Promise<(sparkId: string) => number> {
  const today = { userId: member.id, day: dayEnd(member, scope.now) };
  const rows = await knocksSentOn(scope.db).execute(today);
  const sent = new Map(rows.map(row => [row.sparkId, row.count]));
  const { knocksPerSpark } = tierOf(member.plusUntil, scope.now);
  return sparkId => remaining(knocksPerSpark, sent.get(sparkId) ?? 0);
}

/** Spends one of today's Knocks in a Spark, or refuses, which undoes the transaction. */
export async function spendKnock(
  tx: Tx,
  member: Member,
  sparkId: string
): Promise<void> {
  const day = dayEnd(member, tx.now);
  const rows = await tx.db
    .insert(knockCounts)
    .values({ userId: member.id, day, sparkId, count: 1 })
    .onConflictDoUpdate({
      target: [knockCounts.userId, knockCounts.day, knockCounts.sparkId],
      set: { count: sql`${knockCounts.count} + 1` },
    })
    .returning();
  if (only(rows).count > tierOf(member.plusUntil, tx.now).knocksPerSpark) {
    const message = "You have used today's Knock Knocks for this Spark.";
    throw new Refusal('KNOCK_LIMIT', message, day);
  }
}

/** Gives back a Knock to the day on which it was sent. */
export async function returnKnock(
  tx: Tx,
  member: Member,
  sparkId: string,
  sentAt: Date
): Promise<void> {
  await tx.db
    .update(knockCounts)
    .set({ count: sql`greatest(${knockCounts.count} - 1, 0)` })
    .where(
      and(
        eq(knockCounts.userId, member.id),
        eq(knockCounts.day, dayEnd(member, sentAt)),
        eq(knockCounts.sparkId, sparkId)
      )
    );
}

export async function forgetOldDays(platform: Platform): Promise<void> {
  const { db, now } = scopeOf(platform);
  for (const { day } of [dailyUsage, knockCounts]) {
    await prune(db, day, after(now, -KEPT_MS));
  }
}
