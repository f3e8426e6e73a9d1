import { join } from 'node:path';
import type { Config } from './config';

export interface FileStore {
  folder: string;
  close(): void;
}

export function openFiles(config: Config): FileStore {
  return { folder: join(config.DATA_DIR, 'files'), close: () => undefined };
}
