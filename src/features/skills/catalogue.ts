import { formatList, formatSkillLevel } from '../format';
import { skillLabel } from '../names';
import type { Attribute } from '../training/attributes';

export interface SkillLevel {
  skillId: number;
  level: number;
}

export interface Skill {
  id: number;
  name: string;
  groupName: string;
  rank: number;
  primaryAttribute: Attribute;
  secondaryAttribute: Attribute;
  /** Direct prerequisites only. */
  requires: readonly SkillLevel[];
}

/** Every skill that can be trained, by id, in order of name. */
export type SkillCatalogue = ReadonlyMap<number, Skill>;

export function catalogueOf(skills: readonly Skill[]): SkillCatalogue {
  return new Map(skills.map((skill) => [skill.id, skill]));
}

export function skillNameOf(skillId: number, catalogue: SkillCatalogue): string {
  return skillLabel(catalogue.get(skillId)?.name);
}

/** `Gunnery IV` */
export function levelNameOf({ skillId, level }: SkillLevel, catalogue: SkillCatalogue): string {
  return formatSkillLevel(skillNameOf(skillId, catalogue), level);
}

/** `Gunnery IV, Drones V and 3 more` */
export function levelNamesOf(
  levels: readonly SkillLevel[],
  catalogue: SkillCatalogue,
  shown?: number
): string {
  const names = levels.map((each) => levelNameOf(each, catalogue));
  return formatList(names, shown);
}
