import { clamp, minBy } from 'es-toolkit';

export interface Extractor {
  pinId: number;
  /** Null until a resource is chosen. */
  typeId: number | null;
  name: string | null;
  startsAt: number | null;
  endsAt: number | null;
}

export interface Product {
  schematicId: number;
  typeId: number | null;
  name: string | null;
  factories: number;
  cycleSeconds: number;
}

export interface NamedPlanet {
  planetName: string | null;
  planetType: string;
  systemName: string | null;
}

export interface Colony extends NamedPlanet {
  characterId: number;
  planetId: number;
  security: number | null;
  upgradeLevel: number;
  pinCount: number;
  tendedAt: number;
  isLayoutKnown: 0 | 1;
  extractors: Extractor[];
  products: Product[];
}

/** In the order that a list shows them. */
export const COLONY_STATES = ['stopped', 'extracting', 'noExtractors', 'unread'] as const;

type Ending = Pick<Extractor, 'endsAt'>;

/** An extractor with no end was never started, so it is as stopped as one that ran out. */
export function isExtracting<E extends Ending>(
  extractor: E,
  now: number
): extractor is E & { endsAt: number } {
  return extractor.endsAt !== null && extractor.endsAt > now;
}

/** How many of these extractors have stopped, and which of the rest stops next. */
export function extractionOf<E extends Ending>(extractors: readonly E[], now: number) {
  const running = extractors.filter((each) => isExtracting(each, now));
  return {
    total: extractors.length,
    stopped: extractors.length - running.length,
    next: minBy(running, ({ endsAt }) => endsAt),
  };
}

export function colonyStateOf(colony: Colony, now: number): (typeof COLONY_STATES)[number] {
  if (!colony.isLayoutKnown) return 'unread';
  if (colony.extractors.length === 0) return 'noExtractors';
  return colony.extractors.every((each) => isExtracting(each, now)) ? 'extracting' : 'stopped';
}

/** How much of its programme an extractor has run, from 0 to 1. */
export function programmeProgressOf({ startsAt, endsAt }: Extractor, now: number): number {
  if (startsAt === null || endsAt === null) return 0;
  return clamp((now - startsAt) / Math.max(endsAt - startsAt, 1), 0, 1);
}
