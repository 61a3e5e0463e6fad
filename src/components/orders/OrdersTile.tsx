import { router } from 'expo-router';
import { Tile } from '@/components/ui';
import { formatCompact, formatCount } from '@/features/format';
import type { OrderTotals } from '@/features/orders/state';
import { useOrderTotals } from '@/hooks/orders';
import { t } from '@/i18n';

function noteOf({ onSale, inEscrow }: OrderTotals) {
  if (onSale > 0) return t('orders.tile.onSale', { value: formatCompact(onSale) });
  if (inEscrow > 0) return t('orders.tile.inEscrow', { value: formatCompact(inEscrow) });
  return t('orders.tile.quiet');
}

export function OrdersTile() {
  const totals = useOrderTotals(null);
  return (
    <Tile
      icon="swap-vertical"
      title={t('orders.title')}
      value={
        totals ? t('orders.tile.open', { total: formatCount(totals.count) }) : t('common.noValue')
      }
      note={totals && noteOf(totals)}
      onPress={() => router.push('/stats/orders')}
      testID="orders-tile"
    />
  );
}
