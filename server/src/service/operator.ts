import type { Plan } from '@lvm/core';
import { eq } from 'drizzle-orm';
import { readContact } from '../auth/contact';
import { createFeatures } from '../features';
import { deleteAccount } from '../flows/deleteAccount';
import { readConfig } from '../platform/config';
import { openPlatform } from '../platform/open';
import type { Platform } from '../platform/platform';
import { grantPlus } from '../plus';
import { setRole } from '../profiles/role';
import { users, type Member } from '../schema';

/** Opens the server's database, by the server's own settings, for one command. */
async function withMember(
  contact: string,
  work: (platform: Platform, memberId: string) => Promise<string>
): Promise<void> {
  const { address } = readContact(contact);
  const config = readConfig(process.env);
  if (!config.local && !config.DATABASE_URL) {
    throw new Error('DATABASE_URL is missing: the address of PostgreSQL');
  }
  const hooks = createFeatures({}).flatMap(feature => feature.hooks ?? []);
  const platform = await openPlatform(config, hooks).catch((error: Error) => {
    if ((error.cause as NodeJS.ErrnoException | undefined)?.code !== 'ELOCKED')
      throw error;
    throw new Error(
      `${error.message} The embedded database allows one process at a time: stop the server, run this again, then start it.`
    );
  });
  try {
    const [member] = await platform.database.db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.contact, address));
    if (!member) throw new Error(`No member signs in as ${address}.`);
    console.log(`${address} ${await work(platform, member.id)}.`);
  } finally {
    await platform.close();
  }
}

export function changeRole(
  contact: string,
  role: Member['role']
): Promise<void> {
  return withMember(contact, async (platform, memberId) => {
    await setRole(platform, memberId, role);
    return `is now a ${role}`;
  });
}

export function givePlus(contact: string, plan: Plan): Promise<void> {
  return withMember(contact, async (platform, memberId) => {
    const end = await grantPlus(platform, memberId, plan);
    return `has Plus until ${end.toISOString()}`;
  });
}

export function deleteMember(contact: string): Promise<void> {
  return withMember(contact, async (platform, memberId) => {
    await deleteAccount(platform, memberId);
    return 'no longer has an account';
  });
}
