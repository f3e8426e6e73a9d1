import { join } from 'node:path';
import type { Config } from './config';
import type { FileStore } from './fileStore';
import { folderFiles } from './folderFiles';
import { s3Files } from './s3Files';

export type { ByteRange, FileStore } from './fileStore';

export function openFiles(config: Config): FileStore {
  return config.S3_BUCKET
    ? s3Files(config, config.S3_BUCKET)
    : folderFiles(join(config.DATA_DIR, 'files'));
}
