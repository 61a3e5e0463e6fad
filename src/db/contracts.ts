import { sql, type NotNull, type SqlBool } from 'kysely';
import type { OwnerIds } from '@/features/owners';
import { partyName, placeName, placeSecurity, typeCategory, typeName } from './names/lookups';
import { ownedBy } from './owners';
import { holdsWords } from './search';
import type { Db } from './tables';

export interface ContractFilter {
  ownerIds: OwnerIds;
  view: 'open' | 'history' | 'alliance';
  search: string;
  /** Offers that ran out by this time belong to history. */
  asOf: number;
}

export type ListedContract = Awaited<ReturnType<typeof listContracts>>[number];
export type ContractItem = Awaited<ReturnType<typeof listContractItems>>[number];

const NAMES = [
  partyName('own.issuerId').as('issuerName'),
  partyName('own.forCorporationId').as('forCorporationName'),
  partyName('own.assigneeId').as('assigneeName'),
  partyName('own.acceptorId').as('acceptorName'),
  placeName('own.startId').as('startName'),
  placeName('own.endId').as('endName'),
] as const;

const DETAILS = [
  ...NAMES,
  placeSecurity('own.startId').as('startSecurity'),
  placeSecurity('own.endId').as('endSecurity'),
] as const;

/** One row for each contract that any of these owners lists. */
function contractsOf(db: Db, ownerIds: OwnerIds) {
  const isTheCopyThatCounts = sql<SqlBool>`not exists (select 1 from contracts as other
    indexed by contractsById
    where other.contractId = own.contractId and ${ownedBy('other.ownerId', ownerIds)}
    and (other.precedence, other.ownerId) > (own.precedence, own.ownerId))`;
  return db
    .selectFrom('contracts as own')
    .where(ownedBy('own.ownerId', ownerIds))
    .where(isTheCopyThatCounts);
}

function filteredContracts(db: Db, { ownerIds, view, search, asOf }: ContractFilter) {
  const names = sql.join(NAMES.map(({ expression }) => expression));
  const words = sql`concat_ws(' ', title, replace(kind, '_', ' '), ${names})`;
  const isOpen = sql`(status = 'in_progress' or status = 'outstanding' and dueAt > ${asOf})`;
  const isInView = {
    open: sql<SqlBool>`isOwn and ${isOpen}`,
    history: sql<SqlBool>`isOwn and not ${isOpen}`,
    alliance: sql<SqlBool>`not isOwn`,
  };
  return contractsOf(db, ownerIds).where(isInView[view]).where(holdsWords(words, search));
}

/** Open contracts by the soonest deadline, and the rest by the latest news. */
export function listContracts(db: Db, filter: ContractFilter, limit: number) {
  const order = {
    open: sql`dueAt`,
    history: sql`coalesce(dueAt, completedAt, issuedAt) desc`,
    alliance: sql`dueAt desc nulls last`,
  };
  return filteredContracts(db, filter)
    .selectAll()
    .select(DETAILS)
    .orderBy(order[filter.view])
    .orderBy('contractId', 'desc')
    .limit(limit)
    .execute();
}

export async function countContracts(db: Db, filter: Omit<ContractFilter, 'view'>) {
  const countIn = (view: ContractFilter['view']) =>
    sql<number>`${filteredContracts(db, { ...filter, view }).select(sql`count(*)`.as('count'))}`;
  return db
    .selectNoFrom([
      countIn('open').as('open'),
      countIn('history').as('history'),
      countIn('alliance').as('alliance'),
    ])
    .executeTakeFirstOrThrow();
}

export async function findContract(db: Db, contractId: number) {
  const found = contractsOf(db, null).where('contractId', '=', contractId);
  return (await found.selectAll().select(DETAILS).executeTakeFirst()) ?? null;
}

/** The player's own contracts that had not ended at the last sync, soonest deadline first. */
export function listLiveContracts(db: Db, ownerIds: OwnerIds = null) {
  return contractsOf(db, ownerIds)
    .select(['contractId', 'ownerId', 'kind', 'status', 'title', 'dueAt'])
    .select(['price', 'reward', 'collateral'])
    .where('isOwn', '=', 1)
    .where('dueAt', 'is not', null)
    .$narrowType<{ dueAt: NotNull }>()
    .orderBy('dueAt')
    .execute();
}

export async function listContractIds(db: Db, ownerId: number): Promise<number[]> {
  const listed = db.selectFrom('contracts').select('contractId').where('ownerId', '=', ownerId);
  return (await listed.execute()).map(({ contractId }) => contractId);
}

/** Like stacks as one, the most valuable first. A blueprint copy has no market value. */
export function listContractItems(db: Db, ownerId: number, contractId: number) {
  return db
    .selectFrom('contractItems as item')
    .leftJoin('prices', 'prices.typeId', 'item.typeId')
    .select([
      'item.typeId',
      'isIncluded',
      'isCopy',
      sql<number>`sum(quantity)`.as('quantity'),
      sql<number>`iif(isCopy, 0, total(quantity * price))`.as('value'),
      typeName('item.typeId').as('typeName'),
      typeCategory('item.typeId').as('categoryId'),
    ])
    .where((where) => where.and({ ownerId, contractId }))
    .groupBy(['item.typeId', 'isIncluded', 'isCopy'])
    .orderBy('value', 'desc')
    .execute();
}
