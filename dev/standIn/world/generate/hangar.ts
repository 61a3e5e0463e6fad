import type { Asset, Owner } from '../types';
import { idOf } from './catalogue';
import { quantityWorth, type Context } from './context';
import { itemsOf, type Fit } from './fit';
import { blueprintOf, PRODUCTS } from './goods';
import { isStructure, type Place } from './places';

export type Spot = Pick<Asset, 'location_id' | 'location_type' | 'location_flag'>;
export type Hangar = ReturnType<typeof createHangar>;

export const at = (place: Place, flag = 'Hangar'): Spot => ({
  location_id: place.id,
  location_type: isStructure(place) ? 'item' : 'station',
  location_flag: flag,
});

export const inside = (holder: Asset, flag: string): Spot => ({
  location_id: holder.item_id,
  location_type: 'item',
  location_flag: flag,
});

/** Collects one owner's assets. A holder always comes before what it holds. */
export function createHangar(context: Context) {
  const { random, nextId } = context;
  const assets: Asset[] = [];
  const assetNames: Owner['assetNames'] = {};

  function stack(spot: Spot, typeId: number, quantity: number, isSingleton = false) {
    const asset: Asset = {
      item_id: nextId('item'),
      type_id: typeId,
      quantity,
      is_singleton: isSingleton,
      ...spot,
    };
    assets.push(asset);
    return asset;
  }

  function assembled(spot: Spot, typeId: number, name?: string) {
    const asset = stack(spot, typeId, 1, true);
    if (name) assetNames[asset.item_id] = name;
    return asset;
  }

  return {
    assets,
    assetNames,
    stack,
    assembled,

    stackWorth: (spot: Spot, typeId: number, worth: number) =>
      stack(spot, typeId, quantityWorth(context, typeId, random.around(worth, 5))),

    container: (spot: Spot, name: string) =>
      inside(assembled(spot, idOf('Station Container'), name), 'Unlocked'),

    ship(spot: Spot, fit: Fit, name = random.pick(fit.names)) {
      const hull = assembled(spot, idOf(fit.hull), name);
      for (const { flag, typeId, quantity, isModule } of itemsOf(fit)) {
        stack(inside(hull, flag), typeId, quantity, isModule);
      }
      return hull;
    },

    blueprints(spot: Spot) {
      for (const product of random.sample(PRODUCTS, 10)) assembled(spot, blueprintOf(product));
      // The last two would be worth billions if they were priced as originals.
      for (const product of [...random.sample(PRODUCTS, 5), 'Raven', 'Orca']) {
        assembled(spot, blueprintOf(product)).is_blueprint_copy = true;
      }
    },
  };
}
