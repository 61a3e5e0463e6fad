import { useState } from 'react';
import { readAssetListing, type ListExtent } from '@/db/assets/listing';
import { readContents, readHolder, type HolderKey } from '@/db/assets/rows';
import { readHoldings } from '@/db/assets/summary';
import { FIRST_ROWS_OF_A_PLACE, type AssetFilter } from '@/features/assets/filter';
import { useGrowingRead, useRead } from './useRead';

// One open place is enough to fill a screen.
const FIRST_EXTENT: ListExtent = { lines: 1 + FIRST_ROWS_OF_A_PLACE, rowLimits: {} };

export const useHoldings = () => useRead(readHoldings, null);

/** The list for a filter. What was opened and loaded is forgotten when the filter changes. */
export function useAssetListing(filter: AssetFilter) {
  const filterKey = JSON.stringify(filter);
  const [chosen, choose] = useState({ filterKey, extent: FIRST_EXTENT });
  const extent = chosen.filterKey === filterKey ? chosen.extent : FIRST_EXTENT;
  const listing = useRead(readAssetListing, filter, extent);
  const extend = (change: Partial<ListExtent>) =>
    choose({ filterKey, extent: { ...extent, ...change } });

  return {
    ...listing,
    showRows: (placeId: number, limit: number) =>
      extend({ rowLimits: { ...extent.rowLimits, [placeId]: limit } }),
    loadMore() {
      if (listing.data?.hasMore && !listing.isOutdated) extend({ lines: extent.lines * 2 });
    },
  };
}

export const useHolder = (key: HolderKey) => useRead(readHolder, key);

export const useContents = (key: HolderKey) => useGrowingRead(readContents, key);
