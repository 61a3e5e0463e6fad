import { attempt } from 'es-toolkit';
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

const errorBody = z.object({ error: z.string() });

/** What the game says went wrong. Null when the body is not the game's. */
export const errorIn = (text: string) => attempt(() => readBody(errorBody, text).error)[1];

/** A list, less its odd rows. A list with nothing but odd rows is no list at all. */
export function rowsOf<Row>(schema: z.ZodType<Row>) {
  return z
    .custom<unknown[]>(Array.isArray)
    .transform((given) => {
      const rows: Row[] = [];
      for (const candidate of given) {
        const result = schema.safeParse(candidate);
        if (result.success) rows.push(result.data);
      }
      return { rows, skippedRows: given.length - rows.length };
    })
    .refine(({ rows, skippedRows }) => rows.length > 0 || skippedRows === 0);
}

export function readRows<Row>(schema: z.ZodType<Row>, text: string | null) {
  return readBody(rowsOf(schema), text);
}
