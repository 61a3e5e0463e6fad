export type MiningTables = Record<never, never>;
