import type { Attribute } from '@/features/training/attributes';
import { COMBAT_FITS } from './combatFits';
import type { Fit } from './fit';
import { GOODS } from './goods';
import type { EntryKind } from './journalKinds';
import type { Random } from './random';
import { WORK_FITS } from './workFits';

export interface Career {
  /** The first is the speciality. */
  skillGroups: string[];
  /** The two attributes that the remap favours. */
  remap: [Attribute, Attribute];
  /** The first is the ship being flown. */
  fits: Fit[];
  /** Lists of type ids, each as likely as the next. */
  goods: number[][];
  /** Quantities by name, kept at home. */
  valuables?: Record<string, number>;
  hasBlueprints?: boolean;
  /** In ISK. */
  minedPerDay?: number;
  journal: (EntryKind | 'sale' | 'purchase')[];
  /** ISK that passes through the wallet in a month. */
  turnover: number;
}

const { rifter, tristan, sabre, caracal, vexor, ishtar, hurricane, paladin } = COMBAT_FITS;
const { astero, venture, retriever, hulk, orca, epithal, crane, charon } = WORK_FITS;

const PILOTING = ['Navigation', 'Engineering', 'Shields', 'Armor', 'Targeting'];
const COMBAT = ['Gunnery', 'Spaceship Command', 'Missiles', 'Drones', 'Rigging', ...PILOTING];

export const CAREERS = {
  veteran: {
    skillGroups: [...COMBAT, 'Electronic Systems', 'Fleet Support', 'Subsystems', 'Social'],
    remap: ['perception', 'willpower'],
    fits: [paladin, ishtar, hurricane, sabre, caracal, rifter, astero],
    goods: [GOODS.loot, GOODS.fleetStock, GOODS.salvage],
    valuables: { 'Large Skill Injector': 2, Machariel: 1, Loki: 1, Guardian: 1 },
    journal: ['bounty', 'bounty', 'escrowPayout', 'mission', 'insurance', 'purchase', 'sale'],
    turnover: 3.2e9,
  },
  fighter: {
    skillGroups: [...COMBAT, 'Electronic Systems'],
    remap: ['perception', 'willpower'],
    fits: [sabre, hurricane, caracal, rifter],
    goods: [GOODS.fleetStock, GOODS.loot],
    valuables: { Rifter: 8, Thrasher: 4 },
    journal: ['bounty', 'bounty', 'insurance', 'repair', 'cloneJump', 'purchase', 'sale'],
    turnover: 900e6,
  },
  trader: {
    skillGroups: ['Trade', 'Social', ...PILOTING],
    remap: ['charisma', 'memory'],
    fits: [crane],
    goods: [GOODS.luxuries, GOODS.fleetStock, GOODS.products, GOODS.minerals],
    valuables: { PLEX: 500, 'Skill Extractor': 3, 'Small Skill Injector': 6, Gila: 4 },
    journal: ['sale', 'sale', 'sale', 'sale', 'purchase', 'purchase', 'purchase', 'brokerFee'],
    turnover: 14e9,
  },
  industrialist: {
    skillGroups: ['Production', 'Science', 'Resource Processing', 'Trade', ...PILOTING],
    remap: ['intelligence', 'memory'],
    fits: [crane, orca, retriever],
    goods: [GOODS.minerals, GOODS.materials, GOODS.products, GOODS.planetary],
    hasBlueprints: true,
    minedPerDay: 7e6,
    journal: ['sale', 'sale', 'purchase', 'manufacturing', 'jobTax', 'copying', 'brokerFee'],
    turnover: 5e9,
  },
  miner: {
    skillGroups: ['Resource Processing', 'Drones', ...PILOTING],
    remap: ['memory', 'intelligence'],
    fits: [hulk, retriever, venture],
    goods: [GOODS.ores, GOODS.minerals],
    minedPerDay: 42e6,
    journal: ['sale', 'sale', 'sale', 'purchase', 'reprocessing', 'dailyGoal'],
    turnover: 1.1e9,
  },
  farmer: {
    skillGroups: ['Planet Management', ...PILOTING],
    remap: ['intelligence', 'memory'],
    fits: [epithal, venture],
    goods: [GOODS.planetary],
    journal: ['sale', 'exportTax', 'exportTax', 'importTax', 'construction'],
    turnover: 1.2e9,
  },
  hauler: {
    skillGroups: ['Trade', ...PILOTING],
    remap: ['intelligence', 'perception'],
    fits: [charon, crane],
    goods: [GOODS.materials, GOODS.minerals],
    journal: ['courierReward', 'courierReward', 'contractFee', 'purchase'],
    turnover: 700e6,
  },
  explorer: {
    skillGroups: ['Scanning', 'Electronic Systems', 'Drones', ...PILOTING],
    remap: ['intelligence', 'memory'],
    fits: [astero, tristan],
    goods: [GOODS.salvage],
    journal: ['sale', 'sale', 'purchase', 'dailyGoal', 'cloneJump'],
    turnover: 600e6,
  },
  newcomer: {
    skillGroups: ['Drones', 'Gunnery', ...PILOTING],
    remap: ['perception', 'memory'],
    fits: [vexor, tristan, venture],
    goods: [GOODS.salvage, GOODS.ores],
    minedPerDay: 1.5e6,
    journal: ['bounty', 'mission', 'dailyGoal', 'skillBook', 'purchase', 'sale'],
    turnover: 60e6,
  },
} satisfies Record<string, Career>;

export const pickGood = (random: Random, { goods }: Pick<Career, 'goods'>) =>
  random.pick(random.pick(goods));
