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

test('visits too short for a whole sync still reach every section in turn', async () => {
  const pilots = range(20).map(() => aPilot());
  const app = await launch({ pilots });
  const pathsAsked = () => new Set(app.requests(/^\/characters\/\d/).map(({ path }) => path));
  const everything = pathsAsked();
  app.standIn.log.length = 0;

  for (const visits of range(1, 7)) {
    await app.advance(8 * HOUR);
    await visit(app, everything.size / 2);
    expect(app.requests(/skillqueue$/)).toHaveLength(visits * pilots.length);
  }

  expect(pathsAsked()).toEqual(everything);
});
