import { eq } from 'drizzle-orm';
import { readContact } from '../auth/contact';
import { scopeOf, type Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { setRole } from '../profiles/role';
import { users, type Member } from '../schema';

/** Grants or revokes the moderator role, by the contact that a member signs in with. */
export async function setRoleByContact(
  platform: Platform,
  typedContact: string,
  role: Member['role']
): Promise<void> {
  const { address } = readContact(typedContact);
  const [member] = await scopeOf(platform)
    .db.select({ id: users.id })
    .from(users)
    .where(eq(users.contact, address));
  if (!member) {
    throw new Refusal('NOT_FOUND', 'No member signs in with that contact.');
  }
  await setRole(platform, member.id, role);
}
