import type { Plan } from '@/features/plans/plan';
import type { SkillLevel } from '@/features/skills/catalogue';
import type { CloneState } from '@/features/skills/trainee';

/** These are the player's own: none can be fetched again. */
export interface PlanTables {
  plans: Omit<Plan, 'steps'>;
  planEntries: { planId: string; position: number } & SkillLevel;
  /** The game does not say who is an Alpha, so the player may. */
  chosenClones: { characterId: number; clone: CloneState };
  /** The characters whose skill points the player extracts. */
  skillFarms: { characterId: number };
}
