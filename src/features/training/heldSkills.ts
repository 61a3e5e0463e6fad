import { sum } from 'es-toolkit';
import { isFinished, type QueueEntry } from './queue';
import { skillPointsAt } from './skillPoints';

export interface HeldSkill {
  skillId: number;
  trainedLevel: number;
  /** Below the trained level on an Alpha, and above it with a rented skill. */
  activeLevel: number;
  sp: number;
}

export type HeldSkills = ReadonlyMap<number, HeldSkill>;

/** A queue entry with what is known of its skill. */
export interface QueuedSkill extends QueueEntry {
  skillName: string | null;
  rank: number | null;
  /** The skill's points as the game last reported them. */
  reportedSp: number | null;
}

function pointsOnFinishing({ levelEndSp, rank, level, reportedSp }: QueuedSkill) {
  return Math.max(levelEndSp ?? skillPointsAt(rank ?? 0, level), reportedSp ?? 0);
}

/** The game reports a finished level only after the next log-in. This counts it already. */
export function withFinishedLevels(
  reported: readonly HeldSkill[],
  queue: readonly QueuedSkill[],
  now: number
): HeldSkills {
  const skills = new Map(reported.map((skill) => [skill.skillId, skill]));
  for (const entry of queue.filter((queued) => isFinished(queued, now))) {
    const { trainedLevel = 0, activeLevel = 0 } = skills.get(entry.skillId) ?? {};
    const isCapped = activeLevel < trainedLevel;
    skills.set(entry.skillId, {
      skillId: entry.skillId,
      trainedLevel: Math.max(trainedLevel, entry.level),
      activeLevel: isCapped ? activeLevel : Math.max(activeLevel, entry.level),
      sp: pointsOnFinishing(entry),
    });
  }
  return skills;
}

/** The points that finished levels add to the total that the game reports. */
export function unreportedSp(queue: readonly QueuedSkill[], now: number): number {
  const gains = new Map<number, number>();
  for (const entry of queue.filter((queued) => isFinished(queued, now))) {
    gains.set(entry.skillId, pointsOnFinishing(entry) - (entry.reportedSp ?? 0));
  }
  return sum([...gains.values()]);
}
