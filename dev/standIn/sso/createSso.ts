import { createHash } from 'node:crypto';
import { Hono } from 'hono';
import { z } from 'zod';
import type { ServiceEnv, Setting } from '../exchange';
import type { Grant, Grants } from './grants';
import { CLIENT_ID, isRegisteredCallback, SCOPES } from './registration';
import { signInPage } from './signInPage';

const authoriseQuery = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(CLIENT_ID),
  redirect_uri: z.string().refine(isRegisteredCallback, 'The callback is not registered'),
  scope: z.string().default(''),
  state: z.string().min(1),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  /** The stand-in's own: who was picked on the page. */
  pilot: z.coerce.number().optional(),
});

function refusal(error: string, description: string, status = 400): Response {
  return Response.json({ error, error_description: description }, { status });
}

export function createSso({ world }: Setting, grants: Grants) {
  const app = new Hono<ServiceEnv>({ strict: false }).basePath('/sso/v2/oauth');

  function tokenReply(grant: Grant | undefined, whyNot: string): Response {
    const tokens = grant && grants.issueTokens(grant);
    if (!tokens) return refusal('invalid_grant', whyNot);
    return Response.json(tokens, { headers: { 'Cache-Control': 'no-store' } });
  }

  // Asked for JSON, it lists the pilots and hands over the callback, so a script can sign in.
  app.get('/authorize', (c) => {
    const { data: query, error } = authoriseQuery.safeParse(c.req.query());
    if (error) return refusal('invalid_request', z.prettifyError(error));

    const wantsJson = c.req.header('Accept')?.startsWith('application/json');
    const scopes = query.scope.split(' ').filter(Boolean);
    const callback = (name: 'code' | 'error', value: string) => {
      const url = new URL(query.redirect_uri);
      url.searchParams.set(name, value);
      url.searchParams.set('state', query.state);
      return url.href;
    };
    c.header('Cache-Control', 'no-store');

    if (query.pilot === undefined) {
      if (wantsJson) {
        return c.json(
          world.pilots.map(({ id, name, roles }) => ({
            id,
            name,
            isDirector: roles.includes('Director'),
          }))
        );
      }
      const { search } = new URL(c.req.url);
      const cancelUrl = callback('error', 'access_denied');
      return c.html(signInPage({ pilots: world.pilots, scopes, search, cancelUrl }));
    }

    if (!world.pilots.some(({ id }) => id === query.pilot))
      return refusal('invalid_request', 'There is no such pilot.');
    const unregistered = scopes.find((scope) => !SCOPES.includes(scope));
    if (unregistered)
      return refusal('invalid_scope', `The requested '${unregistered}' scope is not valid.`);

    const code = grants.issueCode({ pilotId: query.pilot, scopes }, query.code_challenge);
    const callbackUrl = callback('code', code);
    return wantsJson ? c.json({ callbackUrl }) : c.redirect(callbackUrl);
  });

  app.post('*', async (c, next) => {
    const isPlainForm =
      c.req.header('Content-Type')?.startsWith('application/x-www-form-urlencoded') &&
      !c.req.header('Authorization');
    if (!isPlainForm || new URLSearchParams(c.env.text).get('client_id') !== CLIENT_ID) {
      return refusal('invalid_client', 'Missing or invalid client credentials.', 401);
    }
    return next();
  });

  app.post('/token', (c) => {
    const form = Object.fromEntries(new URLSearchParams(c.env.text));
    if (form.grant_type === 'refresh_token') {
      const grant = grants.spendRefreshToken(form.refresh_token ?? '');
      return tokenReply(grant, 'Invalid refresh token. Token missing/expired.');
    }
    if (form.grant_type !== 'authorization_code')
      return refusal('unsupported_grant_type', 'The grant type is not supported.');

    const grant = grants.spendCode(form.code ?? '');
    const challenge = createHash('sha256')
      .update(form.code_verifier ?? '')
      .digest('base64url');
    if (grant && grant.challenge !== challenge)
      return refusal('invalid_grant', 'The code verifier does not match the challenge.');
    return tokenReply(grant, 'Authorization code is invalid.');
  });

  app.post('/revoke', (c) => {
    grants.spendRefreshToken(new URLSearchParams(c.env.text).get('token') ?? '');
    return c.body(null, 200);
  });

  return app;
}
