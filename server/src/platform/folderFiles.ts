import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm, rmdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from './fileStore';

function ignoring(...codes: string[]): (error: NodeJS.ErrnoException) => null {
  return error => {
    if (codes.includes(error.code ?? '')) return null;
    throw error;
  };
}

function removeIfEmpty(folder: string): Promise<unknown> {
  return rmdir(folder).catch(ignoring('ENOENT', 'ENOTEMPTY'));
}

/** Named after the file, so that what a killed node half wrote is removed with it. */
const stagingOf = (path: string): string => `${path}.parts`;

export function folderFiles(root: string): FileStore {
  return {
    async put(key, path) {
      const target = join(root, key);
      const staged = join(stagingOf(target), randomUUID());
      await mkdir(dirname(staged), { recursive: true });
      try {
        const file = createWriteStream(staged, { flush: true });
        await pipeline(createReadStream(path), file);
        await rename(staged, target);
      } finally {
        await rm(staged, { force: true });
        await removeIfEmpty(dirname(staged));
      }
    },
    async read(key, range) {
      const file = await open(join(root, key)).catch(ignoring('ENOENT'));
      return file && file.createReadStream(range);
    },
    async remove(key) {
      const path = join(root, key);
      await rm(path, { force: true });
      await rm(stagingOf(path), { recursive: true, force: true });
      await removeIfEmpty(dirname(path));
    },
    close: () => undefined,
  };
}
