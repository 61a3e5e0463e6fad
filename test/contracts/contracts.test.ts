import fc from 'fast-check';
import {
  countContracts,
  listContractItems,
  listContracts,
  listLiveContracts,
} from '@/db/contracts';
import { deleteOwner } from '@/db/owners';
import { contractStateOf, contractTotalsOf } from '@/features/contracts/contract';
import { listingOf } from '@/features/contracts/listing';
import { DAY, HOUR, SECOND } from '@/features/time';
import { clearCache } from '@/sync/clearing';
import { contractItems, waitAfter } from '@/sync/sections/contracts/contractItems';
import { aCorporation, aPilot } from '~/dev/standIn/world/builders';
import { esiTime } from '~/dev/standIn/world/esiTime';
import { aContract, aContractItem } from '~/dev/standIn/world/tradeBuilders';
import { eventually } from '../support/eventually';
import { launch, NOW } from '../support/launch';

const OPEN = { ownerIds: null, view: 'open', search: '', asOf: NOW };

const listed = (app, filter) => listContracts(app.db, { ...OPEN, ...filter }, 50);

test('a contract shows once however many owners list it, and alliance offers stay apart', async () => {
  const corporation = aCorporation();
  const director = aPilot({ corporationId: corporation.id, roles: ['Director'] });
  const buyer = aPilot();
  const sale = aContract(NOW, {
    issuer_id: director.id,
    issuer_corporation_id: corporation.id,
    for_corporation: true,
    assignee_id: buyer.id,
  });
  director.contracts = buyer.contracts = [sale];
  corporation.contracts = [
    sale,
    aContract(NOW, { issuer_id: 95_000_001, assignee_id: 99_000_001 }),
  ];
  const app = await launch({ pilots: [director, buyer], corporations: [corporation] });
  await app.linkDirector(director);

  expect(await listed(app)).toMatchObject([
    { ownerId: corporation.id, assigneeName: buyer.name, acceptorId: null },
  ]);
  expect(await listed(app, { ownerIds: [buyer.id], search: 'jita exchange' })).toMatchObject([
    { ownerId: buyer.id },
  ]);
  expect(await countContracts(app.db, OPEN)).toEqual({ open: 1, history: 0, alliance: 1 });
  expect(await listLiveContracts(app.db)).toHaveLength(1);

  await deleteOwner(app.db, corporation.id);
  expect(await listed(app)).toMatchObject([{ ownerId: director.id }]);
});

test('by the clock, an offer expires and a courier becomes overdue', async () => {
  const pilot = aPilot();
  const terms = { issuer_id: pilot.id, date_expired: esiTime(NOW + HOUR) };
  pilot.contracts = [
    aContract(NOW, { ...terms, price: 70 }),
    aContract(NOW, {
      ...terms,
      type: 'courier',
      status: 'in_progress',
      date_accepted: esiTime(NOW),
      days_to_complete: 3,
      reward: 5,
      collateral: 900,
    }),
    aContract(NOW, { ...terms, status: 'finished_issuer' }),
  ];
  const app = await launch({ pilots: [pilot] });
  const live = await listLiveContracts(app.db);
  const statesAt = (now, contracts = live) =>
    contracts.map((contract) => contractStateOf(contract, now));

  expect(statesAt(NOW)).toEqual(['outstanding', 'inProgress']);
  expect(statesAt(NOW + HOUR)).toEqual(['expired', 'inProgress']);

  const late = NOW + 3 * DAY;
  const { asOf, ...totals } = contractTotalsOf(live, late);
  expect(totals).toEqual({ open: 1, overdue: 1, dueToday: 0, value: 5, collateral: 900 });
  expect(statesAt(late, await listed(app, { asOf }))).toEqual(['overdue']);
  expect(statesAt(late, await listed(app, { asOf, view: 'history' }))).toEqual([
    'expired',
    'finished',
  ]);
});

test('items load only on demand, wait out a 520, and go with their contract', async () => {
  const pilot = aPilot();
  const [kept, lost] = (pilot.contracts = [1, 2].map(() =>
    aContract(NOW, { issuer_id: pilot.id })
  ));
  pilot.contractItems[kept.contract_id] = [
    aContractItem({ quantity: 2 }),
    aContractItem({ quantity: 3 }),
    aContractItem({ type_id: 691, raw_quantity: -2 }),
  ];
  const prices = [34, 691].map((type_id) => ({ type_id, average_price: 4 }));
  const app = await launch({ pilots: [pilot], prices });
  const open = ({ contract_id }) =>
    app.core.sync.pullNow({ id: pilot.id, kind: 'character' }, contractItems, { contract_id });
  const itemsOf = ({ contract_id }) => listContractItems(app.db, pilot.id, contract_id);
  expect(app.requests(/items$/)).toEqual([]);

  app.standIn.faults.add({ match: { path: /items$/ }, times: 1, effect: { status: 520 } });
  const wait = await open(kept).catch((error) => waitAfter(error, NOW));
  expect(wait).toBeGreaterThanOrEqual(10 * SECOND);
  await app.advance(wait);

  for (const contract of [kept, lost, lost]) await open(contract);
  expect(app.requests(/items$/).map(({ status }) => status)).toEqual([520, 200, 404]);
  expect(await itemsOf(kept)).toMatchObject([
    { typeName: 'Tritanium', quantity: 5, value: 20 },
    { isCopy: 1, value: 0 },
  ]);

  pilot.contracts = [];
  await app.syncAfter(HOUR);
  expect(await itemsOf(kept)).toEqual([]);
  expect((await app.rows('heldPages')).filter(({ path }) => path.endsWith('/items'))).toEqual([]);
});

test('items that are being confirmed as the cache is cleared are fetched again', async () => {
  const pilot = aPilot();
  const [{ contract_id }] = (pilot.contracts = [aContract(NOW, { issuer_id: pilot.id })]);
  pilot.contractItems[contract_id] = [aContractItem()];
  const app = await launch({ pilots: [pilot] });
  const open = () =>
    app.core.sync.pullNow({ id: pilot.id, kind: 'character' }, contractItems, { contract_id });
  await open();
  await app.advance(2 * HOUR);
  const release = app.standIn.faults.add({ match: { path: /items$/ }, effect: { hang: true } });
  const opening = open();
  await eventually(() => expect(app.requests(/items$/)).toHaveLength(2));

  await clearCache(app.core);
  release();
  await opening;

  expect(await app.rows('contractItems')).toHaveLength(1);
});

test('a copy that is further along outranks any owner’s stale one', () => {
  const party = fc.integer({ min: 1, max: 4 });
  const parties = fc.record({
    issuerId: party,
    forCorporationId: party,
    assigneeId: party,
    acceptorId: party,
  });
  const stages = fc.subarray(['outstanding', 'in_progress', 'finished'], {
    minLength: 2,
    maxLength: 2,
  });
  fc.assert(
    fc.property(parties, stages, party, party, (contract, [earlier, later], staleId, freshId) => {
      const rank = (status, id) =>
        listingOf({ ...contract, status }, { id, kind: 'character' }).precedence;
      expect(rank(later, freshId)).toBeGreaterThan(rank(earlier, staleId));
    }),
    { seed: 1 }
  );
});
