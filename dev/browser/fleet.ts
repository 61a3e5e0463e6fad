import type { Core } from '@/bootstrap/core';
import { CHARACTER_SCOPES, DIRECTOR_SCOPES } from '@/features/signIn/scopes';

export interface TestPilot {
  id: number;
  /** A director grants the corporation scopes too. */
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

/** The app's own sign-in, with each pilot picked for it and no popup. */
export async function signInPilots({ signIn }: Core, pilots: TestPilot[]) {
  for (const { id, isDirector } of pilots) {
    const outcome = await signIn.start({
      scopes: isDirector ? DIRECTOR_SCOPES : CHARACTER_SCOPES,
      open: async (url) =>
        (await askSignInPage<{ callbackUrl: string }>(`${url}&pilot=${id}`)).callbackUrl,
    });
    if (outcome.kind === 'failed')
      throw new Error(`Pilot ${id} was not signed in: ${outcome.fault}`);
  }
}
