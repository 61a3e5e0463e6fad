export const STATIC_KINDS = ['group', 'type', 'station', 'system', 'planet', 'schematic'] as const;

/** What one of ESI's static routes describes. */
export type StaticKind = (typeof STATIC_KINDS)[number];

export interface TopUpTables {
  /** At most one row: the version of the game whose ships and skills were last listed. */
  typeListing: { serverVersion: string; listedAt: number };
  /** Ships and skills that the game lists and the device lacks. */
  wantedTypes: { id: number; categoryId: number };
  /** Asked for in vain, and not again until the game's next version. */
  staticMisses: { kind: StaticKind; id: number };
  /** The routes whose last answer was a miss. */
  staticRoutes: { kind: StaticKind; missesInARow: number };
}
