import type { SkillCatalogue } from '@/features/skills/catalogue';
import { usePlans } from '@/hooks/plans';
import { t } from '@/i18n';
import { ActionBar, Button, HStack, useDisclosure } from '../ui';
import { PlanChoiceSheet } from './PlanChoiceSheet';
import { useStartPlan, type Goal } from './useStartPlan';

/** Starts a new plan for the goal. Once there are plans, it offers those too. */
export function AddToPlanBar({ goal, catalogue }: { goal: Goal; catalogue: SkillCatalogue }) {
  const hasPlans = !!usePlans().data?.length;
  const start = useStartPlan(goal, catalogue);
  const [sheet, askWhichPlan] = useDisclosure();
  return (
    <ActionBar>
      <HStack align="stretch">
        {hasPlans && (
          <Button
            label={t('plans.add.existing')}
            spokenLabel={t('plans.add.toExisting')}
            onPress={askWhichPlan}
          />
        )}
        <Button
          {...start}
          fills
          variant="primary"
          icon="playlist-plus"
          label={t('plans.add.toPlan')}
        />
      </HStack>
      <PlanChoiceSheet {...sheet} goal={goal} catalogue={catalogue} />
    </ActionBar>
  );
}
