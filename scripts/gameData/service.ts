import type { Readable } from 'node:stream';
import axios from 'axios';
import { chunk } from 'es-toolkit';
import { z } from 'zod';
import type { StaticDataSource } from './staticData';

export interface ServiceAddresses {
  /** Lists the tables of the current release. */
  latestRelease: string;
  esi: string;
}

const NAMES_PER_REQUEST = 1000;

const releaseSchema = z.object({
  releaseDate: z.iso.datetime(),
  tables: z.record(z.string(), z.object({ jsonl: z.object({ url: z.url() }).optional() })),
});
const namesSchema = z.array(z.object({ id: z.number(), name: z.string() }));

// Newer versions of Node's readline also break at U+2028, which JSON allows inside a string.
async function* lines(body: Readable) {
  let rest = '';
  for await (const text of body.setEncoding('utf8')) {
    const parts = (rest + text).split('\n');
    rest = parts.pop() ?? '';
    yield* parts;
  }
  yield rest;
}

/** CCP's static data service. It has no station names, so those come from ESI. */
export async function openService(addresses: ServiceAddresses): Promise<StaticDataSource> {
  const http = axios.create({ headers: { 'User-Agent': 'Muster game data build' } });
  const release = releaseSchema.parse((await http.get(addresses.latestRelease)).data);

  return {
    releasedOn: release.releaseDate.slice(0, 10),

    async *records(table) {
      const url = release.tables[table]?.jsonl?.url;
      if (!url) throw new Error(`The current release does not list ${table}.`);
      const { data } = await http.get<Readable>(url, { responseType: 'stream' });
      for await (const line of lines(data)) if (line) yield JSON.parse(line);
    },

    async stationNames(ids) {
      const names = new Map<number, string>();
      for (const batch of chunk(ids, NAMES_PER_REQUEST)) {
        const { data } = await http.post(`${addresses.esi}/universe/names`, batch);
        for (const { id, name } of namesSchema.parse(data)) names.set(id, name);
      }
      return names;
    },
  };
}
