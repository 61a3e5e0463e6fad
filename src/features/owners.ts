export type OwnerKind = 'character' | 'corporation';

export interface Owner {
  id: number;
  kind: OwnerKind;
  name: string;
  /** Null for a corporation. */
  isSignedOut: 0 | 1 | null;
}

/** Whose rows a list shows. Null is everyone. */
export type OwnerIds = readonly number[] | null;

/** The owner id under which data that belongs to nobody, such as prices, is synced. */
export const NOBODY = 0;

/** A character's one wallet. A corporation's divisions count from 1. */
export const PERSONAL_DIVISION = 0;
