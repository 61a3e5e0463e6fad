import { router, usePathname } from 'expo-router';
import type { HolderKey } from '@/db/assets/rows';
import { useDetailParam } from '../shell';

export const ASSETS_PATH = '/stats/assets';

/** The ship or container that the route names, and the way to open another. */
export function useOpenHolder() {
  const [param, openBeside] = useDetailParam('inside', (id) => `${ASSETS_PATH}?inside=${id}`);
  const isOnAssets = usePathname() === ASSETS_PATH;
  const [, owner, item] = /^(\d+)-(\d+)$/.exec(param ?? '') ?? [];
  const holder: HolderKey | null = item ? { ownerId: Number(owner), itemId: Number(item) } : null;

  function open({ ownerId, itemId }: HolderKey) {
    const id = `${ownerId}-${itemId}`;
    // A character's tab has no room beside it.
    if (isOnAssets) openBeside(id);
    else router.push(`${ASSETS_PATH}?inside=${id}&owner=${ownerId}`);
  }

  return [holder, open] as const;
}
