import type { ClipFiles, ClipShelf } from './types';

const SHELF = 'lounge';
const opened = new Map<string, ClipFiles>();

const keysOf = (clipId: string): [string, string] => [
  `/${SHELF}/${clipId}/video`,
  `/${SHELF}/${clipId}/poster`,
];

function close(clipId: string): void {
  Object.values(opened.get(clipId) ?? {}).forEach(URL.revokeObjectURL);
  opened.delete(clipId);
}

async function read(cache: Cache, clipId: string): Promise<ClipFiles | null> {
  const [video, poster] = await Promise.all(
    keysOf(clipId).map(async key => (await cache.match(key))?.blob())
  );
  if (!video || !poster) return null;
  close(clipId);
  const files = {
    videoUrl: URL.createObjectURL(video),
    posterUrl: URL.createObjectURL(poster),
  };
  opened.set(clipId, files);
  return files;
}

export const clipShelf: ClipShelf = {
  async open() {
    // Saved clips are of use only if the app itself opens with no network.
    navigator.serviceWorker?.register('/sw.js').catch(() => {});
    const cache = await caches.open(SHELF);
    const keys = await cache.keys();
    const whole: Record<string, ClipFiles> = {};
    for (const id of new Set(
      keys.map(key => key.url.split('/').at(-2) ?? '')
    )) {
      const files = await read(cache, id);
      if (files) whole[id] = files;
      else await clipShelf.remove(id);
    }
    return whole;
  },

  async save(clipId, from, signal) {
    const cache = await caches.open(SHELF);
    const keep = async (key: string, url: string): Promise<void> => {
      const response = await fetch(url, { signal, cache: 'no-store' });
      if (!response.ok) throw new Error(`The clip answered ${response.status}`);
      await cache.put(key, response);
    };
    const [video, poster] = keysOf(clipId);
    await Promise.all([
      keep(video, from.videoUrl),
      keep(poster, from.posterUrl),
    ]);
    const files = await read(cache, clipId);
    if (!files) throw new Error('The browser did not keep the clip');
    return files;
  },

  async remove(clipId) {
    close(clipId);
    const cache = await caches.open(SHELF);
    await Promise.all(keysOf(clipId).map(key => cache.delete(key)));
  },

  async clear() {
    [...opened.keys()].forEach(close);
    await caches.delete(SHELF);
  },
};
