import { orderBy, uniq } from 'es-toolkit';
import { t } from '@/i18n';
import { typeLabel } from '../names';
import type { Colony, NamedPlanet, Product } from './colony';
import { planetTypeNamed } from './planetTypes';

export function planetTypeLabel(planetType: string): string {
  return t(`planets.types.${planetTypeNamed(planetType)?.name ?? 'other'}`);
}

/** `Tama I`, or `Lava planet in Tama` when the game has not named it. */
export function planetLabel({ planetName, planetType, systemName }: NamedPlanet): string {
  if (planetName) return planetName;
  const planet = planetTypeLabel(planetType);
  return systemName ? t('planets.inSystem', { planet, system: systemName }) : planet;
}

/** `Stopped` or `1 of 2 stopped`. Null while every extractor runs. */
export function stoppageLabel({ stopped, total }: { stopped: number; total: number }) {
  if (stopped === 0) return null;
  return stopped === total ? t('planets.stopped') : t('planets.someStopped', { stopped, total });
}

export function resourceNames({ extractors }: Pick<Colony, 'extractors'>): string[] {
  return uniq(extractors.filter(({ typeId }) => typeId).map(({ name }) => typeLabel(name)));
}

/** What a colony is for comes first: refined goods have longer cycles than their ingredients. */
export function mostRefinedFirst(products: readonly Product[]): Product[] {
  return orderBy(products, ['cycleSeconds', 'factories', 'name'], ['desc', 'asc', 'asc']);
}
