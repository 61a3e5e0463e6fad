import { Portrait } from '@/components/game';
import { ListRow, Meter } from '@/components/ui';
import type { OrderSlots } from '@/features/orders/slots';
import { t } from '@/i18n';

export function SlotRow({ slots: { characterId, name, used, total } }: { slots: OrderSlots }) {
  const isFull = used >= total;
  return (
    <ListRow
      leading={<Portrait id={characterId} />}
      title={name}
      subtitle={isFull ? t('orders.full') : t('orders.freeSlots', { free: total - used })}
      subtitleTone={isFull ? 'attention' : 'muted'}
      value={t('orders.partOf', { part: used, total })}
      valueTone="plain"
      footer={<Meter value={used / total} tone={isFull ? 'attention' : 'accent'} />}
      testID="order-slots-row"
    />
  );
}
