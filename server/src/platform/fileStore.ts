import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Files by key, such as `clips/<id>/video.mp4`. Keys are never a member's text. */
export interface FileStore {
  /** Stores the local file at `path`, whole or not at all. */
  put(key: string, path: string): Promise<void>;
  /** Null if there is no such file. */
  read(key: string, range?: ByteRange): Promise<Readable | null>;
  /** Removing what is not there succeeds. */
  remove(key: string): Promise<void>;
  close(): void;
}
