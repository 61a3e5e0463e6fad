import { upperFirst } from 'es-toolkit';
import { t } from '@/i18n';
import { wallet } from '@/i18n/en/wallet';
import { PERSONAL_DIVISION } from '../owners';

const MASTER_DIVISION = 1;

const isIn = <Words extends object>(words: Words, key: string): key is keyof Words & string =>
  Object.keys(words).includes(key);

/** A kind of journal entry in a player's words. One that the game adds later is spelt out. */
export function kindLabel(kind: string): string {
  if (isIn(wallet.kinds, kind)) return t(`wallet.kinds.${kind}`);
  const words = (kind.toLowerCase().match(/[^\s_]+/g) ?? []).map((word) =>
    isIn(wallet.kindWords, word) ? t(`wallet.kindWords.${word}`) : word
  );
  return upperFirst(words.join(' ')) || t('wallet.otherKind');
}

/** Null for a character's wallet, which needs no name. */
export function divisionLabel(division: number, name: string | null): string | null {
  if (division === PERSONAL_DIVISION) return null;
  return (
    name ?? t(division === MASTER_DIVISION ? 'wallet.master' : 'wallet.division', { division })
  );
}
