import { uniq } from 'es-toolkit';
import { itemNamesIn, needsNothing, readHeader, readItemLine, type ItemIndex } from './fittingLine';
import { linesOf, nameKey } from './lines';
import { unread, type Finding, type Line, type Reading, type Reason } from './reading';
import { endsInLevel, readSkillLine, type SkillIndex } from './skillLine';

/** The `nameKey` of whatever in the text may be an item. */
export function itemKeysIn(text: string, skills: SkillIndex): string[] {
  const others = linesOf(text).lines.filter((line) => !readSkillLine(line, skills));
  return uniq(others.flatMap(itemNamesIn).map(nameKey));
}

function reasonOutsideFitting(line: Line, items: ItemIndex): Reason {
  if (readItemLine(line, items)) return 'outsideFitting';
  return endsInLevel(line) ? 'unknownSkill' : 'notASkill';
}

function titleIn([first]: readonly Finding[]): string | undefined {
  if (first?.kind !== 'unread' || endsInLevel(first) || /:\/\/|^\[/.test(first.text)) return;
  return first.text.replace(/^[#*=`\- ]+|[#*=`:\- ]+$/g, '') || undefined;
}

/** Plan text and EFT fittings, alone or several together as a doctrine's page has them. */
export function readPastedText(text: string, skills: SkillIndex, items: ItemIndex): Reading {
  const { lines, firstLeftOut } = linesOf(text);
  let firstFitting: Reading | undefined;

  const findings = lines.flatMap((line, index) => {
    const skill = readSkillLine(line, skills);
    if (skill) return skill;
    if (needsNothing(lines, index)) return [];
    const header = readHeader(line, items);
    firstFitting ??= header;
    if (!firstFitting) return unread(line, reasonOutsideFitting(line, items));
    return header?.findings ?? readItemLine(line, items) ?? unread(line, 'unknownItem');
  });

  if (firstLeftOut) findings.push(unread(firstLeftOut, 'pastLastLine'));
  return { name: firstFitting?.name ?? titleIn(findings), findings };
}
