import { HOUR, MINUTE, SECOND } from '@/features/time';
import { signIn } from '~/dev/standIn/sso/signIn';
import { aCorporation, JITA, THE_FORGE } from '~/dev/standIn/world/builders';
import { anAsset, bodyOf, setUp, START, statusOf } from './setUp';

const RIFTER = 587;
const ifChangedSince = (reply) => ({ headers: { 'If-None-Match': reply.headers.get('ETag') } });

describe('caching', () => {
  test('a change to the world shows only once the snapshot expires', async () => {
    const { pilot, own, advance } = await setUp({ pilot: { wallet: 5 } });
    await own('/wallet');
    pilot.wallet = 7;

    advance(119 * SECOND);
    const held = await own('/wallet');
    expect(await held.json()).toBe(5);
    expect(Date.parse(held.headers.get('Expires'))).toBe(START + 2 * MINUTE);
    advance(SECOND);
    expect(await bodyOf(own('/wallet'))).toBe(7);
  });

  test.each([
    ['/wallet', /^private$/, true],
    ['/skills', /max-age=60/, false],
  ])('%s answers 304 in the style of its generation', async (path, cacheControl, repeatsEtag) => {
    const { own } = await setUp();
    const reply = await own(path, ifChangedSince(await own(path)));

    expect(reply.status).toBe(304);
    expect(reply.headers.get('Cache-Control')).toMatch(cacheControl);
    expect(reply.headers.has('ETag')).toBe(repeatsEtag);
  });

  test('pages come from one snapshot, and end in a 404', async () => {
    const assets = [1, 2, 3].map((id) => anAsset(id));
    const { pilot, own, advance } = await setUp({ pilot: { assets }, pageSize: 2 });
    const first = await own('/assets');
    pilot.assets = [];
    advance(MINUTE);
    const second = await own('/assets?page=2');

    expect(first.headers.get('X-Pages')).toBe('2');
    expect(second.headers.get('Last-Modified')).toBe(first.headers.get('Last-Modified'));
    expect(await second.json()).toEqual([anAsset(3)]);
    expect(await statusOf(own('/assets?page=3'))).toBe(404);
  });

  test('transactions run newest first from the row named', async () => {
    const transactions = [1, 3, 2].map((transaction_id) => ({ transaction_id }));
    const { own } = await setUp({ pilot: { transactions } });
    const rows = await bodyOf(own('/wallet/transactions?from_id=2'));
    expect(rows.map((row) => row.transaction_id)).toEqual([2, 1]);
  });
});

describe('limiters', () => {
  test('100 errors close every route until the minute turns', async () => {
    const { standIn, esi, own, advance } = await setUp();
    standIn.faults.spendErrors(99);
    const last = await esi('/universe/structures/1000000000001');

    expect(last.status).toBe(403);
    expect(last.headers.get('X-ESI-Error-Limit-Remain')).toBe('0');
    expect(await statusOf(own('/skills'))).toBe(420);
    advance(MINUTE);
    expect(await statusOf(own('/skills'))).toBe(200);
    expect(standIn.lowestErrorBudget()).toBe(0);
  });

  test('an empty bucket closes its own group until tokens return', async () => {
    const { own, advance } = await setUp();
    for (let call = 0; call < 15; call++) await own('/killmails/recent');
    advance(MINUTE);
    const refused = await own('/killmails/recent');

    expect(refused.status).toBe(429);
    expect(refused.headers.get('Retry-After')).toBe('840');
    expect(refused.headers.has('X-ESI-Error-Limit-Remain')).toBe(false);
    expect(await statusOf(own('/wallet'))).toBe(200);
    advance(14 * MINUTE);
    expect(await statusOf(own('/killmails/recent'))).toBe(200);
  });
});

describe('access', () => {
  test('a token opens its own scopes, for its own character, for twenty minutes', async () => {
    const { standIn, pilot, esi, own, advance } = await setUp();
    const narrow = await signIn(standIn, pilot.id, ['esi-skills.read_skills.v1']);
    const outOfScope = await own('/wallet', {
      headers: { Authorization: `Bearer ${narrow.access_token}` },
    });

    expect(outOfScope.status).toBe(401);
    expect((await outOfScope.json()).error).toContain('required scope');
    expect(await statusOf(esi('/characters/90000001/wallet'))).toBe(403);
    advance(HOUR / 3);
    expect(await bodyOf(own('/wallet'))).toEqual({ error: 'Unauthorized - Invalid token' });
  });

  test('a corporation refuses a demoted or departed director at once', async () => {
    const corporation = aCorporation();
    const { pilot, esi } = await setUp({
      pilot: { corporationId: corporation.id, roles: ['Director'] },
      world: { corporations: [corporation] },
    });
    const wallets = () => bodyOf(esi(`/corporations/${corporation.id}/wallets`));

    expect(await wallets()).toHaveLength(7);
    pilot.roles = [];
    expect(await wallets()).toEqual({ error: 'Character does not have required role(s)' });
    pilot.corporationId = 1000167;
    expect(await wallets()).toEqual({ error: 'Character is not in the corporation' });
  });
});

describe('names and static data', () => {
  test.each([
    [[JITA, RIFTER], 200],
    [[JITA, 40009077], 404],
    [[], 400],
    [[JITA, JITA], 400],
    [[2 ** 31], 400],
  ])('naming %j answers %d', async (ids, status) => {
    const { post } = await setUp();
    expect(await statusOf(post('/universe/names', ids))).toBe(status);
  });

  test('one unnameable item fails a corporation’s batch of asset names', async () => {
    const corporation = aCorporation({
      assets: [anAsset(1, { type_id: RIFTER, is_singleton: true }), anAsset(2)],
    });
    const { post } = await setUp({
      pilot: { corporationId: corporation.id, roles: ['Director'] },
      world: { corporations: [corporation] },
    });
    const path = `/corporations/${corporation.id}/assets/names`;

    expect(await bodyOf(post(path, [1]))).toEqual([{ item_id: 1, name: 'None' }]);
    expect(await statusOf(post(path, [1, 2]))).toBe(404);
  });

  test('the world’s new ship joins the bundled ones in its group', async () => {
    const extraTypes = [{ type_id: 99001, name: 'Skua', group_id: 25, published: true }];
    const { esi } = await setUp({ world: { extraTypes } });
    const frigates = await bodyOf(esi('/universe/groups/25'));
    const rifter = await bodyOf(esi(`/universe/types/${RIFTER}`));

    expect(frigates.types).toEqual(expect.arrayContaining([99001, RIFTER]));
    expect(rifter.dogma_attributes).toContainEqual({ attribute_id: 182, value: 3329 });
  });

  test('a system leads to its region through a constellation', async () => {
    const { esi } = await setUp();
    const { constellation_id } = await bodyOf(esi(`/universe/systems/${JITA}`));
    const { region_id } = await bodyOf(esi(`/universe/constellations/${constellation_id}`));
    expect(region_id).toBe(THE_FORGE);
  });

  test.each([
    ['2026-08-18', 200],
    ['2026-11-19', 404],
    ['2027-01-09', 400],
    ['latest', 400],
  ])('a static route at compatibility date %s answers %d', async (date, status) => {
    const { esi } = await setUp();
    const headers = { 'X-Compatibility-Date': date };
    expect(await statusOf(esi(`/universe/types/${RIFTER}`, { headers }))).toBe(status);
  });
});
