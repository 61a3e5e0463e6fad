import { delay } from 'es-toolkit';
import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { SignInBrowser } from './ports';

// iOS answers as its sheet starts to close, gives no word when it has gone, and until then
// can refuse to present a dialog. React Native does not try a second time.
const SHEET_CLOSING_TIME = 600;

export function createSignInBrowser(callbackUrl: string): SignInBrowser {
  let openSessions = 0;

  return {
    async prepare({ authorizeUrl, clientId, scopes }) {
      const request = new AuthRequest({
        clientId,
        scopes: [...scopes],
        redirectUri: callbackUrl,
        state: randomUUID(),
      });
      const url = await request.makeAuthUrlAsync({ authorizationEndpoint: authorizeUrl });
      if (!request.codeVerifier) throw new Error('The sign-in request has no PKCE verifier.');
      return { url, state: request.state, verifier: request.codeVerifier };
    },

    async open(url, { isPrivate }) {
      openSessions += 1;
      try {
        // Only iOS has a private session. Android's tab shares the browser's cookies.
        const result = await openAuthSessionAsync(url, callbackUrl, {
          preferEphemeralSession: isPrivate,
        });
        if (Platform.OS === 'ios') await delay(SHEET_CLOSING_TIME);
        return result.type === 'success' ? result.url : null;
      } finally {
        openSessions -= 1;
      }
    },

    onCallback(listener) {
      const report = (url: string | null) => {
        // On Android an open session's callback is also a link, and its code works only once.
        if (openSessions === 0 && url?.startsWith(callbackUrl)) listener(url);
      };
      const subscription = Linking.addEventListener('url', ({ url }) => report(url));
      // Unlike `getInitialURL`, this sees a link that arrived while Android was restoring the app.
      report(Linking.getLinkingURL());
      return () => subscription.remove();
    },
  };
}
