import assert from 'node:assert/strict';
import { difference, inRange, isEqual } from 'es-toolkit';
import { MINUTE } from '@/features/time';
import { inWorld, KEPT, onDevice, WHOLE } from './holdings';

/** Watches one simulation, and throws when a promise to the player is broken. */
export function createReferee(standIn, clock) {
  const owners = [...standIn.world.pilots, ...standIn.world.corporations];
  const everServed = new Set();
  const everKept = new Map();
  const askedEarly = [];

  async function eachHolding(device, holdings, check) {
    const ids = (await device.query('select id from owners')).map(({ id }) => id);
    for (const owner of owners) {
      for (const [name, holding] of Object.entries(holdings)) {
        const what = `${name} of ${owner.name}`;
        if (!ids.includes(owner.id)) everKept.delete(what);
        else check(what, await onDevice(holding, owner, device), inWorld(holding, owner));
      }
    }
  }

  return {
    /** Call after each change to the world. */
    noteWorld() {
      for (const owner of owners) {
        for (const [name, holding] of Object.entries(WHOLE)) {
          everServed.add(`${name} of ${owner.name} ${inWorld(holding, owner)}`);
        }
      }
    },

    async beforeRequest(request, device) {
      const url = new URL(request.url);
      const path = url.pathname.replace(/^\/esi/, '');
      const query = Object.fromEntries(url.searchParams);
      const pages = await device.query('select * from heldPages where path = ?', path);
      const held = pages.find(({ page }) => page === Number(query.page ?? 1));
      // Pages of different snapshots are no data at all: that walk has to be made again.
      const isTorn = pages.some(
        (page) => !page.isStored || page.lastModified !== held?.lastModified
      );
      if (!held || query.from_id || isTorn) return;
      // Not simply the last reply: a kill may have lost that one.
      const source = standIn.log.findLast(
        (entry) =>
          entry.path === path &&
          isEqual(entry.query, query) &&
          entry.expiresAt &&
          inRange(held.receivedAt - device.clockError - entry.time, 0, MINUTE)
      );
      if (source?.expiresAt > clock.now()) askedEarly.push(path);
    },

    async checkAlways(device) {
      assert.equal(askedEarly.join(), '', 'asked for data that was held and unexpired');
      assert.ok(standIn.lowestErrorBudget() > 0, 'spent the error limit');
      await eachHolding(device, WHOLE, (what, stored) => {
        assert.ok(
          stored.length === 0 || everServed.has(`${what} ${stored}`),
          `half stored ${what}`
        );
      });
      await eachHolding(device, KEPT, (what, stored) => {
        assert.equal(difference(everKept.get(what) ?? [], stored).join(), '', `lost ${what}`);
        everKept.set(what, stored);
      });
    },

    async checkGone(device, pilot) {
      const columns = await device.query(
        `select tables.name as tableName, columns.name from sqlite_schema as tables
        join pragma_table_info(tables.name) as columns
        where tables.type = 'table' and columns.name in ('ownerId', 'characterId')`
      );
      for (const { tableName, name } of columns) {
        const rows = await device.query(`select 1 from ${tableName} where ${name} = ?`, pilot.id);
        assert.equal(rows.length, 0, `${tableName} keeps a removed character`);
      }
      assert.ok(!JSON.stringify([...device.secrets]).includes(pilot.id), 'a token is left');
    },

    async checkCaughtUp(device) {
      const troubled = await device.query(
        'select sectionId, problem from sectionStatuses where problem is not null'
      );
      assert.equal(JSON.stringify(troubled), '[]');
      await eachHolding(device, WHOLE, (what, stored, served) => {
        assert.equal(stored.join(), served.join(), `differs from the game in ${what}`);
      });
      await eachHolding(device, KEPT, (what, stored, served) => {
        assert.equal(difference(served, stored).join(), '', `lacks some ${what}`);
      });
    },
  };
}
