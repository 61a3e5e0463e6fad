import { sql, type Expression, type SqlBool } from 'kysely';
import { searchWords } from '@/features/search';

const QUOTES: Record<string, string> = { "'": "'‘’", '"': '"“”' };

const anyFormOf = (letter: string) => {
  const forms = QUOTES[letter] ?? letter + letter.toUpperCase();
  return letter === '^' || letter === ']' ? letter : `[${forms}]`;
};

// `like` is the faster, but it folds the case of English letters alone, and no quotes.
function holds(text: Expression<unknown>, word: string) {
  return /[^ -~]|['"]/.test(word)
    ? sql`${text} glob ${`*${Array.from(word, anyFormOf).join('')}*`}`
    : sql`${text} like ${`%${word.replace(/[\\%_]/g, '\\$&')}%`} escape '\\'`;
}

/** A `where` condition: the text holds every word typed. `%` and `_` are plain characters. */
export function holdsWords(text: string | Expression<unknown>, search: string) {
  const searched = typeof text === 'string' ? sql.ref(text) : text;
  const conditions = searchWords(search).map((word) => holds(searched, word));
  return sql<SqlBool>`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}
