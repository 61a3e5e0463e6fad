import type { Contract } from '@/features/contracts/contract';
import type { Flag } from './columns';

export interface ContractTables {
  /** Each owner's list as the game gave it. Of a contract's copies, the highest precedence counts. */
  contracts: Contract & { ownerId: number; isOwn: Flag; precedence: number; dueAt: number | null };
  contractItems: {
    ownerId: number;
    contractId: number;
    recordId: number;
    typeId: number;
    quantity: number;
    /** Otherwise the issuer asks for it. */
    isIncluded: Flag;
    isCopy: Flag;
  };
}
