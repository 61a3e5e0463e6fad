import { range } from 'es-toolkit';
import { formatLevel } from '../format';
import type { SkillCatalogue } from '../skills/catalogue';
import { MAX_LEVEL } from '../training/skillPoints';
import { nameKey, spellingsOf } from './lines';
import { unread, type Finding, type Line } from './reading';

/** Skill ids by `nameKey`. */
export type SkillIndex = ReadonlyMap<string, number>;

export const skillIndexOf = (catalogue: SkillCatalogue): SkillIndex =>
  new Map(Array.from(catalogue.values(), ({ id, name }) => [nameKey(name), id]));

const LEVELS = range(MAX_LEVEL + 1);

const levelOf = (numeral: string) =>
  LEVELS.find((level) => level === Number(numeral) || formatLevel(level) === numeral.toUpperCase());

// Spaces, and what tables, spreadsheets and bulleted lists put around words.
const BETWEEN_WORDS = /[ ,;:|"*•]+/;
const MOST_WORDS = 20;
const FILLER = /^([-–—]?|level|lvl)$/i;
const LIST_NUMBER = /^\d+[.)]?$/;
const NUMERAL = /^(-?\d[\d.]*|[ivx]+)$/i;

function partsOf(text: string) {
  // EVEMon puts times and dates in brackets after the level.
  const [beforeNotes = ''] = text.split('(', 1);
  const words = beforeNotes.split(BETWEEN_WORDS, MOST_WORDS).filter((word) => !FILLER.test(word));
  if (LIST_NUMBER.test(words[0] ?? '')) words.shift();
  const numeral = NUMERAL.test(words.at(-1) ?? '') ? words.pop() : undefined;
  return { key: nameKey(words.join('')), numeral };
}

export function skillAtLevel(line: Line, skillId: number, numeral: string | undefined): Finding {
  if (!numeral) return unread(line, 'noLevel');
  const level = levelOf(numeral);
  if (level === undefined) return unread(line, 'badLevel');
  return level === 0 ? unread(line, 'levelZero') : { kind: 'skill', skillId, level };
}

/** Reads `Gunnery 5` or `12. Gunnery V (2 days)`. Undefined if the line names no skill. */
export function readSkillLine(line: Line, skills: SkillIndex): Finding | undefined {
  for (const { key, numeral } of spellingsOf(line).map(partsOf)) {
    const skillId = skills.get(key);
    if (skillId !== undefined) return skillAtLevel(line, skillId, numeral);
  }
  return undefined;
}

export const endsInLevel = (line: Line) =>
  spellingsOf(line)
    .map(partsOf)
    .some(({ numeral }) => numeral && levelOf(numeral));
