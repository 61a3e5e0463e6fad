import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { mapValues } from 'es-toolkit';
import { readTable } from '@/features/gameData/bundle';
import { buildBundle } from '~/scripts/gameData/buildBundle';
import { openService } from '~/scripts/gameData/service';
import { writeBundle } from '~/scripts/gameData/writeBundle';
import { openYamlExport } from '~/scripts/gameData/yamlExport';
import { RECORDS, sourceOf, STATION_NAME, writeYamlExport } from './tinyUniverse';

const folder = mkdtempSync(path.join(tmpdir(), 'muster-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function buildFromService(records, { isCutOff = false } = {}) {
  const server = createServer(async (request, response) => {
    if (request.url === '/latest/') return response.writeHead(302, { Location: '/release/' }).end();
    if (request.url === '/release/') {
      const tables = mapValues(records, (_, table) => ({ jsonl: { url: `${origin}/${table}` } }));
      return response.end(JSON.stringify({ releaseDate: '2027-01-05T11:06:00Z', tables }));
    }
    if (request.url === '/universe/names') {
      const ids = await json(request);
      if (ids.length > 1000) return response.writeHead(400).end();
      return response.end(JSON.stringify(ids.map((id) => ({ id, name: STATION_NAME }))));
    }
    const lines = records[request.url.slice(1)].map((record) => `${JSON.stringify(record)}\n`);
    const body = gzipSync(lines.join(''));
    response.writeHead(200, { 'Content-Encoding': 'gzip' });
    return isCutOff
      ? response.write(body.subarray(0, -8), () => response.destroy())
      : response.end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  try {
    return await buildBundle(
      await openService({ latestRelease: `${origin}/latest/`, esi: origin })
    );
  } finally {
    server.close();
  }
}

test('the service gives published types and NPC ships, products and named stations', async () => {
  const { bundle, edition } = await buildFromService(RECORDS);
  expect(edition.releasedOn).toBe('2027-01-05');
  expect(readTable(bundle, 'itemTypes')).toMatchObject([
    { name: 'Skiff II', categoryId: 6, isPublished: 1, volume: 2.5, raceId: 2, factionId: null },
    { name: 'Marauding Rat', isPublished: 0 },
  ]);
  expect(bundle.schematics.rows).toEqual([[1, 'Tea', 1800, 1002]]);
  expect(bundle.solarSystems.rows).toEqual([[30000001, '1E-234', 10000001, 0.449991]]);
  expect(bundle.places.rows).toEqual([[60000001, STATION_NAME, 30000001]]);
});

test('the YAML export gives the same bundle as the service', async () => {
  writeYamlExport(folder);
  expect(await buildBundle(openYamlExport(folder, '2027-01-05'))).toEqual(
    await buildFromService(RECORDS)
  );
});

test('a table of many chunks arrives whole, and its stations are named in batches', async () => {
  const npcStations = Array.from({ length: 2500 }, (_, index) => ({
    stationID: 60000001 + index,
    solarSystemID: 30000001,
  }));
  const { bundle } = await buildFromService({ ...RECORDS, npcStations });
  expect(bundle.places.rows).toHaveLength(2500);
});

test('a download that is cut off fails the build', async () => {
  await expect(buildFromService(RECORDS, { isCutOff: true })).rejects.toThrow('aborted');
});

test.each([
  [{ types: [] }, 'has no types'],
  [{ types: [{ typeID: 1, name: { en: 'Orphan' } }] }, /Record 1 of types.*groupID/s],
  [{ groups: RECORDS.groups.slice(1) }, 'lacks group 25'],
])('broken data fails the build with its cause (%#)', async (broken, cause) => {
  await expect(buildBundle(sourceOf({ ...RECORDS, ...broken }))).rejects.toThrow(cause);
});

test('the written files read back as the bundle and its edition', async () => {
  const { bundle, edition } = await buildBundle(sourceOf(RECORDS));
  await writeBundle(folder, bundle, edition);
  const read = (file) => JSON.parse(readFileSync(path.join(folder, file), 'utf8'));
  expect([read('tables.json'), read('edition.json')]).toEqual([bundle, edition]);
});
