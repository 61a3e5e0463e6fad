import { mention } from '@/db/names/mentions';
import { listTroubledStatuses } from '@/db/sync/sectionStatuses';
import { DAY, HOUR, MINUTE } from '@/features/time';
import { aPilot, THE_FORGE } from '~/dev/standIn/world/builders';
import { generateNewTypes, NEW_SHIP, NEW_SKILL } from '~/dev/standIn/world/generate/newTypes';
import { launch } from '../support/launch';
import { requirementsOf, rowOf, staticRequests } from './support';

const aType = (id, groupId) => ({
  type_id: id,
  name: `Type ${id}`,
  group_id: groupId,
  published: true,
  volume: 2,
});

const ORE = 990_100;
const STATION = 60_099_001;
const SYSTEM = 30_099_001;

const newCorner = () => ({
  extraTypes: [aType(ORE, 9001)],
  extraGroups: [{ group_id: 9001, name: 'Rare Ore', category_id: 25 }],
  extraStations: [{ station_id: STATION, name: 'Farhold I - Depot', system_id: SYSTEM }],
  extraSystems: [
    { system_id: SYSTEM, name: 'Farhold', security_status: 0.42, region_id: THE_FORGE },
  ],
});

test('the first sync, and nothing before it, brings the ships and skills that the bundle lacks', async () => {
  const pilot = aPilot();
  const app = await launch({ pilots: [pilot], extraTypes: generateNewTypes(), signedIn: [] });
  await app.sync();
  expect(app.requests(/universe|status/)).toEqual([]);

  await app.signIn(pilot);

  expect(await rowOf(app, 'itemTypes', NEW_SHIP.id)).toMatchObject({
    name: NEW_SHIP.name,
    categoryId: 6,
    isPublished: 1,
  });
  expect(await requirementsOf(app, NEW_SHIP.id)).toContainEqual({
    skillId: NEW_SKILL.id,
    level: 1,
  });
  expect(await rowOf(app, 'skillTypes', NEW_SKILL.id)).toMatchObject({
    rank: 4,
    primaryAttribute: 'perception',
  });
  expect(app.requests(/universe\/types/)).toHaveLength(2);
});

test('groups are listed again only for a new version of the game, however much it adds', async () => {
  const app = await launch({ pilots: [aPilot()] });
  app.world.extraGroups.push({ group_id: 9002, name: 'Ark', category_id: 6 });
  app.world.extraTypes = Array.from({ length: 70 }, (_, index) => aType(991_000 + index, 9002));
  const arks = () =>
    app.db.selectFrom('itemTypes').select('id').where('groupId', '=', 9002).execute();

  await app.syncAfter(DAY);
  expect(app.requests(/categories/)).toHaveLength(2);

  app.world.serverVersion = '3100001';
  await app.syncAfter(HOUR);
  expect(await rowOf(app, 'itemGroups', 9002)).toMatchObject({ name: 'Ark' });
  expect(await arks()).toHaveLength(70);
});

test('a type, station or system met anywhere is filled in', async () => {
  const app = await launch({ pilots: [aPilot()], ...newCorner() });

  await mention(app.db, { types: [ORE], places: [STATION] });
  await app.settled();

  expect(await rowOf(app, 'itemTypes', ORE)).toMatchObject({
    groupId: 9001,
    categoryId: 25,
    volume: 2,
  });
  expect(await rowOf(app, 'places', STATION)).toMatchObject({ systemId: SYSTEM });
  expect(await rowOf(app, 'solarSystems', SYSTEM)).toMatchObject({
    security: 0.42,
    regionId: THE_FORGE,
  });
});

test('without the static routes, names alone show, nothing errors, and asking stops', async () => {
  const pilot = aPilot();
  const app = await launch({ pilots: [pilot], ...newCorner(), signedIn: [] });
  const bringBack = app.standIn.faults.add({ effect: { staticRoutesGone: true } });
  await app.signIn(pilot);

  await mention(app.db, { types: [ORE], places: [STATION] });
  await app.settled();
  await app.restart();
  await app.syncAfter(40 * DAY);

  expect(await rowOf(app, 'itemTypes', ORE)).toMatchObject({ name: `Type ${ORE}`, groupId: null });
  expect(await rowOf(app, 'places', STATION)).toMatchObject({ name: 'Farhold I - Depot' });
  expect(await listTroubledStatuses(app.db)).toEqual([]);
  expect(staticRequests(app)).toHaveLength(1);

  bringBack();
  app.world.serverVersion = '3100001';
  await app.syncAfter(HOUR);
  expect(await rowOf(app, 'itemTypes', ORE)).toMatchObject({ groupId: 9001 });
});

test('one type that the game denies is asked for once, and holds up no other', async () => {
  const pilot = aPilot();
  const app = await launch({ pilots: [pilot], extraTypes: generateNewTypes(), signedIn: [] });
  const path = new RegExp(`types/${NEW_SKILL.id}`);
  app.standIn.faults.add({ match: { path }, effect: { status: 404 } });
  await app.signIn(pilot);
  await app.sync();

  expect(await rowOf(app, 'itemTypes', NEW_SHIP.id)).toMatchObject({ categoryId: 6 });
  expect(await rowOf(app, 'itemTypes', NEW_SKILL.id)).toMatchObject({ name: NEW_SKILL.name });
  expect(app.requests(path)).toHaveLength(1);
});

test('a listing that fails spends few errors, and is finished by the retry', async () => {
  const pilot = aPilot();
  const app = await launch({ pilots: [pilot], extraTypes: generateNewTypes(), signedIn: [] });
  const mend = app.standIn.faults.add({ match: { path: /groups/ }, effect: { status: 500 } });
  await app.signIn(pilot);
  expect(app.requests(/groups/)).toHaveLength(3);

  mend();
  await app.advance(MINUTE);
  expect(await rowOf(app, 'itemTypes', NEW_SHIP.id)).toBeDefined();
});
