import { TypeIcon } from '@/components/game';
import { OwnerAndPlace } from '@/components/game/OwnerAndPlace';
import { ListRow, Meter } from '@/components/ui';
import type { ListedOrder } from '@/db/orders';
import { formatCompact, formatShortDate, formatSpan, joinFacts } from '@/features/format';
import { formatUnitPrice } from '@/features/format/unitPrice';
import { typeLabel } from '@/features/names';
import { orderStateOf } from '@/features/orders/state';
import { DAY } from '@/features/time';
import { useOwnerLabel } from '@/hooks/useOwnerLabel';
import { t } from '@/i18n';

const STATE_TONES = {
  open: 'accent',
  filled: 'good',
  expired: 'attention',
  cancelled: 'muted',
} as const;

function standingOf(order: ListedOrder, now: number) {
  const state = orderStateOf(order, now);
  if (state !== 'open') {
    return {
      value: t(`orders.states.${state}`),
      valueTone: STATE_TONES[state],
      subValue: t('orders.placed', { day: formatShortDate(order.issuedAt, now) }),
    };
  }
  const timeLeft = order.endsAt - now;
  return {
    value: formatCompact(order.price * order.volumeRemain),
    valueTone: 'isk',
    subValue: t('orders.timeLeft', { span: formatSpan(timeLeft) }),
    subValueTone: timeLeft < DAY ? 'attention' : 'muted',
  } as const;
}

export function OrderRow({ order, now }: { order: ListedOrder; now: number }) {
  const owner = useOwnerLabel(order.ownerId);
  const traded = order.volumeTotal - order.volumeRemain;
  const progress = t('orders.filledOf', {
    part: formatCompact(traded),
    total: formatCompact(order.volumeTotal),
  });
  const terms = t(order.isBuy ? 'orders.buyAt' : 'orders.sellAt', {
    price: formatUnitPrice(order.price),
  });
  return (
    <ListRow
      leading={<TypeIcon typeId={order.typeId} categoryId={order.categoryId} />}
      title={typeLabel(order.typeName)}
      subtitle={joinFacts(terms, progress, !!order.isForCorporation && t('wallet.forCorporation'))}
      subtitleTone="soft"
      {...standingOf(order, now)}
      footer={
        <>
          <Meter value={traded / order.volumeTotal} tone={STATE_TONES[orderStateOf(order, now)]} />
          <OwnerAndPlace owner={owner} place={order} />
        </>
      }
      testID="order-row"
    />
  );
}
