import { DAY, HOUR } from '@/features/time';
import type { Contract } from '../types';

/** The story of one contract. */
export interface Deal {
  terms: Pick<Contract, 'type' | 'status' | 'title' | 'reward' | 'collateral'>;
  /** Quantities by item name. A blueprint is a copy. */
  offered?: Record<string, number>;
  wanted?: Record<string, number>;
  /** Negative once the date has passed. */
  expiresIn?: number;
  /** Issued by another player to the pilot. */
  isIncoming?: boolean;
}

const exchange = (status: string, title = '') => ({ type: 'item_exchange', status, title });
const auction = (status: string, title = '') => ({ type: 'auction', status, title });
const courier = (status: string, title: string, reward: number) => ({
  type: 'courier',
  status,
  title,
  reward,
  collateral: reward * 50,
});

export const DEALS: Deal[] = [
  {
    terms: exchange('outstanding', 'Fleet Hurricane, ready to fit'),
    offered: { Hurricane: 1, '720mm Howitzer Artillery II': 6, 'Gyrostabilizer II': 3 },
    expiresIn: 9 * HOUR,
  },
  { terms: courier('in_progress', 'Loot to market', 18e6) },
  { terms: exchange('finished'), offered: { Loki: 1 }, isIncoming: true },
  { terms: auction('outstanding', 'Spring clean'), offered: { 'Imperial Navy Heat Sink': 4 } },
  { terms: courier('outstanding', 'Restock, no rush', 32e6), expiresIn: 31 * HOUR },
  { terms: exchange('outstanding', 'Buying extractors'), wanted: { 'Skill Extractor': 2 } },
  { terms: auction('finished', 'Rattlesnake, one careful owner'), offered: { Rattlesnake: 1 } },
  { terms: exchange('outstanding'), offered: { Gila: 2 }, expiresIn: -2 * DAY },
  { terms: courier('failed', 'Through Uedama', 24e6) },
  { terms: auction('finished_issuer'), offered: { Vindicator: 1 } },
  { terms: exchange('deleted', 'Wrong price'), offered: { 'Large Skill Injector': 1 } },
  { terms: { type: 'loan', status: 'finished', title: 'Until Friday', collateral: 250e6 } },
  {
    terms: exchange('outstanding', 'Blueprint copy pack'),
    offered: { 'Raven Blueprint': 1, 'Caracal Blueprint': 1, 'Vexor Blueprint': 1 },
  },
  {
    terms: exchange('finished', 'Hulls for minerals'),
    offered: { Vexor: 10 },
    wanted: { Tritanium: 12_000_000, Mexallon: 400_000 },
  },
  { terms: exchange('rejected', 'Ore buyback'), offered: { Kernite: 90_000 }, isIncoming: true },
  { terms: auction('finished_contractor'), offered: { Porpoise: 1 } },
  { terms: exchange('cancelled'), offered: { 'Hobgoblin II': 200 } },
  { terms: exchange('reversed', 'A week of Veldspar'), offered: { Veldspar: 8_400_000 } },
  { terms: { type: 'unknown', status: 'finished' } },
  { terms: courier('in_progress', 'Fuel blocks', 41e6), isIncoming: true },
  { terms: courier('finished', 'Moving house', 27e6), isIncoming: true },
];

export const DEAL_BETWEEN_OWN_PILOTS: Deal = {
  terms: exchange('outstanding', 'Your shopping from Jita'),
  offered: { Sabre: 2, 'Warp Disrupt Probe': 60, 'Nanite Repair Paste': 500 },
};

export const CORPORATION_DEALS: Deal[] = [
  {
    terms: exchange('outstanding', 'Doctrine Caracal'),
    offered: { Caracal: 1, 'Rapid Light Missile Launcher II': 5, 'Large Shield Extender II': 2 },
  },
  { terms: courier('in_progress', 'Corporation output to market', 36e6) },
  { terms: exchange('finished', 'Mineral order'), wanted: { Isogen: 250_000, Nocxium: 60_000 } },
];
