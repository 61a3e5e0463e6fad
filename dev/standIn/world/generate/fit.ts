import { idOf } from './catalogue';
import { times } from './context';

/** Quantities by item name. */
type Items = Record<string, number>;

export interface Fit {
  hull: string;
  /** What pilots call such a ship. */
  names: string[];
  high: Items;
  mid: Items;
  low: Items;
  rigs: Items;
  /** The charge in each of the first kind of high-slot module, and how many it holds. */
  loaded?: [name: string, quantity: number];
  drones?: Items;
  cargo?: Items;
}

/** Assets name the place by `flag`, killmails by `flagId`. */
export interface FitItem {
  typeId: number;
  quantity: number;
  flag: string;
  flagId: number;
  isModule: boolean;
}

export const CARGO_FLAG_ID = 5;
const DRONE_BAY_FLAG_ID = 87;

const rack = (modules: Items, flag: string, firstFlagId: number): FitItem[] =>
  Object.entries(modules)
    .flatMap(([name, count]) => times(count, () => idOf(name)))
    .map((typeId, slot) => ({
      typeId,
      quantity: 1,
      flag: `${flag}${slot}`,
      flagId: firstFlagId + slot,
      isModule: true,
    }));

const bay = (items: Items, flag: string, flagId: number): FitItem[] =>
  Object.entries(items).map(([name, quantity]) => ({
    typeId: idOf(name),
    quantity,
    flag,
    flagId,
    isModule: false,
  }));

function charges(high: FitItem[], [name, quantity]: [string, number]): FitItem[] {
  return high
    .filter((module) => module.typeId === high[0]?.typeId)
    .map((weapon) => ({ ...weapon, typeId: idOf(name), quantity, isModule: false }));
}

export function itemsOf(fit: Fit): FitItem[] {
  const high = rack(fit.high, 'HiSlot', 27);
  return [
    ...high,
    ...(fit.loaded ? charges(high, fit.loaded) : []),
    ...rack(fit.mid, 'MedSlot', 19),
    ...rack(fit.low, 'LoSlot', 11),
    ...rack(fit.rigs, 'RigSlot', 92),
    ...bay(fit.drones ?? {}, 'DroneBay', DRONE_BAY_FLAG_ID),
    ...bay(fit.cargo ?? {}, 'Cargo', CARGO_FLAG_ID),
  ];
}
