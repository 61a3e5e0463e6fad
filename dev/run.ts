import { parseArgs } from 'node:util';
import { ROOT, spawnExpo } from './node/expo';

const { values } = parseArgs({
  options: { port: { type: 'string', default: '8081' }, 'stand-in-port': { type: 'string' } },
});
const expo = spawnExpo(['start', 'dev', '--localhost', '--port', values.port], { cwd: ROOT });
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
