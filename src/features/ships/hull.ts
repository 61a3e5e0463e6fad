import { memoize } from 'es-toolkit';
import { t } from '@/i18n';
import { joinFacts } from '../format';
import type { SkillCatalogue, SkillLevel } from '../skills/catalogue';
import type { Readiness } from '../skills/readiness';
import { finalLevels, stepsFor, type Steps } from '../skills/steps';
import type { Race } from './races';

export interface HullType {
  id: number;
  name: string;
  /** Its class: `Frigate`. */
  groupName: string;
  race: Race;
  requires: readonly SkillLevel[];
}

export interface Hull extends HullType {
  /** Every level that flying it takes, nested prerequisites included. */
  steps: Steps;
}

export function hullsOf(types: readonly HullType[], catalogue: SkillCatalogue): Hull[] {
  return types.map((type) => ({ ...type, steps: stepsFor(type.requires, catalogue) }));
}

// A search asks for every hull's at each letter typed.
const raceName = memoize((race: Race) => t(`ships.race.${race}`));

export const raceNameOf = ({ race }: HullType) => (race === 'other' ? null : raceName(race));

/** `Logistics · Amarr` */
export const describeHull = (hull: HullType) => joinFacts(hull.groupName, raceNameOf(hull));

/** What is missing. For one who can fly it already, all of it, to plan for someone else. */
export function levelsToPlan(hull: Hull, readiness: Readiness | null): readonly SkillLevel[] {
  return readiness && !readiness.isReady ? finalLevels(readiness.missing) : hull.requires;
}

/** The level of a skill that a hull needs, directly or as a prerequisite. 0 is none. */
export function levelNeededBy(hull: Hull, skillId: number): number {
  return hull.steps.filter((step) => step.skillId === skillId).at(-1)?.level ?? 0;
}
