import { TERMS_VERSION, type Me, type ProfileChange } from '@lvm/core';
import { moveToZone } from '@lvm/core/days';
import { profileRoutes } from '@lvm/core/wire';
import { eq } from 'drizzle-orm';
import { only } from '../platform/database';
import type { Feature } from '../platform/feature';
import type { Tx } from '../platform/platform';
import { transact } from '../platform/transact';
import { users, type Member } from '../schema';
import { toMe } from './me';
import { forgetOldDays } from './usage';

/** Left out keeps the value; empty clears it. */
function optionalText(
  text: string | null | undefined
): string | null | undefined {
  return text === '' ? null : text;
}

async function changeProfile(
  tx: Tx,
  member: Member,
  change: ProfileChange
): Promise<Me> {
  const rows = await tx.db
    .update(users)
    .set({
      displayName: change.displayName,
      gender: optionalText(change.gender),
      interest: optionalText(change.interest),
      termsVersion: change.acceptTerms ? TERMS_VERSION : undefined,
      notifications: { ...member.notifications, ...change.notifications },
      ...moveToZone(member, change.timezone ?? member.timezone, tx.now),
    })
    .where(eq(users.id, member.id))
    .returning();
  tx.emit(member.id, 'me:changed', {});
  return toMe(tx, only(rows));
}

export function profilesFeature(): Feature {
  return {
    sweep: forgetOldDays,
    register({ route, platform }) {
      route(profileRoutes.read, call => toMe(call, call.member));
      route(profileRoutes.change, ({ member, body }) =>
        transact(platform, [member.id], tx =>
          changeProfile(tx, tx.actor(member.id), body)
        )
      );
    },
  };
}
