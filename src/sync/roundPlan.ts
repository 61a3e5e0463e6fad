import { keyBy, sortBy } from 'es-toolkit';
import { listOwners } from '@/db/owners';
import { listStatuses } from '@/db/sync/sectionStatuses';
import type { Db } from '@/db/tables';
import { NEVER_SYNCED } from '@/features/sync/sectionStatus';
import { nobody } from './job';
import { TIERS, type Section } from './section';

export interface RoundScope {
  /** Data that belongs to nobody is always included. */
  ownerIds?: readonly number[] | null;
  sectionIds?: readonly string[];
}

/** Each section of each signed-in owner within the scope, most urgent first, with its status. */
export async function planRound(db: Db, sections: readonly Section[], scope: RoundScope) {
  const owners = (await listOwners(db)).filter(
    (owner) => !owner.isSignedOut && (scope.ownerIds?.includes(owner.id) ?? true)
  );
  const statuses = keyBy(await listStatuses(db), (each) => `${each.ownerId} ${each.sectionId}`);

  const wanted = sections.filter((section) => scope.sectionIds?.includes(section.id) ?? true);

  // Owner by owner within a tier, so that rows fill whole and large replies mix with small ones.
  const plan = [nobody, ...owners].flatMap((owner) =>
    wanted
      .filter((section) => section.ownerKinds.includes(owner.kind))
      .map((section) => {
        const status = statuses[`${owner.id} ${section.id}`] ?? NEVER_SYNCED;
        return { owner, section, status };
      })
  );
  return sortBy(plan, [({ section }) => TIERS.indexOf(section.tier)]);
}
