import type { Notice } from '@lvm/core';
import { eq } from 'drizzle-orm';
import { scopeOf, type Platform, type Tx } from '../platform/platform';
import { statusOf } from '../platform/standing';
import { notificationsOf } from '../profiles/me';
import { users } from '../schema';
import type { PushSender } from './gateway';

const senders = new WeakMap<Platform, PushSender>();

export function plugIn(platform: Platform, sender: PushSender): void {
  senders.set(platform, sender);
}

async function deliver(
  platform: Platform,
  userId: string,
  notice: Notice
): Promise<void> {
  if (await platform.realtime.isOnline(userId)) return;
  const { db, now } = scopeOf(platform);
  const [member] = await db.select().from(users).where(eq(users.id, userId));
  if (!member || statusOf(member, now) !== 'active') return;
  if (!notificationsOf(member)[notice.topic]) return;
  const { pushToken } = member;
  await senders.get(platform)?.send({ userId, pushToken }, notice);
}

/**
 * Notifies a member after the commit, if they are away and have the topic
 * switched on. They need not be locked, and a failed push undoes nothing.
 */
export function notify(tx: Tx, userId: string, notice: Notice): void {
  tx.afterCommit(() => deliver(tx.platform, userId, notice));
}
