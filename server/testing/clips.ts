import { eq } from 'drizzle-orm';
import { transact } from '../src/platform/transact';
import { clips, users } from '../src/schema';

/** Gives a member a live clip without an upload. Answers with its id. */
export function giveClip(
  server,
  member,
  { kind = 'lounge', durationSec = 10 } = {}
) {
  return transact(server.platform, [member.id], async tx => {
    const [clip] = await tx.db
      .insert(clips)
      .values({
        ownerId: member.id,
        kind,
        durationSec,
        status: 'live',
        createdAt: tx.now,
      })
      .returning();
    if (kind === 'lounge') {
      await tx.db
        .update(users)
        .set({ liveClipId: clip.id })
        .where(eq(users.id, member.id));
    }
    await tx.hook('clipLive', clip);
    return clip.id;
  });
}
