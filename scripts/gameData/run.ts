import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { mapValues } from 'es-toolkit';
import { buildBundle } from './buildBundle';
import { openNpmCopy } from './npmCopy';
import { openService } from './service';
import { writeBundle } from './writeBundle';

const OUTPUT = path.resolve(__dirname, '../../assets/gameData');
const CCP = {
  latestRelease: 'https://sde.evetech.net/tranquility/latest/',
  esi: 'https://esi.evetech.net',
};

async function main() {
  const { from } = parseArgs({ options: { from: { type: 'string', default: 'ccp' } } }).values;
  if (from !== 'ccp' && from !== 'npm') throw new Error(`--from takes ccp or npm, not "${from}".`);

  const scratch = await mkdtemp(path.join(tmpdir(), 'muster-game-data-'));
  try {
    const source = await (from === 'npm' ? openNpmCopy(scratch) : openService(CCP));
    const { bundle, edition } = await buildBundle(source);
    await writeBundle(OUTPUT, bundle, edition);
    console.log(`Game data of ${edition.releasedOn} written to ${OUTPUT}`);
    console.table(mapValues(bundle, ({ rows }) => ({ rows: rows.length })));
  } finally {
    await rm(scratch, { recursive: true });
  }
}

main().catch((error: Error) => {
  console.error(`The game data was not rebuilt. ${error.message}`);
  process.exitCode = 1;
});
