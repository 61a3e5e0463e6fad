import { readEdition } from '@/db/gameData/edition';
import { clearCache, removeAllData } from '@/sync/clearing';
import { useCore, useSetting } from './core';
import { useForgetAnswers } from './recovery';
import { useRead } from './useRead';
import { useAction } from './useWrite';

export const useClearCache = () => useAction(clearCache);

export function useRemoveAllData() {
  const remove = useAction(removeAllData);
  const forgetAnswers = useForgetAnswers();
  return () => remove().finally(forgetAnswers);
}

export function useKillboardSetting() {
  const { sync } = useCore();
  const [usesKillboard, save] = useSetting('usesKillboard');

  function setUsesKillboard(isOn: boolean) {
    save(isOn);
    if (isOn) void sync.refresh();
  }

  return [usesKillboard, setUsesKillboard] as const;
}

export function useAbout() {
  return {
    version: useCore().services.version,
    gameDataDay: useRead(readEdition).data?.releasedOn,
  };
}
