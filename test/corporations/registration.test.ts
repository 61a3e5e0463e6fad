import { listCorporations, listUnregistered } from '@/db/corporations';
import { DIRECTOR_SCOPES } from '@/features/signIn/scopes';
import { HOUR } from '@/features/time';
import { pickingPilot } from '~/dev/node/nodeServices';
import { STARTER_CORPORATION } from '~/dev/standIn/world/builders';
import { launch } from '../support/launch';
import { varnHoldings } from '../wealth/holdings';

const failureOf = (app) => app.core.signIn.registration.getState().failure;

async function expectNoCorporation(app) {
  expect(await app.rows('directors')).toEqual([]);
  expect(await listCorporations(app.db)).toEqual([]);
  expect(app.requests(/^\/corporations\/\d+\/./)).toEqual([]);
}

/** Gets as far as the game's redirect, and is killed before it arrives. */
async function killedDuringSignIn(app, candidate, picked) {
  let callbackUrl;
  await app.linkDirector(candidate, {
    async open(url) {
      callbackUrl = await pickingPilot(app.standIn, picked.id)(url);
      return null;
    },
  });
  await app.restart();
  return callbackUrl;
}

test('a director grants the corporation’s scopes, and it becomes an owner', async () => {
  const { world, ilsa, doran, cael } = varnHoldings();
  const app = await launch({ world });
  await app.linkDirector(ilsa);

  expect(app.requests(/authorize/).at(-1).query.scope).toBe(DIRECTOR_SCOPES.join(' '));
  expect(await listCorporations(app.db)).toMatchObject([
    {
      name: 'Varn Holdings',
      ticker: 'VARN',
      memberCount: 1204,
      directors: [{ characterId: ilsa.id, standing: 'acting' }],
    },
  ]);
  expect(await listUnregistered(app.db)).toMatchObject([{ id: doran.id }, { id: cael.id }]);
});

test('without the role the browser never opens, until a promotion shows', async () => {
  const { world, cael } = varnHoldings();
  const app = await launch({ world, signedIn: [cael] });
  const open = jest.fn();
  await app.linkDirector(cael, { open });

  expect(open).not.toHaveBeenCalled();
  expect(failureOf(app)).toMatchObject({
    characterId: cael.id,
    obstacle: { reason: 'notDirector' },
  });
  await expectNoCorporation(app);

  cael.roles = ['Director'];
  await app.advance(2 * HOUR);
  await app.linkDirector(cael);
  expect(failureOf(app)).toBeNull();
  expect(await app.rows('directors')).toMatchObject([{ characterId: cael.id }]);
});

test('a role that could not be read is not taken on trust', async () => {
  const { world, ilsa } = varnHoldings();
  const app = await launch({ world, signedIn: [] });
  app.standIn.faults.add({ match: { path: /\/roles$/ }, effect: { status: 500 } });
  await app.signIn(ilsa);
  await app.linkDirector(ilsa);

  expect(failureOf(app).obstacle).toEqual({ reason: 'unconfirmed' });
  await expectNoCorporation(app);
});

test('a founder whose new corporation does not show yet is not linked to the starter one', async () => {
  const { world, ilsa } = varnHoldings();
  ilsa.corporationId = STARTER_CORPORATION.id;
  const app = await launch({ world, signedIn: [ilsa] });
  await app.linkDirector(ilsa);

  expect(failureOf(app).obstacle).toEqual({ reason: 'unconfirmed' });
  await expectNoCorporation(app);
});

test('a director demoted during the sign-in keeps the new token, and gets no link', async () => {
  const { world, ilsa } = varnHoldings();
  const app = await launch({ world, signedIn: [ilsa] });
  await app.linkDirector(ilsa, {
    async open(url) {
      ilsa.roles = [];
      await app.advance(2 * HOUR);
      return pickingPilot(app.standIn, ilsa.id)(url);
    },
  });
  await app.restart();
  await app.syncAfter(HOUR);

  await expectNoCorporation(app);
  expect(await app.rows('characters')).toMatchObject([
    { isSignedOut: 0, scopes: DIRECTOR_SCOPES.join(' ') },
  ]);
});

test('a sign-in that lacks a corporation scope links nothing', async () => {
  const { world, ilsa } = varnHoldings();
  const app = await launch({ world, signedIn: [ilsa] });
  const pickIlsa = pickingPilot(app.standIn, ilsa.id);
  await app.linkDirector(ilsa, {
    open: (url) => pickIlsa(url.replace(`+${DIRECTOR_SCOPES.at(-1)}`, '')),
  });

  expect(failureOf(app).obstacle).toEqual({ reason: 'missingScopes' });
  await expectNoCorporation(app);
});

test('another roster character coming back keeps its new token, and nobody is linked', async () => {
  const { world, ilsa, doran } = varnHoldings();
  const app = await launch({ world, signedIn: [ilsa, doran] });
  await app.linkDirector(ilsa, { open: pickingPilot(app.standIn, doran.id) });
  expect(failureOf(app).obstacle).toEqual({ reason: 'otherCharacter', returnedName: 'Doran Keth' });

  doran.wallet = 7;
  await app.restart();
  await app.syncAfter(HOUR);
  await expectNoCorporation(app);
  expect(await app.rows('walletBalances')).toContainEqual({
    ownerId: doran.id,
    division: 0,
    balance: 7,
  });
});

test('a stranger coming back is not enrolled, and leaves no token', async () => {
  const { world, ilsa, doran } = varnHoldings();
  const app = await launch({ world, signedIn: [ilsa] });
  await app.linkDirector(ilsa, { open: pickingPilot(app.standIn, doran.id) });

  expect(failureOf(app).obstacle).toEqual({ reason: 'stranger', returnedName: 'Doran Keth' });
  expect(await app.rows('owners')).toMatchObject([{ id: ilsa.id }]);
  await expect(app.core.api.logins.accessToken(doran.id)).rejects.toThrow('signedOut');
});

test('the link is made even if the app was killed during the sign-in', async () => {
  const { world, corporation, ilsa } = varnHoldings();
  const app = await launch({ world, signedIn: [ilsa] });
  const callbackUrl = await killedDuringSignIn(app, ilsa, ilsa);
  await app.core.signIn.resume(callbackUrl);
  await app.settled();

  expect(await app.rows('directors')).toMatchObject([{ characterId: ilsa.id }]);
  expect(await app.rows('wealthSnapshots')).toContainEqual(
    expect.objectContaining({ ownerId: corporation.id, wallet: 70_000_000, assets: 10_000_000 })
  );
});

test('a failure after such a restart waits to be read', async () => {
  const { world, ilsa, doran } = varnHoldings();
  const app = await launch({ world, signedIn: [ilsa] });
  const callbackUrl = await killedDuringSignIn(app, ilsa, doran);
  await app.core.signIn.resume(callbackUrl);

  expect(failureOf(app)).toMatchObject({ characterId: ilsa.id, obstacle: { reason: 'stranger' } });
});
