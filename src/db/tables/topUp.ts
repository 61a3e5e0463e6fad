export type TopUpTables = Record<never, never>;
