export type IndustryTables = Record<never, never>;
