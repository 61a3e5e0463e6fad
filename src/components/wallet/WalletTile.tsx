import { router } from 'expo-router';
import { Tile } from '@/components/ui';
import { formatCompact } from '@/features/format';
import { useBalances, useNetToday } from '@/hooks/wallet';
import { t } from '@/i18n';
import { changeTone, formatChange } from './change';

export function WalletTile() {
  const { total } = useBalances(null);
  const net = useNetToday();
  const note = net ? t('wallet.tile.today', { change: formatChange(net) }) : t('wallet.tile.quiet');
  return (
    <Tile
      icon="wallet"
      title={t('wallet.title')}
      value={total === undefined ? t('common.noValue') : formatCompact(total)}
      valueTone="isk"
      note={net === undefined ? undefined : note}
      noteTone={changeTone(net ?? 0)}
      onPress={() => router.push('/stats/wallet')}
      testID="wallet-tile"
    />
  );
}
