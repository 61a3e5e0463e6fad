import { gzipSync } from 'node:zlib';
import { pickBackup, restoreBackup, shareBackup } from '@/sync/backup';

export async function backUp(app) {
  await shareBackup(app.core);
  return app.services.files.state.shared.at(-1).bytes;
}

export function pick(app, bytes) {
  app.services.files.state.toPick = { name: 'b.gz', size: bytes.length, read: async () => bytes };
  return pickBackup(app.core);
}

export async function restore(app, bytes) {
  await restoreBackup(app.core, await pick(app, bytes));
  await app.settled();
}

export const aCharacter = (id) => ({
  id,
  name: `Pilot ${id}`,
  ownerHash: `owner-of-${id}`,
  scopes: '',
  trainingEndsAt: null,
});

export const aProfile = (fields = {}) => ({
  format: 'muster-backup',
  version: 1,
  madeAt: 1_799_420_400_000,
  settings: {},
  characters: [],
  directors: [],
  accounts: [],
  mutedAlerts: [],
  chosenClones: [],
  skillFarms: [],
  plans: [],
  ...fields,
});

/** Packed by another gzip than the app's. */
export const fileOf = (...lines) => gzipSync(lines.map((line) => JSON.stringify(line)).join('\n'));
