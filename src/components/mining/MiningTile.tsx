import { router } from 'expo-router';
import { Tile } from '@/components/ui';
import { formatCompact } from '@/features/format';
import { firstDayOf, totalYield } from '@/features/mining/ledger';
import { useMiningDays } from '@/hooks/mining';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';

export function MiningTile() {
  const { data: days } = useMiningDays({ ownerIds: null, fromDay: firstDayOf('month', useNow()) });
  return (
    <Tile
      icon="pickaxe"
      title={t('mining.title')}
      value={days ? formatCompact(totalYield(days).value) : t('common.noValue')}
      valueTone="isk"
      note={t('mining.periods.month')}
      onPress={() => router.push('/stats/mining')}
      testID="mining-tile"
    />
  );
}
