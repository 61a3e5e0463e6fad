import { clamp } from 'es-toolkit';
import { DAY, HOUR, MINUTE, SECOND } from '@/features/time';
import { esiTime } from '../esiTime';
import type { CorporationJob, Job, JobBase } from '../types';
import { idOf } from './catalogue';
import { isk, quantityWorth, roundFigure, times, type Context } from './context';
import { blueprintOf, PRODUCTS } from './goods';
import { STRUCTURE } from './places';
import type { Profile } from './profile';
import { nth } from './random';

type Line = 'manufacturing' | 'science' | 'reactions';
type Work = Pick<JobBase, 'activity_id' | 'blueprint_type_id' | 'product_type_id' | 'runs'> &
  Pick<JobBase, 'licensed_runs' | 'probability'>;

const ACTIVITY = { manufacturing: 1, time: 3, material: 4, copying: 5, invention: 8, reaction: 9 };

const alternating = (count: number) =>
  times(count, (index) => nth<Line>(['manufacturing', 'science'], index));

// A line has 11 slots at most, and a director keeps two of each for the corporation.
const OWN_LINES = [...alternating(18), ...times(11, (): Line => 'reactions')];
const CORPORATION_LINES = alternating(4);

export const MAX_JOBS = OWN_LINES.length;

const INVENTIONS = ['Hobgoblin', 'Hammerhead', 'Damage Control', 'Large Shield Extender'];
const REACTIONS = [
  'Crystalline Carbonide',
  'Fernite Carbide',
  'Sylramic Fibers',
  'Titanium Carbide',
];
const STUDIES = [ACTIVITY.invention, ACTIVITY.material, ACTIVITY.copying, ACTIVITY.time];

const WORK: Record<Line, (context: Context, index: number) => Work> = {
  manufacturing(context) {
    const product = context.random.pick(PRODUCTS);
    return {
      activity_id: ACTIVITY.manufacturing,
      blueprint_type_id: blueprintOf(product),
      product_type_id: idOf(product),
      runs: clamp(roundFigure(quantityWorth(context, idOf(product), 120e6), 1), 2, 200),
    };
  },
  science({ random }, index) {
    const activity = nth(STUDIES, Math.floor(index / 2));
    if (activity === ACTIVITY.invention) {
      const family = random.pick(INVENTIONS);
      return {
        activity_id: activity,
        blueprint_type_id: blueprintOf(`${family} I`),
        product_type_id: blueprintOf(`${family} II`),
        runs: random.int(4, 20),
        licensed_runs: 10,
        probability: 0.46,
      };
    }
    const blueprint = blueprintOf(random.pick(PRODUCTS));
    return {
      activity_id: activity,
      blueprint_type_id: blueprint,
      product_type_id: blueprint,
      runs: random.int(1, 10),
      ...(activity === ACTIVITY.copying && { licensed_runs: 10 }),
    };
  },
  reactions({ random }) {
    const product = random.pick(REACTIONS);
    return {
      activity_id: ACTIVITY.reaction,
      blueprint_type_id: idOf(`${product} Reaction Formula`),
      product_type_id: idOf(product),
      runs: random.int(2, 12) * 10,
    };
  },
};

const ownLines = (profile: Profile) => OWN_LINES.slice(0, profile.amounts.jobs ?? 0);

export function slotsNeeded(profile: Profile): Record<Line, number> {
  const slots = { manufacturing: 0, science: 0, reactions: 0 };
  for (const line of ownLines(profile)) slots[line]++;
  if (profile.isDirector) for (const line of CORPORATION_LINES) slots[line]++;
  return slots;
}

function aJob(context: Context, installer: Profile, line: Line, index: number): JobBase {
  const { now, random, nextId } = context;
  const facility = line === 'reactions' ? STRUCTURE.refinery : installer.home;
  // A finished job stays `active` until someone delivers it.
  const isReady = index % 5 === 2;
  const end = isReady ? now - random.between(20 * MINUTE, 20 * HOUR) : now + random.around(DAY, 14);
  const start = Math.min(now, end) - random.around(DAY, 4);
  const duration = Math.round((end - start) / SECOND);
  return {
    job_id: nextId('job'),
    status: 'active',
    installer_id: installer.id,
    facility_id: facility.id,
    blueprint_id: nextId('item'),
    blueprint_location_id: facility.id,
    output_location_id: facility.id,
    duration,
    start_date: esiTime(end - duration * SECOND),
    end_date: esiTime(end),
    cost: isk(random.around(line === 'science' ? 2e5 : 3e6, 3)),
    ...WORK[line](context, index),
  };
}

export const generateJobs = (context: Context, profile: Profile): Job[] =>
  ownLines(profile)
    .map((line, index) => aJob(context, profile, line, index))
    .map((job) => ({ ...job, station_id: job.facility_id }));

export const generateCorporationJobs = (context: Context, director: Profile): CorporationJob[] =>
  CORPORATION_LINES.map((line, index) => aJob(context, director, line, index)).map((job) => ({
    ...job,
    location_id: job.facility_id,
  }));
