import type { KillmailTotals } from '@/db/killmails/list';
import { formatCount } from '@/features/format';
import { valueLabel } from '@/features/killmails/wording';
import { t } from '@/i18n';
import { AppText, FigureStrip, type LabelledFigure } from '../ui';

export function Scoreline({ totals }: { totals: KillmailTotals | undefined }) {
  const sides = totals ? [totals.kills, totals.losses] : [];
  const isk = (side: keyof KillmailTotals): LabelledFigure => ({
    label: t(`killmails.totals.${side}`),
    value: valueLabel(totals?.[side].value ?? null, Boolean(totals?.[side].estimates)),
    tone: side === 'kills' ? 'good' : 'bad',
    testID: `killmail-total-${side}`,
  });
  const counts = {
    label: t('killmails.totals.counts'),
    value: sides.map(({ count }) => formatCount(count)).join(' / ') || t('common.noValue'),
    testID: totals && 'killmail-counts',
  };

  return (
    <>
      <FigureStrip figures={[isk('kills'), isk('losses'), counts]} />
      {sides.some(({ estimates }) => estimates > 0) && (
        <AppText variant="caption" tone="muted">
          {t('killmails.estimateNote')}
        </AppText>
      )}
    </>
  );
}
