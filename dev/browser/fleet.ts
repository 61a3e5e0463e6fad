import type { Core } from '@/bootstrap/core';
import type { SignInIntent } from '@/features/signIn/outcome';
import { launch } from './launch';
import { inventWealthHistory } from './wealthHistory';

export interface TestPilot {
  id: number;
  /** Whether to register the pilot as its corporation's director too. */
  isDirector: boolean;
}

async function askSignInPage<Answer>(url: string): Promise<Answer> {
  const reply = await fetch(url, { headers: { Accept: 'application/json' } });
  if (!reply.ok) throw new Error(`The stand-in refused a sign-in: ${await reply.text()}`);
  return reply.json();
}

export async function listTestPilots({ api, services }: Core): Promise<TestPilot[]> {
  const { url } = await services.signInBrowser.prepare({
    authorizeUrl: api.authorizeUrl,
    clientId: services.clientId ?? '',
    scopes: [],
  });
  return askSignInPage(url);
}

/** The app's own sign-in, with the pilot picked for it and no popup. */
async function signInPilot({ signIn }: Core, id: number, intent: SignInIntent) {
  const outcome = await signIn.start({
    intent,
    open: async (url) =>
      (await askSignInPage<{ callbackUrl: string }>(`${url}&pilot=${id}`)).callbackUrl,
  });
  if (outcome.kind === 'failed')
    throw new Error(`Pilot ${id} was not signed in: ${outcome.obstacle?.reason ?? outcome.fault}`);
}

export async function signInPilots(core: Core, pilots: TestPilot[]) {
  for (const { id } of pilots) await signInPilot(core, id, { kind: 'add' });
  for (const { id } of pilots.filter(({ isDirector }) => isDirector)) {
    await signInPilot(core, id, { kind: 'registerDirector', characterId: id });
  }
  if (launch.wantsFleet) {
    await core.sync.settled();
    await inventWealthHistory(core);
  }
}
