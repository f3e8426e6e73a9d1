import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, open, rename, rm, rmdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from './fileStore';

function ignoring(...codes: string[]): (error: NodeJS.ErrnoException) => null {
  return error => {
    if (codes.includes(error.code ?? '')) return null;
    throw error;
  };
}

export function folderFiles(root: string): FileStore {
  return {
    async put(key, path) {
      const target = join(root, key);
      await mkdir(dirname(target), { recursive: true });
      const staging = await mkdtemp(`${target}-`);
      const staged = join(staging, 'part');
      try {
        const file = createWriteStream(staged, { flush: true });
        await pipeline(createReadStream(path), file);
        await rename(staged, target);
      } finally {
        await rm(staging, { recursive: true, force: true });
      }
    },
    async read(key, range) {
      const file = await open(join(root, key)).catch(ignoring('ENOENT'));
      return file && file.createReadStream(range);
    },
    async remove(key) {
      const path = join(root, key);
      await rm(path, { force: true });
      await rmdir(dirname(path)).catch(ignoring('ENOENT', 'ENOTEMPTY'));
    },
    close: () => undefined,
  };
}
