import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { ROOT, spawnExpo, succeeded } from '~/dev/node/expo';
import { bundleFaults, configFaults } from './releaseFaults';

const PLATFORMS = ['ios', 'android'];
const production = { cwd: ROOT, env: { APP_VARIANT: 'production' } };

async function checkConfig() {
  const expo = spawnExpo(['config', '--type', 'introspect', '--json'], {
    ...production,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [json] = await Promise.all([text(expo.stdout!), succeeded(expo)]);
  return configFaults(JSON.parse(json)._internal.modResults);
}

async function checkBundle(exported: string, platform: string) {
  const folder = path.join(exported, '_expo', 'static', 'js', platform);
  const map = (await readdir(folder)).find((name) => name.endsWith('.hbc.map'));
  if (!map) return [`The ${platform} export has no Hermes bundle.`];
  const { sources } = JSON.parse(await readFile(path.join(folder, map), 'utf8'));
  return bundleFaults(platform, sources);
}

async function checkBundles() {
  const exported = await mkdtemp(path.join(tmpdir(), 'muster-bundles-'));
  try {
    const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    await succeeded(
      spawnExpo(['export', ...platforms, '--source-maps', '--output-dir', exported], production)
    );
    return (await Promise.all(PLATFORMS.map((name) => checkBundle(exported, name)))).flat();
  } finally {
    await rm(exported, { recursive: true, force: true });
  }
}

async function main() {
  const faults = [...(await checkConfig()), ...(await checkBundles())];
  for (const fault of faults) console.error(fault);
  if (faults.length > 0) process.exitCode = 1;
  else console.log('Both bundles hold only shipped code, and ask for nothing unexpected.');
}

void main();
