import type { Attribute } from '@/features/training/attributes';
import type { Flag } from './columns';

export interface GameDataTables {
  /** One row: which bundle the tables below were seeded from. */
  gameDataEdition: { version: string; releasedOn: string };
  /** A type that is known by name alone has no group. */
  itemTypes: {
    id: number;
    name: string;
    groupId: number | null;
    categoryId: number | null;
    isPublished: Flag;
    volume: number | null;
    raceId: number | null;
    factionId: number | null;
    metaGroupId: number | null;
  };
  itemGroups: { id: number; name: string; categoryId: number };
  /** Published skills only: two unpublished ones require themselves. */
  skillTypes: {
    id: number;
    rank: number;
    primaryAttribute: Attribute;
    secondaryAttribute: Attribute;
  };
  requiredSkills: { typeId: number; position: number; skillId: number; level: number };
  implantBonuses: { typeId: number; attribute: Attribute; bonus: number };
  schematics: { id: number; name: string; cycleSeconds: number; productTypeId: number | null };
  regions: { id: number; name: string };
  solarSystems: { id: number; name: string; regionId: number | null; security: number | null };
  /** Wherever something can be: a station, a structure, a planet, or a system's open space. */
  places: { id: number; name: string; systemId: number | null };
}
