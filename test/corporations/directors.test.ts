import { delay, uniq } from 'es-toolkit';
import { listDirectors } from '@/db/directors';
import { readWealth } from '@/db/wealth';
import { HOUR, MINUTE } from '@/features/time';
import { sumWealth } from '@/features/wealth/wealth';
import { unlinkDirector } from '@/sync/signIn/directors';
import { removeCharacter } from '@/sync/signIn/removeCharacter';
import { aCorporation } from '~/dev/standIn/world/builders';
import { launch } from '../support/launch';
import { varnHoldings } from '../wealth/holdings';

const CORPORATION_ROUTES = /^\/corporations\/\d+\/./;

async function launchLinked(...directors) {
  const cast = varnHoldings();
  const app = await launch({ world: cast.world });
  for (const name of directors) await app.linkDirector(cast[name]);
  app.standIn.log.length = 0;
  return {
    ...cast,
    app,
    standings: async () => (await listDirectors(app.db)).map(({ standing }) => standing),
    total: async () => sumWealth(await readWealth(app.db)).total,
    askers: () => uniq(app.requests(CORPORATION_ROUTES).map(({ characterId }) => characterId)),
  };
}

test('a second director changes no total, and fetches nothing again', async () => {
  const { app, doran, total, askers, standings } = await launchLinked('ilsa');
  expect(await total()).toBe(81_500_000);

  await app.linkDirector(doran);
  expect(await standings()).toEqual(['acting', 'acting']);
  expect(await total()).toBe(81_500_000);
  expect(askers()).toEqual([]);
});

test('a demoted director is first refused, and the other takes over at once', async () => {
  const { app, corporation, ilsa, doran, total, askers, standings } = await launchLinked(
    'ilsa',
    'doran'
  );
  ilsa.roles = [];
  corporation.wallets[0].balance += 5;
  await app.syncAfter(10 * MINUTE);
  expect(await standings()).toEqual(['refused', 'acting']);
  expect(await total()).toBe(81_500_005);

  await app.syncAfter(HOUR);
  expect(await standings()).toEqual(['demoted', 'acting']);
  app.standIn.log.length = 0;
  await app.syncAfter(HOUR);
  expect(askers()).toEqual([doran.id]);
});

test('with its only director demoted a corporation rests, and resumes on promotion', async () => {
  const { app, corporation, ilsa, total, askers, standings } = await launchLinked('ilsa');
  ilsa.roles = [];
  corporation.wallets[0].balance += 5;
  await app.syncAfter(2 * HOUR);
  app.standIn.log.length = 0;
  await app.syncAfter(2 * HOUR);
  expect(askers()).toEqual([]);
  expect(await total()).toBe(81_500_000);

  ilsa.roles = ['Director'];
  await app.syncAfter(2 * HOUR);
  await app.sync();
  expect(await standings()).toEqual(['acting']);
  expect(await total()).toBe(81_500_005);
});

test('a director who moves must be unlinked before joining the new corporation to Muster', async () => {
  const { app, corporation, ilsa, standings } = await launchLinked('ilsa');
  const next = aCorporation();
  app.world.corporations.push(next);
  ilsa.corporationId = next.id;
  await app.syncAfter(2 * HOUR);
  expect(await standings()).toEqual(['left']);

  expect(await app.linkDirector(ilsa)).toMatchObject({ obstacle: { reason: 'left' } });
  expect(await app.rows('directors')).toMatchObject([{ corporationId: corporation.id }]);

  await unlinkDirector(app.core, ilsa.id);
  await app.linkDirector(ilsa);
  expect(await app.rows('directors')).toMatchObject([{ corporationId: next.id }]);
});

test('a director added again loses the corporation’s scopes, and re-authorising restores them', async () => {
  const { app, ilsa, standings } = await launchLinked('ilsa');
  await app.signIn(ilsa);
  expect(await standings()).toEqual(['missingScopes']);

  await app.signIn(ilsa, { intent: { kind: 'reauthorise', characterId: ilsa.id } });
  expect(await standings()).toEqual(['acting']);
});

test('a signed-out director hands over, and can be registered again', async () => {
  const { app, ilsa, doran, askers, standings } = await launchLinked('ilsa', 'doran');
  const mend = app.standIn.faults.add({
    match: { service: 'sso', characterId: ilsa.id },
    effect: { status: 400, body: { error: 'invalid_grant' } },
  });
  await app.syncAfter(2 * HOUR);
  expect(await standings()).toEqual(['signedOut', 'acting']);
  expect(askers()).toEqual([doran.id]);

  mend();
  await app.linkDirector(ilsa);
  expect(await standings()).toEqual(['acting', 'acting']);
});

describe.each([
  ['unlinked', unlinkDirector],
  ['removed from the roster', removeCharacter],
])('when directors are %s', (_, drop) => {
  async function tablesHolding(app, id) {
    const holding = [];
    for (const { name, columns } of await app.db.introspection.getTables()) {
      if (!columns.some((column) => column.name === 'ownerId')) continue;
      if ((await app.rows(name)).some(({ ownerId }) => ownerId === id)) holding.push(name);
    }
    return holding;
  }

  test('the corporation’s rows go with the last', async () => {
    const { app, corporation, ilsa, doran } = await launchLinked('ilsa', 'doran');
    const before = await tablesHolding(app, corporation.id);
    expect(before).toEqual(expect.arrayContaining(['walletBalances', 'wealthSnapshots']));

    await drop(app.core, ilsa.id);
    expect(await tablesHolding(app, corporation.id)).toEqual(before);
    await drop(app.core, doran.id);
    expect(await tablesHolding(app, corporation.id)).toEqual([]);
  });

  test('a sync under way is not stored, even if the corporation is linked again', async () => {
    const { app, corporation, ilsa, doran, askers } = await launchLinked('ilsa');
    await app.advance(2 * HOUR);
    const release = app.standIn.faults.add({
      match: { path: /\/wallets$/, characterId: ilsa.id },
      effect: { hang: true, body: [{ division: 1, balance: 1 }] },
    });
    void app.core.sync.refresh();
    while (app.requests(/\/wallets$/).length === 0) await delay(5);

    await drop(app.core, ilsa.id);
    await app.startSignIn(doran, { intent: { kind: 'registerDirector', characterId: doran.id } });
    release();
    await app.settled();

    expect(askers()).toEqual([ilsa.id, doran.id]);
    expect((await readWealth(app.db))[0]).toMatchObject({
      ownerId: corporation.id,
      total: 80_000_000,
    });
  });
});
