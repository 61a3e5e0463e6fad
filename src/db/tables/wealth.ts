export type WealthTables = Record<never, never>;
