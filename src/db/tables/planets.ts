import type { Generated } from 'kysely';

export interface ColonyKey {
  characterId: number;
  planetId: number;
}

export interface PlanetTables {
  colonies: ColonyKey & {
    planetType: string;
    systemId: number;
    upgradeLevel: number;
    pinCount: number;
    /** When the player last changed it in the game. */
    tendedAt: number;
    isLayoutKnown: Generated<0 | 1>;
  };
  /** One that was never started has no resource and no times. */
  extractors: ColonyKey & {
    pinId: number;
    typeId: number | null;
    startsAt: number | null;
    endsAt: number | null;
  };
  factories: ColonyKey & { schematicId: number; count: number };
}
