import { useNewestKillmailId } from '@/hooks/killmails';
import { t } from '@/i18n';
import { CombinedScreen, Split, useDetailParam } from '../shell';
import { useLayout } from '../ui';
import { KILLMAIL_SECTION_IDS, KillmailChoiceContext, KillmailList } from './KillmailList';
import { KillmailScreen } from './KillmailScreen';

export function KillmailsScreen({ alone }: { alone: 'list' | 'detail' }) {
  const [chosenId, open] = useDetailParam('killmailId', (id) => `/killmails/${id}`);
  const newestId = useNewestKillmailId();
  const { isSplit } = useLayout();
  const shownId = chosenId === undefined ? newestId : Number(chosenId) || 0;

  const list = (
    <CombinedScreen
      title={t('killmails.title')}
      parent={alone === 'detail' ? '/killmails' : undefined}
      sectionIds={KILLMAIL_SECTION_IDS}
      testID="killmails-screen">
      <KillmailChoiceContext value={isSplit ? { shownId, open } : null}>
        <KillmailList />
      </KillmailChoiceContext>
    </CombinedScreen>
  );
  const detail = shownId !== undefined && <KillmailScreen key={shownId} id={shownId} />;
  return <Split list={list} detail={detail} alone={alone} />;
}
