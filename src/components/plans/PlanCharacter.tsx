import { router } from 'expo-router';
import type { Plan } from '@/features/plans/plan';
import type { RosterCharacter } from '@/features/roster/character';
import type { RosterTrainee } from '@/features/skills/trainee';
import { useAssignPlan } from '@/hooks/plans';
import { t } from '@/i18n';
import { CharacterSwitcher, toastFailure } from '../shell';
import { ClonePicker } from '../skills/ClonePicker';
import { RowGroup } from '../ui';

export interface PlanCharacterProps {
  plan: Plan;
  character: RosterCharacter | undefined;
  trainee: RosterTrainee | null;
}

/** Chooses whom a plan is timed for. */
export function PlanCharacter({ plan, character, trainee }: PlanCharacterProps) {
  const assignPlan = useAssignPlan();

  async function choose(characterId: number) {
    await assignPlan(plan.id, characterId);
    router.setParams({ viewer: undefined });
  }

  return (
    <RowGroup>
      {character && (
        <CharacterSwitcher
          label={t('plans.summary.character')}
          value={character.id}
          onChange={(characterId) => choose(characterId).catch(toastFailure)}
          testID="plan-character"
        />
      )}
      {trainee && <ClonePicker trainee={trainee} />}
    </RowGroup>
  );
}
