import { router } from 'expo-router';
import { itemCountLabel } from '@/features/assets/wording';
import { formatCompact } from '@/features/format';
import { useHoldings } from '@/hooks/assets';
import { t } from '@/i18n';
import { Tile } from '../ui';

export function AssetsTile() {
  const { data: holdings } = useHoldings();
  return (
    <Tile
      icon="package-variant-closed"
      title={t('assets.title')}
      value={holdings ? formatCompact(holdings.value) : t('common.noValue')}
      valueTone="isk"
      note={holdings && itemCountLabel(holdings.itemCount)}
      onPress={() => router.push('/stats/assets')}
      testID="assets-tile"
    />
  );
}
