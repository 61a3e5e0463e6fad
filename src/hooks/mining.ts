import { sumMiningBy, sumMiningByDay, type MiningFilter } from '@/db/mining';
import type { MiningGrouping } from '@/features/mining/ledger';
import { useRead } from './useRead';

export const useMiningDays = (filter: MiningFilter) => useRead(sumMiningByDay, filter);

export const useMiningShares = (filter: MiningFilter, grouping: MiningGrouping) =>
  useRead(sumMiningBy, filter, grouping);
