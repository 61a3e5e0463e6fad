import { router } from 'expo-router';
import { Tile } from '@/components/ui';
import type { ContractTotals } from '@/features/contracts/contract';
import { formatCompact, formatCount, joinFacts } from '@/features/format';
import { useContractTotals } from '@/hooks/contracts';
import { t } from '@/i18n';

function figuresOf({ open, overdue, dueToday, value }: ContractTotals) {
  const warning = joinFacts(
    overdue > 0 && t('contracts.tile.overdue', { count: overdue }),
    dueToday > 0 && t('contracts.tile.dueToday', { count: dueToday })
  );
  const calm =
    open > 0
      ? t('contracts.tile.worth', { value: formatCompact(value) })
      : t('contracts.tile.quiet');
  return {
    value: t('contracts.tile.open', { total: formatCount(open) }),
    note: warning || calm,
    noteTone: warning ? 'attention' : 'muted',
  } as const;
}

export function ContractsTile() {
  const totals = useContractTotals(null);
  return (
    <Tile
      icon="file-sign"
      title={t('contracts.title')}
      {...(totals ? figuresOf(totals) : { value: t('common.noValue') })}
      onPress={() => router.push('/stats/contracts')}
      testID="contracts-tile"
    />
  );
}
