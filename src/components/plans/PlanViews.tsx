import { router } from 'expo-router';
import type { SkillCatalogue } from '@/features/skills/catalogue';
import { NEWCOMER } from '@/features/skills/trainee';
import { t } from '@/i18n';
import { TrainFaster } from '../coaching/TrainFaster';
import { useViewParam } from '../shell/useViewParam';
import { RosterRanking } from '../skills/RosterRanking';
import { ScrollPage, Tabs } from '../ui';
import { PlanCharacter, type PlanCharacterProps } from './PlanCharacter';
import { PlanEditor } from './PlanEditor';

const VIEWS = (['skills', 'ready', 'faster'] as const).map((value) => ({
  value,
  label: t(`coaching.views.${value}`),
}));

export function PlanViews(props: PlanCharacterProps & { catalogue: SkillCatalogue }) {
  const { plan, catalogue, character, trainee } = props;
  const tabs = useViewParam(VIEWS, 'skills');
  const hasAdvice = character !== undefined && plan.steps.length > 0;
  const view = hasAdvice ? tabs.value : 'skills';
  return (
    <>
      {hasAdvice && <Tabs {...tabs} />}
      {view === 'skills' && <PlanEditor {...props} />}
      {view === 'ready' && (
        <RosterRanking
          steps={plan.steps}
          catalogue={catalogue}
          label={t('coaching.ready.label')}
          readyLabel={t('coaching.ready.isReady')}
          chosenId={character?.id}
          onChoose={(viewer) => router.setParams({ viewer: String(viewer), view: 'skills' })}
        />
      )}
      {view === 'faster' && character && (
        <ScrollPage>
          <PlanCharacter {...props} />
          <TrainFaster
            steps={plan.steps}
            catalogue={catalogue}
            character={character}
            trainee={trainee ?? NEWCOMER}
          />
        </ScrollPage>
      )}
    </>
  );
}
