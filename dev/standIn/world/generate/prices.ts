import { CATEGORY } from '@/features/gameData/ids';
import type { Price } from '../types';
import { groupWithId, publishedTypes, type Type } from './catalogue';
import { isk } from './context';
import { PRICE_BY_GROUP, PRICE_BY_HULL_CLASS, PRICE_BY_NAME } from './priceGuide';
import type { Random } from './random';

export const META = { techOne: 1, techTwo: 2, storyline: 3, faction: 4, officer: 5, deadspace: 6 };

const META_FACTORS: Record<number, number> = {
  [META.techTwo]: 12,
  [META.storyline]: 150,
  [META.faction]: 600,
  [META.deadspace]: 1_500,
  [META.officer]: 25_000,
};

const PRICE_BY_CATEGORY: Record<number, number> = {
  [CATEGORY.celestial]: 150_000,
  [CATEGORY.material]: 12_000,
  [CATEGORY.skill]: 2.5e6,
  [CATEGORY.implant]: 18e6,
  [CATEGORY.deployable]: 7e6,
  [CATEGORY.asteroid]: 1_400,
  [CATEGORY.subsystem]: 38e6,
  [CATEGORY.planetaryResource]: 4,
  [CATEGORY.structure]: 2.5e9,
  [CATEGORY.structureModule]: 120e6,
  [CATEGORY.fighter]: 7e6,
};

// Ship skins and their parts. Without them the list is about as long as the real one.
const UNPRICED_CATEGORIES = [91, 2118];

const byBlueprintName = new Map(publishedTypes.map((type) => [`${type.name} Blueprint`, type]));

function typicalPrice(type: Type): number {
  const group = groupWithId(type.groupId).name;
  const listed = PRICE_BY_NAME[type.name] ?? PRICE_BY_GROUP[group];
  if (listed) return listed;

  const volume = type.volume || 1;
  const metaFactor = META_FACTORS[type.metaGroupId ?? META.techOne] ?? 1;
  switch (type.categoryId) {
    case CATEGORY.ship: {
      const hull = PRICE_BY_HULL_CLASS[group] ?? 190e6;
      return type.metaGroupId === META.faction ? hull * 2.5 + 15e6 : hull;
    }
    case CATEGORY.module:
      return volume >= 1000 || type.name.startsWith('Capital ')
        ? 40e6 * Math.sqrt(metaFactor)
        : 35_000 * Math.sqrt(volume) * metaFactor;
    case CATEGORY.drone:
      return 5_000 * volume * Math.min(metaFactor, 60);
    case CATEGORY.charge:
      return (20 + 2_500 * Math.min(volume, 8)) * Math.sqrt(metaFactor);
    case CATEGORY.blueprint: {
      const product = byBlueprintName.get(type.name);
      return product ? Math.max(typicalPrice(product) * 5, 150_000) : 10e6;
    }
    default:
      return PRICE_BY_CATEGORY[type.categoryId] ?? 400_000;
  }
}

export function generatePrices(random: Random): Price[] {
  return publishedTypes
    .filter((type) => !UNPRICED_CATEGORIES.includes(type.categoryId))
    .map((type) => {
      const isWellKnown = type.name in PRICE_BY_NAME;
      const price = random.around(typicalPrice(type), isWellKnown ? 1.03 : 1.25);
      const adjusted = { type_id: type.id, adjusted_price: isk(price * random.between(0.7, 1)) };
      const isRarelyTraded = !isWellKnown && random.chance(0.03);
      return isRarelyTraded ? adjusted : { ...adjusted, average_price: isk(price) };
    });
}
