import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadReplay } from '~/dev/standIn/replay';
import { aWorld } from '~/dev/standIn/world/builders';
import { anAsset } from './setUp';

const AMARR = { solar_system_id: 30002187, station_id: 60008494 };

let folder;
beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'recording-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

function record(files) {
  for (const [name, body] of Object.entries(files)) {
    const file = path.join(folder, `${name}.json`);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, JSON.stringify(body));
  }
}

test('a recorded pilot joins the world, priced by the recording alone', () => {
  const assets = [anAsset(1), anAsset(2, { type_id: 587, location_id: AMARR.station_id })];
  record({
    'pilot/headers': {
      'wallet.json': { url: 'https://esi.evetech.net/characters/91000001/wallet' },
    },
    'pilot/character': { name: 'Recorded Rook', corporation_id: 98000123 },
    'pilot/wallet': 12.5,
    'pilot/ship': { ship_item_id: 2, ship_type_id: 587, ship_name: 'Rust' },
    'pilot/assets.page2': [assets[0]],
    'pilot/assets.page10': [assets[1]],
    'market/prices': [{ type_id: 34, average_price: 4 }],
  });
  const world = aWorld({ prices: [34, 35, 587].map((type_id) => ({ type_id, average_price: 9 })) });
  loadReplay(folder, world);

  expect(world.pilots).toMatchObject([
    { id: 91000001, wallet: 12.5, assets, location: AMARR, journal: [] },
  ]);
  expect(world.names).toMatchObject([{ id: 98000123, category: 'corporation' }]);
  expect(world.prices).toEqual([
    { type_id: 35, average_price: 9 },
    { type_id: 34, average_price: 4 },
  ]);
});

test('a folder that holds no recording is refused by name', () => {
  expect(() => loadReplay(folder, aWorld())).toThrow(`${folder} is not a recording`);
});
