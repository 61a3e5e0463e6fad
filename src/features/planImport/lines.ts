import { searchable } from '../search';
import type { Line } from './reading';

/** Four times as many as every level of every skill would take. */
export const MOST_LINES = 10_000;

const LONGEST_LINE = 500;
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const LOCALISED = /<localized hint="([^"<]*)">([^<*]*)\*?<\/localized>/gi;

export const withPlainLineEnds = (text: string) => text.replace(/\r\n?|[\u2028\u2029]/g, '\n');

export const tidied = (text: string) => text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();

/** The lines that hold anything, tidied, and the first that is past the limit. */
export function linesOf(source: string): { lines: Line[]; firstLeftOut?: Line } {
  const whole = `${withPlainLineEnds(source)}\n`;
  const lines: Line[] = [];
  for (let start = 0, number = 1; start < whole.length; number++) {
    const end = whole.indexOf('\n', start);
    const text = end > start ? tidied(whole.slice(start, end)) : '';
    start = end + 1;
    if (!text) continue;
    if (lines.length === MOST_LINES) return { lines, firstLeftOut: { number, text } };
    lines.push({ number, text });
  }
  return { lines };
}

/** What a line may say in English. A localised client gives two names, and either may be it. */
export function spellingsOf({ text }: Line): string[] {
  if (text.length > LONGEST_LINE) return [];
  // East Asian keyboards type digits and commas at full width.
  const plain = text.normalize('NFKC');
  const hinted = plain.replace(LOCALISED, '$1');
  return hinted === plain ? [plain] : [hinted, plain.replace(LOCALISED, '$2')];
}

/** The same for a name in any letter case and spacing. */
export const nameKey = (name: string) => searchable(name).replace(/\s/g, '');
