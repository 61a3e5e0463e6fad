import { range } from 'es-toolkit';
import { HOUR } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { launch } from '../support/launch';

/** The player leaves after so many requests. */
async function visit(app, requests) {
  const { request } = app.services.http.interceptors;
  const counter = request.use((sent) => {
    if (sent.url.includes('/esi/') && --requests === 0) app.core.sync.cancel();
    return sent;
  });
  await app.sync();
  request.eject(counter);
}

test('visits too short for a whole sync still reach every tier of every owner', async () => {
  const app = await launch({ pilots: range(15).map(() => aPilot()) });
  const oneOfEachTier = /\/(skills|jobs|clones|journal|prices)$/;
  app.standIn.log.length = 0;

  // A whole sync is some 290 requests, and the first visit ends within the roster's 45.
  for (const requests of [45, ...range(9).map(() => 130)]) {
    await app.advance(8 * HOUR);
    await visit(app, requests);
  }

  expect(new Set(app.requests(oneOfEachTier).map(({ path }) => path)).size).toBe(4 * 15 + 1);
});
