export const CATEGORY = {
  celestial: 2,
  material: 4,
  ship: 6,
  module: 7,
  charge: 8,
  blueprint: 9,
  npc: 11,
  skill: 16,
  drone: 18,
  implant: 20,
  deployable: 22,
  asteroid: 25,
  subsystem: 32,
  relic: 34,
  planetaryFacility: 41,
  planetaryResource: 42,
  planetaryCommodity: 43,
  orbital: 46,
  structure: 65,
  structureModule: 66,
  fighter: 87,
} as const;

export const GROUP = { planet: 7 } as const;

/** The containers that a player can name. */
export const CONTAINER_GROUPS: readonly number[] = [12, 340, 448, 649];

export const TYPE = {
  office: 27,
  assetSafetyWrap: 60,
  capsule: 670,
  alliance: 16159,
  largeSkillInjector: 40520,
  plex: 44992,
  smallSkillInjector: 45635,
} as const;

export const SKILL = {
  interplanetaryConsolidation: 2495,
  massProduction: 3387,
  laboratoryOperation: 3406,
  trade: 3443,
  retail: 3444,
  wholesale: 16596,
  tycoon: 18580,
  advancedLaboratoryOperation: 24624,
  advancedMassProduction: 24625,
  infomorphSynchronizing: 33399,
  massReactions: 45748,
  advancedMassReactions: 45749,
} as const;
