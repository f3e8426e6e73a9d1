import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { packagePath } from '../src/platform/paths';

const ARCHIVE = packagePath('node_modules/.cache/empty-database.tar');

async function makeArchive() {
  const pglite = await PGlite.create();
  const archive = await pglite.dumpDataDir('none');
  await pglite.close();
  // Another test process must never read half of it.
  const draft = `${ARCHIVE}.${randomUUID()}`;
  await mkdir(dirname(ARCHIVE), { recursive: true });
  await writeFile(draft, archive.stream());
  await rename(draft, ARCHIVE);
}

/** Making an embedded database takes seconds, so tests do it once for each install. */
export async function emptyDatabase() {
  if (!existsSync(ARCHIVE)) await makeArchive();
  return new Blob([await readFile(ARCHIVE)]);
}
