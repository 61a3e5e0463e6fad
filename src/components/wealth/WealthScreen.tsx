import { formatIsk } from '@/features/format';
import type { OwnerKind } from '@/features/owners';
import { sumWealth, WEALTH_SECTION_IDS } from '@/features/wealth/wealth';
import { useOwnerScope } from '@/hooks/ownerScope';
import { useOwners } from '@/hooks/roster';
import { useWealth } from '@/hooks/wealth';
import { t } from '@/i18n';
import { CombinedScreen, OwnerChipRow, ReadState } from '../shell';
import { AppText, EmptyState, GroupedList } from '../ui';
import { WealthRow } from './WealthRow';
import { WealthSummary } from './WealthSummary';

function WealthList() {
  const { ownerIds } = useOwnerScope();
  const owners = useOwners();
  const read = useWealth();
  const shown = (read.data ?? []).filter(({ ownerId }) => ownerIds?.includes(ownerId) ?? true);
  const [richest] = shown;

  function sectionOf(kind: OwnerKind, label: string) {
    const rows = shown.filter(({ ownerId }) => owners.get(ownerId)?.kind === kind);
    const subtotal =
      rows.length < shown.length ? formatIsk(Math.round(sumWealth(rows).total)) : undefined;
    return { key: kind, label, rows, trailing: subtotal };
  }

  return (
    <GroupedList
      header={
        <>
          {richest && <WealthSummary {...sumWealth(shown)} />}
          {owners.size > 1 && <OwnerChipRow />}
        </>
      }
      sections={[
        sectionOf('character', t('stats.wealth.byCharacter')),
        sectionOf('corporation', t('stats.wealth.corporations')),
      ]}
      keyOf={({ ownerId }) => ownerId}
      renderRow={(wealth) => <WealthRow wealth={wealth} richest={richest?.total ?? 0} />}
      footer={
        richest && (
          <AppText variant="caption" tone="muted" align="center">
            {t('stats.wealth.estimate')}
          </AppText>
        )
      }
      empty={
        <ReadState read={read}>
          <EmptyState
            icon="chart-line"
            title={t('stats.wealth.empty.title')}
            message={t('stats.wealth.empty.message')}
          />
        </ReadState>
      }
    />
  );
}

export function WealthScreen() {
  return (
    <CombinedScreen
      title={t('stats.wealth.title')}
      parent="/stats"
      sectionIds={WEALTH_SECTION_IDS}
      testID="wealth-screen">
      <WealthList />
    </CombinedScreen>
  );
}
