import { sumBy } from 'es-toolkit';
import { FigureStrip } from '@/components/ui';
import { formatCompact, formatCount } from '@/features/format';
import type { OrderSlots } from '@/features/orders/slots';
import type { OrderTotals } from '@/features/orders/state';
import { t } from '@/i18n';

export function OrderFigures({
  totals,
  slots = [],
}: {
  totals?: OrderTotals;
  slots?: OrderSlots[];
}) {
  const none = t('common.noValue');
  const used = t('orders.partOf', {
    part: formatCount(sumBy(slots, (each) => each.used)),
    total: formatCount(sumBy(slots, (each) => each.total)),
  });
  return (
    <FigureStrip
      figures={[
        {
          label: t('orders.onSale'),
          value: totals ? formatCompact(totals.onSale) : none,
          tone: 'isk',
          testID: 'orders-on-sale',
        },
        {
          label: t('orders.inEscrow'),
          value: totals ? formatCompact(totals.inEscrow) : none,
          tone: 'isk',
          testID: 'orders-in-escrow',
        },
        {
          label: t('orders.slotsUsed'),
          value: slots.length > 0 ? used : none,
          testID: 'orders-slots',
        },
      ]}
    />
  );
}
