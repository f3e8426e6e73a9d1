import { addEncodedClip, SAMPLE_CLIPS } from '../src/clips/samples';
import { transact } from '../src/platform/transact';

/**
 * Gives a member a live, playable clip without an upload. Answers with its id.
 * The file is the sample named, or else the one nearest in length: 3, 4, 10 or 20 s.
 */
export function giveClip(server, member, options = {}) {
  const { kind = 'lounge', durationSec = 10, sample } = options;
  const gap = clip => Math.abs(clip.durationSec - durationSec);
  const name =
    sample ?? SAMPLE_CLIPS.toSorted((a, b) => gap(a) - gap(b))[0].name;
  return transact(server.platform, [member.id], tx =>
    addEncodedClip(tx, member.id, { name, durationSec }, kind)
  );
}
