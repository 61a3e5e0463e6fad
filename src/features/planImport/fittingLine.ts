import { t } from '@/i18n';
import { CATEGORY } from '../gameData/ids';
import { nameKey, spellingsOf } from './lines';
import { unread, type Finding, type Item, type Line, type Reading } from './reading';

/** Items by `nameKey`. */
export type ItemIndex = ReadonlyMap<string, Item>;

const HULLS = new Set<number | null>([CATEGORY.ship, CATEGORY.structure]);

// Other things are only carried: ore lists the skill that refines it, which no hauler needs.
const USED = new Set([
  ...HULLS,
  CATEGORY.module,
  CATEGORY.subsystem,
  CATEGORY.structureModule,
  CATEGORY.charge,
  CATEGORY.drone,
  CATEGORY.fighter,
  CATEGORY.implant,
  CATEGORY.deployable,
]);

const HEADER = /^\[([^,]*)(?:,(.*))?\]$/;
const EMPTY_SLOT = /^\[ ?empty [a-z ]*slot ?\]$/i;
const MARKS = /^\[\d+\]|\[\d+\]$|\/ ?offline\b/gi;
const QUANTITY = / [x×] ?\d[\d,.]*$/i;
const MUTATION = /^\[\d+\]/;
const MUTAPLASMID = /mutaplasmid$/i;
const ROLLED_VALUE = /^ ?\w+ -?\d[\d.e+-]* ?$/i;

function headersIn(line: Line) {
  return spellingsOf(line).flatMap((text) => {
    const [, hull, name] = HEADER.exec(text) ?? [];
    return hull === undefined ? [] : { hull, name: name?.trim() };
  });
}

/** The ways to take a line: as one name, which may hold a comma, or as `Module, Charge`. */
function namingsOf(line: Line): string[][] {
  return spellingsOf(line).flatMap((text) => {
    const whole = text.replace(MARKS, '').trim().replace(QUANTITY, '');
    const comma = whole.indexOf(',');
    if (comma < 1) return [[whole]];
    return [[whole], [whole.slice(0, comma), whole.slice(comma + 1)].filter(Boolean)];
  });
}

export const itemNamesIn = (line: Line) => [
  ...headersIn(line).map(({ hull }) => hull),
  ...namingsOf(line).flat(),
];

function found(item: Item): Finding {
  return { kind: 'item', ...item, requires: USED.has(item.categoryId) ? item.requires : [] };
}

function fittingName(hull: string, name = '') {
  if (!name) return hull;
  return nameKey(name).includes(nameKey(hull)) ? name : t('planImport.fitName', { hull, name });
}

/** Reads `[Hull, name]`. Undefined if the line begins no fitting. */
export function readHeader(line: Line, items: ItemIndex): Reading | undefined {
  const headers = headersIn(line);
  for (const { hull, name } of headers) {
    const item = items.get(nameKey(hull));
    if (item && HULLS.has(item.categoryId)) {
      return { name: fittingName(item.name, name), findings: [found(item)] };
    }
  }
  const isHeader = headers.some(({ name }) => name !== undefined);
  return isHeader ? { findings: [unread(line, 'unknownHull')] } : undefined;
}

/** Undefined if the line names no item. A known module still counts beside an unknown charge. */
export function readItemLine(line: Line, items: ItemIndex): Finding[] | undefined {
  const names = namingsOf(line).find((naming) => naming.some((name) => items.has(nameKey(name))));
  return names?.map((name) => {
    const item = items.get(nameKey(name));
    return item ? found(item) : unread({ ...line, text: name.trim() }, 'unknownItem');
  });
}

/** An empty slot, or the mutaplasmid and the rolled values that follow `[1] Module`. */
export function needsNothing(lines: readonly Line[], index: number): boolean {
  const [text = '', above = '', twoAbove = ''] = [0, 1, 2].map((up) => lines[index - up]?.text);
  return (
    EMPTY_SLOT.test(text) ||
    (MUTATION.test(above) && MUTAPLASMID.test(text)) ||
    (MUTATION.test(twoAbove) && text.split(',').every((value) => ROLLED_VALUE.test(value)))
  );
}
