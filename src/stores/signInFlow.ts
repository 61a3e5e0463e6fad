import { createStore } from 'zustand/vanilla';
import type { Core } from '@/bootstrap/core';
import { listCharacterIds } from '@/db/roster';
import { MOST_CHARACTERS } from '@/features/roster/character';
import type { SignInFault, SignInIntent, SignInOutcome } from '@/features/signIn/outcome';
import type { ShownOutcome } from '@/features/signIn/wording';

const ADD = { kind: 'add' } as const;

const failure = (fault: SignInFault, intent: SignInIntent) =>
  ({ kind: 'failed', fault, intent }) as const;

/** Adding and re-authorising characters, one at a time, and what to tell the player afterwards. */
export function createSignInFlow({ db, signIn, progress, services }: Core) {
  const store = createStore(() => ({ isBusy: false, outcome: null as ShownOutcome | null }));
  // A callback that is delivered twice resolves to the same outcome.
  const shown = new WeakSet<SignInOutcome>();

  function show(outcome: SignInOutcome) {
    if (outcome.kind === 'cancelled' || outcome.intent.kind === 'registerDirector') return;
    if (!shown.has(outcome)) store.setState({ outcome });
    shown.add(outcome);
  }

  async function attempt(intent: SignInIntent, isPrivate: boolean): Promise<SignInOutcome> {
    if (!progress.getState().isOnline) return failure('unreachable', intent);
    const isFull = intent.kind === 'add' && (await listCharacterIds(db)).length >= MOST_CHARACTERS;
    return isFull ? failure('rosterFull', intent) : signIn.start({ intent, isPrivate });
  }

  async function start(intent: SignInIntent, { isPrivate = false } = {}) {
    if (store.getState().isBusy) return;
    store.setState({ isBusy: true });
    show(await attempt(intent, isPrivate).catch(() => failure('storage', intent)));
    store.setState({ isBusy: false });
  }

  async function resume(callbackUrl: string) {
    show(await signIn.resume(callbackUrl).catch(() => failure('storage', ADD)));
  }

  return {
    store,
    canSignIn: Boolean(services.clientId),
    start,
    resume,
    add: () => start(ADD),
    reauthorise: (characterId: number) => start({ kind: 'reauthorise', characterId }),
    dismiss: () => store.setState({ outcome: null }),
  };
}
