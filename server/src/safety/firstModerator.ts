import { eq } from 'drizzle-orm';
import { readContact } from '../auth/contact';
import type { Tx } from '../platform/platform';
import { users, type Member } from '../schema';

/** Only while there is none, so that the role can later be taken away. */
export async function appointFirstModerator(
  tx: Tx,
  member: Member
): Promise<void> {
  const contact = tx.platform.config.FIRST_MODERATOR;
  if (!contact || member.contact !== readContact(contact).address) return;
  if ((await tx.db.$count(users, eq(users.role, 'moderator'))) > 0) return;
  await tx.db
    .update(users)
    .set({ role: 'moderator' })
    .where(eq(users.id, member.id));
}
