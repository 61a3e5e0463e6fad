import fc from 'fast-check';
import { sql } from 'kysely';
import { openDatabase } from '@/db/openDatabase';
import { holdsWords } from '@/db/search';
import { matchesSearch } from '@/features/search';
import { openNodeSqlite } from '~/dev/node/nodeSqlite';

const textOf = (maxLength) =>
  fc.string({ unit: fc.constantFrom(...'aAдДöÖム🚀\'’"”%_\\*?[]^- '), maxLength });

test('a search finds in SQL just what it finds in memory, in any alphabet', async () => {
  const { db } = await openDatabase(openNodeSqlite());
  async function agree(text, search) {
    const { rows } = await sql`select ${holdsWords(sql.val(text), search)} as isFound`.execute(db);
    expect(Boolean(rows[0].isFound)).toBe(matchesSearch(text, search));
  }

  await fc.assert(fc.asyncProperty(textOf(8), textOf(2), agree), { seed: 1, numRuns: 500 });
  await fc.assert(
    fc.asyncProperty(textOf(8), (text) => agree(text, text.toUpperCase())),
    { seed: 1, numRuns: 200 }
  );
});
