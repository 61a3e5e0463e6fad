import {
  FIRST_ROWS_OF_A_PLACE,
  isSearch,
  type AssetFilter,
  type RowLimits,
} from '@/features/assets/filter';
import type { Db } from '../tables';
import { readHitsAt, readPlaces, readPlacesWithHits, type AssetPlace } from './places';
import { readHangarRows, type AssetRow } from './rows';
import { readHoldings, readSearchTotals } from './summary';

// Ranking places by their hits means summing every hit. Past this many, the first letter or two of
// a word, places keep their usual order and only those on screen are summed.
const MOST_HITS_RANKED = 20_000;

export interface PlaceSection {
  place: AssetPlace;
  rows: AssetRow[];
  hasMoreRows: boolean;
}

export interface ListExtent {
  /** Roughly how long a list to give. Rows that the player asked for come on top. */
  lines: number;
  rowLimits: RowLimits;
}

async function readSection(db: Db, filter: AssetFilter, place: AssetPlace, limit: number) {
  const rows = limit > 0 ? await readHangarRows(db, filter, place.hangarIds, limit + 1) : [];
  return { place, rows: rows.slice(0, limit), hasMoreRows: rows.length > limit };
}

async function browse(db: Db, filter: AssetFilter, { lines, rowLimits }: ListExtent) {
  const totals = await readHoldings(db, filter.ownerIds);
  const usualLimit = totals.placeCount === 1 ? FIRST_ROWS_OF_A_PLACE : 0;
  const sections: PlaceSection[] = [];
  for (const place of await readPlaces(db, filter.ownerIds, lines)) {
    sections.push(await readSection(db, filter, place, rowLimits[place.placeId] ?? usualLimit));
  }
  return { isSearch: false as const, totals, sections, hasMore: totals.placeCount > lines };
}

async function search(db: Db, filter: AssetFilter, { lines, rowLimits }: ListExtent) {
  const totals = await readSearchTotals(db, filter);
  const isRanked = totals.itemCount <= MOST_HITS_RANKED;
  const candidates = isRanked
    ? await readPlacesWithHits(db, filter, Math.min(lines, totals.itemCount))
    : await readPlaces(db, filter.ownerIds);

  const sections: PlaceSection[] = [];
  let linesLeft = lines;
  let hitsLeft = totals.itemCount;
  for (const candidate of candidates) {
    if (linesLeft <= 0 || hitsLeft <= 0) break;
    const place = isRanked ? candidate : await readHitsAt(db, filter, candidate);
    if (!place) continue;
    const limit = rowLimits[place.placeId] ?? FIRST_ROWS_OF_A_PLACE;
    sections.push(await readSection(db, filter, place, limit));
    linesLeft -= 1 + Math.min(place.itemCount, limit, FIRST_ROWS_OF_A_PLACE);
    hitsLeft -= place.itemCount;
  }
  return { isSearch: true as const, totals, sections, hasMore: hitsLeft > 0 };
}

export type AssetListing = Awaited<ReturnType<typeof readAssetListing>>;

/** The list's totals and first places. A search opens every place; otherwise they start closed. */
export async function readAssetListing(db: Db, filter: AssetFilter, extent: ListExtent) {
  return isSearch(filter) ? search(db, filter, extent) : browse(db, filter, extent);
}
