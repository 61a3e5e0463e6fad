import { router, useLocalSearchParams } from 'expo-router';
import { usePlans } from '@/hooks/plans';
import { useRoster } from '@/hooks/roster';
import { t } from '@/i18n';
import { Screen, Split, useDetailParam } from '../shell';
import { TRAINEE_SECTION_IDS } from '../skills/sections';
import { useLayout } from '../ui';
import { PlanList } from './PlanList';
import { PlanScreen } from './PlanScreen';

/** The list of plans and the chosen plan: side by side on a tablet, and `alone` on a phone. */
export function PlansScreen({ alone }: { alone: 'list' | 'detail' }) {
  const { isSplit } = useLayout();
  const [chosenId, open] = useDetailParam('id', (id) => `/plans/${id}`);
  const params = useLocalSearchParams<{ viewer?: string }>();
  const viewer = useRoster().find(({ id }) => String(id) === params.viewer);
  const plans = usePlans();
  const shownId = chosenId ?? plans.data?.[0]?.id;

  function leaveDeletedPlan() {
    const next = plans.data?.find(({ id }) => id !== shownId);
    if (isSplit && next) open(next.id);
    else if (alone === 'list') router.setParams({ id: undefined });
    else if (router.canGoBack()) router.back();
    else router.replace('/plans');
  }

  return (
    <Split
      alone={alone}
      detail={
        shownId && <PlanScreen planId={shownId} viewer={viewer} onDeleted={leaveDeletedPlan} />
      }
      list={
        <Screen
          title={t('plans.title')}
          parent="/skills"
          sectionIds={TRAINEE_SECTION_IDS}
          testID="plans-screen">
          <PlanList viewer={viewer} selectedId={isSplit ? shownId : undefined} onOpen={open} />
        </Screen>
      }
    />
  );
}
