import { uniq } from 'es-toolkit';
import { CATEGORY } from '@/features/gameData/ids';
import { idOf, publishedTypes, typesInGroup } from './catalogue';
import { COMBAT_FITS } from './combatFits';
import { itemsOf } from './fit';
import { META } from './prices';

const inGroups = (...names: string[]) => names.flatMap(typesInGroup).map((type) => type.id);

const EQUIPMENT: number[] = [CATEGORY.module, CATEGORY.charge, CATEGORY.drone];

/** What industrialists build. Each has a blueprint that the market sells. */
export const PRODUCTS = [
  'Rifter',
  'Tristan',
  'Venture',
  'Catalyst',
  'Caracal',
  'Vexor',
  'Hurricane',
  'Retriever',
  'Hobgoblin I',
  'Hammerhead I',
  'Damage Control I',
  'Large Shield Extender I',
  'Drone Damage Amplifier I',
  'Medium Core Defense Field Extender I',
  'Antimatter Charge M',
];

export const blueprintOf = (product: string) => idOf(`${product} Blueprint`);

/** Type ids, by the kind of pilot who would have them lying about. */
export const GOODS = {
  loot: publishedTypes
    .filter((type) => EQUIPMENT.includes(type.categoryId) && (type.volume ?? 0) <= 50)
    .filter((type) => type.metaGroupId === META.techOne || type.metaGroupId === META.techTwo)
    .filter((type) => !/^(Capital|Civilian) | XL /.test(type.name))
    .map((type) => type.id),
  fleetStock: uniq(
    Object.values(COMBAT_FITS)
      .filter((fit) => fit !== COMBAT_FITS.paladin)
      .flatMap(itemsOf)
      .map((item) => item.typeId)
  ),
  luxuries: inGroups('Assault Frigate', 'Interceptor', 'Tactical Destroyer', 'Cyber Learning'),
  products: PRODUCTS.map(idOf),
  minerals: ['Tritanium', 'Pyerite', 'Mexallon', 'Isogen', 'Nocxium', 'Zydrine', 'Megacyte'].map(
    idOf
  ),
  ores: ['Veldspar', 'Scordite', 'Pyroxeres', 'Plagioclase', 'Omber', 'Kernite'].map(idOf),
  materials: inGroups('Composite', 'Fuel Block', 'Moon Materials', 'Ice Product'),
  planetary: inGroups('Basic Commodities - Tier 1', 'Refined Commodities - Tier 2'),
  salvage: inGroups('Salvaged Materials'),
};
