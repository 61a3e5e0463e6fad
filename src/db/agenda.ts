import { keyBy } from 'es-toolkit';
import { sql } from 'kysely';
import { NEVER_STARTED } from '@/features/agenda/deadline';
import { listAccounts, listMutes } from './accounts';
import { listLiveContracts } from './contracts';
import { listJobDeadlines } from './industry';
import { placeName } from './names/lookups';
import { listOrderDeadlines } from './orders';
import { listExtractorDeadlines } from './planets/colonies';
import type { Db } from './tables';

/** The time by which about `count` deadlines will have passed. Null when there are not so many. */
async function findHorizon(db: Db, from: number, count: number) {
  const { rows } = await sql<{ endsAt: number }>`select endsAt from (
      select endsAt from industryJobs
      union all select endsAt from extractors
      union all select endsAt from marketOrders where not isClosed)
    where endsAt > ${from} order by endsAt limit 1 offset ${count}`.execute(db);
  return rows[0]?.endsAt ?? null;
}

/** Couriers come with the systems at their two ends. */
async function listContractDeadlines(db: Db) {
  const [contracts, routes] = await Promise.all([
    listLiveContracts(db),
    db
      .selectFrom('contracts')
      .innerJoin('places as origin', 'origin.id', 'startId')
      .innerJoin('places as destination', 'destination.id', 'endId')
      .select([
        'contractId',
        placeName('origin.systemId').as('from'),
        placeName('destination.systemId').as('to'),
      ])
      .where('contracts.kind', '=', 'courier')
      .where('isOwn', '=', 1)
      .where('dueAt', 'is not', null)
      .execute(),
  ]);
  const routeById = keyBy(routes, ({ contractId }) => contractId);
  return contracts.map((contract) => ({ ...contract, route: routeById[contract.contractId] }));
}

/**
 * All that the agenda is made of but the roster. It is whole up to `horizon`, which lies about
 * `count` deadlines after `from`, or is null when nothing was left out.
 */
export async function readAgendaFacts(db: Db, from: number, count: number) {
  const horizon = await findHorizon(db, from, count);
  const [accounts, mutes, jobs, extractors, orders, contracts] = await Promise.all([
    listAccounts(db),
    listMutes(db),
    listJobDeadlines(db, horizon ?? undefined),
    listExtractorDeadlines(db),
    listOrderDeadlines(db, horizon ?? undefined),
    listContractDeadlines(db),
  ]);
  return { horizon, accounts, mutes, jobs, extractors, orders, contracts };
}

async function listFirstExtractorStops(db: Db) {
  const stops = await db
    .selectFrom('extractors')
    .select(['characterId', 'pinId'])
    .select(sql<number>`min(coalesce(endsAt, ${NEVER_STARTED}))`.as('endsAt'))
    .groupBy('characterId')
    .execute();
  return stops.map((stop) => ({ ...stop, planetName: '', planetType: '', systemName: null }));
}

/** The few facts that give the same count of alerts as all would, at any time up to `until`. */
export async function readBadgeFacts(db: Db, until: number) {
  const [accounts, mutes, jobs, extractors] = await Promise.all([
    listAccounts(db),
    listMutes(db),
    listJobDeadlines(db, until),
    listFirstExtractorStops(db),
  ]);
  return { accounts, mutes, jobs, extractors, orders: [], contracts: [] };
}
