import { openCore } from '@/bootstrap/core';
import { nodeServices, pickingPilot } from '~/dev/node/nodeServices';
import { createVirtualClock } from '~/dev/node/virtualClock';
import { createStandIn } from '~/dev/standIn/createStandIn';
import { aWorld } from '~/dev/standIn/world/builders';

export const NOW = Date.parse('2027-01-08T15:00:00Z');

const running = [];

afterEach(() => Promise.all(running.splice(0).map((stop) => stop())));

/**
 * Muster without its screens, on real SQLite and a virtual clock, talking over HTTP to a stand-in.
 * Takes a `world` or a world's fields. Every pilot is signed in and synced, or only `signedIn`.
 */
export async function launch({ world: given, signedIn, pageSize, ...fields } = {}) {
  const world = given ?? aWorld(fields);
  const clock = createVirtualClock(NOW);
  const standIn = createStandIn({ world, now: clock.now, pageSize });
  const server = await standIn.listen();
  const services = nodeServices(server.url, clock);

  const app = {
    world,
    clock,
    standIn,
    services,
    core: await openCore(services),

    get db() {
      return app.core.db;
    },

    rows: (table) => app.db.selectFrom(table).selectAll().execute(),

    requests: (path = /./) => standIn.log.filter((entry) => path.test(entry.path)),

    settled: () => app.core.sync.settled(),

    async sync() {
      await app.core.sync.refresh();
      await app.settled();
    },

    /** Signs in without waiting for the sync that follows. */
    startSignIn: (pilot, options) =>
      app.core.signIn.start({ open: pickingPilot(standIn, pilot.id), ...options }),

    async signIn(pilot, options) {
      const outcome = await app.startSignIn(pilot, options);
      await app.settled();
      return outcome;
    },

    linkDirector: (pilot, options) =>
      app.signIn(pilot, {
        intent: { kind: 'registerDirector', characterId: pilot.id },
        ...options,
      }),

    /** Lets time pass. Retries and other timers fire, but no new sync starts. */
    async advance(span) {
      const until = clock.now() + span;
      while (clock.stepTowards(until)) await app.settled();
    },

    async syncAfter(span) {
      await app.advance(span);
      await app.sync();
    },

    async restart() {
      await halt();
      app.core = await openCore(services);
    },
  };

  async function halt() {
    void app.core.sync.interrupt(() => new Promise(() => {}));
    standIn.faults.clear();
    await app.settled();
    clock.dropTimers();
  }

  running.push(async () => {
    await halt();
    await server.close();
    await services.sqlite.erase();
  });

  for (const pilot of signedIn ?? world.pilots) await app.startSignIn(pilot);
  await app.settled();
  return app;
}
