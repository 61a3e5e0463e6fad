import type { Planet } from '../types';
import { systemNamed } from './catalogue';

interface Climate {
  typeId: number;
  /** What each resource of the planet is processed into. */
  extracts: Record<string, string>;
  /** What those two then make. */
  makes: string;
}

export const CLIMATES = {
  barren: {
    typeId: 2016,
    extracts: { 'Base Metals': 'Reactive Metals', 'Noble Metals': 'Precious Metals' },
    makes: 'Mechanical Parts',
  },
  gas: {
    typeId: 13,
    extracts: { 'Noble Gas': 'Oxygen', 'Reactive Gas': 'Oxidizing Compound' },
    makes: 'Oxides',
  },
  lava: {
    typeId: 2015,
    extracts: { 'Heavy Metals': 'Toxic Metals', 'Non-CS Crystals': 'Chiral Structures' },
    makes: 'Consumer Electronics',
  },
  oceanic: {
    typeId: 2014,
    extracts: { Microorganisms: 'Bacteria', 'Complex Organisms': 'Proteins' },
    makes: 'Fertilizer',
  },
  storm: {
    typeId: 2017,
    extracts: { 'Aqueous Liquids': 'Water', 'Ionic Solutions': 'Electrolytes' },
    makes: 'Coolant',
  },
  temperate: {
    typeId: 11,
    extracts: { 'Carbon Compounds': 'Biofuels', Autotrophs: 'Industrial Fibers' },
    makes: 'Polytextiles',
  },
} satisfies Record<string, Climate>;

export interface Site {
  climate: keyof typeof CLIMATES;
  planet: Planet;
}

// Real planets. The bundle has none, since the app learns their names from ESI.
const PLANETS = [
  [40240284, 'Ostingele', 'I', 'barren'],
  [40240285, 'Ostingele', 'II', 'barren'],
  [40240286, 'Ostingele', 'III', 'storm'],
  [40240290, 'Ostingele', 'V', 'oceanic'],
  [40240291, 'Ostingele', 'VI', 'gas'],
  [40240302, 'Ostingele', 'VII', 'temperate'],
  [40240305, 'Ostingele', 'VIII', 'gas'],
  [40207480, 'Poitot', 'I', 'barren'],
  [40207482, 'Poitot', 'II', 'lava'],
  [40207484, 'Poitot', 'III', 'temperate'],
  [40207487, 'Poitot', 'IV', 'oceanic'],
  [40207489, 'Poitot', 'V', 'gas'],
  [40207526, 'Poitot', 'VII', 'barren'],
  [40176436, 'Halaima', 'IV', 'storm'],
  [40176438, 'Halaima', 'V', 'storm'],
  [40178432, 'Tama', 'I', 'lava'],
] as const;

export const SITES = PLANETS.map(([id, system, numeral, climate]): Site => ({
  climate,
  planet: {
    planet_id: id,
    name: `${system} ${numeral}`,
    system_id: systemNamed(system).id,
    type_id: CLIMATES[climate].typeId,
  },
}));
