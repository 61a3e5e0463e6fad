import { TYPE } from '@/features/gameData/ids';
import type { Attributes } from '@/features/training/attributes';
import { readPrice } from './prices';
import type { Db } from './tables';

async function readImplantBonuses(db: Db, characterId: number): Promise<Partial<Attributes>> {
  const rows = await db
    .selectFrom('implants')
    .innerJoin('implantBonuses', 'implantBonuses.typeId', 'implants.typeId')
    .select(({ fn }) => ['attribute', fn.sum<number>('bonus').as('bonus')])
    .where('characterId', '=', characterId)
    .groupBy('attribute')
    .execute();
  return Object.fromEntries(rows.map(({ attribute, bonus }) => [attribute, bonus]));
}

/** What advice on remaps and injectors needs, besides the character's skills. */
export async function readTrainingAids(db: Db, characterId: number) {
  const [implants, remaps, large, small] = await Promise.all([
    readImplantBonuses(db, characterId),
    db
      .selectFrom('attributes')
      .select(['bonusRemaps', 'nextRemapAt'])
      .where('characterId', '=', characterId)
      .executeTakeFirst(),
    readPrice(db, TYPE.largeSkillInjector),
    readPrice(db, TYPE.smallSkillInjector),
  ]);
  return { implants, remaps, prices: { large, small } };
}
