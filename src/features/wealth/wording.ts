import { t } from '@/i18n';
import { formatCompact } from '../format';
import type { OwnerWealth } from './wealth';

/** `12.48B wallet · 39.92B assets` */
export function partsLine({ wallet, assets, isWhole }: OwnerWealth): string {
  if (!isWhole) return t('stats.wealth.partlySynced');
  return t('stats.wealth.parts', { wallet: formatCompact(wallet), assets: formatCompact(assets) });
}
