import { createContext, use } from 'react';
import type { OwnerIds } from '@/features/owners';

export interface OwnerScope {
  ownerIds: OwnerIds;
  /** Absent on a character's own tab, where the scope is fixed. */
  narrowTo?(ownerIds: OwnerIds): void;
}

export const OwnerScopeContext = createContext<OwnerScope>({ ownerIds: null });

/** Whose rows a list shows, so that one list serves a combined view and a character's tab. */
export const useOwnerScope = () => use(OwnerScopeContext);
