import type { Confirmation } from '@/features/sync/freshness';
import { NEVER_SYNCED, type OwnedStatus, type SectionStatus } from '@/features/sync/sectionStatus';
import { upsertRows } from '../bulk';
import type { Db } from '../tables';

const statuses = (db: Db) =>
  db
    .selectFrom('sectionStatuses')
    .select(['ownerId', 'sectionId', 'checkedAt', 'confirmedAt', 'dueAt', 'wakesWhenDue'])
    .select(['failures', 'problem', 'httpStatus', 'skippedRows']);

export function listStatuses(
  db: Db,
  only: { ownerIds?: readonly number[]; sectionIds?: readonly string[]; isWaking?: boolean } = {}
): Promise<OwnedStatus[]> {
  let query = statuses(db);
  if (only.ownerIds) query = query.where('ownerId', 'in', only.ownerIds);
  if (only.sectionIds) query = query.where('sectionId', 'in', only.sectionIds);
  if (only.isWaking) query = query.where('wakesWhenDue', '=', 1);
  return query.execute();
}

/** One row an owner, since screens read this again all through a sync. */
export function listConfirmations(db: Db, sectionIds: readonly string[]): Promise<Confirmation[]> {
  return db
    .selectFrom('sectionStatuses')
    .select(({ fn }) => [
      'ownerId',
      fn.count<number>('confirmedAt').as('sections'),
      fn.min('confirmedAt').as('oldestAt'),
    ])
    .where('sectionId', 'in', sectionIds)
    .groupBy('ownerId')
    .execute();
}

export function listTroubledStatuses(db: Db): Promise<OwnedStatus[]> {
  return statuses(db).where('problem', 'is not', null).execute();
}

export async function readStatus(db: Db, ownerId: number, sectionId: string) {
  const [status] = await listStatuses(db, { ownerIds: [ownerId], sectionIds: [sectionId] });
  return status ?? NEVER_SYNCED;
}

export function saveStatus(db: Db, ownerId: number, sectionId: string, status: SectionStatus) {
  const row = { ...status, ownerId, sectionId };
  return upsertRows(db, 'sectionStatuses', ['ownerId', 'sectionId'], [row]);
}

/** Lets an owner's failed sections try again at once. */
export async function forgiveFailures(db: Db, ownerId: number) {
  await db
    .updateTable('sectionStatuses')
    .set({ dueAt: 0, failures: 0, problem: null, httpStatus: null })
    .where('ownerId', '=', ownerId)
    .where('problem', 'is not', null)
    .execute();
}
