import { Refusal } from '../platform/refusal';

export interface PageQuery {
  limit: number;
  cursor?: string;
}

export interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

/** Pages by position: these lists are short, and are read from the top. */
export async function readPage<Row, Shown>(
  { limit, cursor = '0' }: PageQuery,
  read: (limit: number, offset: number) => PromiseLike<Row[]>,
  show: (row: Row) => Shown
): Promise<Page<Shown>> {
  if (!/^\d{0,6}$/.test(cursor)) {
    throw new Refusal('INVALID_INPUT', 'That cursor is not from this list.');
  }
  const offset = Number(cursor);
  const rows = await read(limit + 1, offset);
  return {
    rows: rows.slice(0, limit).map(show),
    nextCursor: rows.length > limit ? String(offset + limit) : null,
  };
}
