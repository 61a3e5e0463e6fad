export type ContractTables = Record<never, never>;
