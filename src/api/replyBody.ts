import { attempt, memoize, once } from 'es-toolkit';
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
  // Compiling is several times faster by the row, and waits so as not to slow the launch.
  const compiled = once(() => z.compile(schema));
  return z
    .custom<unknown[]>(Array.isArray)
    .transform((given) => {
      const row = compiled();
      const rows: Row[] = [];
      for (const candidate of given) {
        const result = row.safeParse(candidate);
        if (result.success) rows.push(result.data);
      }
      return { rows, skippedRows: given.length - rows.length };
    })
    .refine(({ rows, skippedRows }) => rows.length > 0 || skippedRows === 0);
}

const listOf = memoize(rowsOf) as typeof rowsOf;

export function readRows<Row>(schema: z.ZodType<Row>, text: string | null) {
  return readBody(listOf(schema), text);
}
