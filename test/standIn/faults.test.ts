import { anAsset, bodyOf, setUp, statusOf } from './setUp';

test('a fault strikes what it matches, as often as it says', async () => {
  const { standIn, pilot, own } = await setUp();
  standIn.faults.add({ match: { characterId: pilot.id + 1 }, effect: { status: 502 } });
  standIn.faults.add({ match: { path: /orders$/ }, times: 1, effect: { status: 500 } });

  expect(await statusOf(own('/skills'))).toBe(200);
  expect(await statusOf(own('/orders'))).toBe(500);
  expect(await statusOf(own('/orders'))).toBe(200);
  expect(standIn.lowestErrorBudget()).toBe(99);
});

test('a misspelt fault is refused', async () => {
  const { standIn } = await setUp();
  expect(() => standIn.faults.add({ effect: { offline: true } })).toThrow('offline');
});

test.each([{ cutOff: true }, { notJson: true }])(
  '%j is a 200 that does not parse',
  async (effect) => {
    const { standIn, own } = await setUp({ pilot: { wallet: 123456 } });
    standIn.faults.add({ effect });

    for (const reply of [await own('/skills'), await own('/wallet')]) {
      expect(reply.status).toBe(200);
      await expect(reply.json()).rejects.toThrow();
    }
  }
);

test('a shifted page repeats a row under another date', async () => {
  const assets = [1, 2, 3].map((id) => anAsset(id));
  const { standIn, own } = await setUp({ pilot: { assets }, pageSize: 2 });
  standIn.faults.add({ times: 1, effect: { shiftingPages: true } });
  const [first, second] = [await own('/assets'), await own('/assets?page=2')];

  expect(second.headers.get('Last-Modified')).not.toBe(first.headers.get('Last-Modified'));
  expect(await second.json()).toEqual([anAsset(2), anAsset(3)]);
  expect(await bodyOf(own('/assets?page=2'))).toEqual([anAsset(3)]);
});

test('a hung request ends when the client gives up or the fault is undone', async () => {
  const { standIn, own } = await setUp();
  const undo = standIn.faults.add({ effect: { hang: true } });
  const client = new AbortController();
  const [abandoned, patient] = [own('/skills', { signal: client.signal }), own('/wallet')];

  client.abort();
  await expect(abandoned).rejects.toMatchObject({ name: 'AbortError' });
  undo();
  expect(await statusOf(patient)).toBe(200);
  expect(standIn.peakInFlight()).toBe(2);
});

test('delays add up, on the clock that is handed in', async () => {
  const sleep = jest.fn(async () => {});
  const { standIn, own } = await setUp({ sleep });
  standIn.faults.add({ effect: { delay: 100 } });
  standIn.faults.add({ effect: { delay: 50 } });
  await own('/skills');
  expect(sleep.mock.calls).toEqual([[150]]);
});

test('over a socket, no network drops the connection, and preflights go unlogged', async () => {
  const { standIn } = await setUp();
  const { url, close } = await standIn.listen();
  standIn.faults.add({ times: 1, effect: { noNetwork: true } });
  try {
    await expect(fetch(`${url}/esi/status`)).rejects.toThrow('fetch failed');
    expect(await statusOf(fetch(`${url}/esi/status`, { method: 'OPTIONS' }))).toBe(204);
    expect(await statusOf(fetch(`${url}/zkill/api/`, { method: 'OPTIONS' }))).toBe(405);
    expect(await bodyOf(fetch(`${url}/esi/status`))).toHaveProperty('players');
    const logged = standIn.log.filter((entry) => entry.service !== 'sso');
    expect(logged.map((entry) => entry.status)).toEqual([undefined, 200]);
  } finally {
    await close();
  }
});

test('the log says who asked, and holds no token', async () => {
  const { standIn, pilot, tokens, post } = await setUp();
  await post('/characters/affiliation', [pilot.id]);

  expect(standIn.log.at(-1)).toMatchObject({
    service: 'esi',
    path: '/characters/affiliation',
    characterId: pilot.id,
    ids: [pilot.id],
    status: 200,
  });
  expect(JSON.stringify(standIn.log)).not.toContain(tokens.access_token);
  expect(JSON.stringify(standIn.log)).not.toContain(tokens.refresh_token);
});
