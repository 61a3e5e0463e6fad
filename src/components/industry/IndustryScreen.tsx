import { CombinedScreen } from '@/components/shell';
import { t } from '@/i18n';
import { INDUSTRY_SECTION_IDS, IndustryList } from './IndustryList';

export function IndustryScreen() {
  return (
    <CombinedScreen
      title={t('industry.title')}
      parent="/stats"
      sectionIds={INDUSTRY_SECTION_IDS}
      testID="industry-screen">
      <IndustryList />
    </CombinedScreen>
  );
}
