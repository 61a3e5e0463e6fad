import { ATTRIBUTES } from '../training/attributes';
import type { BundleRow, BundleRows } from './bundle';
import { CATEGORY } from './ids';

export interface GameType {
  id: number;
  name: string;
  groupId: number;
  categoryId: number;
  isPublished: boolean;
  volume?: number;
  raceId?: number;
  factionId?: number;
  metaGroupId?: number;
}

/** A type's dogma attribute values, by attribute id. */
export type Dogma = ReadonlyMap<number, number>;

export type TypeRows = Pick<
  BundleRows,
  'itemTypes' | 'skillTypes' | 'requiredSkills' | 'implantBonuses'
>;

const REQUIREMENTS = [
  { skill: 182, level: 277 },
  { skill: 183, level: 278 },
  { skill: 184, level: 279 },
  { skill: 1285, level: 1286 },
  { skill: 1289, level: 1287 },
  { skill: 1290, level: 1288 },
];
const RANK = 275;
const PRIMARY_ATTRIBUTE = 180;
const SECONDARY_ATTRIBUTE = 181;
const CHARISMA = 164;
const CHARISMA_BONUS = 175;

function skillTypes(id: number, dogma: Dogma): BundleRow['skillTypes'][] {
  const attributeAt = (dogmaId: number) => ATTRIBUTES[(dogma.get(dogmaId) ?? 0) - CHARISMA];
  const rank = dogma.get(RANK);
  const primaryAttribute = attributeAt(PRIMARY_ATTRIBUTE);
  const secondaryAttribute = attributeAt(SECONDARY_ATTRIBUTE);
  if (!rank || !primaryAttribute || !secondaryAttribute) return [];
  return [{ id, rank, primaryAttribute, secondaryAttribute }];
}

// The game's data has requirements of level 0, of one skill twice, and of a skill on itself.
function requiredSkills(typeId: number, dogma: Dogma): BundleRow['requiredSkills'][] {
  const levels = new Map<number, number>();
  for (const requirement of REQUIREMENTS) {
    const skillId = dogma.get(requirement.skill);
    const level = dogma.get(requirement.level) ?? 0;
    if (skillId && skillId !== typeId && level > (levels.get(skillId) ?? 0)) {
      levels.set(skillId, level);
    }
  }
  return Array.from(levels, ([skillId, level], position) => ({ typeId, position, skillId, level }));
}

function implantBonuses(typeId: number, dogma: Dogma): BundleRow['implantBonuses'][] {
  return ATTRIBUTES.flatMap((attribute, index) => {
    const bonus = dogma.get(CHARISMA_BONUS + index);
    return bonus ? [{ typeId, attribute, bonus }] : [];
  });
}

/** All that Muster keeps about one type, whether it comes from the static data or from ESI. */
export function typeRows(type: GameType, dogma: Dogma): TypeRows {
  const { id, categoryId, isPublished } = type;
  return {
    itemTypes: [
      {
        id,
        name: type.name.trim(),
        groupId: type.groupId,
        categoryId,
        isPublished: isPublished ? 1 : 0,
        volume: type.volume ?? null,
        raceId: type.raceId ?? null,
        factionId: type.factionId ?? null,
        metaGroupId: type.metaGroupId ?? null,
      },
    ],
    skillTypes: isPublished && categoryId === CATEGORY.skill ? skillTypes(id, dogma) : [],
    requiredSkills: isPublished ? requiredSkills(id, dogma) : [],
    implantBonuses: categoryId === CATEGORY.implant ? implantBonuses(id, dogma) : [],
  };
}
