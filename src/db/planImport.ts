import { sql } from 'kysely';
import type { Item } from '@/features/planImport/reading';
import { readRequirements } from './skills/catalogue';
import type { Db } from './tables';

/** `nameKey`, in SQL. */
const KEY = sql<string>`lower(replace(replace(replace(name, ' ', ''), '‘', ''''), '’', ''''))`;

/** The published types whose `nameKey` is one of these. NPCs share their names with real hulls. */
export async function findItems(db: Db, keys: readonly string[]): Promise<Item[]> {
  const types = await db
    .selectFrom('itemTypes')
    .select(['id', 'name', 'categoryId'])
    .where('isPublished', '=', 1)
    .where(KEY, 'in', sql<string>`(select value from json_each(${JSON.stringify(keys)}))`)
    .execute();
  const typeIds = types.map(({ id }) => id);
  const requirements = await readRequirements(db, typeIds);
  return types.map((type) => ({ ...type, requires: requirements[type.id] ?? [] }));
}
