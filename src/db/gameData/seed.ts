import type { Bundle, BundleTable, Edition, PackedTable } from '@/features/gameData/bundle';
import bundledEdition from '~/assets/gameData/edition.json';
import { idList, overwriteRows } from '../bulk';
import type { Db } from '../tables';
import { releaseTypeReplies } from './typeReplies';

export interface GameDataSource {
  edition: Edition;
  load(): Promise<Bundle>;
}

const bundled: GameDataSource = {
  edition: bundledEdition,
  // Megabytes of JSON, which only the first launch of an edition needs.
  load: async () => (await import('~/assets/gameData/tables.json')).default,
};

// Replacing rows by key would leave behind a requirement or a bonus that a type has lost.
async function forgetDetailsOf(db: Db, { columns, rows }: PackedTable) {
  const idColumn = columns.indexOf('id');
  const typeIds = idList(rows.map((cells) => Number(cells[idColumn])));
  await db.deleteFrom('requiredSkills').where('typeId', 'in', typeIds).execute();
  await db.deleteFrom('implantBonuses').where('typeId', 'in', typeIds).execute();
}

/**
 * Fills the game data tables, once for each edition of the bundle. Rows that the bundle does
 * not have (structures, planets, newer types) were learnt on the device, and stay.
 */
export async function seedGameData(db: Db, { edition, load } = bundled): Promise<void> {
  const seeded = await db.selectFrom('gameDataEdition').select('version').executeTakeFirst();
  if (seeded?.version === edition.version) return;

  const bundle = await load();
  await db.transaction().execute(async (trx) => {
    if (seeded) await forgetDetailsOf(trx, bundle.itemTypes);
    // The rows that those ETags vouched for are about to be overwritten.
    await releaseTypeReplies(trx);
    for (const table of Object.keys(bundle) as BundleTable[]) {
      const { columns, rows } = bundle[table];
      if (rows.length > 0) await overwriteRows(trx, table, columns, rows);
    }
    await trx
      .insertInto('places')
      .orReplace()
      .columns(['id', 'name', 'systemId'])
      .expression(trx.selectFrom('solarSystems').select(['id', 'name', 'id as systemId']))
      .execute();
    await trx.deleteFrom('gameDataEdition').execute();
    await trx.insertInto('gameDataEdition').values(edition).execute();
  });
}
