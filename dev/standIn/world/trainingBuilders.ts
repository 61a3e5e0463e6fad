import { sumBy } from 'es-toolkit';
import { skillPointsAt } from '@/features/training/skillPoints';
import { esiTime } from './esiTime';
import type { QueueEntry, Skills } from './types';

// The builders below count points as for these, which are all of rank 1.
export const GUNNERY = 3300;
export const MINING = 3386;
export const DRONES = 3436;

export function skillsOf(
  ...held: [skillId: number, level: number, activeLevel?: number][]
): Skills {
  const skills = held.map(([skillId, level, activeLevel = level]) => ({
    skill_id: skillId,
    trained_skill_level: level,
    active_skill_level: activeLevel,
    skillpoints_in_skill: skillPointsAt(1, level),
  }));
  return { skills, total_sp: sumBy(skills, (skill) => skill.skillpoints_in_skill) };
}

/** Entries without dates make a paused queue. */
export function queueOf(
  ...entries: [skillId: number, level: number, startsAt?: number, endsAt?: number][]
): QueueEntry[] {
  return entries.map(([skillId, level, startsAt, endsAt], position) => ({
    queue_position: position,
    skill_id: skillId,
    finished_level: level,
    level_start_sp: skillPointsAt(1, level - 1),
    training_start_sp: skillPointsAt(1, level - 1),
    level_end_sp: skillPointsAt(1, level),
    ...(startsAt !== undefined && { start_date: esiTime(startsAt) }),
    ...(endsAt !== undefined && { finish_date: esiTime(endsAt) }),
  }));
}
