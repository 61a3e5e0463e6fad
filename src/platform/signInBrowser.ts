import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { SignInBrowser } from './ports';
import { systemSheetClosed } from './systemSheet';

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
        await systemSheetClosed();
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
