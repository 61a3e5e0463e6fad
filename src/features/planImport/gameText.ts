import { chunk } from 'es-toolkit';
import { skillNameOf, type SkillCatalogue } from '../skills/catalogue';
import type { Steps } from '../skills/steps';

/** As many as the game's queue holds. */
export const MOST_LINES_A_PART = 150;

/** A plan as the game takes it from the clipboard, in parts to paste one after another. */
export function gameTextOf(steps: Steps, catalogue: SkillCatalogue) {
  return chunk(steps, MOST_LINES_A_PART).map((part) => ({
    steps: part,
    text: part
      .map(({ skillId, level }) => `${skillNameOf(skillId, catalogue)} ${level}`)
      .join('\n'),
  }));
}
