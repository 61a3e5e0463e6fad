import { format } from 'date-fns';
import { groupBy } from 'es-toolkit';
import { t } from '@/i18n';
import { formatCompact, joinFacts } from '../format';
import { partyLabel } from '../names';
import type { Combatant } from './killmail';

type Named = 'character' | 'corporation' | 'alliance' | 'faction' | 'ship' | 'weapon';

export type NamedCombatant = Combatant & Record<`${Named}Name`, string | null>;

/** Without a pilot, a combatant goes by its ship, or else by whom it belongs to. */
export function describeCombatant(combatant: NamedCombatant) {
  const { characterName, corporationName, allianceName, factionName, shipName } = combatant;
  const name = partyLabel(
    combatant.characterId === null
      ? (shipName ?? corporationName ?? factionName ?? allianceName)
      : characterName
  );
  const others = (...facts: (string | null)[]) =>
    joinFacts(...new Set(facts.filter((fact) => fact !== name)));
  return {
    name,
    allegiance: others(corporationName, allianceName ?? factionName),
    arms: others(shipName, combatant.weaponName),
  };
}

export function valueLabel(value: number | null, isEstimate: boolean): string {
  if (value === null) return t('common.noValue');
  return isEstimate
    ? t('killmails.roughly', { value: formatCompact(value) })
    : formatCompact(value);
}

export function byMonth<Row extends { time: number }>(rows: readonly Row[]) {
  const months = groupBy(rows, ({ time }) => format(time, 'MMMM yyyy'));
  return Object.entries(months).map(([label, inMonth]) => ({ key: label, label, rows: inMonth }));
}
