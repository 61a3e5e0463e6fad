import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { readAssetListing } from '@/db/assets/listing';
import { readContents, readHolder, type HolderKey } from '@/db/assets/rows';
import { readHoldings } from '@/db/assets/summary';
import { FIRST_ROWS_OF_A_PLACE, type AssetFilter, type RowLimits } from '@/features/assets/filter';
import { useGrowingRead, useRead } from './useRead';

// One open place is enough to fill a screen.
const FIRST_LINES = 1 + FIRST_ROWS_OF_A_PLACE;

export const useHoldings = () => useRead(readHoldings, null);

/**
 * The list for a filter. What was opened and loaded is forgotten when the filter changes. So that
 * fast typing cannot queue up searches, the next starts only when the last has answered.
 */
export function useAssetListing(filter: AssetFilter) {
  const [asked, setAsked] = useState(filter);
  const [lines, setLines] = useState(FIRST_LINES);
  const [rowLimits, setRowLimits] = useState<RowLimits>({});
  const listing = useRead(readAssetListing, asked, { lines, rowLimits });
  const hasAnswered = listing.hasFailed || (listing.data && !listing.isOutdated);
  if (hasAnswered && !isEqual(asked, filter)) {
    setAsked(filter);
    setLines(FIRST_LINES);
    setRowLimits({});
  }

  const showRows = (placeId: number, limit: number) =>
    setRowLimits((limits) => ({ ...limits, [placeId]: limit }));

  function loadMore() {
    if (listing.data?.hasMore && !listing.isOutdated) setLines(lines * 2);
  }

  return { ...listing, showRows, loadMore };
}

export const useHolder = (key: HolderKey) => useRead(readHolder, key);

export const useContents = (key: HolderKey) => useGrowingRead(readContents, key);
