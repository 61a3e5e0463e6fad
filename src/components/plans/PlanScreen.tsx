import { useMemo } from 'react';
import type { RosterCharacter } from '@/features/roster/character';
import { usePlan, usePlanCharacter } from '@/hooks/plans';
import { useSkillCatalogue, useTrainee } from '@/hooks/skills';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { NotFoundScreen, Screen } from '../shell';
import { PendingScreen } from '../shell/PendingRead';
import { TRAINEE_SECTION_IDS } from '../skills/sections';
import { PlanMenu } from './PlanMenu';
import { PlanViews } from './PlanViews';

interface PlanScreenProps {
  planId: string;
  viewer: RosterCharacter | undefined;
  onDeleted(): void;
}

export function PlanScreen({ planId, viewer, onDeleted }: PlanScreenProps) {
  const read = usePlan(planId);
  const plan = read.data;
  const catalogue = useSkillCatalogue().data;
  const characterOf = usePlanCharacter(viewer);
  const character = plan ? characterOf(plan) : undefined;
  const trainee = useTrainee(character?.id);
  const ownerIds = useMemo(() => (character ? [character.id] : []), [character]);

  if (plan === null) return <NotFoundScreen parent="/plans" />;
  if (!plan || !catalogue || trainee.data === undefined) {
    return <PendingScreen title={t('plans.one')} parent="/plans" reads={[read, trainee]} />;
  }
  return (
    <Screen
      key={plan.id}
      title={plan.name}
      parent="/plans"
      leading={character && <Portrait id={character.id} />}
      actions={<PlanMenu plan={plan} catalogue={catalogue} onDeleted={onDeleted} />}
      sectionIds={TRAINEE_SECTION_IDS}
      ownerIds={ownerIds}
      testID="plan-screen">
      <PlanViews plan={plan} catalogue={catalogue} character={character} trainee={trainee.data} />
    </Screen>
  );
}
