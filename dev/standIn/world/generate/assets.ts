import { uniq } from 'es-toolkit';
import { TYPE } from '@/features/gameData/ids';
import type { Location, Pilot, Ship } from '../types';
import { pickGood } from './careers';
import { idOf, stations } from './catalogue';
import { times, type Context } from './context';
import { GOODS } from './goods';
import { at, createHangar, inside, type Hangar, type Spot } from './hangar';
import { HUBS, isStructure, STATION, STRUCTURE } from './places';
import type { Profile } from './profile';
import { nth } from './random';

const ASSET_SAFETY: Spot = {
  location_id: 2004,
  location_type: 'other',
  location_flag: 'AssetSafety',
};
const ASSETS_PER_ODD_STATION = 120;
const POINTS_OF_AN_OLD_HAND = 50e6;

function locationOf({ home, isUndocked }: Profile): Location {
  const dock = isStructure(home) ? { structure_id: home.id } : { station_id: home.id };
  return { solar_system_id: home.systemId, ...(!isUndocked && dock) };
}

function addShips({ random }: Context, hangar: Hangar, { career, home }: Profile): Ship {
  const flown = nth(career.fits, 0);
  const name = random.pick(flown.names);
  const hull = hangar.ship(at(home), flown, name);
  for (const fit of career.fits.slice(1)) {
    hangar.ship(at(random.pick([home, home, STATION.ostingele, STRUCTURE.works])), fit);
  }
  return { ship_item_id: hull.item_id, ship_type_id: hull.type_id, ship_name: name };
}

/** What an eviction leaves: goods behind a closed door, and a wrap in asset safety. */
function addStrandedGoods({ random }: Context, hangar: Hangar) {
  const wrap = hangar.assembled(ASSET_SAFETY, TYPE.assetSafetyWrap);
  for (const spot of [inside(wrap, 'Hangar'), at(STRUCTURE.closed)]) {
    hangar.stack(spot, idOf(random.pick(['Drake', 'Ferox', 'Scythe'])), 1);
    for (const typeId of random.sample(GOODS.fleetStock, 4)) hangar.stackWorth(spot, typeId, 4e6);
  }
}

function fillWithGoods({ random }: Context, hangar: Hangar, profile: Profile, count: number) {
  const { career, home } = profile;
  const box = hangar.container(at(home), random.pick(['To sell', 'Sort later', 'Spares', 'Keep']));
  const haunts = uniq([home, STATION.jita, random.pick(HUBS), STRUCTURE.market]);
  const usual = [box, ...haunts.map((place) => at(place))];
  const odd = times(Math.ceil(count / ASSETS_PER_ODD_STATION), () => at(random.pick(stations)));
  const anywhere = [...usual, ...odd];
  const worth = career.turnover / Math.max(count, 100);

  // Like goods in one spot would be one stack, so a repeat becomes a piece of loot elsewhere.
  const stacked = new Set<string>();
  while (hangar.assets.length < count) {
    const spot = random.chance(0.4) ? at(home) : random.pick(usual);
    const typeId = pickGood(random, career);
    const key = `${spot.location_id} ${typeId}`;
    if (stacked.has(key)) hangar.stackWorth(random.pick(anywhere), random.pick(GOODS.loot), 2e5);
    else hangar.stackWorth(spot, typeId, worth);
    stacked.add(key);
  }
}

export function generateAssets(
  context: Context,
  profile: Profile
): Pick<Pilot, 'assets' | 'assetNames' | 'ship' | 'location'> {
  const { career, home, isUndocked } = profile;
  const count = profile.amounts.assets ?? 0;
  const hangar = createHangar(context);

  const ship = addShips(context, hangar, profile);
  for (const [name, quantity] of Object.entries(career.valuables ?? {})) {
    hangar.stack(at(home), idOf(name), quantity);
  }
  if (career.hasBlueprints) hangar.blueprints(hangar.container(at(home), 'Blueprint library'));
  if (profile.skillPoints > POINTS_OF_AN_OLD_HAND) addStrandedGoods(context, hangar);
  fillWithGoods(context, hangar, profile, isUndocked ? count + 1 : count);

  const assets = hangar.assets
    .filter((asset) => !isUndocked || asset.item_id !== ship.ship_item_id)
    .slice(0, count);
  const kept = new Set(assets.map((asset) => asset.item_id));
  const names = Object.entries(hangar.assetNames).filter(([id]) => kept.has(Number(id)));
  return { assets, assetNames: Object.fromEntries(names), ship, location: locationOf(profile) };
}
