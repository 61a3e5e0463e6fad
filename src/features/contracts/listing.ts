import type { Contract } from './contract';

const UNFINISHED = ['outstanding', 'in_progress'];

/**
 * How one owner's copy of a contract ranks among the others. The copy that is furthest along is the
 * freshest; between equals, the owner closest to the contract has it. A corporation also lists what
 * strangers offer its alliance, and those are not its own.
 */
export function listingOf(contract: Contract, owner: { id: number; kind: string }) {
  const { status, assigneeId, acceptorId, issuerId, forCorporationId } = contract;
  const parties = [assigneeId, acceptorId, issuerId, forCorporationId];
  const closeness = parties.lastIndexOf(owner.id) + 1;
  const isOwn = closeness > 0 || owner.kind === 'character';
  const progress = [...UNFINISHED, status].indexOf(status) + 1;
  return { isOwn, precedence: isOwn ? progress * (parties.length + 1) + closeness : 0 };
}
