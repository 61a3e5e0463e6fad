import { router } from 'expo-router';
import type { Core } from '@/bootstrap/core';
import { backgroundScheduler } from './backgroundRunner';
import { listTestPilots, signInPilots, type TestPilot } from './fleet';
import { notificationCentre } from './notifier';
import { secrets } from './secrets';

export type Handle = ReturnType<typeof createHandle>;

declare global {
  interface Window {
    /** How journeys, benchmarks and the browser's console reach into the running app. */
    muster: Handle;
  }
}

const nextFrame = () => new Promise(requestAnimationFrame);

/** The app starts to sync and to listen only in the effects that follow its first screen. */
async function firstScreen() {
  while (!document.getElementById('root')?.textContent) await nextFrame();
  await nextFrame();
}

export function createHandle(core: () => Promise<Core>) {
  let hasStarted = false;
  let signingIn = Promise.resolve();
  const starting = firstScreen().then(() => (hasStarted = true));

  return {
    core,
    hasStarted: () => hasStarted,

    /** Signs these pilots in, or else every one that the stand-in has. */
    signIn(pilots?: TestPilot[]) {
      signingIn = core().then(async (opened) =>
        signInPilots(opened, pilots ?? (await listTestPilots(opened)))
      );
      return signingIn;
    },

    /** Resolves once no sign-in or sync is running. Retries may still be waiting. */
    async settled() {
      await Promise.all([starting, signingIn]);
      await (await core()).sync.settled();
    },

    navigate: (path: string) => router.navigate(path),
    notifications: notificationCentre,
    background: backgroundScheduler,
    secrets,
  };
}
