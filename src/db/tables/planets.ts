export type PlanetTables = Record<never, never>;
