import { range } from 'es-toolkit';
import { HOUR } from '@/features/time';
import { esiTime } from '~/dev/standIn/world/esiTime';
import { bodyOf, setUp, START } from './setUp';

test('a kill under five minutes old leaves a short page that is not the last', async () => {
  const killboardIds = range(1, 202);
  const killmails = killboardIds.map((id) => ({
    hash: `hash-${id}`,
    value: 1000,
    detail: {
      killmail_id: id,
      killmail_time: esiTime(START - (201 - id) * HOUR),
      victim: {},
      attackers: [],
    },
  }));
  const { pilot, request } = await setUp({ pilot: { killboardIds }, world: { killmails } });
  const pages = await Promise.all(
    [1, 2, 3].map((page) => bodyOf(request(`/zkill/api/characterID/${pilot.id}/page/${page}/`)))
  );

  expect(pages.map((rows) => rows.length)).toEqual([199, 1, 0]);
  expect(pages[0][0]).toMatchObject({
    killmail_id: 200,
    zkb: { hash: 'hash-200', totalValue: 1000 },
  });
});

test.each([
  ['characterID/1/page/1', 200, /^$/],
  ['characterID/1/page/101/', 200, /"error"/],
  ['page/1/characterID/1/', 200, /"error"/],
  ['characterID/1/?page=1', 403, /Forbidden/],
])('%s is refused as the real killboard refuses it', async (path, status, text) => {
  const { request } = await setUp();
  const reply = await request(`/zkill/api/${path}`);
  expect([reply.status, await reply.text()]).toEqual([status, expect.stringMatching(text)]);
});

test('a killboard failure leaves ESI alone', async () => {
  const { standIn, request, own } = await setUp();
  standIn.faults.add({ times: 1, effect: { killboard: 'nullRow' } });

  expect(await bodyOf(own('/wallet'))).toBe(0);
  expect(await bodyOf(request('/zkill/api/characterID/1/'))).toEqual([null]);
});
