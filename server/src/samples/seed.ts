import { randomUUID } from 'node:crypto';
import { FREE, TERMS_VERSION } from '@lvm/core';
import { eq } from 'drizzle-orm';
import { addEncodedClip, SAMPLE_CLIPS, type EncodedClip } from '../clips';
import type { Tx } from '../platform/platform';
import { installation, users } from '../schema';

const SAMPLE_COUNT = 80;
const TINTS =
  'Amber Blue Coral Gold Green Indigo Ivory Lilac Mint Plum Silver Teal';
const MARK = 'sampleMembers';
const FOR_GOOD = new Date('2999-01-01');

function sampleMember(
  { clip, tint }: { clip: EncodedClip; tint: string },
  number: number,
  now: Date
): typeof users.$inferInsert {
  const scene = clip.name.replace(/^./, initial => initial.toUpperCase());
  return {
    // No contact, so no one can sign in as a sample.
    displayName: `Sample ${tint} ${scene}`,
    birthDate: `${now.getUTCFullYear() - 21 - (number % 19)}-01-01`,
    interest: 'A sample member, not a real person',
    timezone: 'UTC',
    plusUntil: clip.durationSec > FREE.clipMaxSec ? FOR_GOOD : null,
    termsVersion: TERMS_VERSION,
    sample: true,
    createdAt: now,
  };
}

/** Does nothing if they are there already, or another node is adding them. */
export async function addSamples(tx: Tx): Promise<void> {
  const claimed = await tx.db
    .insert(installation)
    .values({ name: MARK, value: 'added' })
    .onConflictDoNothing()
    .returning();
  if (claimed.length === 0) return;
  const cast = TINTS.split(' ')
    .flatMap(tint =>
      SAMPLE_CLIPS.map(clip => ({ id: randomUUID(), clip, tint }))
    )
    .slice(0, SAMPLE_COUNT);
  await tx.db.insert(users).values(
    cast.map((part, index) => ({
      ...sampleMember(part, index, tx.now),
      id: part.id,
    }))
  );
  for (const { id, clip } of cast) await addEncodedClip(tx, id, clip);
}

/** Their Sparks, chats and Teams go with them. */
export async function removeSamples(tx: Tx): Promise<void> {
  const marks = await tx.db
    .delete(installation)
    .where(eq(installation.name, MARK))
    .returning();
  if (marks.length > 0) await tx.db.delete(users).where(eq(users.sample, true));
}
