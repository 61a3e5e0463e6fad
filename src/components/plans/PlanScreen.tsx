import { useMemo } from 'react';
import type { Plan } from '@/features/plans/plan';
import type { RosterCharacter } from '@/features/roster/character';
import type { SkillCatalogue } from '@/features/skills/catalogue';
import { usePlanCharacter } from '@/hooks/plans';
import { useTrainee } from '@/hooks/skills';
import { Portrait } from '../game';
import { Screen } from '../shell';
import { PendingRead } from '../shell/PendingRead';
import { TRAINEE_SECTION_IDS } from '../skills/sections';
import { ScrollPage } from '../ui';
import { PlanEditor } from './PlanEditor';
import { PlanMenu } from './PlanMenu';

interface PlanScreenProps {
  plan: Plan;
  catalogue: SkillCatalogue;
  viewer: RosterCharacter | undefined;
  onDeleted(): void;
}

export function PlanScreen({ plan, catalogue, viewer, onDeleted }: PlanScreenProps) {
  const character = usePlanCharacter(viewer)(plan);
  const trainee = useTrainee(character?.id);
  const ownerIds = useMemo(() => (character ? [character.id] : []), [character]);
  return (
    <Screen
      title={plan.name}
      parent="/plans"
      leading={character && <Portrait id={character.id} />}
      actions={<PlanMenu plan={plan} onDeleted={onDeleted} />}
      sectionIds={TRAINEE_SECTION_IDS}
      ownerIds={ownerIds}
      testID="plan-screen">
      {trainee.data === undefined ? (
        <ScrollPage>
          <PendingRead reads={[trainee]} />
        </ScrollPage>
      ) : (
        <PlanEditor
          plan={plan}
          catalogue={catalogue}
          character={character}
          trainee={trainee.data}
        />
      )}
    </Screen>
  );
}
