import { mapValues, range, sum, sumBy } from 'es-toolkit';
import type { Skill, SkillCatalogue } from '../skills/catalogue';
import { stepEffort } from '../skills/effort';
import type { Steps } from '../skills/steps';
import { spPerMinute, type Trainee } from '../skills/trainee';
import { MINUTE } from '../time';
import type { Attributes } from '../training/attributes';

const LOWEST = 17;
export const HIGHEST_REMAP = 27;
const POINTS_IN_ALL = 99;
const ATTRIBUTE_COUNT = 5;

const isInRange = (points: number) => points >= LOWEST && points <= HIGHEST_REMAP;

function* legalRemaps(): Generator<Attributes> {
  const choices = range(LOWEST, HIGHEST_REMAP + 1);
  for (const charisma of choices)
    for (const willpower of choices)
      for (const memory of choices)
        for (const perception of choices) {
          const intelligence = POINTS_IN_ALL - charisma - willpower - memory - perception;
          if (isInRange(intelligence))
            yield { charisma, intelligence, memory, perception, willpower };
        }
}

/** The points left to train, summed over skills that share their two attributes. */
function workloadOf(steps: Steps, trainee: Trainee, catalogue: SkillCatalogue) {
  const byPair = new Map<string, { skill: Skill; sp: number }>();
  for (const step of steps) {
    const skill = catalogue.get(step.skillId);
    if (!skill) continue;
    const pair = `${skill.primaryAttribute}/${skill.secondaryAttribute}`;
    const sp = (byPair.get(pair)?.sp ?? 0) + stepEffort(step, trainee, catalogue).sp;
    byPair.set(pair, { skill, sp });
  }
  return [...byPair.values()];
}

/** The game reports attributes with implants and any booster, which lifts all five alike. */
function withoutBonuses(reported: Attributes, implants: Partial<Attributes>) {
  const boosted = mapValues(reported, (points, name) => points - (implants[name] ?? 0));
  const excess = sum(Object.values(boosted)) - POINTS_IN_ALL;
  const booster = Math.max(0, Math.floor(excess / ATTRIBUTE_COUNT));
  const current = mapValues(boosted, (points) => points - booster);
  const addsUp = excess === booster * ATTRIBUTE_COUNT && Object.values(current).every(isInRange);
  return { current, booster, addsUp };
}

/** Attributes here are as the game's remap window shows them: before implants. */
export interface RemapAdvice {
  current: Attributes;
  /** The current ones, where no remap is faster. */
  best: Attributes;
  /** Both times leave the booster out, since a remap outlasts it. */
  timeNow: number;
  timeAfter: number;
  booster: number;
  /** False while the game's attributes and implants disagree, as after a clone jump. */
  addsUp: boolean;
}

/** Null until the character's attributes have synced. */
export function bestRemap(
  steps: Steps,
  trainee: Trainee,
  implants: Partial<Attributes>,
  catalogue: SkillCatalogue
): RemapAdvice | null {
  if (!trainee.attributes) return null;
  const workload = workloadOf(steps, trainee, catalogue);

  function timeWith(remap: Attributes) {
    const worn = mapValues(remap, (points, name) => points + (implants[name] ?? 0));
    const minutes = sumBy(
      workload,
      ({ skill, sp }) => sp / spPerMinute(skill, worn, trainee.isAlpha)
    );
    return Math.round(minutes * MINUTE);
  }

  const standing = withoutBonuses(trainee.attributes, implants);
  const timeNow = timeWith(standing.current);
  let fastest = { best: standing.current, timeAfter: timeNow };
  // There are only 2,885, so every one is tried.
  for (const remap of legalRemaps()) {
    const time = timeWith(remap);
    if (time < fastest.timeAfter) fastest = { best: remap, timeAfter: time };
  }
  return { ...standing, ...fastest, timeNow };
}
