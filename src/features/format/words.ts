import { t } from '@/i18n';
import { formatCount } from './numbers';

/** `Ilsa Varn` is `IV`; a single word gives its first two letters. */
export function initialsOf(name: string): string {
  const [first = [], ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word));
  return [first[0], others.at(-1)?.[0] ?? first[1]].join('').toUpperCase();
}

/** `A`, `A and B`, `A, B and 3 more` */
export function formatList(names: readonly string[], shown = 2): string {
  if (names.length > shown) {
    const first = names.slice(0, shown).join(', ');
    return t('common.list.more', { first, rest: formatCount(names.length - shown) });
  }
  const last = names.at(-1) ?? '';
  if (names.length < 2) return last;
  return t('common.list.pair', { first: names.slice(0, -1).join(', '), last });
}

/** `Petra Lund · Jita to Amarr`. Absent parts are left out. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
