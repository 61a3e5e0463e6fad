import { addLevels } from '@/features/plans/editing';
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
    const count = addLevels(steps, wanted, catalogue).length - steps.length;
    if (count === 0) {
      const levels = levelNamesOf(wanted, catalogue);
      showToast(
        t('plans.add.duplicate', { levels, plan: name, count: wanted.length }),
        'attention'
      );
      return;
    }
    add(id, wanted).then(() => showToast(t('plans.add.done', { plan: name, count })), toastFailure);
  };
}
