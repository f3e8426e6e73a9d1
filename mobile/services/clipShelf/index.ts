import { Directory, File, Paths } from 'expo-file-system';
import type { ClipFiles, ClipShelf } from './types';

const shelf = (): Directory => new Directory(Paths.cache, 'lounge');
const folderOf = (clipId: string): Directory => new Directory(shelf(), clipId);
const videoIn = (folder: Directory): File => new File(folder, 'video.mp4');
const posterIn = (folder: Directory): File => new File(folder, 'poster.jpg');

function filesIn(folder: Directory): ClipFiles {
  return { videoUrl: videoIn(folder).uri, posterUrl: posterIn(folder).uri };
}

function discard(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export const clipShelf: ClipShelf = {
  async open() {
    const whole: Record<string, ClipFiles> = {};
    for (const entry of shelf().exists ? shelf().list() : []) {
      const folder = folderOf(entry.name);
      if (videoIn(folder).exists) whole[entry.name] = filesIn(folder);
      else discard(entry);
    }
    return whole;
  },

  async save(clipId, from, signal) {
    const folder = folderOf(clipId);
    discard(folder);
    folder.create({ intermediates: true });
    // Android leaves half a file when a download breaks, so it is named last.
    const partial = new File(folder, 'video.part');
    try {
      await Promise.all([
        File.downloadFileAsync(from.videoUrl, partial, { signal }),
        File.downloadFileAsync(from.posterUrl, posterIn(folder), { signal }),
      ]);
      partial.rename(videoIn(folder).name);
    } catch (error) {
      discard(folder);
      throw error;
    }
    return filesIn(folder);
  },

  remove: async clipId => discard(folderOf(clipId)),
  clear: async () => discard(shelf()),
};
