import { useOwnerScope } from './ownerScope';
import { useOwners } from './roster';

/** A row's owner by name. Undefined on a character's own tab, where it goes without saying. */
export function useOwnerLabel(ownerId: number): string | undefined {
  const owner = useOwners().get(ownerId);
  return useOwnerScope().narrowTo && owner?.name;
}
