import { SKILL } from '../gameData/ids';
import { DAY, HOUR } from '../time';
import type { HeldSkills } from '../training/heldSkills';

/** A day after the last jump, less an hour for each level of Infomorph Synchronizing in use. */
export function nextCloneJumpAt(lastJumpAt: number, skills: HeldSkills): number {
  return lastJumpAt + DAY - (skills.get(SKILL.infomorphSynchronizing)?.activeLevel ?? 0) * HOUR;
}
