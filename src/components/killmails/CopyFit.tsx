import { useMemo } from 'react';
import type { KillmailReport } from '@/db/killmails/detail';
import { fitText } from '@/features/killmails/fitText';
import { partyLabel } from '@/features/names';
import { t } from '@/i18n';
import { copyText } from '../shell/copyText';
import { ActionBar, Button } from '../ui';

export function CopyFit({ report: { wreck, victimName } }: { report: KillmailReport }) {
  const text = useMemo(
    () => fitText(wreck, t('killmails.fitName', { victim: partyLabel(victimName) })),
    [victimName, wreck]
  );
  if (text === null) return null;
  return (
    <ActionBar>
      <Button
        variant="primary"
        icon="content-copy"
        label={t('killmails.copyFit')}
        onPress={() => void copyText(text, t('killmails.fitCopied'))}
      />
    </ActionBar>
  );
}
