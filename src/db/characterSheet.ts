import { partyName, placeName, placeSecurity, typeName } from './names/lookups';
import type { Db } from './tables';
import { readReportedSkills } from './training';
import { SKILL } from '@/features/gameData/ids';

export async function readWhereabouts(db: Db, characterId: number) {
  const [place, ship] = await Promise.all([
    db
      .selectFrom('locations')
      .leftJoin('solarSystems', 'solarSystems.id', 'locations.systemId')
      .select(['placeId', 'systemId', 'solarSystems.name as systemName', 'security'])
      .select(placeName('locations.placeId').as('placeName'))
      .where('characterId', '=', characterId)
      .executeTakeFirst(),
    db
      .selectFrom('flownShips')
      .select(['typeId', 'name', typeName('flownShips.typeId').as('typeName')])
      .where('characterId', '=', characterId)
      .executeTakeFirst(),
  ]);
  return { place, ship };
}

function readAlliance(db: Db, characterId: number) {
  return db
    .selectFrom('affiliations')
    .select(partyName('affiliations.allianceId').as('name'))
    .where('characterId', '=', characterId)
    .where('allianceId', 'is not', null)
    .executeTakeFirst();
}

function listImplants(db: Db, characterId: number) {
  return db
    .selectFrom('implants')
    .leftJoin('implantBonuses', 'implantBonuses.typeId', 'implants.typeId')
    .select(['implants.typeId', typeName('implants.typeId').as('typeName'), 'attribute', 'bonus'])
    .where('characterId', '=', characterId)
    .groupBy('implants.typeId')
    .orderBy('attribute', (order) => order.asc().nullsLast())
    .orderBy('typeName')
    .execute();
}

async function readClones(db: Db, characterId: number) {
  const [home, clones, implants, skills] = await Promise.all([
    db
      .selectFrom('cloneHomes')
      .select(['placeId', 'lastJumpAt', placeName('placeId').as('placeName')])
      .select(placeSecurity('placeId').as('security'))
      .where('characterId', '=', characterId)
      .executeTakeFirst(),
    db
      .selectFrom('jumpClones')
      .select(['cloneId', 'name', 'placeId', placeName('placeId').as('placeName')])
      .select(placeSecurity('placeId').as('security'))
      .where('characterId', '=', characterId)
      .orderBy('cloneId')
      .execute(),
    db
      .selectFrom('jumpCloneImplants')
      .select(['cloneId', 'typeId', typeName('typeId').as('typeName')])
      .where('characterId', '=', characterId)
      .orderBy('typeName')
      .execute(),
    readReportedSkills(db, [characterId], [SKILL.infomorphSynchronizing]),
  ]);
  return {
    home,
    jumpSkills: skills[characterId] ?? [],
    jumpClones: clones.map((clone) => ({
      ...clone,
      implants: implants.filter(({ cloneId }) => cloneId === clone.cloneId),
    })),
  };
}

export type CharacterSheet = Awaited<ReturnType<typeof readCharacterSheet>>;

/** Each part is absent or empty until its section has synced. */
export async function readCharacterSheet(db: Db, characterId: number) {
  const [whereabouts, alliance, attributes, implants, clones] = await Promise.all([
    readWhereabouts(db, characterId),
    readAlliance(db, characterId),
    db
      .selectFrom('attributes')
      .selectAll()
      .where('characterId', '=', characterId)
      .executeTakeFirst(),
    listImplants(db, characterId),
    readClones(db, characterId),
  ]);
  return { ...whereabouts, alliance, attributes, implants, ...clones };
}

/** A character's reported skills, with names for those and for the ones in its queue. */
export async function readSkillSheet(db: Db, characterId: number) {
  const skillsIn = (table: 'skillLevels' | 'queueEntries') =>
    db.selectFrom(table).select('skillId').where('characterId', '=', characterId);
  const [reported, names] = await Promise.all([
    readReportedSkills(db, [characterId]),
    db
      .selectFrom('itemTypes')
      .leftJoin('itemGroups', 'itemGroups.id', 'itemTypes.groupId')
      .select(['itemTypes.id as skillId', 'itemTypes.name', 'itemGroups.name as groupName'])
      .where('itemTypes.id', 'in', skillsIn('skillLevels').union(skillsIn('queueEntries')))
      .execute(),
  ]);
  return { reported: reported[characterId] ?? [], names };
}
