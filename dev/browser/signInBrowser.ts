import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { SignInBrowser } from '@/platform/ports';
import { createSignInBrowser } from '@/platform/signInBrowser';

const callbackUrl = `${location.origin}/callback`;
const launchCallback = location.href.startsWith(callbackUrl) ? location.href : null;

export const signInBrowser: SignInBrowser = {
  ...createSignInBrowser(callbackUrl),
  // A link reaches a page only by loading it.
  onCallback(listener) {
    if (launchCallback) listener(launchCallback);
    return () => {};
  },
};

/**
 * In the sign-in popup, hands the callback to the app's tab and returns true. Anywhere else the
 * callback has launched the app, as on a phone that killed it mid sign-in, and must reach no route.
 */
export function handOverCallback(): boolean {
  if (!launchCallback) return false;
  if (window.opener && maybeCompleteAuthSession().type === 'success') return true;
  history.replaceState(null, '', '/');
  return false;
}
