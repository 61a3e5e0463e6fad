import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { ROOT, spawnExpo } from './node/expo';
import { createStandIn } from './standIn/createStandIn';
import { loadReplay } from './standIn/replay';
import { generateWorld } from './standIn/world/generate';
import { STAND_IN_PORT } from './standInServices';

const whole = z.coerce.number().int().min(0);
const port = whole.min(1).max(65_535);

const flags = z.object({
  replay: z.string().optional(),
  pilots: whole.max(200).optional(),
  assets: whole.max(2_000_000).optional(),
  seed: whole.default(1),
  port: port.default(8081),
  'stand-in-port': port.default(STAND_IN_PORT),
  lan: z.boolean().default(false),
});

function readFlags() {
  const options = Object.fromEntries(
    Object.keys(flags.shape).map((name) => [
      name,
      { type: name === 'lan' ? 'boolean' : 'string' } as const,
    ])
  );
  const { data, error } = flags.safeParse(parseArgs({ options }).values);
  if (error) throw new Error(z.prettifyError(error));
  return data;
}

async function main() {
  const { replay, lan, port, 'stand-in-port': standInPort, ...amounts } = readFlags();
  const world = generateWorld({ ...amounts, now: Date.now() });
  if (replay) loadReplay(replay, world);

  const host = lan ? '0.0.0.0' : '127.0.0.1';
  const standIn = await createStandIn({ world, now: Date.now }).listen(standInPort, host);
  const expo = spawnExpo(
    [
      'start',
      'dev',
      '--port',
      String(port),
      ...(lan ? ['--lan', '--dev-client'] : ['--localhost']),
    ],
    { cwd: ROOT, env: { EXPO_PUBLIC_STAND_IN_PORT: String(standInPort) } }
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());

  console.log(`
  Muster                      http://localhost:${port}
  Every test pilot signed in  http://localhost:${port}/?fleet=demo
  Component gallery           http://localhost:${port}/?gallery
  Stand-in for the game       http://localhost:${standInPort}

  The first load takes a minute. Ctrl-C stops both servers.
`);
  if (lan) console.log(`  In a development build, open this computer's address, port ${port}.\n`);

  const [code] = await once(expo, 'exit');
  await standIn.close();
  process.exitCode = code ?? 0;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
