import { range } from 'es-toolkit';

const through = (first: number, last: number) => range(first, last + 1);

/** The game's flags for each part of a ship, in the order shown. */
const FLAGS = {
  high: through(27, 34),
  mid: through(19, 26),
  low: through(11, 18),
  rigs: through(92, 99),
  subsystems: through(125, 132),
  services: through(164, 171),
  drones: [87],
  fighterTubes: through(159, 163),
  fighters: [158],
  implants: [89],
  boosters: [88],
  cargo: [5],
  fuel: [133, 172],
  core: [180],
  mining: [134],
  ammunition: [143],
  special: [...through(135, 142), 148, 149, 151, 154, 174, 176, 177, 181, 183, 185, 186, 188],
  shipHangar: [90],
  fleetHangar: [155],
  escapeBay: [179],
  hangars: [4, ...through(115, 121)],
  other: [0],
};

export type Bay = keyof typeof FLAGS;

export const BAYS = Object.keys(FLAGS) as Bay[];

/** The bays made of slots, in the order that a fitting's text lists them. */
export const RACKS: readonly Bay[] = ['low', 'mid', 'high', 'rigs', 'subsystems', 'services'];

export const bayOf = (flag: number): Bay =>
  BAYS.find((bay) => FLAGS[bay].includes(flag)) ?? 'other';
