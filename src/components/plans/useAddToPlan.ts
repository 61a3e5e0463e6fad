import { partition } from 'es-toolkit';
import { holdsStep } from '@/features/plans/editing';
import type { Plan } from '@/features/plans/plan';
import { levelNamesOf, type SkillCatalogue, type SkillLevel } from '@/features/skills/catalogue';
import { useStepEdits } from '@/hooks/plans';
import { t } from '@/i18n';
import { toastFailure } from '../shell';
import { showToast } from '../ui';

/** Adds levels to a plan, and says what came of it. */
export function useAddToPlan(catalogue: SkillCatalogue) {
  const { add } = useStepEdits(catalogue);
  return ({ id, name, steps }: Plan, wanted: readonly SkillLevel[]) => {
    const [planned, added] = partition(wanted, (level) => holdsStep(steps, level));
    const wordsFor = (levels: SkillLevel[]) => ({
      levels: levelNamesOf(levels, catalogue),
      count: levels.length,
      plan: name,
    });
    if (added.length === 0) showToast(t('plans.add.duplicate', wordsFor(planned)), 'attention');
    else add(id, added).then(() => showToast(t('plans.add.done', wordsFor(added))), toastFailure);
  };
}
