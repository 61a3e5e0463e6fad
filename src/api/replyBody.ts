import { z } from 'zod';
import { Failure } from './failures';

export const id = z.number().int();

export const time = z.string().transform(Date.parse).pipe(z.number());

/** The game leaves optional fields out; SQLite wants null. */
export function maybe<T>(schema: z.ZodType<T>) {
  return schema.nullable().default(null);
}

export function readBody<T>(schema: z.ZodType<T>, text: string | null): T {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    throw new Failure('malformed');
  }
}

export interface RowsRead<Row> {
  rows: Row[];
  skippedRows: number;
}

const anyList = z.custom<unknown[]>(Array.isArray);

/** Reads a list, skipping odd rows. A list with nothing but odd rows is no list at all. */
export function readRows<Row>(schema: z.ZodType<Row>, text: string | null): RowsRead<Row> {
  const given = readBody(anyList, text);
  const rows: Row[] = [];
  for (const candidate of given) {
    const result = schema.safeParse(candidate);
    if (result.success) rows.push(result.data);
  }
  if (rows.length === 0 && given.length > 0) throw new Failure('malformed');
  return { rows, skippedRows: given.length - rows.length };
}
