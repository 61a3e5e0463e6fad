import { useSkillCatalogue } from '@/hooks/skills';
import { t } from '@/i18n';
import { Screen } from '../shell';
import { PendingScreen } from '../shell/PendingRead';
import { ImportForm } from './ImportForm';

const NO_SECTIONS: string[] = [];

export function ImportScreen() {
  const catalogue = useSkillCatalogue();
  const header = { title: t('planImport.title'), parent: '/plans' } as const;
  if (!catalogue.data) return <PendingScreen {...header} reads={[catalogue]} />;
  return (
    <Screen
      {...header}
      subtitle={t('planImport.subtitle')}
      sectionIds={NO_SECTIONS}
      testID="import-screen">
      <ImportForm catalogue={catalogue.data} />
    </Screen>
  );
}
