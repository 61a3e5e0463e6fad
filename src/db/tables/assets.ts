import type { Generated } from 'kysely';
import type { StowedItem } from '@/features/assets/tree';
import type { Flag } from './columns';

interface Totals {
  itemCount: Generated<number>;
  value: Generated<number>;
}

export interface AssetTables {
  /** One whole reading of an owner's goods. Only one is shown; others are half written or spent. */
  inventories: Totals & {
    id: Generated<number>;
    ownerId: number;
    isShown: Generated<0 | 1>;
    priceEdition: Generated<number>;
    /** The flown ship that it has taken into account, and where that was. */
    flownShipId: number | null;
    flownPlaceId: number | null;
    /** Its share of `assetStock`, as a JSON list of rows. */
    stock: Generated<string>;
  };
  /** All that lies under one root of the tree. That is its place, unless it is a flown ship. */
  hangars: Totals & { id: Generated<number>; inventoryId: number; rootId: number; placeId: number };
  assets: Omit<StowedItem, 'isCopy' | 'isAssembled'> & {
    hangarId: number;
    isCopy: Flag;
    isAssembled: Flag;
  };
  /** What players call their ships and containers. SQLite folds only ASCII, hence the second name. */
  assetNames: {
    ownerId: number;
    itemId: number;
    typeId: number;
    name: string | null;
    searchableName: string | null;
    isRefused: Flag;
  };
  assetNameChecks: { ownerId: number; checkedAt: number };
  /** Everyone's shown goods by type, kept by triggers, so that a search totals itself at once. */
  assetStock: { typeId: number; itemCount: number; quantity: number; pricedQuantity: number };
}
