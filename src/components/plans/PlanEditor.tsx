import { useMemo, useState } from 'react';
import type { Move } from '@/features/plans/editing';
import type { Plan } from '@/features/plans/plan';
import { scheduleOf } from '@/features/plans/schedule';
import { obstacleMessage } from '@/features/plans/wording';
import type { RosterCharacter } from '@/features/roster/character';
import { levelNameOf, type SkillCatalogue, type SkillLevel } from '@/features/skills/catalogue';
import { stepKey } from '@/features/skills/steps';
import { NEWCOMER, type RosterTrainee } from '@/features/skills/trainee';
import { MINUTE } from '@/features/time';
import { useStepEdits } from '@/hooks/plans';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { toastFailure } from '../shell';
import {
  ActionBar,
  Button,
  EmptyState,
  GroupedList,
  HStack,
  showToast,
  useDisclosure,
} from '../ui';
import { AddSkillButton } from './AddSkillButton';
import { PlanSummary } from './PlanSummary';
import { ReorderSteps } from './ReorderSteps';
import { StepMenu } from './StepMenu';
import { StepRow } from './StepRow';

interface PlanEditorProps {
  plan: Plan;
  catalogue: SkillCatalogue;
  character: RosterCharacter | undefined;
  trainee: RosterTrainee | null;
}

export function PlanEditor(props: PlanEditorProps) {
  const { plan, catalogue } = props;
  const trainee = props.trainee ?? NEWCOMER;
  const now = useNow(MINUTE);
  const edits = useStepEdits(catalogue);
  const [reordering, startReordering] = useDisclosure();
  const [stepMenu, openStepMenu] = useDisclosure();
  const [chosenStep, setChosenStep] = useState<SkillLevel>();
  const schedule = useMemo(
    () => scheduleOf(plan.steps, trainee, catalogue),
    [catalogue, plan.steps, trainee]
  );
  const { toTrain } = schedule;

  function move(wish: Move) {
    const obstacle = obstacleMessage(wish, catalogue);
    if (obstacle) showToast(obstacle, 'accent');
    edits.move(plan.id, wish).catch(toastFailure);
  }

  function choose(step: SkillLevel) {
    setChosenStep(step);
    openStepMenu();
  }

  if (reordering.isOpen) {
    return (
      <ReorderSteps
        steps={toTrain}
        catalogue={catalogue}
        onMove={move}
        onDone={reordering.onClose}
      />
    );
  }
  return (
    <>
      <GroupedList
        header={<PlanSummary {...props} schedule={schedule} now={now} />}
        sections={(['toTrain', 'trained'] as const).map((key) => ({
          key,
          label: t(`plans.${key}`),
          trailing: t('plans.levels', { count: schedule[key].length }),
          rows: schedule[key],
        }))}
        keyOf={stepKey}
        shapeOf={({ isTrained }) => (isTrained ? 'trained' : 'toTrain')}
        renderRow={(step) => (
          <StepRow
            step={step}
            name={levelNameOf(step, catalogue)}
            now={now}
            onPress={() => choose(step)}
          />
        )}
        empty={
          <EmptyState
            icon="playlist-plus"
            title={t('plans.blank.title')}
            message={t('plans.blank.message')}
          />
        }
      />
      <ActionBar>
        <HStack align="stretch">
          {toTrain.length > 1 && (
            <Button
              icon="swap-vertical"
              label={t('plans.reorder.action')}
              onPress={startReordering}
            />
          )}
          <AddSkillButton plan={plan} catalogue={catalogue} trainee={trainee} />
        </HStack>
      </ActionBar>
      {chosenStep && (
        <StepMenu
          {...stepMenu}
          plan={plan}
          step={chosenStep}
          toTrain={toTrain}
          catalogue={catalogue}
          onMove={move}
        />
      )}
    </>
  );
}
