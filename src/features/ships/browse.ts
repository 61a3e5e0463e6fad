import { groupBy, partition, sortBy } from 'es-toolkit';
import { t } from '@/i18n';
import { matchesSearch } from '../search';
import type { SkillCatalogue } from '../skills/catalogue';
import { readinessFor, type Readiness } from '../skills/readiness';
import type { Trainee } from '../skills/trainee';
import { describeHull, type Hull } from './hull';
import type { Race } from './races';

export interface BrowsedHull {
  hull: Hull;
  /** Null where there is no character to judge by. */
  readiness: Readiness | null;
  owned: number;
}

export const ABILITIES = ['all', 'canFly', 'cannotFly'] as const;

export interface HullView {
  search: string;
  ability: (typeof ABILITIES)[number];
  /** None chosen lets all through, as for `classes`. */
  races: readonly Race[];
  classes: readonly string[];
  isOwnedOnly: boolean;
  isNearestFirst: boolean;
}

export const EVERY_HULL: HullView = {
  search: '',
  ability: 'all',
  races: [],
  classes: [],
  isOwnedOnly: false,
  isNearestFirst: false,
};

export function browseHulls(
  hulls: readonly Hull[],
  trainee: Trainee | null,
  owned: readonly { typeId: number; quantity: number }[],
  catalogue: SkillCatalogue
): BrowsedHull[] {
  const quantities = new Map(owned.map(({ typeId, quantity }) => [typeId, quantity]));
  return hulls.map((hull) => ({
    hull,
    readiness: trainee && readinessFor(hull.steps, trainee, catalogue),
    owned: quantities.get(hull.id) ?? 0,
  }));
}

const isAmong = <Value>(chosen: readonly Value[], value: Value) =>
  chosen.length === 0 || chosen.includes(value);

function isShown({ hull, readiness, owned }: BrowsedHull, view: HullView) {
  return (
    (view.ability === 'all' || !readiness || readiness.isReady === (view.ability === 'canFly')) &&
    (owned > 0 || !view.isOwnedOnly) &&
    isAmong(view.races, hull.race) &&
    isAmong(view.classes, hull.groupName) &&
    (view.search === '' || matchesSearch(`${hull.name} ${describeHull(hull)}`, view.search))
  );
}

export interface HullSection {
  label: string;
  rows: BrowsedHull[];
}

function byClass(hulls: BrowsedHull[]): HullSection[] {
  const classes = Object.entries(groupBy(hulls, ({ hull }) => hull.groupName));
  const sections = classes.map(([label, rows]) => ({ label, rows }));
  return sortBy(sections, ['label']);
}

function byNearness(hulls: BrowsedHull[]): HullSection[] {
  const [flyable, others] = partition(hulls, ({ readiness }) => !!readiness?.isReady);
  const nearest = sortBy(others, [
    ({ readiness }) => readiness?.time,
    ({ readiness }) => readiness?.sp,
  ]);
  return [
    { label: t('ships.nearestFirst'), rows: nearest },
    { label: t('ships.ability.canFly'), rows: flyable },
  ];
}

export function hullSections(hulls: readonly BrowsedHull[], view: HullView): HullSection[] {
  const shown = hulls.filter((hull) => isShown(hull, view));
  return view.isNearestFirst ? byNearness(shown) : byClass(shown);
}
