import { partition, uniq } from 'es-toolkit';
import { router } from 'expo-router';
import type { Plan } from '@/features/plans/plan';
import type { RosterCharacter } from '@/features/roster/character';
import { skillIdsOf } from '@/features/skills/steps';
import { useCreatePlan, usePlanCharacter, usePlans } from '@/hooks/plans';
import { useSkillCatalogue, useTrainees } from '@/hooks/skills';
import { t } from '@/i18n';
import { PendingRead } from '../shell/PendingRead';
import {
  ActionBar,
  Button,
  EmptyState,
  GroupedList,
  HStack,
  useDisclosure,
  type ListSection,
} from '../ui';
import { PlanNameDialog } from './PlanNameDialog';
import { PlanRow } from './PlanRow';

interface PlanListProps {
  /** Times every plan for this character, in place of the plan's own. */
  viewer?: RosterCharacter;
  selectedId?: string;
  onOpen(planId: string): void;
}

const IMPORT = {
  icon: 'tray-arrow-down',
  label: t('planImport.action'),
  onPress: () => router.push('/plans/import'),
} as const;

function sectionsOf(plans: Plan[], viewer?: RosterCharacter): ListSection<Plan>[] {
  if (!viewer) return [{ key: 'all', rows: plans }];
  const [own, others] = partition(plans, ({ characterId }) => characterId === viewer.id);
  return [
    { key: 'own', label: t('plans.ownPlans', { name: viewer.name }), rows: own },
    { key: 'others', label: t('plans.otherPlans', { name: viewer.name }), rows: others },
  ];
}

export function PlanList({ viewer, selectedId, onOpen }: PlanListProps) {
  const read = usePlans();
  const plans = read.data ?? [];
  const catalogue = useSkillCatalogue().data;
  const characterOf = usePlanCharacter(viewer);
  const trainees = useTrainees(
    uniq(plans.flatMap((plan) => characterOf(plan)?.id ?? [])),
    skillIdsOf(plans.flatMap(({ steps }) => steps))
  );
  const createPlan = useCreatePlan();
  const [nameDialog, askName] = useDisclosure();
  const newPlan = { icon: 'plus', label: t('plans.create'), onPress: askName } as const;
  const isLoaded = read.data && trainees.data;

  async function create(name: string) {
    const characterId = characterOf({ characterId: null })?.id ?? null;
    onOpen(await createPlan({ name, characterId, steps: [] }));
  }

  function renderRow(plan: Plan) {
    const character = characterOf(plan);
    return (
      catalogue && (
        <PlanRow
          plan={plan}
          catalogue={catalogue}
          trainee={trainees.data?.find(({ characterId }) => characterId === character?.id)}
          character={viewer ? undefined : character}
          isSelected={plan.id === selectedId}
          onPress={() => onOpen(plan.id)}
        />
      )
    );
  }

  return (
    <>
      <GroupedList
        testID="plan-list"
        sections={sectionsOf(isLoaded ? plans : [], viewer)}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        empty={
          isLoaded ? (
            <EmptyState
              icon="playlist-edit"
              title={t('plans.none.title')}
              message={t('plans.none.message')}
              action={newPlan}>
              <Button {...IMPORT} />
            </EmptyState>
          ) : (
            <PendingRead reads={[read, trainees]} />
          )
        }
      />
      {plans.length > 0 && (
        <ActionBar>
          <HStack align="stretch">
            <Button {...IMPORT} fills />
            <Button {...newPlan} fills variant={selectedId ? 'secondary' : 'primary'} />
          </HStack>
        </ActionBar>
      )}
      <PlanNameDialog {...nameDialog} onSubmit={create} />
    </>
  );
}
