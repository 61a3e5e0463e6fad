import { setStringAsync } from 'expo-clipboard';
import { useMemo } from 'react';
import type { KillmailReport } from '@/db/killmails/detail';
import { fitText } from '@/features/killmails/fitText';
import { partyLabel } from '@/features/names';
import { t } from '@/i18n';
import { ActionBar, Button, showToast } from '../ui';

async function copy(text: string) {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showToast(t('killmails.fitCopied'));
  else showToast(t('common.actionFailed'), 'bad');
}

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
        onPress={() => void copy(text)}
      />
    </ActionBar>
  );
}
