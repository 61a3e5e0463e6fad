import { router } from 'expo-router';
import type { Move } from '@/features/plans/editing';
import type { Plan } from '@/features/plans/plan';
import { obstacleMessage, removalMessage } from '@/features/plans/wording';
import { levelNameOf, type SkillCatalogue, type SkillLevel } from '@/features/skills/catalogue';
import { isSameStep, type Steps } from '@/features/skills/steps';
import { useStepEdits } from '@/hooks/plans';
import { t } from '@/i18n';
import { ConfirmDialog, useDisclosure } from '../ui';
import { MenuSheet, type MenuItem } from './MenuSheet';

interface StepMenuProps {
  isOpen: boolean;
  onClose(): void;
  plan: Plan;
  step: SkillLevel;
  /** The steps among which it can move. */
  toTrain: Steps;
  catalogue: SkillCatalogue;
  onMove(move: Move): void;
}

function moveItems({ step, toTrain, catalogue, onMove }: StepMenuProps): MenuItem[] {
  const index = toTrain.findIndex((each) => isSameStep(each, step));
  if (index < 0) return [];
  const moves = [
    { way: 'first', icon: 'arrow-collapse-up', to: 0 },
    { way: 'up', icon: 'arrow-up', to: index - 1 },
    { way: 'down', icon: 'arrow-down', to: index + 1 },
    { way: 'last', icon: 'arrow-collapse-down', to: toTrain.length - 1 },
  ] as const;
  return moves.flatMap(({ way, icon, to }) => {
    const past = toTrain[to];
    if (!past || to === index) return [];
    const isNeighbour = Math.abs(to - index) === 1;
    return {
      icon,
      label: t(`plans.move.${way}`),
      obstacle: isNeighbour ? obstacleMessage({ step, past }, catalogue) : undefined,
      onPress: () => onMove({ step, past }),
    };
  });
}

export function StepMenu(props: StepMenuProps) {
  const { isOpen, onClose, plan, step, catalogue } = props;
  const { remove } = useStepEdits(catalogue);
  const [removeDialog, askToRemove] = useDisclosure();
  const name = levelNameOf(step, catalogue);
  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title={name}
        items={[
          ...moveItems(props),
          {
            icon: 'school-outline',
            label: t('plans.step.viewSkill'),
            onPress: () => router.push(`/skills/${step.skillId}`),
          },
          {
            icon: 'trash-can-outline',
            label: t('plans.step.remove'),
            onPress: askToRemove,
            isDestructive: true,
          },
        ]}
      />
      <ConfirmDialog
        {...removeDialog}
        isDestructive
        title={t('plans.remove.title', { name })}
        message={removalMessage(plan.steps, step, catalogue)}
        confirmLabel={t('common.remove')}
        onConfirm={() => remove(plan.id, step)}
      />
    </>
  );
}
