import { groupBy, keyBy, sortBy, sumBy } from 'es-toolkit';
import { t } from '@/i18n';
import { skillLabel } from '../names';
import { matchesSearch } from '../search';
import { withFinishedLevels, type HeldSkill, type QueuedSkill } from '../training/heldSkills';
import { MAX_LEVEL } from '../training/skillPoints';

export interface SkillSheet {
  reported: readonly HeldSkill[];
  names: readonly { skillId: number; name: string; groupName: string | null }[];
}

export interface KnownSkill extends HeldSkill {
  name: string;
  groupName: string;
  /** The highest level in the queue. */
  queuedLevel: number | undefined;
}

/** An Alpha cannot use every level that it has trained. */
export const isCapped = ({ activeLevel, trainedLevel }: HeldSkill) => activeLevel < trainedLevel;

export function knownSkills(
  { reported, names }: SkillSheet,
  queue: readonly QueuedSkill[],
  now: number
): KnownSkill[] {
  const named = keyBy(names, ({ skillId }) => skillId);
  const lastQueued = keyBy(queue, ({ skillId }) => skillId);
  return [...withFinishedLevels(reported, queue, now).values()].map((skill) => ({
    ...skill,
    name: skillLabel(named[skill.skillId]?.name),
    groupName: named[skill.skillId]?.groupName ?? t('character.skills.otherGroup'),
    queuedLevel: lastQueued[skill.skillId]?.level,
  }));
}

export function skillTally(skills: readonly KnownSkill[]) {
  return {
    sp: sumBy(skills, ({ sp }) => sp),
    mastered: skills.filter(({ trainedLevel }) => trainedLevel === MAX_LEVEL).length,
    capped: skills.filter(isCapped).length,
  };
}

export type SkillGroup = ReturnType<typeof groupSkills>[number];

/** The skills whose name or group matches the search, by group and then by name. */
export function groupSkills(skills: readonly KnownSkill[], search: string) {
  const matches = skills.filter(({ name, groupName }) =>
    matchesSearch(`${name} ${groupName}`, search)
  );
  const byGroup = groupBy(sortBy(matches, ['groupName', 'name']), ({ groupName }) => groupName);
  return Object.entries(byGroup).map(([name, members]) => ({
    name,
    skills: members,
    ...skillTally(members),
  }));
}
