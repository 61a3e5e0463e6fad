import { JITA_4_4 } from '~/dev/standIn/world/builders';
import type { Asset } from '~/dev/standIn/world/types';

export const TRITANIUM = 34;
export const PYERITE = 35;
export const RIFTER = 587;
export const RIFTER_BLUEPRINT = 691;
export const DAMAGE_CONTROL = 2046;
export const AUTOCANNON = 2889;
export const CONTAINER = 3467;

export const AMARR_ACADEMY = 60008494;
export const AMARR_NAME = 'Amarr VIII (Oris) - Emperor Family Academy';
export const JITA_NAME = 'Jita IV - Moon 4 - Caldari Navy Assembly Plant';

export const somePrices = () => [
  { type_id: TRITANIUM, average_price: 5 },
  { type_id: PYERITE, adjusted_price: 10 },
  { type_id: RIFTER, average_price: 400_000 },
  { type_id: RIFTER_BLUEPRINT, average_price: 1_300_000_000 },
  { type_id: DAMAGE_CONTROL, average_price: 20_000 },
  { type_id: AUTOCANNON, average_price: 1_000_000 },
];

let lastItemId = 1_040_000_000_000;

export function aStack(typeId: number, quantity: number, more: Partial<Asset> = {}): Asset {
  return {
    item_id: ++lastItemId,
    type_id: typeId,
    quantity,
    is_singleton: false,
    location_id: JITA_4_4,
    location_flag: 'Hangar',
    location_type: 'station',
    ...more,
  };
}

export const anAssembled = (typeId: number, more: Partial<Asset> = {}) =>
  aStack(typeId, 1, { is_singleton: true, ...more });

export const within = (holder: Pick<Asset, 'item_id'>, flag = 'Unlocked'): Partial<Asset> => ({
  location_id: holder.item_id,
  location_flag: flag,
  location_type: 'item',
});
