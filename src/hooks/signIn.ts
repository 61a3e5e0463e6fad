import { memoize } from 'es-toolkit';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { listDirectors } from '@/db/directors';
import { outcomeWords, type ShownOutcome } from '@/features/signIn/wording';
import { createSignInFlow } from '@/stores/signInFlow';
import { useCore } from './core';
import { useOwners } from './roster';
import { useRead } from './useRead';

const signInFlowOf = memoize(createSignInFlow);

/** The app's one sign-in flow. Any screen may start it, and `SignInProvider` shows the outcome. */
export function useSignIn() {
  const { store, ...actions } = signInFlowOf(useCore());
  return { ...useStore(store), ...actions };
}

export function useOutcomeWords(outcome: ShownOutcome) {
  return outcomeWords(outcome, useOwners(), useRead(listDirectors).data);
}

/** Finishes a sign-in whose callback arrives as a link, or launched the app. */
export function useSignInCallbacks() {
  const core = useCore();
  useEffect(() => core.services.signInBrowser.onCallback(signInFlowOf(core).resume), [core]);
}
