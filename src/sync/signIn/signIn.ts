import { createStore } from 'zustand/vanilla';
import { Failure } from '@/api/failures';
import type { GameApi } from '@/api/gameApi';
import type { Services } from '@/bootstrap/services';
import { enrolCharacter, listCharacterIds, type SignedInCharacter } from '@/db/roster';
import type { Db } from '@/db/tables';
import type {
  FailedRegistration,
  SignInFault,
  SignInIntent,
  SignInOutcome,
} from '@/features/signIn/outcome';
import type { Scheduler } from '../scheduler';
import { checkCandidate, completeRegistration, scopesFor } from './directors';
import { pendingSignInIn, type PendingSignIn } from './pendingSignIn';

export interface SignInOptions {
  intent?: SignInIntent;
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
  const tools = { db, sync };
  const registration = createStore<{ failure: FailedRegistration | null }>(() => ({
    failure: null,
  }));

  async function enrol(identity: SignedInCharacter, intent: SignInIntent): Promise<SignInOutcome> {
    const { characterId, name } = identity;
    const kind = await db.transaction().execute((tx) => enrolCharacter(tx, identity));
    if (kind === 'rosterFull') return { kind: 'failed', fault: kind, intent };
    void sync.refresh({ ownerIds: kind === 'added' ? [characterId] : null });
    return { kind, characterId, name, intent };
  }

  async function register(
    identity: SignedInCharacter,
    intent: Exclude<SignInIntent, { kind: 'add' }>
  ): Promise<SignInOutcome> {
    const { characterId, name } = identity;
    const obstacle = await completeRegistration(tools, intent.characterId, identity);
    void sync.refresh();
    if (obstacle) return { kind: 'failed', fault: 'refused', obstacle, intent };
    return { kind: 'renewed', characterId, name, intent };
  }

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
    const { identity } = grant;
    try {
      // This sign-in may have killed the character's old token, so the new one is saved first.
      await api.logins.adopt(grant);
      return await (intent.kind === 'registerDirector'
        ? register(identity, intent)
        : enrol(identity, intent));
    } finally {
      const isOnRoster = (await listCharacterIds(db)).includes(identity.characterId);
      if (!isOnRoster) await api.logins.forget(identity.characterId);
    }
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

  async function begin({
    intent = { kind: 'add' },
    isPrivate = false,
    open = (url) => signInBrowser.open(url, { isPrivate }),
  }: SignInOptions): Promise<SignInOutcome> {
    if (!clientId) return { kind: 'failed', fault: 'noClientId', intent };
    try {
      const obstacle =
        intent.kind === 'registerDirector' && (await checkCandidate(tools, intent.characterId));
      if (obstacle) return { kind: 'failed', fault: 'refused', obstacle, intent };

      const { url, state, verifier } = await signInBrowser.prepare({
        authorizeUrl: api.authorizeUrl,
        clientId,
        scopes: await scopesFor(db, intent),
      });
      const pending = { state, verifier, intent };
      await saved.save(pending);
      const callbackUrl = await open(url);
      return callbackUrl ? finish(callbackUrl, pending) : { kind: 'cancelled' };
    } catch {
      return { kind: 'failed', fault: 'browser', intent };
    }
  }

  function noteRegistration(outcome: SignInOutcome) {
    if (outcome.kind !== 'cancelled' && outcome.intent.kind === 'registerDirector') {
      const { characterId } = outcome.intent;
      registration.setState({
        failure: outcome.kind === 'failed' ? { ...outcome, characterId } : null,
      });
    }
    return outcome;
  }

  return {
    /** Why a director was not registered. Kept until read, as a restart leaves no screen waiting. */
    registration,

    /** Signs one character in and starts its sync. With that intent, registers it as a director. */
    start: (options: SignInOptions = {}) => begin(options).then(noteRegistration),

    /** Finishes a sign-in whose callback came as a link, perhaps after a restart. */
    async resume(callbackUrl: string): Promise<SignInOutcome> {
      const pending = await saved.read();
      if (pending) return finish(callbackUrl, pending).then(noteRegistration);
      return finishing.get(callbackUrl) ?? { kind: 'cancelled' };
    },
  };
}
