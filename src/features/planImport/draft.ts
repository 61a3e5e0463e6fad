import { sortBy, uniqBy } from 'es-toolkit';
import { t } from '@/i18n';
import { fittedPlanName } from '../plans/plan';
import type { SkillCatalogue, SkillLevel } from '../skills/catalogue';
import { finalLevels, stepsFor, type Steps } from '../skills/steps';
import { readEvemon, splitOffXml } from './evemon';
import { nameKey, withPlainLineEnds } from './lines';
import { itemKeysIn, readPastedText } from './pastedText';
import {
  MOST_BYTES,
  unreadKey,
  type Finding,
  type Item,
  type Refused,
  type UnreadLine,
} from './reading';
import { skillIndexOf } from './skillLine';

/** A plan that is not saved yet, with an account of how it came from the text. */
export interface Draft {
  name: string | undefined;
  steps: Steps;
  /** Each skill that the text names, at its highest level. */
  skills: SkillLevel[];
  items: Item[];
  /** Skills that the text left out, or stopped too low. */
  prerequisites: SkillLevel[];
  unread: UnreadLine[];
}

function highestLevels(levels: readonly SkillLevel[]) {
  const highest = new Map<number, number>();
  for (const { skillId, level } of levels) {
    highest.set(skillId, Math.max(level, highest.get(skillId) ?? 0));
  }
  return highest;
}

function accountOf(findings: readonly Finding[], catalogue: SkillCatalogue): Omit<Draft, 'name'> {
  const wanted = findings
    .filter((each) => each.kind !== 'unread')
    .flatMap((each) => (each.kind === 'item' ? each.requires : each));
  const steps = stepsFor(wanted, catalogue);
  const asked = highestLevels(wanted);
  const named = highestLevels(findings.filter((each) => each.kind === 'skill'));
  const items = findings.filter((each) => each.kind === 'item');
  const unread = findings.filter((each) => each.kind === 'unread');
  return {
    steps,
    skills: Array.from(named, ([skillId, level]) => ({ skillId, level })),
    items: uniqBy(items, ({ id }) => id),
    prerequisites: finalLevels(steps).filter((step) => step.level > (asked.get(step.skillId) ?? 0)),
    unread: sortBy(uniqBy(unread, unreadKey), ['number']),
  };
}

const isTooLarge = (text: string) =>
  text.length > MOST_BYTES || new TextEncoder().encode(text).length > MOST_BYTES;

/** Reads plan text, EFT fittings or an EVEMon plan. `findItems` looks up types by `nameKey`. */
export async function draftOf(
  text: string,
  catalogue: SkillCatalogue,
  findItems: (keys: string[]) => Promise<Item[]>
): Promise<Draft | Refused> {
  if (text.includes('\0')) return { refusal: 'notText' };
  if (isTooLarge(text)) return { refusal: 'tooLarge' };

  const { xml, rest } = splitOffXml(withPlainLineEnds(text));
  const evemon = xml ? readEvemon(xml, catalogue) : { findings: [] };
  if ('refusal' in evemon) return evemon;

  const skills = skillIndexOf(catalogue);
  const keys = itemKeysIn(rest, skills);
  const items = keys.length > 0 ? await findItems(keys) : [];
  const itemIndex = new Map(items.map((item) => [nameKey(item.name), item]));
  const pasted = readPastedText(rest, skills, itemIndex);
  return {
    name: evemon.name ?? pasted.name,
    ...accountOf([...evemon.findings, ...pasted.findings], catalogue),
  };
}

/** The name in the text, or else the file's. */
export function suggestedName({ name }: Draft, fileName = ''): string {
  return fittedPlanName(name ?? fileName.replace(/\.\w+$/, '')) || t('planImport.untitled');
}
