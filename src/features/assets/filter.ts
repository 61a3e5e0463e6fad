import type { OwnerIds } from '../owners';
import { searchWords } from '../search';

export interface AssetFilter {
  ownerIds: OwnerIds;
  /** Matched against an item's name, or the player's own name for it. */
  search: string;
}

export const isSearch = ({ search }: AssetFilter) => searchWords(search).length > 0;

export const FIRST_ROWS_OF_A_PLACE = 25;

/** How many rows the player has asked to see at each place. None closes it. */
export type RowLimits = Readonly<Record<number, number>>;
