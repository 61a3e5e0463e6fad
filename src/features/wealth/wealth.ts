import { sumBy } from 'es-toolkit';

/** The sections of an owner that its wealth is read from. */
export const WEALTH_SECTION_IDS = ['balances', 'assets'] as const;

export interface Wealth {
  wallet: number;
  assets: number;
  total: number;
}

export interface OwnerWealth extends Wealth {
  ownerId: number;
  /** False while the wallet, the assets or their first prices are missing from the total. */
  isWhole: boolean;
  /** Whether the assets were valued on the current price list. */
  isPriced: boolean;
}

export function sumWealth(owners: readonly Wealth[]): Wealth {
  const wallet = sumBy(owners, (owner) => owner.wallet);
  const assets = sumBy(owners, (owner) => owner.assets);
  return { wallet, assets, total: wallet + assets };
}
