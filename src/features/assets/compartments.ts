import { groupBy, sortBy } from 'es-toolkit';
import { t } from '@/i18n';

/** The parts of a hull, in the order of the game's fitting window, and the flags that mean each. */
const ABOARD = {
  high: /^HiSlot\d/,
  mid: /^MedSlot\d/,
  low: /^LoSlot\d/,
  rig: /^RigSlot\d/,
  subsystem: /^SubSystemSlot\d/,
  service: /^ServiceSlot\d/,
  drones: /^DroneBay$/,
  fighterTube: /^FighterTube\d/,
  fighters: /^FighterBay$/,
  cargo: /^Cargo$/,
  fleetHangar: /^FleetHangar$/,
  shipHangar: /^ShipHangar$/,
  escapeBay: /^FrigateEscapeBay$/,
  fuel: /^(SpecializedFuelBay|StructureFuel)$/,
  mining: /^Specialized(Ore|Asteroid|Ice|Gas)Hold$/,
  minerals: /^SpecializedMineralHold$/,
  ammunition: /^SpecializedAmmoHold$/,
  planetary: /^Specialized(PlanetaryCommodities|CommandCenter)Hold$/,
  specialHold: /(Hold|Bay|InfrastructureHangar|QuantumCoreRoom|HiddenModifiers)$/,
};

const ASHORE = {
  division: /^CorpSAG\d$/,
  deliveries: /Deliveries$/,
  impounded: /^Impounded$/,
  recovered: /^AssetSafety$/,
  wardrobe: /^Wardrobe$/,
};

const FLAGS = { ...ABOARD, ...ASHORE };
const COMPARTMENTS = Object.keys(FLAGS) as (keyof typeof FLAGS)[];

const compartmentOf = (flag: string) => COMPARTMENTS.find((each) => FLAGS[each].test(flag));

/** Whether an item with this flag is in a hull, and so not in a station's or structure's hangar. */
export const isAboard = (flag: string) => Object.values(ABOARD).some((flags) => flags.test(flag));

/** Where an item is kept, in plain words. Null for a plain hangar, a container or a new flag. */
export function compartmentLabel(flag: string): string | null {
  const compartment = compartmentOf(flag);
  return compartment ? t(`assets.compartments.${compartment}`, { number: flag.slice(-1) }) : null;
}

function compartmentRank(flag: string): number {
  const compartment = compartmentOf(flag);
  return compartment ? COMPARTMENTS.indexOf(compartment) : COMPARTMENTS.length;
}

/** A ship's contents under the name of each part, or a container's under one heading. */
export function byCompartment<Item extends { flag: string }>(items: readonly Item[]) {
  const hasParts = items.some(({ flag }) => compartmentOf(flag));
  const rest = t(hasParts ? 'assets.elsewhereAboard' : 'assets.contents');
  const inOrder = sortBy(items, [({ flag }) => compartmentRank(flag)]);
  const parts = groupBy(inOrder, ({ flag }) => compartmentLabel(flag) ?? rest);
  return Object.entries(parts).map(([label, rows]) => ({ key: label, label, rows }));
}
