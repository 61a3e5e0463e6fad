import { t } from '@/i18n';
import { formatCount, joinFacts } from '../format';
import { typeLabel } from '../names';
import { compartmentLabel, isAboard } from './compartments';

export const itemCountLabel = (count: number) =>
  t('assets.itemCount', { count, formatted: formatCount(count) });

export const matchCountLabel = (count: number) =>
  t('assets.matchCount', { count, formatted: formatCount(count) });

interface Stowage {
  flag: string;
  holderFlag: string | null;
  holderTypeName: string | null;
  holderOwnName: string | null;
}

/** Where to look within a place: `Division 3 · In Old Faithful (Rifter) · High slot`. */
export function stowageLabel({ flag, holderFlag, holderTypeName, holderOwnName }: Stowage): string {
  if (holderFlag === null) return compartmentLabel(flag) ?? '';
  const type = typeLabel(holderTypeName);
  const holder = holderOwnName ? t('assets.namedHolder', { name: holderOwnName, type }) : type;
  return joinFacts(
    !isAboard(holderFlag) && compartmentLabel(holderFlag),
    t('assets.inside', { holder }),
    compartmentLabel(flag)
  );
}
