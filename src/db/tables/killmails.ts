export type KillmailTables = Record<never, never>;
