import { randomInt } from 'node:crypto';
import { cleanCode, CODE_LENGTH, MINUTE_MS } from '@lvm/core';
import { eq, lte } from 'drizzle-orm';
import { after } from '../platform/clock';
import { sameSecret, sign } from '../platform/digest';
import type { Scope, Tx } from '../platform/platform';
import { signInCodes } from '../schema';

export const CODE_MINUTES = 10;
const TRIES = 5;

export function hashContact(scope: Scope, address: string): string {
  return sign(scope.platform.key, 'contact', address);
}

function hashCode(scope: Scope, address: string, code: string): string {
  return sign(scope.platform.key, 'code', address, code);
}

/** Makes a code for the contact, in place of any earlier one. */
export async function issueCode(
  scope: Scope,
  address: string
): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = {
    codeHash: hashCode(scope, address, code),
    wrongTries: 0,
    expiresAt: after(scope.now, CODE_MINUTES * MINUTE_MS),
  };
  await scope.db
    .insert(signInCodes)
    .values({ contactHash: hashContact(scope, address), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.contactHash, set: fresh });
  return code;
}

/** Uses up a right code, or counts a wrong one. A rollback leaves it valid. */
export async function redeemCode(
  tx: Tx,
  address: string,
  typed: string
): Promise<boolean> {
  const mine = eq(signInCodes.contactHash, hashContact(tx, address));
  const [row] = await tx.db
    .select()
    .from(signInCodes)
    .where(mine)
    .for('update');
  if (!row || row.expiresAt <= tx.now || row.wrongTries >= TRIES) return false;
  if (!sameSecret(row.codeHash, hashCode(tx, address, cleanCode(typed)))) {
    const wrongTries = row.wrongTries + 1;
    await tx.db.update(signInCodes).set({ wrongTries }).where(mine);
    return false;
  }
  await tx.db.delete(signInCodes).where(mine);
  return true;
}

export async function dropExpiredCodes({ db, now }: Scope): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}
