import { groupBy, sortBy } from 'es-toolkit';
import { matchesSearch } from '../search';
import { MAX_LEVEL } from '../training/skillPoints';
import type { Skill, SkillCatalogue } from './catalogue';
import { effortFor, type Effort } from './effort';
import { stepsFor } from './steps';
import { trainedLevelOf, type Trainee } from './trainee';

export interface SkillGroup {
  name: string;
  skills: Skill[];
}

/** The skills whose name or group holds the words typed, by group. */
export function skillGroups(catalogue: SkillCatalogue, search = ''): SkillGroup[] {
  const matches = [...catalogue.values()].filter(({ name, groupName }) =>
    matchesSearch(`${name} ${groupName}`, search)
  );
  const groups = Object.entries(groupBy(matches, ({ groupName }) => groupName)).map(
    // "Gunnery" names a skill and its group, and the skill must not be lost among the rest.
    ([name, skills]) => ({
      name,
      skills: sortBy(skills, [(skill) => !matchesSearch(skill.name, search)]),
    })
  );
  return sortBy(groups, ['name']);
}

/** What a skill's next level takes, missing prerequisites included. Null at level V. */
export function nextLevelOf(
  skillId: number,
  trainee: Trainee,
  catalogue: SkillCatalogue
): (Effort & { level: number }) | null {
  const level = trainedLevelOf(trainee, skillId) + 1;
  if (level > MAX_LEVEL) return null;
  return { level, ...effortFor(stepsFor([{ skillId, level }], catalogue), trainee, catalogue) };
}
