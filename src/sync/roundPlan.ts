import { groupBy, sortBy } from 'es-toolkit';
import { listOwners } from '@/db/owners';
import { listStatuses } from '@/db/sync/sectionStatuses';
import type { Db } from '@/db/tables';
import { NEVER_SYNCED, type SectionStatus } from '@/features/sync/sectionStatus';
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

const lastCheckOf = (statuses: readonly SectionStatus[]) =>
  Math.max(0, ...statuses.map(({ checkedAt }) => checkedAt));

function urgencyOf({ tier }: Section, status: SectionStatus, lastSyncAt: number) {
  const dueSince = Math.max(status.dueAt, status.checkedAt);
  const isOverdue = tier !== 'roster' && tier !== 'idle' && lastSyncAt - dueSince > OVERDUE.after;
  return isOverdue
    ? { priority: OVERDUE.priority, overdueSince: dueSince }
    : { priority: priorityOf(tier), overdueSince: 0 };
}

/** Each section of each signed-in owner within the scope, most urgent first, with its status. */
export async function planRound(db: Db, sections: readonly Section[], scope: RoundScope) {
  const owners = (await listOwners(db)).filter(
    (owner) => !owner.isSignedOut && (scope.ownerIds?.includes(owner.id) ?? true)
  );
  const statuses = await listStatuses(db, { isWaking: scope.onlyWaking });
  const statusesOf = groupBy(statuses, ({ ownerId }) => ownerId);
  const wanted = sections.filter((section) => scope.sectionIds?.includes(section.id) ?? true);

  // Owner by owner within a tier, so that rows fill whole and large replies mix with small ones.
  const plan = [nobody, ...owners].flatMap((owner) => {
    const own = statusesOf[owner.id] ?? [];
    const lastSyncAt = lastCheckOf(owner === nobody ? statuses : own);
    return wanted
      .filter((section) => section.ownerKinds.includes(owner.kind))
      .flatMap((section) => {
        const status = own.find(({ sectionId }) => sectionId === section.id) ?? NEVER_SYNCED;
        if (scope.onlyWaking && !status.wakesWhenDue) return [];
        return { owner, section, status, ...urgencyOf(section, status, lastSyncAt) };
      });
  });
  return sortBy(plan, [
    ({ priority }) => -priority,
    'overdueSince',
    ({ section }) => -priorityOf(section.tier),
  ]);
}
