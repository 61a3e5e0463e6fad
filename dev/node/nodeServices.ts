import { create as createHttp } from 'axios';
import { randomUUID } from 'node:crypto';
import type { Services } from '@/bootstrap/services';
import type { SqlConnection } from '@/db/connection';
import type { Clock } from '@/features/time';
import type { StandIn } from '../standIn/createStandIn';
import { standInServices } from '../standInServices';
import {
  headlessSignInBrowser,
  memoryBackgroundRunner,
  memoryFiles,
  memoryNotifier,
  memoryPresence,
  memoryStore,
} from './memoryPorts';
import { openNodeSqlite } from './nodeSqlite';

/** A database in memory that, like a file, outlives its connections until it is erased. */
function memorySqlite(): Services['sqlite'] {
  let stored: SqlConnection | null = null;
  return {
    open: async () => ({ ...(stored ??= openNodeSqlite()), close: async () => {} }),
    async erase() {
      await stored?.close();
      stored = null;
    },
  };
}

/** One device in Node. Opening a second core on it is a restart of the app. */
export function nodeServices(standInUrl: string, clock: Clock) {
  const identified = { headers: { 'User-Agent': 'Muster/test' } };
  return {
    ...standInServices(standInUrl, { esi: identified, sso: identified, killboard: identified }),
    version: '0.0.0',
    http: createHttp({ proxy: false }),
    clock,
    sqlite: memorySqlite(),
    secrets: memoryStore(),
    preferences: memoryStore(),
    randomUuid: randomUUID,
    presence: memoryPresence(),
    signInBrowser: headlessSignInBrowser,
    notifier: memoryNotifier(clock.now),
    backgroundRunner: memoryBackgroundRunner(),
    files: memoryFiles(),
  } satisfies Services;
}

/** Stands for a player who picks this pilot on the sign-in page. */
export const pickingPilot = (standIn: StandIn, pilotId: number) => async (url: string) =>
  (await standIn.fetch(new Request(`${url}&pilot=${pilotId}`))).headers.get('location');
