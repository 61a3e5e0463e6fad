import { createAccount, setMuted } from '@/db/accounts';
import { insertRows } from '@/db/bulk';
import { insertPlan } from '@/db/plans';
import { saveRosterOrder } from '@/db/rosterOrder';
import { generateWorld } from '~/dev/standIn/world/generate';
import { GUNNERY } from '~/dev/standIn/world/trainingBuilders';
import { launch, NOW } from '../support/launch';

export const directorIn = (world) => world.pilots.find(({ roles }) => roles.includes('Director'));

/** A device with some of every kind of the player's own data. */
export async function launchVeteran() {
  const world = generateWorld({
    seed: 7,
    now: NOW,
    pilots: 4,
    assets: 400,
    journalRows: 2600,
    killmails: 6,
  });
  const app = await launch({ world, signedIn: [] });
  app.core.settings.setState({ usesKillboard: false, refreshMinutes: 15, rosterSort: 'name' });
  for (const pilot of world.pilots) await app.signIn(pilot);
  await app.linkDirector(directorIn(world));

  const { db } = app;
  const [first, second, third] = world.pilots.map(({ id }) => id);
  await saveRosterOrder(db, world.pilots.map(({ id }) => id).reverse());
  await createAccount(db, { id: 'a', name: 'Main', trainingSlots: 4, memberIds: [first, second] });
  await setMuted(db, third, 'jobs', true);
  const steps = [1, 2].map((level) => ({ skillId: GUNNERY, level }));
  await insertPlan(db, { id: 'p', name: 'Guns 🔫', characterId: first, createdAt: NOW, steps });
  await insertRows(db, 'chosenClones', [{ characterId: second, clone: 'alpha' }]);
  await insertRows(db, 'skillFarms', [{ characterId: third }]);
  await insertRows(db, 'wealthSnapshots', [
    { ownerId: first, day: '2026-03-01', wallet: 1234.56, assets: 7e9 },
  ]);
  return app;
}

/** Each table as text, a line a row, which is quick to compare. */
export async function rowsOf(app, tables) {
  const held = {};
  for (const table of tables) {
    held[table] = (await app.rows(table))
      .map((row) => JSON.stringify(row))
      .sort()
      .join('\n');
  }
  return held;
}

export const filledAmong = async (app, tables) =>
  Object.entries(await rowsOf(app, tables)).flatMap(([table, rows]) =>
    rows.length ? [table] : []
  );
