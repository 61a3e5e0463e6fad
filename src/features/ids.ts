const within = (id: number, from: number, below: number) => id >= from && id < below;

export const ASSET_SAFETY_ID = 2004;

export const isSystemId = (id: number) => within(id, 30_000_000, 40_000_000);

export const isStationId = (id: number) => within(id, 60_000_000, 64_000_000);

/** Items share this range, so rule out the owner's own first. */
export const isStructureId = (id: number) => id >= 1_000_000_000_000;

/** Item types lie below. */
export const FIRST_PARTY_ID = 500_000;

/** A faction, corporation, alliance or character. Any other id would spoil a batch of names. */
export const isPartyId = (id: number) =>
  within(id, FIRST_PARTY_ID, 600_000) ||
  within(id, 1_000_000, 2_000_000) ||
  within(id, 3_000_000, 4_000_000) ||
  within(id, 90_000_000, 2 ** 31);
