import type { Job } from '../platform/jobs';
import type { Platform } from '../platform/platform';

/** A clip's files have these names, in the store and in a working folder alike. */
export const SOURCE = 'source';
export const VIDEO = 'video.mp4';
export const POSTER = 'poster.jpg';

export function fileKey(clipId: string, name: string): string {
  return `clips/${clipId}/${name}`;
}

export interface Erasure {
  keys: string[];
}

/** A job, so that files still go when the store was away at the time. */
export const ERASE_FILES: Job<Erasure> = {
  name: 'clip-erase',
  workers: 1,
  retries: 18,
  timeoutSec: 120,
};

export function allFilesOf(clipIds: string[]): Erasure {
  const names = [SOURCE, VIDEO, POSTER];
  return { keys: clipIds.flatMap(id => names.map(name => fileKey(id, name))) };
}

export async function eraseFiles(
  { files }: Platform,
  { keys }: Erasure
): Promise<void> {
  for (const key of keys) await files.remove(key);
}
