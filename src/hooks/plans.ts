import { useMemo } from 'react';
import { assignPlan, deletePlan, editSteps, insertPlan, readPlans, renamePlan } from '@/db/plans';
import { addLevels, moveStep, removeStep, type Move } from '@/features/plans/editing';
import type { Plan } from '@/features/plans/plan';
import type { RosterCharacter } from '@/features/roster/character';
import type { SkillCatalogue, SkillLevel } from '@/features/skills/catalogue';
import { stepsFor, type Steps } from '@/features/skills/steps';
import { useCore } from './core';
import { derivedRead } from './derivedRead';
import { useActiveCharacter, useRoster } from './roster';
import { useSkillCatalogue } from './skills';
import { useRead, type Read } from './useRead';
import { useAction, useWrite } from './useWrite';

/** Every plan or only one, with any prerequisite that the game has added since it was saved. */
export function usePlans(planId?: string): Read<Plan[]> {
  const stored = useRead(readPlans, planId);
  const catalogueRead = useSkillCatalogue();
  const catalogue = catalogueRead.data;
  const plans = useMemo(
    () =>
      catalogue &&
      stored.data?.map((plan) => ({ ...plan, steps: stepsFor(plan.steps, catalogue) })),
    [catalogue, stored.data]
  );
  return derivedRead(plans, stored, catalogueRead);
}

/** Null if there is none. It has its own read, since the list lags behind a plan just made. */
export function usePlan(planId: string): Read<Plan | null> {
  const read = usePlans(planId);
  const isAbsent = read.data?.length === 0 && !read.isOutdated;
  return derivedRead(isAbsent ? null : read.data?.[0], read);
}

/** Whom a plan is timed for: the viewer, or else its own character, or else the active one. */
export function usePlanCharacter(viewer?: RosterCharacter) {
  const roster = useRoster();
  const [active] = useActiveCharacter();
  return ({ characterId }: Pick<Plan, 'characterId'>) =>
    viewer ?? roster.find(({ id }) => id === characterId) ?? active;
}

/** Resolves with the new plan's id. */
export function useCreatePlan() {
  const { services } = useCore();
  const insert = useWrite(insertPlan);
  return async (plan: Omit<Plan, 'id' | 'createdAt'>) => {
    const id = services.randomUuid();
    await insert({ ...plan, id, createdAt: services.clock.now() });
    return id;
  };
}

export const useRenamePlan = () => useWrite(renamePlan);
export const useAssignPlan = () => useWrite(assignPlan);

/** `leave` runs before screens read again, so the plan's own never says that it is not found. */
export const useDeletePlan = () =>
  useAction(({ db }, planId: string, leave: () => void) => deletePlan(db, planId).then(leave));

export function useStepEdits(catalogue: SkillCatalogue) {
  const write = useWrite(editSteps);
  const edit = (planId: string, change: (steps: Steps) => Steps) =>
    write(planId, (stored) => change(stepsFor(stored, catalogue)));
  return {
    add: (planId: string, wanted: readonly SkillLevel[]) =>
      edit(planId, (steps) => addLevels(steps, wanted, catalogue)),
    move: (planId: string, move: Move) => edit(planId, (steps) => moveStep(steps, move, catalogue)),
    remove: (planId: string, step: SkillLevel) =>
      edit(planId, (steps) => removeStep(steps, step, catalogue)),
  };
}
