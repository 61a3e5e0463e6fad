import { isNotMissed } from '../gameData/staticRoutes';
import type { Db } from '../tables';

export function listUnnamedPlanets(db: Db, limit: number) {
  return db
    .selectFrom('colonies')
    .select('planetId as id')
    .distinct()
    .where('planetId', 'not in', db.selectFrom('places').select('id'))
    .where(isNotMissed('planet', 'planetId'))
    .limit(limit)
    .execute();
}

export function listUnnamedSchematics(db: Db, limit: number) {
  return db
    .selectFrom('factories')
    .select('schematicId as id')
    .distinct()
    .where('schematicId', 'not in', db.selectFrom('schematics').select('id'))
    .where(isNotMissed('schematic', 'schematicId'))
    .limit(limit)
    .execute();
}
