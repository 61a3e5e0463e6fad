import { CombinedScreen } from '@/components/shell';
import { t } from '@/i18n';
import { ColonyList } from './ColonyList';

const SECTION_IDS = ['colonies'];

export function PlanetsScreen() {
  return (
    <CombinedScreen
      title={t('planets.title')}
      parent="/stats"
      sectionIds={SECTION_IDS}
      testID="planets-screen">
      <ColonyList />
    </CombinedScreen>
  );
}
