import type { ByteRange } from '../platform/files';

/** What a Range header asks of a file. One that is malformed or has several parts asks for all. */
export function readRange(
  header: string | undefined,
  size: number
): ByteRange | 'whole' | 'outside' {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/i.exec(header ?? '') ?? [];
  if (!first && !last) return 'whole';
  if (first && last && Number(last) < Number(first)) return 'whole';
  const start = first ? Number(first) : Math.max(0, size - Number(last));
  const end = Math.min(first && last ? Number(last) : Infinity, size - 1);
  return start <= end ? { start, end } : 'outside';
}
