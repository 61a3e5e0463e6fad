import { createHash } from 'node:crypto';
import { CLIENT_ID, SCOPES } from './registration';

interface Server {
  fetch(request: Request): Promise<Response>;
}

export const VERIFIER = 'a-verifier-of-exactly-forty-three-letters-x';

export function postForm(server: Server, path: string, fields: Record<string, string>) {
  const body = new URLSearchParams({ client_id: CLIENT_ID, ...fields });
  return server.fetch(
    new Request(`http://localhost/sso/v2/oauth${path}`, { method: 'POST', body })
  );
}

export function authorise(
  server: Server,
  fields: Record<string, string>,
  accept = 'application/json'
) {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: CLIENT_ID,
    redirect_uri: 'eveauth-muster://callback',
    scope: SCOPES.join(' '),
    state: 'some-state',
    code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
    ...fields,
  });
  return server.fetch(
    new Request(`http://localhost/sso/v2/oauth/authorize?${query}`, { headers: { accept } })
  );
}

export async function codeFor(server: Server, pilotId: number, scopes = SCOPES): Promise<string> {
  const reply = await authorise(server, { pilot: String(pilotId), scope: scopes.join(' ') });
  const { callbackUrl } = await reply.json();
  return new URL(callbackUrl).searchParams.get('code') ?? '';
}

/** Signs a pilot in without the app, for checks of the stand-in itself. */
export async function signIn(
  server: Server,
  pilotId: number,
  scopes = SCOPES
): Promise<{ access_token: string; refresh_token: string }> {
  const code = await codeFor(server, pilotId, scopes);
  const fields = { grant_type: 'authorization_code', code, code_verifier: VERIFIER };
  return (await postForm(server, '/token', fields)).json();
}
