import { range } from 'es-toolkit';
import { DAY, gameDay } from '@/features/time';

export const NOW = Date.UTC(2027, 0, 8, 12);

const NAMES = ['Sable Orrin', 'Bram Teller', 'Noor Halcyon', 'Wolfram Maximilian Oppenheimer'];

export const FLEET = range(1, 26).flatMap((wing) => NAMES.map((name) => `${name} ${wing}`));

export function lastDays(count: number, valueOn: (index: number) => number) {
  return range(count).map((index) => ({
    day: gameDay(NOW - (count - 1 - index) * DAY),
    value: valueOn(index),
  }));
}
