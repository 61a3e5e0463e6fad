import assert from 'node:assert/strict';
import { mapValues, noop, pick } from 'es-toolkit';
import { insertPlan, readPlans } from '@/db/plans';
import { readRoster } from '@/db/roster';
import { DAY, HOUR, MINUTE } from '@/features/time';
import { removeCharacter } from '@/sync/signIn/removeCharacter';
import { pickingPilot } from '~/dev/node/nodeServices';
import { createVirtualClock } from '~/dev/node/virtualClock';
import { createStandIn } from '~/dev/standIn/createStandIn';
import { generateWorld } from '~/dev/standIn/world/generate';
import { createRandom } from '~/dev/standIn/world/generate/random';
import { createDevice } from './device';
import { arrangeMishaps } from './mishaps';
import { ACTIVITIES } from './play';
import { createReferee } from './referee';

const START = Date.parse('2027-01-08T15:00:00Z');
const SMALL_WORLD = { pilots: 3, assets: 150, journalRows: 90, killmails: 6, colonies: 3, jobs: 6 };
const DIVISIONS = [1, 2];
const VISITS = 7;
const DOWNTIME = 11 * HOUR;

function smallWorld(seed) {
  const world = generateWorld({ seed, now: START, ...SMALL_WORLD });
  const [corporation] = world.corporations;
  world.prices = world.prices.slice(0, 200);
  corporation.assets = corporation.assets.slice(0, 100);
  corporation.wallets = corporation.wallets.filter(({ division }) => DIVISIONS.includes(division));
  for (const ledger of ['journals', 'transactions']) {
    corporation[ledger] = mapValues(pick(corporation[ledger], DIVISIONS), (rows) =>
      rows.slice(0, 10)
    );
  }
  return world;
}

/** Days of one player's visits to the app, with everything going wrong. Throws on a broken promise. */
export async function simulate(seed) {
  const random = createRandom(seed);
  const clock = createVirtualClock(START);
  const world = smallWorld(seed);
  const sleep = (span) => new Promise((wake) => clock.after(span, wake));
  const standIn = createStandIn({ world, now: clock.now, sleep, pageSize: 50 });
  const referee = createReferee(standIn, clock);
  const device = await createDevice({ standIn, clock, beforeRequest: referee.beforeRequest });
  const plan = {
    id: 'plan',
    name: 'Plan',
    characterId: null,
    createdAt: START,
    steps: [{ skillId: 3300, level: 1 }],
  };
  const doomed = random.pick(world.pilots);
  const hasStaticRoutes = random.chance(0.2);
  let lastId = 2e12;

  function endFaults() {
    standIn.faults.clear();
    standIn.faults.add({ effect: { sharedErrorLimit: true } });
    if (!hasStaticRoutes) standIn.faults.add({ effect: { staticRoutesGone: true } });
  }

  const signIn = (id, kind) =>
    device.core.signIn.start({
      intent: { kind, characterId: id },
      open: pickingPilot(standIn, id),
    });

  function timeAway() {
    const untilDowntime = DAY - ((clock.now() - DOWNTIME) % DAY);
    return random.pick([0, 0, random.int(1, 30) * MINUTE, random.int(2, 20) * HOUR, untilDowntime]);
  }

  async function stayAway(span) {
    if (span > 0) device.kill();
    await device.runFor(span);
    for (const activity of random.sample(ACTIVITIES, 3)) {
      const [corporation] = world.corporations;
      const pilot = random.pick(world.pilots);
      activity({ world, pilot, corporation, random, now: clock.now(), newId: () => ++lastId });
    }
    referee.noteWorld();
  }

  async function visit() {
    endFaults();
    if (clock.now() % DAY === DOWNTIME) standIn.faults.add({ effect: { downtime: true } });
    arrangeMishaps({ standIn, device, random });
    const removesCharacter = random.chance(0.1);
    // Slow replies, so that the removal comes in the middle of the sync.
    if (removesCharacter) standIn.faults.add({ effect: { delay: 100 } });
    if (device.isRunning()) device.presence.bringToForeground();
    else await device.launch();

    if (removesCharacter) {
      await device.runFor(random.int(0, 500));
      if (device.core) removeCharacter(device.core, doomed.id).catch(noop);
    }
    await device.runFor(Math.round(random.around(MINUTE, 6)));
  }

  async function visitInPeace() {
    await stayAway(2 * HOUR);
    endFaults();
    device.writesUntilFailure = Infinity;
    await device.launch();
    await device.runFor(MINUTE);
    for (const { id, isSignedOut } of await readRoster(device.core.db)) {
      if (isSignedOut) await signIn(id, 'reauthorise');
    }
    await device.runFor(5 * MINUTE);
  }

  try {
    endFaults();
    referee.noteWorld();
    await device.launch();
    await insertPlan(device.core.db, plan);
    for (const { id, roles } of world.pilots) {
      await signIn(id, 'add');
      if (roles.includes('Director')) await signIn(id, 'registerDirector');
    }

    for (let count = 0; count < VISITS; count++) {
      await visit();
      await referee.checkAlways(device);
      const span = timeAway();
      await stayAway(span);
      // After a short absence no app could tell a clock that jumped from time that passed.
      if (span > HOUR && random.chance(0.3)) device.clockError = random.int(-48, 48) * HOUR;
    }

    // Twice, since a clock set back can hide one whole absence from the app.
    await visitInPeace();
    await visitInPeace();

    const roster = (await readRoster(device.core.db)).map(({ id }) => id);
    const kept = world.pilots.filter((pilot) => pilot !== doomed || roster.includes(doomed.id));
    assert.equal(roster.join(), kept.map(({ id }) => id).join(), 'the roster or its order changed');
    assert.equal((await readPlans(device.core.db))[0]?.steps.length, 1, 'the plan was lost');
    if (!kept.includes(doomed)) await referee.checkGone(device, doomed);
    await referee.checkAlways(device);
    await referee.checkCaughtUp(device);
    return { requests: standIn.log.length };
  } finally {
    device.kill();
    await device.erase();
  }
}
