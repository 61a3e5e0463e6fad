import { givenName } from '@/api/givenName';
import { readPrice } from '@/db/prices';
import { readStatus } from '@/db/sync/sectionStatuses';
import { readWealth } from '@/db/wealth';
import { TYPE } from '@/features/gameData/ids';
import { HOUR, MINUTE } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { launch } from '../support/launch';
import { aStack, pricedAt } from '../wealth/holdings';

const aRifter = (name) => ({ ship_item_id: 1e12 + 1, ship_type_id: 587, ship_name: name });

test.each([
  ["u'\\u30e0\\xab \\U0001f680'", 'ム« 🚀'],
  ['u"Ada\'s \\\\u0041"', "Ada's \\u0041"],
  ["u'\\Uffffffff'", '\\Uffffffff'],
  ["u'n'me", "u'n'me"],
  ['C:\\xab', 'C:\\xab'],
])('the ship name %s reads %s', (sent, shown) => {
  expect(givenName.parse(sent)).toBe(shown);
});

test('a gateway’s 404 page does not mean that the pilot flies nothing', async () => {
  const app = await launch({ pilots: [aPilot({ ship: aRifter("u'\\u30e0'") })] });
  app.standIn.faults.add({ match: { path: /ship$/ }, effect: { status: 404, notJson: true } });

  await app.syncAfter(MINUTE);

  expect(await app.rows('flownShips')).toMatchObject([{ name: 'ム' }]);
});

test('one odd skill is skipped and counted', async () => {
  const gunnery = {
    skill_id: 3300,
    trained_skill_level: 1,
    active_skill_level: 1,
    skillpoints_in_skill: 250,
  };
  const pilot = aPilot({ skills: { total_sp: 250, skills: [{ skill_id: 3301 }, gunnery] } });
  const app = await launch({ pilots: [pilot] });

  expect(await app.rows('skillLevels')).toMatchObject([{ skillId: 3300 }]);
  expect(await readStatus(app.db, pilot.id, 'skills')).toMatchObject({
    problem: null,
    skippedRows: 1,
  });
});

test('PLEX is priced by its own market for as long as the price list lacks it', async () => {
  const pilot = aPilot({ assets: [{ ...aStack(2), type_id: TYPE.plex }] });
  const app = await launch({ pilots: [pilot], prices: pricedAt(4) });
  expect(await readWealth(app.db)).toMatchObject([{ assets: 10_000_000 }]);

  const priceAfter = async (prices) => {
    app.world.prices = prices;
    await app.syncAfter(2 * HOUR);
    return readPrice(app.db, TYPE.plex);
  };
  expect(await priceAfter([...pricedAt(5), { type_id: TYPE.plex, adjusted_price: 0 }])).toBe(5e6);
  expect(await priceAfter([{ type_id: TYPE.plex, average_price: 6e6 }])).toBe(6e6);
  expect(app.requests(/markets.*history/)).toHaveLength(1);
  expect(await priceAfter(pricedAt(5))).toBe(5e6);
});
