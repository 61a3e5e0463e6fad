import { attempt, difference, noop } from 'es-toolkit';
import PQueue from 'p-queue';
import { MINUTE, SECOND, type Clock } from '@/features/time';
import { Failure, isFailure } from './failures';
import type { Grant, Sso, Tokens } from './sso';
import type { TokenVault } from './tokenVault';

const RENEW_WITHIN = MINUTE;
// If the app is killed mid-rotation, each refresh in flight costs the player a sign-in.
const RENEWALS_AT_ONCE = 4;
// Long enough that a character's sections share one failed refresh, short of their first retry.
const FAILURE_SHARED_FOR = 20 * SECOND;

interface Login {
  grant?: Tokens;
  renewal?: Promise<string | null>;
  failure?: { error: unknown; at: number };
}

interface LoginsOptions {
  sso: Sso;
  vault: TokenVault;
  clock: Clock;
  onSignedOut(characterId: number): Promise<void>;
}

export type Logins = ReturnType<typeof createLogins>;

/** Each character's tokens. Access tokens live here alone, in memory. */
export function createLogins({ sso, vault, clock, onSignedOut }: LoginsOptions) {
  const logins = new Map<number, Login>();
  const renewals = new PQueue({ concurrency: RENEWALS_AT_ONCE });
  const revoke = (refreshToken: string) => void sso.revoke(refreshToken).catch(noop);

  /** Resolves to null when a sign-in or a removal replaced this login meanwhile. */
  async function rotate(characterId: number, login: Login): Promise<string | null> {
    const isReplaced = () => logins.get(characterId) !== login;
    try {
      const refreshToken = login.grant?.refreshToken ?? (await vault.read(characterId));
      if (isReplaced()) return null;
      if (!refreshToken) throw new Failure('signedOut');
      const grant = await sso.refresh(refreshToken);
      if (isReplaced()) {
        if (!logins.get(characterId)?.grant) revoke(grant.refreshToken);
        return null;
      }
      // Until the new token is saved the login counts as expired, so a failed save is tried again.
      login.grant = { ...grant, accessExpiresAt: 0 };
      await vault.rotate(characterId, grant.refreshToken);
      login.grant = grant;
      return grant.accessToken;
    } catch (error) {
      if (isReplaced()) return null;
      login.failure = { error, at: clock.now() };
      if (isFailure(error, 'signedOut')) await onSignedOut(characterId);
      throw error;
    }
  }

  /** `throwIfUnwanted` is asked as a rotation's turn comes, so that none is risked for nobody. */
  async function accessToken(characterId: number, throwIfUnwanted = noop): Promise<string> {
    throwIfUnwanted();
    const login = logins.get(characterId) ?? {};
    logins.set(characterId, login);
    const { grant, failure } = login;
    if (grant && grant.accessExpiresAt - clock.now() >= RENEW_WITHIN) return grant.accessToken;
    if (failure && Math.abs(clock.now() - failure.at) < FAILURE_SHARED_FOR) throw failure.error;

    async function takeTurn() {
      const [isUnwanted] = attempt(throwIfUnwanted);
      return isUnwanted ? null : rotate(characterId, login);
    }
    login.renewal ??= renewals
      .add(takeTurn, { throwOnTimeout: true })
      .finally(() => (login.renewal = undefined));
    return (await login.renewal) ?? accessToken(characterId, throwIfUnwanted);
  }

  async function forget(characterId: number) {
    const grant = logins.get(characterId)?.grant;
    logins.delete(characterId);
    const saved = await vault.take(characterId);
    const refreshToken = grant?.refreshToken ?? saved;
    if (refreshToken) revoke(refreshToken);
  }

  return {
    accessToken,

    /** Notes that the game refused this token, so the next request gets a new one. */
    discard(characterId: number, refusedToken: string) {
      const grant = logins.get(characterId)?.grant;
      if (grant?.accessToken === refusedToken) grant.accessExpiresAt = 0;
    },

    /** A refresh that failed for want of a network is worth trying again at once. */
    noteReconnection() {
      for (const login of logins.values()) {
        if (isFailure(login.failure?.error, 'unreachable')) login.failure = undefined;
      }
    },

    adopt(grant: Grant) {
      logins.set(grant.identity.characterId, { grant });
      return vault.add(grant.identity.characterId, grant.refreshToken);
    },

    /** Deletes a character's token, and asks the game to revoke it. */
    forget,

    async forgetAllBut(characterIds: readonly number[]) {
      await Promise.all(difference(await vault.characterIds(), characterIds).map(forget));
    },
  };
}
