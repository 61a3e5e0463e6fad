import { range } from 'es-toolkit';
import { listDirectors } from '@/db/directors';
import { enrolCharacter } from '@/db/roster';
import { outcomeWords } from '@/features/signIn/wording';
import { createSignInFlow } from '@/stores/signInFlow';
import { pickingPilot } from '~/dev/node/nodeServices';
import { aCorporation, aPilot } from '~/dev/standIn/world/builders';
import { launch } from '../support/launch';

afterEach(() => jest.restoreAllMocks());

async function launchFlow() {
  const corporation = aCorporation();
  const pilot = aPilot({ name: 'Ada Voss', corporationId: corporation.id, roles: ['Director'] });
  const app = await launch({ pilots: [pilot], corporations: [corporation], signedIn: [] });
  const visit = pickingPilot(app.standIn, pilot.id);
  const open = jest.spyOn(app.services.signInBrowser, 'open').mockImplementation(visit);
  const flow = createSignInFlow(app.core);

  function shown(directors) {
    const { outcome } = flow.store.getState();
    return outcome && outcomeWords(outcome, new Map(), directors);
  }

  async function abandonedCallback(intent) {
    let callbackUrl;
    await app.core.signIn.start({
      intent,
      open: async (url) => void (callbackUrl = await visit(url)),
    });
    return callbackUrl;
  }

  return { app, pilot, open, flow, shown, abandonedCallback };
}

test('a double tap opens one sign-in page, and another account a private one', async () => {
  const { flow, open } = await launchFlow();

  await Promise.all([flow.add(), flow.add()]);
  await flow.start({ kind: 'add' }, { isPrivate: true });

  expect(open.mock.calls.map(([, { isPrivate }]) => isPrivate)).toEqual([false, true]);
});

test('a registered director keeps its corporation when it re-authorises', async () => {
  const { app, pilot, flow, shown } = await launchFlow();
  await app.signIn(pilot);
  await app.linkDirector(pilot);

  await flow.reauthorise(pilot.id);

  expect(shown()).toEqual({ title: 'Ada Voss is signed in again' });
  expect(await listDirectors(app.db)).toMatchObject([{ standing: 'acting' }]);
});

test('a director picked under “Add” is offered its corporation back', async () => {
  const { app, pilot, flow, shown } = await launchFlow();
  await app.signIn(pilot);
  await app.linkDirector(pilot);

  await flow.add();
  const { next } = shown(await listDirectors(app.db));
  await flow.start(next.intent);

  expect(next.label).toBe('Re-authorise Ada Voss');
  expect(await listDirectors(app.db)).toMatchObject([{ standing: 'acting' }]);
});

test('a callback that arrives twice is announced once', async () => {
  const { flow, shown, abandonedCallback } = await launchFlow();
  const callbackUrl = await abandonedCallback({ kind: 'add' });

  await flow.resume(callbackUrl);
  expect(shown().title).toBe('Ada Voss joined the roster');
  flow.dismiss();
  await flow.resume(callbackUrl);
  expect(shown()).toBeNull();
});

test('a director’s registration is left for the Corporations screen to announce', async () => {
  const { pilot, flow, shown, abandonedCallback } = await launchFlow();

  await flow.resume(await abandonedCallback({ kind: 'registerDirector', characterId: pilot.id }));

  expect(shown()).toBeNull();
});

test('a full roster says so before the player types a password', async () => {
  const { app, flow, open, shown } = await launchFlow();
  for (const characterId of range(1, 101)) {
    await enrolCharacter(app.db, { characterId, name: 'Alt', ownerHash: '', scopes: [] });
  }

  await flow.add();

  expect(shown()).toEqual({ title: 'The roster is full', message: expect.stringContaining('100') });
  expect(open).not.toHaveBeenCalled();
});
