import { sql, type Expression, type SqlBool } from 'kysely';
import { searchWords } from '@/features/search';

/** A `where` condition: the text holds every word typed. `%` and `_` are plain characters. */
export function holdsWords(text: string | Expression<unknown>, search: string) {
  const searched = typeof text === 'string' ? sql.ref(text) : text;
  const conditions = searchWords(search).map(
    (word) => sql`${searched} like ${`%${word.replace(/[\\%_]/g, '\\$&')}%`} escape '\\'`
  );
  return sql<SqlBool>`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}
