import { sql } from 'kysely';
import type { OwnerIds } from '@/features/owners';
import type { Colony, Extractor, Product } from '@/features/planets/colony';
import { placeName, placeSecurity, typeName } from '../names/lookups';
import { ownedBy } from '../owners';
import { holdsWords } from '../search';
import type { Db } from '../tables';

export interface ColonyFilter {
  ownerIds: OwnerIds;
  search: string;
}

const onThisColony = sql`pin.characterId = colony.characterId and pin.planetId = colony.planetId`;
const itsExtractors = sql`from extractors as pin where ${onThisColony}`;
const itsFactories = sql`from factories as pin
  left join schematics on schematics.id = pin.schematicId where ${onThisColony}`;

const words = sql`concat_ws(' ', colony.planetType,
  coalesce(${placeName('colony.planetId')}, ${placeName('colony.systemId')}),
  (select group_concat(${typeName('pin.typeId')}, ' ') ${itsExtractors}),
  (select group_concat(schematics.name, ' ') ${itsFactories}))`;

const firstStop = sql`(select min(coalesce(pin.endsAt, 0)) ${itsExtractors})`;
const soonestFirst = sql`firstStop nulls last, planetId, characterId`;

const extractors = sql<string>`(select json_group_array(json_object(
  'pinId', pinId, 'typeId', typeId, 'name', ${typeName('pin.typeId')},
  'startsAt', startsAt, 'endsAt', endsAt)) ${itsExtractors})`;

const products = sql<string>`(select json_group_array(json_object(
  'schematicId', schematicId, 'typeId', productTypeId, 'name', schematics.name,
  'factories', pin.count, 'cycleSeconds', coalesce(cycleSeconds, 0))) ${itsFactories})`;

const naming = [
  placeName('colony.planetId').as('planetName'),
  placeName('colony.systemId').as('systemName'),
] as const;

const coloniesOf = (db: Db, ownerIds: OwnerIds) =>
  db.selectFrom('colonies as colony').where(ownedBy('colony.characterId', ownerIds));

/** The colony whose extractor stops soonest comes first, and those without any come last. */
export async function listColonies(db: Db, filter: ColonyFilter, limit: number): Promise<Colony[]> {
  const shown = coloniesOf(db, filter.ownerIds)
    .where(holdsWords(words, filter.search))
    .selectAll()
    .select(firstStop.as('firstStop'))
    .orderBy(soonestFirst)
    .limit(limit);
  const rows = await db
    .selectFrom(shown.as('colony'))
    .selectAll()
    .select([...naming, placeSecurity('colony.systemId').as('security')])
    .select([extractors.as('extractors'), products.as('products')])
    .orderBy(soonestFirst)
    .execute();
  return rows.map((row) => ({
    ...row,
    extractors: JSON.parse(row.extractors) as Extractor[],
    products: JSON.parse(row.products) as Product[],
  }));
}

/** How many colonies there are, and when each of their extractors stops. */
export async function tallyColonies(db: Db, ownerIds: OwnerIds) {
  const ends = sql<string>`(select json_group_array(endsAt) from extractors
    where ${ownedBy('extractors.characterId', ownerIds)})`;
  const tally = await coloniesOf(db, ownerIds)
    .select([sql<number>`count(*)`.as('colonies'), ends.as('ends')])
    .executeTakeFirstOrThrow();
  const times = JSON.parse(tally.ends) as (number | null)[];
  return { colonies: tally.colonies, extractors: times.map((endsAt) => ({ endsAt })) };
}

/** Every extractor, soonest first. One that was never started has no end, and leads. */
export function listExtractorDeadlines(db: Db) {
  return coloniesOf(db, null)
    .innerJoin('extractors as pin', (join) => join.on(sql<boolean>`${onThisColony}`))
    .select(['colony.characterId', 'colony.planetId', 'planetType', ...naming])
    .select(['pinId', 'typeId', typeName('pin.typeId').as('typeName'), 'endsAt'])
    .orderBy('endsAt')
    .execute();
}
