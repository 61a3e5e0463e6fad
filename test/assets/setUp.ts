import { readAssetListing } from '@/db/assets/listing';
import { readContents } from '@/db/assets/rows';
import { placeLabel } from '@/features/names';
import { aCorporation, aPilot } from '~/dev/standIn/world/builders';
import { launch } from '../support/launch';
import { somePrices } from './goods';

export async function launchOwning(assets, { pageSize, ...more } = {}) {
  const pilot = aPilot({ assets, ...more });
  return { pilot, app: await launch({ pilots: [pilot], prices: somePrices(), pageSize }) };
}

/** The corporation is not linked yet: call `app.linkDirector(director)`. */
export async function launchDirecting(fields, options) {
  const corporation = aCorporation(fields);
  const director = aPilot({ corporationId: corporation.id, roles: ['Director'] });
  const world = { pilots: [director], corporations: [corporation], prices: somePrices() };
  return { corporation, director, app: await launch({ ...world, ...options }) };
}

export const listing = (app, filter, extent) =>
  readAssetListing(
    app.db,
    { ownerIds: null, search: '', ...filter },
    { lines: 1000, rowLimits: {}, ...extent }
  );

/** The rows of every place, opened, by the place's name. */
export async function rowsByPlace(app, filter, describe = (row) => row.typeName) {
  const { sections } = await listing(app, filter);
  const rowLimits = Object.fromEntries(sections.map(({ place }) => [place.placeId, 10_000]));
  const opened = await listing(app, filter, { rowLimits });
  return Object.fromEntries(
    opened.sections.map(({ place, rows }) => [placeLabel(place), rows.map(describe)])
  );
}

export const contentsOf = (app, owner, holder) =>
  readContents(app.db, { ownerId: owner.id, itemId: holder.item_id }, 100);

export const statusOf = async (app, owner, id = 'assets') =>
  (await app.rows('sectionStatuses')).find(
    ({ ownerId, sectionId }) => ownerId === owner.id && sectionId === id
  );
