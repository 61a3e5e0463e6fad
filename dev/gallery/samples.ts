import { range } from 'es-toolkit';
import { DAY, gameDay, HOUR } from '@/features/time';

export const NOW = Date.UTC(2027, 0, 8, 12);

export const PILOTS = [
  {
    name: 'Sable Orrin',
    sp: 84.2e6,
    wallet: 12.48e9,
    assets: 39.9e9,
    skill: 'Large Hybrid Turret V',
    left: 76 * HOUR,
    progress: 0.68,
    alerts: 0,
  },
  {
    name: 'Bram Teller',
    sp: 41.7e6,
    wallet: 3.1e9,
    assets: 10.4e9,
    skill: null,
    left: 0,
    progress: 0,
    alerts: 1,
  },
  {
    name: 'Noor Halcyon',
    sp: 22.9e6,
    wallet: 846.2e6,
    assets: 3.2e9,
    skill: 'Astrogeology V',
    left: 5.2 * HOUR,
    progress: 0.92,
    alerts: 2,
  },
  {
    name: 'Ines Corvane',
    sp: 31e6,
    wallet: 28.66e9,
    assets: 9.2e9,
    skill: 'Accounting V',
    left: 165 * HOUR,
    progress: 0.47,
    alerts: 0,
  },
  {
    name: 'Wolfram Maximilian Oppenheimer-Quaide',
    sp: 2.1e6,
    wallet: 3.4e6,
    assets: 5e4,
    skill: 'Drones V',
    left: 49 * HOUR,
    progress: 0.58,
    alerts: 0,
  },
];

export type SamplePilot = (typeof PILOTS)[number];

export const FLEET = range(20).flatMap((wing) =>
  PILOTS.map((pilot) => ({ ...pilot, name: wing ? `${pilot.name} ${wing + 1}` : pilot.name }))
);

export const QUEUE = [
  { skill: 'Large Hybrid Turret', level: 5, span: 76 * HOUR },
  { skill: 'Gallente Battleship', level: 5, span: 464 * HOUR },
  { skill: 'Marauders', level: 4, span: 89 * HOUR },
  { skill: 'Surgical Strike', level: 5, span: 393 * HOUR },
  { skill: 'Large Blaster Specialization', level: 1, span: HOUR },
  { skill: 'Trajectory Analysis', level: 5, span: 322 * HOUR },
];

export function lastDays(count: number, valueOn: (index: number) => number) {
  return range(count).map((index) => ({
    day: gameDay(NOW - (count - 1 - index) * DAY),
    value: valueOn(index),
  }));
}

export const HISTORY = lastDays(
  31,
  (index) => 138.6e9 + index * 137e6 + Math.sin(index * 1.1) * 26e7
);
