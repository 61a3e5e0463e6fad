import { seedGameData } from '@/db/gameData/seed';
import { DAY, HOUR, MINUTE } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { generateNewTypes } from '~/dev/standIn/world/generate/newTypes';
import { launch } from '../support/launch';
import { requirementsOf, rowOf } from './support';

const RETRIEVER = 17478;
const MINING_BARGE = 17940;

const typeRequests = (app) => app.requests(/universe\/types/);

async function rereadEverything(app) {
  let asked;
  do {
    asked = typeRequests(app).length;
    await app.syncAfter(15 * MINUTE);
  } while (typeRequests(app).length > asked);
}

test('re-reading starts a minute after the first sync, and then takes one slice a sync', async () => {
  const app = await launch({ pilots: [aPilot()] });
  expect(typeRequests(app)).toEqual([]);

  await app.advance(MINUTE);
  await app.sync();
  await app.advance(5 * HOUR);
  expect(typeRequests(app)).toHaveLength(60);

  await app.sync();
  expect(new Set(typeRequests(app).map(({ path }) => path)).size).toBe(120);
});

test('a changed hull is corrected, checked monthly by ETag, and read afresh over a new bundle', async () => {
  const app = await launch({ pilots: [aPilot()], extraTypes: generateNewTypes() });
  const answers = () => app.requests(/types\/17478/).map(({ status }) => status);
  const bundled = await rowOf(app, 'itemTypes', RETRIEVER);
  const corrected = [{ skillId: MINING_BARGE, level: 2 }];
  // Fewer types to get through, so that each pass is a few syncs.
  const keepFewTypes = () =>
    app.db
      .deleteFrom('itemTypes')
      .where('categoryId', 'in', [6, 16])
      .where('name', 'not like', 'R%')
      .execute();
  await keepFewTypes();

  await rereadEverything(app);
  expect(await requirementsOf(app, RETRIEVER)).toEqual(corrected);
  expect(await rowOf(app, 'itemTypes', RETRIEVER)).toEqual(bundled);

  await app.syncAfter(29 * DAY);
  expect(answers()).toEqual([200]);
  await app.advance(DAY);
  await rereadEverything(app);
  expect(answers()).toEqual([200, 304]);

  await app.db.updateTable('gameDataEdition').set({ version: 'earlier' }).execute();
  await seedGameData(app.db);
  expect(await requirementsOf(app, RETRIEVER)).not.toEqual(corrected);
  await keepFewTypes();
  await rereadEverything(app);
  expect(await requirementsOf(app, RETRIEVER)).toEqual(corrected);
});
