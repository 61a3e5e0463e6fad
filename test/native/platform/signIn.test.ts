import { createHash } from 'node:crypto';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createSignInBrowser } from '@/platform/signInBrowser';
import { SIGN_IN_CALLBACK } from '@/platform/signInCallback';
import config from '~/app.config';
import { redirectSystemPath } from '~/app/+native-intent';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getLinkingURL: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const CALLBACK = `${SIGN_IN_CALLBACK}?code=abc&state=xyz`;
const browser = createSignInBrowser(SIGN_IN_CALLBACK);
const followLink = (url) => jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url });

test('each sign-in has its own state, and a challenge made from its verifier', async () => {
  const request = { authorizeUrl: 'https://sso.test/auth', clientId: 'id', scopes: ['a', 'b'] };
  const { url, state, verifier } = await browser.prepare(request);
  const next = await browser.prepare(request);

  expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
    response_type: 'code',
    client_id: 'id',
    redirect_uri: 'eveauth-muster://callback',
    scope: 'a b',
    state,
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  // The game's sign-in has answered 500 to a verifier of such a length.
  expect(verifier.length % 4).not.toBe(1);
  expect(next.state).not.toBe(state);
  expect(next.verifier).not.toBe(verifier);
});

test('a private window is asked for, and closing it gives no callback', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: 'cancel' });

  expect(await browser.open('https://sso.test', { isPrivate: true })).toBeNull();
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith('https://sso.test', SIGN_IN_CALLBACK, {
    preferEphemeralSession: true,
  });
});

test('on iOS the answer waits until the sheet has closed, so that a dialog can follow', async () => {
  jest.useFakeTimers();
  jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: 'success', url: CALLBACK });
  const onAnswer = jest.fn();
  void browser.open('https://sso.test', { isPrivate: false }).then(onAnswer);

  await jest.advanceTimersByTimeAsync(500);
  expect(onAnswer).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await jest.runAllTimersAsync();
  expect(onAnswer).toHaveBeenCalledWith(CALLBACK);
  jest.useRealTimers();
});

test("an open session's callback is not reported again as a link", async () => {
  const listener = jest.fn();
  browser.onCallback(listener);
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async () => {
    followLink(CALLBACK);
    return { type: 'success', url: CALLBACK };
  });

  expect(await browser.open('https://sso.test', { isPrivate: false })).toBe(CALLBACK);
  expect(listener).not.toHaveBeenCalled();
});

test('a callback that launches the app or comes late is reported, and no other link', () => {
  const listener = jest.fn();
  jest.mocked(Linking.getLinkingURL).mockReturnValueOnce(CALLBACK);
  browser.onCallback(listener);
  followLink('muster://agenda');
  followLink(`${CALLBACK}2`);

  expect(listener.mock.calls).toEqual([[CALLBACK], [`${CALLBACK}2`]]);
});

test('the callback reaches the app, but never a route', () => {
  expect(config.scheme).toContain(SIGN_IN_CALLBACK.split(':')[0]);
  expect(redirectSystemPath({ path: CALLBACK, initial: true })).toBe('/');
  expect(redirectSystemPath({ path: CALLBACK, initial: false })).toBeNull();
  expect(redirectSystemPath({ path: 'muster://agenda', initial: false })).toBe('muster://agenda');
});
