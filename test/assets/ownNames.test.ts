import { DAY, HOUR } from '@/features/time';
import { anAssembled, aStack, AUTOCANNON, CONTAINER, JITA_NAME, RIFTER } from './goods';
import { launchOwning, rowsByPlace, statusOf } from './setUp';

const NAMES = /assets\/names/;
const ownNames = async (app) => (await rowsByPlace(app, {}, (row) => row.ownName))[JITA_NAME];
const askedIds = (app) => app.requests(NAMES).map(({ ids }) => ids);

test('only ships and containers are asked about: new ones at once, the rest daily', async () => {
  const [ship, box] = [anAssembled(RIFTER), anAssembled(CONTAINER)];
  const { app, pilot } = await launchOwning([anAssembled(AUTOCANNON), aStack(RIFTER, 2), ship], {
    assetNames: { [ship.item_id]: 'Before' },
  });

  pilot.assets.push(box);
  pilot.assetNames[ship.item_id] = 'After';
  await app.syncAfter(2 * HOUR);
  expect(askedIds(app)).toEqual([[ship.item_id], [box.item_id]]);
  expect(await ownNames(app)).toEqual([null, null, 'Before', null]);

  await app.syncAfter(DAY);
  expect(await ownNames(app)).toEqual([null, null, 'After', null]);
});

test('names that fail leave the assets whole, and a refused item is not asked about again', async () => {
  const { app, pilot } = await launchOwning([]);
  pilot.assets.push(anAssembled(RIFTER));
  app.standIn.faults.add({ match: { path: NAMES }, times: 1, effect: { status: 500 } });
  await app.syncAfter(2 * HOUR);

  expect(await rowsByPlace(app)).toEqual({ [JITA_NAME]: ['Rifter'] });
  expect(await statusOf(app, pilot)).toMatchObject({ problem: null });
  expect(await statusOf(app, pilot, 'assetNames')).toMatchObject({ problem: 'server' });

  const body = { error: 'Invalid IDs in the request' };
  app.standIn.faults.add({ match: { path: NAMES }, effect: { status: 404, body } });
  await app.syncAfter(2 * DAY);
  expect(app.requests(NAMES).map(({ status }) => status)).toEqual([500, 404]);
});
