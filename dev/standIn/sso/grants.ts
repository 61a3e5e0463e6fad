import { randomBytes, randomUUID } from 'node:crypto';
import { xor } from 'es-toolkit';
import { MINUTE, SECOND } from '@/features/time';
import type { Setting } from '../exchange';
import type { Pilot } from '../world/types';
import { CLIENT_ID, SCOPES } from './registration';

const CODE_LIFE = 5 * MINUTE;
const ACCESS_LIFE = 20 * MINUTE;

export interface Grant {
  pilotId: number;
  scopes: string[];
}

type Expiring = Grant & { expiresAt: number };

export type Grants = ReturnType<typeof createGrants>;

/** The stand-in knows its own tokens by heart, so the signature is only noise. */
function writeAccessToken(pilot: Pilot, scopes: string[], issuedAt: number): string {
  const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
  const claims = {
    scp: scopes.length > 1 ? scopes : scopes[0],
    jti: randomUUID(),
    sub: `CHARACTER:EVE:${pilot.id}`,
    azp: CLIENT_ID,
    aud: [CLIENT_ID, 'EVE Online'],
    name: pilot.name,
    owner: pilot.ownerHash,
    iat: Math.floor(issuedAt / SECOND),
    exp: Math.floor((issuedAt + ACCESS_LIFE) / SECOND),
    iss: 'https://login.eveonline.com',
  };
  const header = { alg: 'RS256', kid: 'JWT-Signature-Key', typ: 'JWT' };
  return [encode(header), encode(claims), randomBytes(32).toString('base64url')].join('.');
}

/**
 * A refresh token spells out its grant, so that a roster outlives a restart of the stand-in. Like
 * a real one, it has characters that a form must escape.
 */
function writeRefreshToken({ pilotId, scopes }: Grant): string {
  const scopeNumbers = scopes.map((scope) => SCOPES.indexOf(scope)).join('-');
  return `${pilotId}+${scopeNumbers}+${randomBytes(16).toString('base64')}`;
}

function readRefreshToken(token: string): Grant | undefined {
  const [, pilotId, scopeNumbers] = token.match(/^(\d+)\+([\d-]+)\+.{22}==$/) ?? [];
  if (!scopeNumbers) return undefined;
  const scopes = scopeNumbers.split('-').flatMap((index) => SCOPES[Number(index)] ?? []);
  return { pilotId: Number(pilotId), scopes };
}

function deleteWhere(tokens: Map<string, Grant>, isDead: (grant: Grant) => boolean): void {
  for (const [token, grant] of tokens) if (isDead(grant)) tokens.delete(token);
}

export function createGrants({ world, now }: Setting) {
  const codes = new Map<string, Expiring & { challenge: string }>();
  const accessTokens = new Map<string, Expiring>();
  const refreshTokens = new Map<string, Grant>();
  const pilotsMet = new Set<number>();

  const unexpired = <T extends Expiring>(grant?: T) =>
    grant && now() < grant.expiresAt ? grant : undefined;

  function fromEarlierRun(token: string): Grant | undefined {
    const grant = readRefreshToken(token);
    return grant && !pilotsMet.has(grant.pilotId) ? grant : undefined;
  }

  return {
    /** Signing in with other scopes kills the earlier tokens before the app has the new one. */
    issueCode(grant: Grant, challenge: string): string {
      const code = randomBytes(16).toString('base64url');
      pilotsMet.add(grant.pilotId);
      deleteWhere(
        refreshTokens,
        (old) => old.pilotId === grant.pilotId && xor(old.scopes, grant.scopes).length > 0
      );
      codes.set(code, { ...grant, challenge, expiresAt: now() + CODE_LIFE });
      return code;
    },

    spendCode(code: string) {
      const grant = unexpired(codes.get(code));
      codes.delete(code);
      return grant;
    },

    spendRefreshToken(token: string): Grant | undefined {
      const grant = refreshTokens.get(token) ?? fromEarlierRun(token);
      refreshTokens.delete(token);
      if (grant) pilotsMet.add(grant.pilotId);
      return grant;
    },

    /** Nothing, for a pilot who has left the world. */
    issueTokens({ pilotId, scopes }: Grant) {
      const pilot = world.pilots.find(({ id }) => id === pilotId);
      if (!pilot) return undefined;
      const tokens = {
        access_token: writeAccessToken(pilot, scopes, now()),
        token_type: 'Bearer',
        expires_in: ACCESS_LIFE / SECOND - 1,
        refresh_token: writeRefreshToken({ pilotId, scopes }),
      };
      accessTokens.set(tokens.access_token, { pilotId, scopes, expiresAt: now() + ACCESS_LIFE });
      refreshTokens.set(tokens.refresh_token, { pilotId, scopes });
      return tokens;
    },

    verify: (accessToken: string): Grant | undefined => unexpired(accessTokens.get(accessToken)),

    /** Whose code or token this is, whether or not it has expired. */
    holderOf: (secret: string) =>
      (accessTokens.get(secret) ?? codes.get(secret) ?? readRefreshToken(secret))?.pilotId,

    revokeAll(pilotId: number): void {
      pilotsMet.add(pilotId);
      deleteWhere(refreshTokens, (grant) => grant.pilotId === pilotId);
      deleteWhere(accessTokens, (grant) => grant.pilotId === pilotId);
    },

    countRefreshTokens: (pilotId: number) =>
      [...refreshTokens.values()].filter((grant) => grant.pilotId === pilotId).length,
  };
}
