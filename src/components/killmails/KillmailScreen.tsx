import { useState } from 'react';
import { typeLabel } from '@/features/names';
import { useKillmail } from '@/hooks/killmails';
import { t } from '@/i18n';
import { NotFoundScreen, ReadState, Screen } from '../shell';
import { ScrollPage } from '../ui';
import { CopyFit } from './CopyFit';
import { KillmailDetail } from './KillmailDetail';
import { KILLMAIL_SECTION_IDS } from './KillmailList';

export function KillmailScreen({ id }: { id: number }) {
  const [hasAllAttackers, setHasAllAttackers] = useState(false);
  const read = useKillmail(id, hasAllAttackers);
  const report = read.data;
  if (report === null) return <NotFoundScreen parent="/killmails" />;

  return (
    <Screen
      title={report ? typeLabel(report.shipName) : t('killmails.detailTitle')}
      parent="/killmails"
      sectionIds={KILLMAIL_SECTION_IDS}
      testID="killmail-screen">
      {report ? (
        <>
          <KillmailDetail
            report={report}
            hasAllAttackers={hasAllAttackers}
            onShowAllAttackers={setHasAllAttackers}
          />
          <CopyFit report={report} />
        </>
      ) : (
        <ScrollPage>
          <ReadState read={read} />
        </ScrollPage>
      )}
    </Screen>
  );
}
