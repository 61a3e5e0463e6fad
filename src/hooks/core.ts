import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Core } from '@/bootstrap/core';
import type { Settings } from '@/features/settings/settings';

export const CoreContext = createContext<Core | null>(null);

/** False under a screen that another covers, whose reads and clocks then rest. */
export const VisibleContext = createContext(true);

export function useCore(): Core {
  const core = use(CoreContext);
  if (!core) throw new Error('The database is not open yet.');
  return core;
}

export function useSetting<Name extends keyof Settings>(name: Name) {
  const { settings } = useCore();
  const value = useStore(settings, (state) => state[name]);
  return [value, (next: Settings[Name]) => settings.setState({ [name]: next })] as const;
}

export function useImages() {
  return useCore().api.images;
}
