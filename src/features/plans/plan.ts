import { z } from 'zod';
import { t } from '@/i18n';
import type { Steps } from '../skills/steps';

export interface Plan {
  id: string;
  name: string;
  /** Whom it is timed for. Null when nobody was chosen, or that character has been removed. */
  characterId: number | null;
  createdAt: number;
  steps: Steps;
}

export const LONGEST_PLAN_NAME = 60;

// An emoji is one character to a player, and two to `length`.
const charactersOf = (text: string) => Array.from(text);

export const planNameSchema = z
  .string()
  .trim()
  .min(1, t('plans.name.empty'))
  .refine(
    (name) => charactersOf(name).length <= LONGEST_PLAN_NAME,
    t('plans.name.tooLong', { most: LONGEST_PLAN_NAME })
  );

export function planNameProblem(name: string): string | undefined {
  return planNameSchema.safeParse(name).error?.issues[0]?.message;
}

/** Shortens a name that the player did not type, such as a hull's, until it fits. */
export function fittedPlanName(name: string): string {
  return charactersOf(name.trim()).slice(0, LONGEST_PLAN_NAME).join('');
}
