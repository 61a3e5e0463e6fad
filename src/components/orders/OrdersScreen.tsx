import { CombinedScreen } from '@/components/shell';
import { t } from '@/i18n';
import { OrderList } from './OrderList';

const SECTION_IDS = ['orders', 'orderHistory'];

export function OrdersScreen() {
  return (
    <CombinedScreen
      title={t('orders.title')}
      parent="/stats"
      sectionIds={SECTION_IDS}
      testID="orders-screen">
      <OrderList />
    </CombinedScreen>
  );
}
