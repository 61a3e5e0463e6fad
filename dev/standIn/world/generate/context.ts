import { round } from 'es-toolkit';
import { CATEGORY } from '@/features/gameData/ids';
import type { Price } from '../types';
import { typeWithId } from './catalogue';
import type { Random } from './random';

// Each kind starts at about the size that its ids have in the game.
const FIRST_IDS = {
  item: 1_046_000_000_000,
  journal: 24_100_000_000,
  transaction: 6_900_000_000,
  order: 7_200_000_000,
  contract: 228_000_000,
  contractItem: 5_100_000_000,
  job: 640_000_000,
  route: 1_300_000_000,
  clone: 61_000_000,
  killmail: 131_000_000,
};

const SOLD_BY_THE_PIECE: number[] = [CATEGORY.ship, CATEGORY.module, CATEGORY.drone];

/** What every part of the generator works from. */
export interface Context {
  now: number;
  random: Random;
  nextId(kind: keyof typeof FIRST_IDS): number;
  priceOf(typeId: number): number;
}

export function createContext(now: number, random: Random, prices: Price[]): Context {
  const lastIds = { ...FIRST_IDS };
  const byType = new Map(
    prices.map((row) => [row.type_id, row.average_price ?? row.adjusted_price])
  );
  return {
    now,
    random,
    nextId: (kind) => ++lastIds[kind],
    priceOf: (typeId) => byType.get(typeId) ?? 0,
  };
}

export const isk = (amount: number) => round(amount, 2);

/** A figure as a player would type it. The market itself allows four significant digits. */
export const roundFigure = (amount: number, digits = 2) => isk(Number(amount.toPrecision(digits)));

export function quantityWorth({ priceOf }: Context, typeId: number, worth: number): number {
  const quantity = worth / priceOf(typeId);
  // Minerals come by the million, but nobody deals in thousands of one cheap module.
  const isBulk = !SOLD_BY_THE_PIECE.includes(typeWithId(typeId).categoryId);
  return Math.max(1, Math.round(isBulk ? quantity : Math.min(quantity, 4 * Math.sqrt(quantity))));
}

export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));
