import { groupBy, keyBy, sortBy } from 'es-toolkit';
import { listOwners } from '@/db/owners';
import { listStatuses } from '@/db/sync/sectionStatuses';
import type { Db } from '@/db/tables';
import { NEVER_SYNCED, type OwnedStatus } from '@/features/sync/sectionStatus';
import { HOUR } from '@/features/time';
import { nobody } from './job';
import { priorityOf, type Section } from './section';

// A sync that is cut short would otherwise start from the top, and never reach the same sections.
const OVERDUE = { after: HOUR, priority: priorityOf('roster') - 0.5 };

export interface RoundScope {
  /** Data that belongs to nobody is always included. */
  ownerIds?: readonly number[] | null;
  sectionIds?: readonly string[];
  /** Only the sections that are waiting out a retry or a pause. */
  onlyWaking?: boolean;
}

function planOwner(sections: readonly Section[], statuses: readonly OwnedStatus[]) {
  const lastSyncAt = Math.max(0, ...statuses.map(({ checkedAt }) => checkedAt));
  const bySection = keyBy(statuses, ({ sectionId }) => sectionId);
  return sections.map((section) => {
    const status = bySection[section.id] ?? NEVER_SYNCED;
    const dueSince = Math.max(status.dueAt, status.checkedAt);
    const isOverdue =
      section.tier !== 'roster' && section.tier !== 'idle' && lastSyncAt - dueSince > OVERDUE.after;
    return isOverdue
      ? { section, status, priority: OVERDUE.priority, overdueSince: dueSince }
      : { section, status, priority: priorityOf(section.tier), overdueSince: 0 };
  });
}

/** Each section of each signed-in owner within the scope, most urgent first, with its status. */
export async function planRound(db: Db, sections: readonly Section[], scope: RoundScope) {
  const owners = (await listOwners(db)).filter(
    (owner) => !owner.isSignedOut && (scope.ownerIds?.includes(owner.id) ?? true)
  );
  const statuses = groupBy(
    await listStatuses(db, { isWaking: scope.onlyWaking }),
    ({ ownerId }) => ownerId
  );
  const wanted = sections.filter((section) => scope.sectionIds?.includes(section.id) ?? true);

  // Owner by owner within a tier, so that rows fill whole and large replies mix with small ones.
  const plan = [nobody, ...owners].flatMap((owner) =>
    planOwner(
      wanted.filter((section) => section.ownerKinds.includes(owner.kind)),
      statuses[owner.id] ?? []
    )
      .filter(({ status }) => status.wakesWhenDue || !scope.onlyWaking)
      .map((step) => ({ owner, ...step }))
  );
  return sortBy(plan, [
    ({ priority }) => -priority,
    'overdueSince',
    ({ section }) => -priorityOf(section.tier),
  ]);
}
