import { memoize } from 'es-toolkit';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createSignInFlow } from '@/stores/signInFlow';
import { useCore } from './core';

const signInFlowOf = memoize(createSignInFlow);

/** The app's one sign-in flow. Any screen may start it, and `SignInProvider` shows the outcome. */
export function useSignIn() {
  const { store, ...actions } = signInFlowOf(useCore());
  return { ...useStore(store), ...actions };
}

/** Finishes a sign-in whose callback arrives as a link, or launched the app. */
export function useSignInCallbacks() {
  const core = useCore();
  useEffect(() => core.services.signInBrowser.onCallback(signInFlowOf(core).resume), [core]);
}
