import type { SkillCatalogue } from '@/features/skills/catalogue';
import { usePlans } from '@/hooks/plans';
import { useOwners } from '@/hooks/roster';
import { joinFacts } from '@/features/format';
import { t } from '@/i18n';
import { MenuSheet, type MenuItem } from './MenuSheet';
import { useAddToPlan } from './useAddToPlan';
import { useStartPlan, type Goal } from './useStartPlan';

interface PlanChoiceSheetProps {
  isOpen: boolean;
  onClose(): void;
  goal: Goal;
  catalogue: SkillCatalogue;
}

/** Asks which plan a goal goes into. */
export function PlanChoiceSheet({ goal, catalogue, ...sheet }: PlanChoiceSheetProps) {
  const owners = useOwners();
  const addToPlan = useAddToPlan(catalogue);
  const { onPress: startPlan } = useStartPlan(goal, catalogue);
  const plans = (usePlans().data ?? []).map((plan): MenuItem => ({
    key: plan.id,
    icon: 'playlist-edit',
    label: plan.name,
    detail: joinFacts(
      plan.characterId !== null && owners.get(plan.characterId)?.name,
      t('plans.levels', { count: plan.steps.length })
    ),
    onPress: () => addToPlan(plan, goal.levels),
  }));
  return (
    <MenuSheet
      {...sheet}
      title={t('plans.add.choosePlan')}
      items={[{ icon: 'plus', label: t('plans.create'), onPress: startPlan }, ...plans]}
    />
  );
}
