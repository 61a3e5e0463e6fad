import { memo } from 'react';
import { Portrait } from '@/components/game';
import { AppText, ListRow } from '@/components/ui';
import type { ListedEntry } from '@/db/wallet/journal';
import { formatCompact, formatTime, joinFacts } from '@/features/format';
import { divisionLabel, kindLabel } from '@/features/wallet/wording';
import { useOwnerLabel } from '@/hooks/useOwnerLabel';
import { t } from '@/i18n';
import { changeTone, formatChange } from './change';

export const JournalRow = memo(function JournalRow({ entry }: { entry: ListedEntry }) {
  const { amount, balance, reason, isTransfer } = entry;
  const owner = useOwnerLabel(entry.ownerId);
  const balanceAfter =
    balance === null ? null : t('wallet.balanceAfter', { balance: formatCompact(balance) });
  return (
    <ListRow
      leading={owner ? <Portrait id={entry.ownerId} /> : null}
      title={kindLabel(entry.kind)}
      subtitle={joinFacts(
        formatTime(entry.at),
        owner,
        divisionLabel(entry.division, entry.divisionName)
      )}
      subtitleTone="soft"
      value={amount === null ? t('common.noValue') : formatChange(amount)}
      valueTone={isTransfer ? 'soft' : changeTone(amount ?? 0)}
      subValue={isTransfer ? t('wallet.ownTransfer') : balanceAfter}
      footer={
        <AppText variant="caption" tone="muted">
          {joinFacts(entry.description, reason && t('wallet.reason', { reason }))}
        </AppText>
      }
      testID="journal-row"
    />
  );
});
