import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.dirname(require.resolve('../../package.json'));
export const DEV_PROJECT = path.join(ROOT, 'dev');
export const WEB_BUILD = path.join(ROOT, 'dist', 'web');

const WITHOUT_NETWORK = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

type Options = Pick<SpawnOptions, 'cwd' | 'stdio'> & { env?: Record<string, string> };

/** Starts Expo's command line, which then needs no account and no network. */
export function spawnExpo(args: string[], { env, ...options }: Options): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...WITHOUT_NETWORK, ...env },
  });
}

export async function succeeded(child: ChildProcess): Promise<void> {
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`expo ${child.spawnargs.slice(2).join(' ')} failed.`);
}
