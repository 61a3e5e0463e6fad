import { formatCount } from '@/features/format';
import type { Backfill } from '@/hooks/killmails';
import { t } from '@/i18n';
import { toastFailure } from '../shell';
import { AppText, Button, Card, HStack, Meter, Notice } from '../ui';

/** Above the rows: how far the history has come, or why it has stopped. */
export function BackfillStatus({ backfill }: { backfill: Backfill }) {
  const { stored, waiting, isBusy, hasKillboardFailed } = backfill;
  const all = stored + waiting;
  return (
    <>
      {hasKillboardFailed && (
        <Notice tone="muted" message={t('killmails.history.failed')} testID="killboard-note" />
      )}
      {isBusy && (
        <Card testID="killmail-progress">
          <HStack justify="space-between" wraps>
            <AppText variant="caption" tone="soft">
              {t(waiting > 0 ? 'killmails.history.loading' : 'killmails.history.searching')}
            </AppText>
            {waiting > 0 && (
              <AppText variant="caption" tone="muted">
                {t('killmails.history.progress', {
                  done: formatCount(stored),
                  all: formatCount(all),
                })}
              </AppText>
            )}
          </HStack>
          {all > 0 && <Meter value={stored / all} />}
        </Card>
      )}
    </>
  );
}

/** Under the last row: the way further back, and what is missing. */
export function BackfillFooter({ backfill }: { backfill: Backfill }) {
  const { usesKillboard, hasOlder, stored, delayed, refused } = backfill;
  const notes = [
    !usesKillboard && t('killmails.history.off'),
    usesKillboard && !hasOlder && stored > 0 && !backfill.isBusy && t('killmails.history.complete'),
    delayed > 0 && t('killmails.history.delayed', { count: delayed }),
    refused > 0 && t('killmails.history.refused', { count: refused }),
  ].filter(Boolean);

  return (
    <>
      {usesKillboard && hasOlder && stored > 0 && (
        <Button
          icon="history"
          label={t('killmails.history.older')}
          isBusy={backfill.isBusy}
          isDisabled={!backfill.canGoFurther}
          onPress={() => void backfill.goFurther().catch(toastFailure)}
        />
      )}
      {notes.length > 0 && (
        <AppText variant="caption" tone="muted" align="center">
          {notes.join('\n')}
        </AppText>
      )}
    </>
  );
}
