import { Failure } from '@/api/failures';
import type { GameApi } from '@/api/gameApi';
import type { Services } from '@/bootstrap/services';
import { enrolCharacter } from '@/db/roster';
import type { Db } from '@/db/tables';
import type { SignInFault, SignInIntent, SignInOutcome } from '@/features/signIn/outcome';
import { CHARACTER_SCOPES } from '@/features/signIn/scopes';
import type { Scheduler } from '../scheduler';
import { pendingSignInIn, type PendingSignIn } from './pendingSignIn';

export interface SignInOptions {
  intent?: SignInIntent;
  scopes?: readonly string[];
  /** A window without cookies, so that the game asks which account to use. */
  isPrivate?: boolean;
  /** Visits the sign-in page and resolves to the callback address. By default, the browser does. */
  open?(url: string): Promise<string | null>;
}

function faultOf(error: unknown): SignInFault {
  if (!(error instanceof Failure)) return 'storage';
  if (error.problem === 'wrongClientId') return 'wrongClientId';
  return error.problem === 'signedOut' ? 'refused' : 'unreachable';
}

export function createSignIn(services: Services, api: GameApi, db: Db, sync: Scheduler) {
  const { clientId, signInBrowser } = services;
  const saved = pendingSignInIn(services.secrets);
  // Android delivers a callback twice, from the browser and as a link, but a code is good once.
  const finishing = new Map<string, Promise<SignInOutcome>>();

  async function redeem(callbackUrl: string, pending: PendingSignIn): Promise<SignInOutcome> {
    const { intent } = pending;
    const answer = new URL(callbackUrl).searchParams;
    const code = answer.get('code');
    if (answer.get('error') === 'access_denied') return { kind: 'cancelled' };
    if (!code) return { kind: 'failed', fault: 'refused', intent };
    if (answer.get('state') !== pending.state) {
      return { kind: 'failed', fault: 'stateMismatch', intent };
    }

    await saved.clear();
    const grant = await api.exchangeCode(code, pending.verifier);
    const { characterId, name } = grant.identity;
    // This sign-in may have killed the character's old token, so the new one is saved first.
    await api.logins.adopt(grant);
    const kind = await db.transaction().execute((tx) => enrolCharacter(tx, grant.identity));
    if (kind === 'rosterFull') {
      await api.logins.forget(characterId);
      return { kind: 'failed', fault: kind, intent };
    }
    void sync.refresh({ ownerIds: kind === 'added' ? [characterId] : null });
    return { kind, characterId, name, intent };
  }

  function finish(callbackUrl: string, pending: PendingSignIn) {
    const outcome =
      finishing.get(callbackUrl) ??
      redeem(callbackUrl, pending).catch(
        (error: unknown) =>
          ({ kind: 'failed', fault: faultOf(error), intent: pending.intent }) as const
      );
    finishing.set(callbackUrl, outcome);
    return outcome;
  }

  return {
    /** Signs one character in and starts its sync. */
    async start({
      intent = { kind: 'add' },
      scopes = CHARACTER_SCOPES,
      isPrivate = false,
      open = (url) => signInBrowser.open(url, { isPrivate }),
    }: SignInOptions = {}): Promise<SignInOutcome> {
      if (!clientId) return { kind: 'failed', fault: 'noClientId', intent };
      try {
        const request = { authorizeUrl: api.authorizeUrl, clientId, scopes };
        const { url, state, verifier } = await signInBrowser.prepare(request);
        const pending = { state, verifier, intent };
        await saved.save(pending);
        const callbackUrl = await open(url);
        return callbackUrl ? finish(callbackUrl, pending) : { kind: 'cancelled' };
      } catch {
        return { kind: 'failed', fault: 'browser', intent };
      }
    },

    /** Finishes a sign-in whose callback came as a link, perhaps after a restart. */
    async resume(callbackUrl: string): Promise<SignInOutcome> {
      const pending = await saved.read();
      if (pending) return finish(callbackUrl, pending);
      return finishing.get(callbackUrl) ?? { kind: 'cancelled' };
    },
  };
}
