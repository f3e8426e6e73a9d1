import { eq } from 'drizzle-orm';
import type { Platform } from '../platform/platform';
import { transact } from '../platform/transact';
import { users, type Member } from '../schema';

export function setRole(
  platform: Platform,
  memberId: string,
  role: Member['role']
): Promise<void> {
  return transact(platform, [memberId], async tx => {
    const { id } = tx.member(memberId);
    await tx.db.update(users).set({ role }).where(eq(users.id, id));
    tx.emit(id, 'me:changed', {});
  });
}
