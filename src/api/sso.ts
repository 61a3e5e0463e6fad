import { attempt } from 'es-toolkit';
import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';
import { SECOND, type Clock } from '@/features/time';
import { Failure } from './failures';
import type { HttpReply, Send } from './host';
import { errorIn, readBody } from './replyBody';

export interface Identity {
  characterId: number;
  name: string;
  ownerHash: string;
  scopes: string[];
}

export interface Tokens {
  accessToken: string;
  accessExpiresAt: number;
  refreshToken: string;
}

export interface Grant extends Tokens {
  identity: Identity;
}

export interface Sso {
  exchangeCode(code: string, verifier: string): Promise<Grant>;
  refresh(refreshToken: string): Promise<Tokens>;
  revoke(refreshToken: string): Promise<void>;
}

const tokenReply = z.object({
  access_token: z.string(),
  expires_in: z.number(),
  refresh_token: z.string(),
});

const claims = z.object({
  iss: z.string().regex(/^(https:\/\/)?login\.eveonline\.com\/?$/),
  sub: z.string().regex(/^CHARACTER:EVE:\d+$/),
  name: z.string(),
  owner: z.string(),
  scp: z.union([z.string(), z.array(z.string())]).default([]),
});

// The token came straight from the sign-in service over TLS, so its signature adds nothing.
function identityIn(accessToken: string): Identity {
  const [, token] = attempt(() => claims.parse(jwtDecode(accessToken)));
  if (!token) throw new Failure('signInService');
  return {
    characterId: Number(token.sub.split(':')[2]),
    name: token.name,
    ownerHash: token.owner,
    scopes: [token.scp].flat(),
  };
}

function refusalIn({ status, text }: HttpReply): Failure {
  const error = errorIn(text);
  if (status < 500 && (error === 'invalid_grant' || error === 'invalid_token')) {
    return new Failure('signedOut', status);
  }
  return new Failure(error === 'invalid_client' ? 'wrongClientId' : 'signInService', status);
}

export function createSso(send: Send, clientId: string | null, clock: Clock): Sso {
  function post(path: string, form: Record<string, string>) {
    if (!clientId) throw new Failure('wrongClientId');
    return send({
      path,
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ ...form, client_id: clientId }).toString(),
    });
  }

  async function requestTokens(form: Record<string, string>): Promise<Tokens> {
    const reply = await post('/v2/oauth/token', form);
    if (reply.status !== 200) throw refusalIn(reply);
    const tokens = readBody(tokenReply, reply.text);
    return {
      accessToken: tokens.access_token,
      accessExpiresAt: clock.now() + tokens.expires_in * SECOND,
      refreshToken: tokens.refresh_token,
    };
  }

  return {
    async exchangeCode(code, verifier) {
      const form = { grant_type: 'authorization_code', code, code_verifier: verifier };
      const tokens = await requestTokens(form);
      return { ...tokens, identity: identityIn(tokens.accessToken) };
    },
    refresh: (token) => requestTokens({ grant_type: 'refresh_token', refresh_token: token }),
    async revoke(token) {
      await post('/v2/oauth/revoke', { token_type_hint: 'refresh_token', token });
    },
  };
}
