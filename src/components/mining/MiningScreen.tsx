import { CombinedScreen } from '@/components/shell';
import { t } from '@/i18n';
import { MiningList } from './MiningList';

const SECTION_IDS = ['mining'];

export function MiningScreen() {
  return (
    <CombinedScreen
      title={t('mining.title')}
      parent="/stats"
      sectionIds={SECTION_IDS}
      testID="mining-screen">
      <MiningList />
    </CombinedScreen>
  );
}
