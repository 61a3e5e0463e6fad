import { readRoster } from '@/db/roster';
import { DAY, MINUTE } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { launch } from '../support/launch';
import { varnHoldings } from '../wealth/holdings';

/** The device's clock alone: the stand-in keeps the right time. */
function setClockBack({ clock }, span) {
  const { now } = clock;
  clock.now = () => now() - span;
}

test('a bucket closed for a minute does not stay closed for a day', async () => {
  const pilot = aPilot({ wallet: 3 });
  const app = await launch({ pilots: [pilot], signedIn: [] });
  app.standIn.faults.add({ match: { path: /wallet$/ }, times: 1, effect: { status: 429 } });
  await app.signIn(pilot);

  setClockBack(app, DAY);
  await app.sync();

  expect(await readRoster(app.db)).toMatchObject([{ wallet: 3 }]);
});

test('a refused director is not asked again and again', async () => {
  const { world, ilsa } = varnHoldings();
  const app = await launch({ world, signedIn: [ilsa] });
  await app.linkDirector(ilsa);
  ilsa.roles = [];

  setClockBack(app, 10 * MINUTE);
  await app.core.sync.refresh({ sectionIds: ['balances'] });
  await app.settled();

  expect(app.requests().filter(({ status }) => status === 403)).toHaveLength(1);
});
