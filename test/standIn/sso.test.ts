import { jwtDecode } from 'jwt-decode';
import { MINUTE } from '@/features/time';
import { createStandIn } from '~/dev/standIn/createStandIn';
import { authorise, codeFor, postForm, signIn, VERIFIER } from '~/dev/standIn/sso/signIn';
import { bodyOf, setUp, START, statusOf } from './setUp';

const SKILLS = 'esi-skills.read_skills.v1';
const REFUSED = { error: 'invalid_grant' };

const refresh = (standIn, { refresh_token }) =>
  bodyOf(postForm(standIn, '/token', { grant_type: 'refresh_token', refresh_token }));
const exchange = (standIn, code, code_verifier = VERIFIER) =>
  bodyOf(postForm(standIn, '/token', { grant_type: 'authorization_code', code, code_verifier }));

test('a code works once, for five minutes, and only with its verifier', async () => {
  const { standIn, pilot, advance } = await setUp();
  const [first, second, third] = await Promise.all([1, 2, 3].map(() => codeFor(standIn, pilot.id)));

  expect(await exchange(standIn, first)).toMatchObject({ expires_in: 1199 });
  expect(await exchange(standIn, first)).toMatchObject(REFUSED);
  expect(await exchange(standIn, second, 'another')).toMatchObject(REFUSED);
  advance(5 * MINUTE);
  expect(await exchange(standIn, third)).toMatchObject(REFUSED);
});

test('a refresh kills the old token, and revoking kills the new one', async () => {
  const { standIn, pilot, tokens } = await setUp();
  const rotated = await refresh(standIn, tokens);
  expect(await refresh(standIn, tokens)).toMatchObject(REFUSED);
  expect(standIn.liveRefreshTokens(pilot.id)).toBe(1);

  await postForm(standIn, '/revoke', { token: rotated.refresh_token });
  expect(standIn.liveRefreshTokens(pilot.id)).toBe(0);
  expect(await refresh(standIn, rotated)).toMatchObject(REFUSED);
});

test('only a sign-in with other scopes kills the earlier tokens', async () => {
  const { standIn, pilot, tokens } = await setUp();
  await signIn(standIn, pilot.id);
  expect(standIn.liveRefreshTokens(pilot.id)).toBe(2);

  await codeFor(standIn, pilot.id, [SKILLS]);
  expect(await refresh(standIn, tokens)).toMatchObject(REFUSED);
});

test('the scope claim is a string for one scope and a list for several', async () => {
  const { standIn, pilot, tokens } = await setUp();
  const narrow = await signIn(standIn, pilot.id, [SKILLS]);

  expect(jwtDecode(tokens.access_token).scp).toEqual(expect.arrayContaining([SKILLS]));
  expect(jwtDecode(narrow.access_token)).toMatchObject({
    scp: SKILLS,
    sub: `CHARACTER:EVE:${pilot.id}`,
    name: pilot.name,
    owner: pilot.ownerHash,
  });
});

test('a revoked grant ends both tokens', async () => {
  const { standIn, pilot, tokens, own } = await setUp();
  standIn.faults.revokeGrant(pilot.id);

  expect(await statusOf(own('/wallet'))).toBe(401);
  expect(await refresh(standIn, tokens)).toMatchObject(REFUSED);
});

test('a refresh token outlives a restart of the stand-in, and then rotates as usual', async () => {
  const { world, tokens } = await setUp();
  const restarted = createStandIn({ world, now: () => START });

  expect(await refresh(restarted, tokens)).toHaveProperty('access_token');
  expect(await refresh(restarted, tokens)).toMatchObject(REFUSED);
});

test.each([
  { client_id: 'other' },
  { redirect_uri: 'muster://callback' },
  { state: '' },
  { code_challenge_method: 'plain' },
  { scope: 'esi-mail.send_mail.v1' },
])('authorising with %j is refused', async (fields) => {
  const { standIn, pilot } = await setUp();
  expect(await statusOf(authorise(standIn, { pilot: pilot.id, ...fields }))).toBe(400);
});

test('the page lists each pilot as text, and picking one returns to the app', async () => {
  const { standIn, pilot } = await setUp({ pilot: { name: 'Ada <b>' } });
  const page = await authorise(standIn, {}, 'text/html');
  const picked = await authorise(standIn, { pilot: pilot.id }, 'text/html');

  expect(await page.text()).toContain('aria-label="Ada &lt;b&gt;"');
  expect(picked.headers.get('Location')).toMatch(
    /^eveauth-muster:\/\/callback\?code=.+&state=some-state$/
  );
});
