import { useMemo } from 'react';
import { assignPlan, deletePlan, editSteps, insertPlan, readPlans, renamePlan } from '@/db/plans';
import { addLevels, moveStep, removeStep, type Move } from '@/features/plans/editing';
import type { Plan } from '@/features/plans/plan';
import type { SkillCatalogue, SkillLevel } from '@/features/skills/catalogue';
import { stepsFor, type Steps } from '@/features/skills/steps';
import { useCore } from './core';
import { derivedRead } from './derivedRead';
import { useSkillCatalogue } from './skills';
import { useRead, type Read } from './useRead';
import { useWrite } from './useWrite';

/** Every plan, with any prerequisite that the game has added since it was saved. */
export function usePlans(): Read<Plan[]> {
  const stored = useRead(readPlans);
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
export const useDeletePlan = () => useWrite(deletePlan);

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
