import { minBy, uniqBy } from 'es-toolkit';
import type { z } from 'zod';
import { readBody, readRows } from '@/api/replyBody';
import type { RouteParams } from '@/api/route';
import type { Job } from './job';

export interface PageRead<Data> {
  data: Data;
  skippedRows: number;
}

/** How a resource's reply is read, and how it is paged. */
export interface ReplyShape<Data> {
  read(text: string | null): PageRead<Data>;
  merge(pages: Data[]): Data;
  /** What a 404 means, where it is no error. */
  whenNotFound?: Data;
  /** Storing only ever adds rows, so a page that was stored once is never needed again. */
  onlyAdds?: boolean;
  /** Fetches whatever follows the first reply, on routes that do not number their pages. */
  readOn?(first: PageRead<Data>, more: MoreReplies): Promise<PageRead<Data>>;
}

interface MoreReplies {
  job: Job;
  params: RouteParams;
  fetch(query: RouteParams): Promise<string | null>;
}

/** A reply that is one value. Where it holds `rowsOf` something, `skippedIn` counts the odd ones. */
export function single<Data>(
  schema: z.ZodType<Data>,
  skippedIn?: (data: Data) => number
): ReplyShape<Data> {
  return {
    read(text) {
      const data = readBody(schema, text);
      return { data, skippedRows: skippedIn?.(data) ?? 0 };
    },
    merge: ([only]) => only as Data,
  };
}

export function singleOrNone<Data>(schema: z.ZodType<Data>): ReplyShape<Data | null> {
  return { ...single<Data | null>(schema), whenNotFound: null };
}

/** A list, on as many pages as the game says. A row that is on two pages is given once. */
export function list<Row>(
  schema: z.ZodType<Row>,
  keyOf: (row: Row) => string | number
): ReplyShape<Row[]> {
  return {
    read(text) {
      const { rows, skippedRows } = readRows(schema, text);
      return { data: rows, skippedRows };
    },
    merge: (pages) => uniqBy(pages.flat(), keyOf),
  };
}

/** A list whose rows are kept after the game stops serving them. */
export function ledger<Row>(schema: z.ZodType<Row>, keyOf: (row: Row) => string | number) {
  return { ...list(schema, keyOf), onlyAdds: true };
}

/** A ledger served newest first, walked back by `from_id` until it meets a stored row. */
export function ledgerByFromId<Row>(
  schema: z.ZodType<Row>,
  idOf: (row: Row) => number,
  isStored: (id: number, job: Job, params: RouteParams) => Promise<boolean>
): ReplyShape<Row[]> {
  const shape = ledger(schema, idOf);

  async function readOn(soFar: PageRead<Row[]>, more: MoreReplies): Promise<PageRead<Row[]>> {
    const oldest = minBy(soFar.data, idOf);
    if (!oldest || (await isStored(idOf(oldest), more.job, more.params))) return soFar;
    const older = shape.read(await more.fetch({ from_id: idOf(oldest) }));
    const data = shape.merge([soFar.data, older.data]);
    if (data.length === soFar.data.length) return soFar;
    return readOn({ data, skippedRows: soFar.skippedRows + older.skippedRows }, more);
  }

  return { ...shape, readOn };
}
