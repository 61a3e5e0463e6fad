import type { Db } from '../tables';

export const readEdition = (db: Db) =>
  db.selectFrom('gameDataEdition').selectAll().executeTakeFirst();
