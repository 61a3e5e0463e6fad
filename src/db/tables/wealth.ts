export interface WealthTables {
  /** The player's own: what an owner held after the last complete sync of each game day. */
  wealthSnapshots: { ownerId: number; day: string; wallet: number; assets: number };
}
