import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { enrolCharacter, readRoster } from '@/db/roster';
import { CHARACTER_SCOPES } from '@/features/signIn/scopes';
import { HOUR } from '@/features/time';
import { pickingPilot } from '~/dev/node/nodeServices';
import { aPilot } from '~/dev/standIn/world/builders';
import { eventually } from '../support/eventually';
import { launch, NOW } from '../support/launch';

async function launchWithNewcomer() {
  const pilot = aPilot({ wallet: 5 });
  const app = await launch({ pilots: [pilot], signedIn: [] });
  return { app, pilot, visit: pickingPilot(app.standIn, pilot.id) };
}

function aPilotWhoStoppedTraining() {
  const finish_date = new Date(NOW - HOUR).toISOString();
  return aPilot({
    skillqueue: [{ queue_position: 0, skill_id: 3300, finished_level: 1, finish_date }],
  });
}

test('a first sign-in asks for the character scopes and syncs', async () => {
  const { app, pilot } = await launchWithNewcomer();

  expect(await app.signIn(pilot)).toMatchObject({ kind: 'added', name: pilot.name });

  const [{ scopes }] = await app.rows('characters');
  expect(new Set(scopes.split(' '))).toEqual(new Set(CHARACTER_SCOPES));
  expect(await readRoster(app.db)).toMatchObject([{ wallet: 5, isQueueKnown: 1 }]);
});

test('a callback with another state is refused', async () => {
  const { app, visit } = await launchWithNewcomer();
  const open = async (url) => (await visit(url)).replace('state=', 'state=x');

  expect(await app.core.signIn.start({ open })).toMatchObject({ fault: 'stateMismatch' });
  expect(app.requests(/oauth\/token/)).toEqual([]);
});

test('a sign-in survives the app being killed, and its callback counts once', async () => {
  const { app, visit } = await launchWithNewcomer();
  let callbackUrl;
  await app.core.signIn.start({ open: async (url) => void (callbackUrl = await visit(url)) });

  await app.restart();
  const outcomes = await Promise.all([1, 2].map(() => app.core.signIn.resume(callbackUrl)));

  expect(outcomes).toMatchObject([{ kind: 'added' }, { kind: 'added' }]);
  expect(app.requests(/oauth\/token/)).toHaveLength(1);
});

test('a build without a client id says so', async () => {
  const { app, pilot } = await launchWithNewcomer();
  app.services.clientId = null;
  await app.restart();

  expect(await app.signIn(pilot)).toMatchObject({ kind: 'failed', fault: 'noClientId' });
});

test('the 101st character is refused and leaves no token', async () => {
  const { app, pilot } = await launchWithNewcomer();
  app.core.progress.setState({ isOnline: false });
  for (const characterId of range(1, 101)) {
    await enrolCharacter(app.db, { characterId, name: 'Alt', ownerHash: '', scopes: [] });
  }

  expect(await app.signIn(pilot)).toMatchObject({ fault: 'rosterFull' });
  expect(app.services.secrets.items.size).toBe(0);
});

test('a character that could not be saved leaves no token', async () => {
  const { app, pilot } = await launchWithNewcomer();
  await sql`pragma query_only = on`.execute(app.db);

  expect(await app.signIn(pilot)).toMatchObject({ fault: 'storage' });
  expect(app.services.secrets.items.size).toBe(0);
});

test('signing in again during a refresh leaves one row, the new token and the history', async () => {
  const pilot = aPilotWhoStoppedTraining();
  const app = await launch({ pilots: [pilot] });
  Object.assign(pilot, { skillqueue: [], wallet: 2 });
  await app.advance(HOUR);
  const release = app.standIn.faults.add({
    match: { path: /token/ },
    times: 1,
    effect: { hang: true },
  });
  void app.core.sync.refresh();
  await eventually(() => expect(app.requests(/token/)).toHaveLength(2));

  expect(await app.startSignIn(pilot)).toMatchObject({ kind: 'renewed' });
  const saved = new Map(app.services.secrets.items);
  release();
  await app.settled();

  expect(app.services.secrets.items).toEqual(saved);
  expect(await readRoster(app.db)).toMatchObject([
    { isSignedOut: 0, wallet: 2, trainingEndsAt: NOW - HOUR },
  ]);
});

test('a character that changed hands starts afresh', async () => {
  const pilot = aPilotWhoStoppedTraining();
  const app = await launch({ pilots: [pilot] });
  Object.assign(pilot, { skillqueue: [], ownerHash: 'the buyer' });
  await app.advance(HOUR);

  await app.signIn(pilot);

  expect(await readRoster(app.db)).toMatchObject([{ isQueueKnown: 1, trainingEndsAt: null }]);
});
