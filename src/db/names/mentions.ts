import { isNotNil, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { isPartyId, isStationId, isStructureId, isSystemId } from '@/features/ids';
import { idList, insertRows } from '../bulk';
import type { Db } from '../tables';

type Ids = readonly (number | null | undefined)[];

/** Ids that stored rows refer to. Their names arrive in `itemTypes`, `places` and `names`. */
export interface Mentions {
  types?: Ids;
  /** Systems, stations and structures. */
  places?: Ids;
  parties?: Ids;
}

const distinct = (ids: Ids = []) => uniq(ids).filter(isNotNil);

async function wantUnlessIn(db: Db, table: 'itemTypes' | 'places' | 'names', ids: number[]) {
  if (ids.length === 0) return;
  await sql`insert or ignore into wantedNames (id)
    select value from ${idList(ids)}
    where not exists (select 1 from ${sql.table(table)} where id = value)`.execute(db);
}

/** Notes which ids still need a name. Structures are asked for with this character's token. */
export async function mention(db: Db, mentions: Mentions, characterId?: number) {
  const places = distinct(mentions.places);
  const publicPlaces = places.filter((id) => isStationId(id) || isSystemId(id));
  await wantUnlessIn(db, 'itemTypes', distinct(mentions.types).filter(Boolean));
  await wantUnlessIn(db, 'places', publicPlaces);
  await wantUnlessIn(db, 'names', distinct(mentions.parties).filter(isPartyId));
  if (characterId === undefined) return;
  const structures = places.filter(isStructureId).map((id) => ({ structureId: id, characterId }));
  await insertRows(db, 'wantedStructures', structures);
}
