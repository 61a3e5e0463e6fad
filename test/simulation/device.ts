import assert from 'node:assert/strict';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { create as createHttp } from 'axios';
import { mapValues } from 'es-toolkit';
import { openCore } from '@/bootstrap/core';
import { seedGameData } from '@/db/gameData/seed';
import { openDatabase } from '@/db/openDatabase';
import { tableWrittenBy } from '@/db/tableUse';
import { keepSynced } from '@/sync/keepSynced';
import { memoryPresence } from '~/dev/node/memoryPorts';
import { nodeServices } from '~/dev/node/nodeServices';

const MOST_STEPS = 100_000;

const never = () => new Promise(() => {});

/**
 * A phone whose app can be killed at any step: before or after each statement, request and
 * use of a store. Its database and stores outlive the app.
 */
export async function createDevice({ standIn, clock, beforeRequest }) {
  const lasting = nodeServices('http://localhost', clock);
  const disk = await lasting.sqlite.open();
  // Loading the game data takes real time, which `quiet` cannot see.
  await seedGameData((await openDatabase(disk)).db);
  let life = { isOver: true };
  let steps = 0;

  const device = {
    core: null,
    presence: memoryPresence(),
    secrets: lasting.secrets.items,
    clockError: 0,
    stepsToLive: Infinity,
    writesUntilFailure: Infinity,
    isRunning: () => !life.isOver,
    query: async (sql, ...values) => (await disk.execute(sql, values)).rows,
    erase: lasting.sqlite.erase,

    kill() {
      life.isOver = true;
      Object.assign(device, { core: null, stepsToLive: Infinity });
      clock.dropTimers();
      // As SQLite does on the next open. There may be no transaction to roll back.
      disk.execute('rollback', []).catch(() => {});
    },

    /** Resolves once the app is waiting on nothing but the clock. */
    async quiet() {
      for (let idleTurns = 0; idleTurns < 2;) {
        const before = steps;
        await nextTurn();
        assert.ok(steps <= MOST_STEPS, 'the app never came to rest');
        idleTurns = steps === before ? idleTurns + 1 : 0;
      }
    },

    async launch() {
      life = { isOver: false };
      device.presence = memoryPresence();
      const run = (core) => keepSynced((device.core = core));
      openCore(servicesFor(life)).then(run, device.kill);
      await device.quiet();
    },

    async runFor(span) {
      const until = clock.now() + span;
      do await device.quiet();
      while (clock.stepTowards(until));
    },
  };

  function servicesFor(ownLife) {
    function survivesStep() {
      steps += 1;
      if (steps > MOST_STEPS) device.kill();
      if (!ownLife.isOver && --device.stepsToLive <= 0) device.kill();
      return !ownLife.isOver;
    }
    const mortal =
      (work) =>
      (...args) =>
        survivesStep() ? work(...args).finally(() => survivesStep() || never()) : never();
    const mortalStore = ({ items, ...store }) => mapValues(store, mortal);

    async function execute(sql, values) {
      const isWrite = sql === 'commit' || tableWrittenBy(sql);
      if (isWrite && --device.writesUntilFailure === 0) throw new Error('database or disk is full');
      return disk.execute(sql, values);
    }

    async function send({ url, method, headers, data, signal }) {
      const request = new Request(url, { method, headers, body: data, signal });
      await beforeRequest(request, device);
      const reply = await standIn.fetch(request);
      const { status } = reply;
      return { status, headers: Object.fromEntries(reply.headers), data: await reply.text() };
    }

    return {
      ...lasting,
      presence: device.presence,
      clock: { now: () => clock.now() + device.clockError, after: clock.after },
      http: createHttp({ adapter: mortal(send) }),
      sqlite: { open: async () => ({ ...disk, execute: mortal(execute) }) },
      secrets: mortalStore(lasting.secrets),
      preferences: mortalStore(lasting.preferences),
    };
  }

  return device;
}
