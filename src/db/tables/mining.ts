export interface MiningTables {
  /** The player's own: the game serves only the last 30 days. */
  miningEntries: {
    characterId: number;
    /** A game day: `2027-01-08`. */
    day: string;
    systemId: number;
    typeId: number;
    quantity: number;
  };
}
