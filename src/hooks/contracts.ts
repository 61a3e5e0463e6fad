import { useQuery } from '@tanstack/react-query';
import { Failure } from '@/api/failures';
import {
  countContracts,
  findContract,
  listContractItems,
  listContracts,
  listLiveContracts,
  type ContractFilter,
  type ListedContract,
} from '@/db/contracts';
import { contractTotalsOf } from '@/features/contracts/contract';
import type { OwnerIds } from '@/features/owners';
import { causeOf } from '@/features/sync/wording';
import { contractItems, waitAfter } from '@/sync/sections/contracts/contractItems';
import { useCore } from './core';
import { useOwners } from './roster';
import { useConnection } from './sync';
import { useNow } from './useNow';
import { useGrowingRead, useRead } from './useRead';
import { useAction } from './useWrite';

const MOST_WAITS = 3;

export function useContractTotals(ownerIds: OwnerIds) {
  const now = useNow();
  const { data: live } = useRead(listLiveContracts, ownerIds);
  return live && contractTotalsOf(live, now);
}

export const useContracts = (filter: ContractFilter) => useGrowingRead(listContracts, filter);

export const useContractCounts = (filter: Omit<ContractFilter, 'view'>) =>
  useRead(countContracts, filter).data;

export const useContract = (contractId: number) => useRead(findContract, contractId);

export type ContractItemsRead = ReturnType<typeof useContractItems>;

/** A contract's items never change, so the game is asked only while none are on the device. */
export function useContractItems({ ownerId, contractId, kind }: ListedContract) {
  const { clock } = useCore().services;
  const { isOnline, holdReason } = useConnection();
  const owner = { id: ownerId, kind: useOwners().get(ownerId)?.kind ?? 'character' };
  const stored = useRead(listContractItems, ownerId, contractId);
  const pullItems = useAction(({ sync }) =>
    sync.pullNow(owner, contractItems, { contract_id: contractId })
  );
  const isSealed = kind === 'courier';
  const request = useQuery({
    queryKey: ['contractItems', ownerId, contractId],
    queryFn: () => pullItems().then(() => true),
    enabled: !isSealed && isOnline && stored.data?.length === 0,
    retry: (waits, error) => waits < MOST_WAITS && waitAfter(error, clock.now()) !== null,
    retryDelay: (_, error) => waitAfter(error, clock.now()) ?? 0,
    gcTime: 0,
  });

  function whyNone() {
    if (isSealed) return 'sealed';
    if (stored.hasFailed) return 'failed';
    if (request.isSuccess) return 'notFound';
    if (!isOnline || holdReason === 'unreachable') return 'offline';
    if (request.isError) return 'failed';
    return request.failureCount > 0 ? 'waiting' : 'loading';
  }

  const { error } = request;
  return {
    items: stored.data ?? [],
    whyNone: whyNone(),
    cause:
      error instanceof Failure
        ? causeOf({ problem: error.problem, httpStatus: error.status })
        : null,
    retry: stored.hasFailed ? stored.retry : () => void request.refetch(),
  } as const;
}
