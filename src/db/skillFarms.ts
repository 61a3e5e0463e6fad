import { replaceRows } from './bulk';
import type { Db } from './tables';

export async function readFarmIds(db: Db): Promise<number[]> {
  const farms = await db.selectFrom('skillFarms').select('characterId').execute();
  return farms.map(({ characterId }) => characterId);
}

export function markFarm(tx: Db, characterId: number, isFarm: boolean) {
  return replaceRows(tx, 'skillFarms', { characterId }, isFarm ? [{}] : []);
}
