import { parseArgs } from 'node:util';
import { range } from 'es-toolkit';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: { from: { type: 'string', default: '1' }, seeds: { type: 'string', default: '1000' } },
});

async function run() {
  const seeds = range(Number(values.from), Number(values.from) + Number(values.seeds));
  let failed = 0;
  for (const seed of seeds) {
    await simulate(seed).catch((error) => {
      failed += 1;
      console.log(`Seed ${seed}: ${error.message}`);
    });
  }
  console.log(`${seeds.length - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

void run();
