import { ADULT_AGE, ageOn, type CodeCheck, type SignedIn } from '@lvm/core';
import { localDate } from '@lvm/core/days';
import { eq } from 'drizzle-orm';
import { only } from '../platform/database';
import type { Platform, Tx } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { transact } from '../platform/transact';
import { toMe } from '../profiles/me';
import { readMember } from '../profiles/people';
import { users, type Member } from '../schema';
import { redeemCode } from './codes';
import { openSession } from './sessions';

async function createMember(
  tx: Tx,
  contact: string,
  { birthDate, timezone }: CodeCheck
): Promise<Member> {
  if (!birthDate) {
    throw new Refusal('BIRTH_DATE_REQUIRED', 'Enter your date of birth.');
  }
  const today = localDate(tx.now, timezone);
  if (birthDate > today) {
    throw new Refusal('INVALID_INPUT', 'That date of birth is in the future.');
  }
  if (ageOn(birthDate, today) < ADULT_AGE) {
    throw new Refusal('UNDER_18', 'You must be 18 or older to join.');
  }
  const rows = await tx.db
    .insert(users)
    .values({ contact, birthDate, timezone, createdAt: tx.now })
    .returning();
  return only(rows);
}

export async function signIn(
  platform: Platform,
  contact: string,
  check: CodeCheck
): Promise<SignedIn> {
  const signedIn = await transact(platform, [], async tx => {
    // Not thrown here, so that the wrong try is committed.
    if (!(await redeemCode(tx, contact, check.code))) return undefined;
    const [known] = await tx.db
      .select()
      .from(users)
      .where(eq(users.contact, contact));
    const member = known ?? (await createMember(tx, contact, check));
    const token = await openSession(tx, member.id);
    await tx.hook('signedIn', member);
    return { token, me: await toMe(tx, await readMember(tx, member.id)) };
  });
  if (!signedIn) {
    throw new Refusal('BAD_CODE', 'That code is wrong or has expired.');
  }
  return signedIn;
}
