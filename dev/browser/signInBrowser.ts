import type { SignInBrowser } from '@/platform/ports';
import { createSignInBrowser } from '@/platform/signInBrowser';
import { CALLBACK_URL, launch } from './launch';

export const signInBrowser: SignInBrowser = {
  ...createSignInBrowser(CALLBACK_URL),
  // A link reaches a page only by loading it, as on a phone that killed the app mid sign-in.
  onCallback(listener) {
    if (launch.callback) listener(launch.callback);
    return () => {};
  },
};
