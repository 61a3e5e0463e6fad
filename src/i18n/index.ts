import { I18n } from 'i18n-js';
import { en } from './en';

type Phrase = string | { one: string; other: string };

type PathsIn<Catalogue> = {
  [Key in keyof Catalogue & string]: Catalogue[Key] extends Phrase
    ? Key
    : `${Key}.${PathsIn<Catalogue[Key]>}`;
}[keyof Catalogue & string];

export type PhraseKey = PathsIn<typeof en>;

const i18n = new I18n({ en });

/** The words for a key. `%{name}` is filled from `values`, and `count` picks `one` or `other`. */
export function t(key: PhraseKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
