import type { ReactNode } from 'react';
import { AppText, HStack, Toned } from '@/components/ui';
import type { LedgerTotals } from '@/db/wallet/scope';
import { formatCompact, formatCount } from '@/features/format';
import { t } from '@/i18n';
import { SIDE_TONES } from './change';

interface LedgerTotalsLineProps {
  totals: LedgerTotals | undefined;
  counting: 'entries' | 'transactions';
  /** A button that acts on the same rows. */
  children: ReactNode;
}

/** The totals of every row that the filters let through, however few are loaded. */
export function LedgerTotalsLine({ totals, counting, children }: LedgerTotalsLineProps) {
  if (!totals?.count) return null;
  const { count, income, spending } = totals;
  return (
    <HStack gap="xs">
      <HStack fills accessible wraps justify="space-between" testID="ledger-totals">
        <AppText variant="strong">
          {t(`wallet.${counting}`, { count, total: formatCount(count) })}
        </AppText>
        <AppText variant="detail" tone="soft">
          {t('wallet.in')} <Toned tone={SIDE_TONES.income}>{formatCompact(income)}</Toned>
          {' · '}
          {t('wallet.out')} <Toned tone={SIDE_TONES.spending}>{formatCompact(spending)}</Toned>
        </AppText>
      </HStack>
      {children}
    </HStack>
  );
}
