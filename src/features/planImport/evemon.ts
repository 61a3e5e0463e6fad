import { attempt, unescape } from 'es-toolkit';
import { XMLParser, XMLValidator, type XMLMetaData } from 'fast-xml-parser';
import { skillLabel } from '../names';
import type { SkillCatalogue } from '../skills/catalogue';
import { tidied } from './lines';
import { unread, type Finding, type Reading, type Refused } from './reading';
import { skillAtLevel } from './skillLine';

interface Element {
  plan?: Element[];
  entry?: Element[];
  /** Where EVEMon keeps an entry whose skill it did not know. */
  invalidentry?: Element[];
  ':@'?: Partial<Record<'name' | 'skillid' | 'skill' | 'level', string>>;
  [position: symbol]: XMLMetaData | undefined;
}

const POSITION = XMLParser.getMetaDataSymbol().valueOf();
const OPENING = /<\?xml\s|<!doctype\s+plan|<plan[\s/>]/i;
const CLOSING = /<\/plan\s*>/i;
/** Three times what every level of every skill would take, each with a note. */
const MOST_TAGS = 30_000;

const lowerCase = (name: string) => name.toLowerCase();

const parser = new XMLParser({
  preserveOrder: true,
  captureMetaData: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  // A few nested entities can expand to gigabytes.
  processEntities: false,
  transformTagName: lowerCase,
  transformAttributeName: lowerCase,
});

const lineEndsOf = (text: string) => text.replace(/[^\n]+/g, '');

/** Parts the XML from any text around it. Both keep their line numbers. */
export function splitOffXml(text: string): { xml?: string; rest: string } {
  const start = text.search(OPENING);
  if (start < 0) return { rest: text };
  const closing = CLOSING.exec(text.slice(start));
  const end = closing ? start + closing.index + closing[0].length : text.length;
  const [before, xml] = [text.slice(0, start), text.slice(start, end)];
  return { xml: lineEndsOf(before) + xml, rest: before + lineEndsOf(xml) + text.slice(end) };
}

/** Gives the line of each position that it is asked for, in rising order. */
function lineCounter(text: string) {
  let [line, counted] = [1, 0];
  return (position: number) => {
    for (; counted < position; counted++) if (text[counted] === '\n') line++;
    return line;
  };
}

// By id, since skills get renamed.
function readEntry(entry: Element, number: number, catalogue: SkillCatalogue): Finding {
  const { skillid, skill: name, level } = entry[':@'] ?? {};
  const skill = catalogue.get(Number(skillid));
  const line = { number, text: tidied(`${skillLabel(skill?.name ?? name)} ${level ?? ''}`) };
  return skill ? skillAtLevel(line, skill.id, level) : unread(line, 'unknownSkill');
}

export function readEvemon(source: string, catalogue: SkillCatalogue): Reading | Refused {
  if (source.split('<', MOST_TAGS).length === MOST_TAGS) return { refusal: 'tooManyEntries' };
  const xml = source.replace(/[^\S\n]+/g, ' ');
  const [, elements] = attempt((): Element[] => parser.parse(xml));
  if (!elements) return { refusal: 'damaged' };
  const root = elements.find(({ plan }) => plan);
  if (!root?.plan) return { refusal: 'notAPlan' };
  // The parser forgives a file cut short or a tag left open, and entries would go unmissed.
  if (XMLValidator.validate(xml.trimStart()) !== true) return { refusal: 'damaged' };

  const lineAt = lineCounter(xml);
  const findings = root.plan
    .filter(({ entry, invalidentry }) => entry ?? invalidentry)
    .map((entry) => readEntry(entry, lineAt(entry[POSITION]?.startIndex ?? 0), catalogue));
  return { name: tidied(unescape(root[':@']?.name ?? '')) || undefined, findings };
}
