import { FigureStrip } from '@/components/ui';
import { formatCount, formatSpan } from '@/features/format';
import type { ColonyTotals } from '@/hooks/planets';
import { t } from '@/i18n';

export function ColonyFigures({ totals, now }: { totals?: ColonyTotals; now: number }) {
  const none = t('common.noValue');
  return (
    <FigureStrip
      figures={[
        { label: t('planets.colonies'), value: totals ? formatCount(totals.colonies) : none },
        {
          label: t('planets.extractorsStopped'),
          value: totals?.total
            ? t('planets.partOf', {
                part: formatCount(totals.stopped),
                total: formatCount(totals.total),
              })
            : none,
          tone: totals?.stopped ? 'attention' : 'plain',
          testID: 'extractors-stopped',
        },
        {
          label: t('planets.nextStop'),
          value: totals?.next ? formatSpan(totals.next.endsAt - now) : none,
        },
      ]}
    />
  );
}
