import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/features/settings/settings';
import type { KeyValueStore } from '@/platform/ports';

export const SETTINGS_KEY = 'settings';

export type SettingsStore = StoreApi<Settings>;

export async function openSettingsStore(storage: KeyValueStore): Promise<SettingsStore> {
  const store = createStore(
    persist(() => DEFAULT_SETTINGS, {
      name: SETTINGS_KEY,
      version: 1,
      storage: createJSONStorage(() => storage),
      merge: (saved) => settingsSchema.parse(saved ?? {}),
      skipHydration: true,
    })
  );
  await store.persist.rehydrate();
  return store;
}
