import { createContext } from 'react';

export interface Refresh {
  onRefresh: () => void;
  isRefreshing: boolean;
  isDisabled: boolean;
}

/** Gives pull-to-refresh to every `GroupedList` and `ScrollPage` below it. */
export const RefreshContext = createContext<Refresh | null>(null);
