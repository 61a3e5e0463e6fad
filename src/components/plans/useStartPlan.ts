import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { fittedPlanName } from '@/features/plans/plan';
import type { SkillCatalogue, SkillLevel } from '@/features/skills/catalogue';
import { stepsFor } from '@/features/skills/steps';
import { useCreatePlan } from '@/hooks/plans';
import { useActiveCharacter } from '@/hooks/roster';
import { toastFailure } from '../shell';

/** Something to train towards, such as a hull. */
export interface Goal {
  name: string;
  levels: readonly SkillLevel[];
}

/** Makes the active character a plan for the goal, and opens it. */
export function useStartPlan({ name, levels }: Goal, catalogue: SkillCatalogue) {
  const [active] = useActiveCharacter();
  const createPlan = useCreatePlan();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      createPlan({
        name: fittedPlanName(name),
        characterId: active?.id ?? null,
        steps: stepsFor(levels, catalogue),
      }),
    onSuccess: (planId) => router.push(`/plans/${planId}`),
    onError: toastFailure,
  });
  return { onPress: () => mutate(), isBusy: isPending };
}
