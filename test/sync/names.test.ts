import { range } from 'es-toolkit';
import { mention } from '@/db/names/mentions';
import { DAY, MINUTE } from '@/features/time';
import { aPilot, JITA } from '~/dev/standIn/world/builders';
import { launch } from '../support/launch';

const STRUCTURE = 1_030_000_000_001;
const party = (id, name) => ({ id, name, category: 'character' });

test('one unknown id does not cost the others their names, and is not asked for again', async () => {
  const app = await launch({ names: [party(91000001, 'Ada'), party(91000003, 'Cy')] });
  const parties = [91000001, 91000002, 91000003];

  await mention(app.db, { parties });
  await app.settled();
  expect((await app.rows('names')).map(({ name }) => name)).toEqual(['Ada', 'Cy']);

  app.standIn.log.length = 0;
  await mention(app.db, { parties });
  await app.syncAfter(DAY);
  expect(app.requests(/names/)).toEqual([]);
});

test('ids that the lookup cannot name are never sent to it', async () => {
  const app = await launch();
  const unnameable = [0, 1, 2, 2004, 40009077, STRUCTURE, null];

  await mention(app.db, { parties: unnameable, places: unnameable, types: [0, 587] });
  await app.sync();

  expect(app.requests(/names/)).toEqual([]);
});

test('a structure closed to one character is named through another', async () => {
  const [stranger, resident] = [aPilot(), aPilot()];
  stranger.location = resident.location = { solar_system_id: JITA, structure_id: STRUCTURE };
  const structures = [
    {
      id: STRUCTURE,
      name: 'Home',
      solar_system_id: JITA,
      owner_id: 1,
      access: [resident.id],
    },
  ];
  const app = await launch({ pilots: [stranger, resident], signedIn: [stranger], structures });
  await app.signIn(resident);
  await app.syncAfter(DAY);

  expect(app.requests(/structures/).map(({ status }) => status)).toEqual([403, 200]);
  expect(await app.rows('places')).toContainEqual({ id: STRUCTURE, name: 'Home', systemId: JITA });
});

test('closed structures are asked for ten a minute', async () => {
  const pilot = aPilot();
  const app = await launch({ pilots: [pilot] });

  await mention(app.db, { places: range(STRUCTURE, STRUCTURE + 25) }, pilot.id);
  await app.settled();
  expect(app.requests(/structures/)).toHaveLength(10);

  await app.advance(3 * MINUTE);
  expect(app.requests(/structures/)).toHaveLength(25);
});

test.each([{ status: 404 }, { status: 400 }, { status: 404, notJson: true }])(
  'a lookup that meets %j gives up on no id, and is not halved',
  async (effect) => {
    const app = await launch({ names: [party(91000001, 'Ada'), party(91000003, 'Cy')] });
    const mend = app.standIn.faults.add({ match: { path: /names/ }, effect });

    await mention(app.db, { parties: [91000001, 91000003] });
    await app.settled();
    expect(app.requests(/names/)).toHaveLength(1);

    mend();
    await app.syncAfter(15 * MINUTE);
    expect((await app.rows('names')).map(({ name }) => name)).toEqual(['Ada', 'Cy']);
  }
);

test('a type that the lookup refuses is named by its own route', async () => {
  const extraTypes = [{ type_id: 99_001, name: 'Novelty', group_id: 18, published: true }];
  const app = await launch({ extraTypes });
  const body = { error: 'Ensure all IDs are valid before resolving.' };
  app.standIn.faults.add({ match: { path: /names/ }, effect: { status: 404, body } });

  await mention(app.db, { types: [99_001] });
  await app.settled();
  await app.sync();

  const type = app.db.selectFrom('itemTypes').select('name').where('id', '=', 99_001);
  expect(await type.execute()).toEqual([{ name: 'Novelty' }]);
});

const openStructures = (count) =>
  range(STRUCTURE, STRUCTURE + count).map((id) => ({
    id,
    name: `Keep ${id - STRUCTURE}`,
    solar_system_id: JITA,
    owner_id: 1,
    access: 'everyone',
  }));

const structureNames = (app) =>
  app.db.selectFrom('places').select('name').where('id', '>=', STRUCTURE).execute();

test.each([{ status: 500 }, { notJson: true }])(
  'a structure that keeps answering %j holds up no other, and is named once it recovers',
  async (effect) => {
    const pilot = aPilot();
    const app = await launch({ pilots: [pilot], structures: openStructures(3) });
    const mend = app.standIn.faults.add({ match: { path: new RegExp(`${STRUCTURE}$`) }, effect });

    await mention(app.db, { places: range(STRUCTURE, STRUCTURE + 3) }, pilot.id);
    await app.settled();
    await app.advance(DAY);
    expect(await structureNames(app)).toEqual([{ name: 'Keep 1' }, { name: 'Keep 2' }]);
    expect(app.requests(/structures/).length).toBeLessThan(10);

    mend();
    await app.sync();
    expect(await structureNames(app)).toHaveLength(3);
  }
);
