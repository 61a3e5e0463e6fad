import type { CorporationTransaction, JobBase, Owner } from '../../world/types';
import { killmailsById } from '../../world/lookUp';
import { positiveInteger } from '../checks';
import { found } from '../errors';
import type { Call } from '../route';

const TRANSACTIONS_A_CALL = 2500;
const COMPLETED = ['delivered', 'cancelled', 'reverted'];

/** The row that `from_id` names comes back again, which is the harder case for a client. */
export function transactionsFrom(rows: CorporationTransaction[], { query }: Call) {
  const highest = query.from_id ? positiveInteger('from_id', query.from_id) : Infinity;
  return rows
    .filter((row) => row.transaction_id <= highest)
    .sort((a, b) => b.transaction_id - a.transaction_id)
    .slice(0, TRANSACTIONS_A_CALL);
}

export function jobsAskedFor({ jobs }: { jobs: JobBase[] }, { query }: Call) {
  return query.include_completed === 'true'
    ? jobs
    : jobs.filter((job) => !COMPLETED.includes(job.status));
}

export function contractItems(owner: Owner, call: Call) {
  return found(owner.contractItems[call.id('contract_id')], 'Contract not found!');
}

/** An id that the world lacks is listed too, and asking for its detail is refused with a 422. */
export function killmailKeys(ids: number[], { world }: Call) {
  const hashes = new Map(
    killmailsById(world, ids).map(({ detail, hash }) => [detail.killmail_id, hash])
  );
  return [...new Set(ids)]
    .sort((a, b) => b - a)
    .map((id) => ({ killmail_id: id, killmail_hash: hashes.get(id) ?? '0'.repeat(40) }));
}
