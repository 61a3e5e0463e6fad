import { formatCount } from '@/features/format';
import type { Backfill } from '@/hooks/killmails';
import { t } from '@/i18n';
import { toastFailure } from '../shell';
import { AppText, Button, Card, HStack, Meter, Notice } from '../ui';

function Progress({ backfill }: { backfill: Backfill }) {
  const { stored, waiting, characters, charactersLeft } = backfill;
  const stage = waiting > 0 ? 'loading' : 'searching';
  const [done, all] =
    waiting > 0 ? [stored, stored + waiting] : [characters - charactersLeft, characters];
  return (
    <Card testID="killmail-progress">
      <HStack justify="space-between" wraps>
        <AppText variant="caption" tone="soft">
          {t(`killmails.history.${stage}.label`)}
        </AppText>
        {all > 1 && (
          <AppText variant="caption" tone="muted">
            {t(`killmails.history.${stage}.progress`, {
              done: formatCount(done),
              all: formatCount(all),
            })}
          </AppText>
        )}
      </HStack>
      <Meter value={done / all} />
    </Card>
  );
}

/** Above the rows: how far the history has come, or why it has stopped. */
export function BackfillStatus({ backfill }: { backfill: Backfill }) {
  return (
    <>
      {backfill.hasKillboardFailed && (
        <Notice tone="muted" message={t('killmails.history.failed')} testID="killboard-note" />
      )}
      {backfill.isBusy && <Progress backfill={backfill} />}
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
