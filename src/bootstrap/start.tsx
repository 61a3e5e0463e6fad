import { noop } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { preventAutoHideAsync as holdSplash } from 'expo-splash-screen';
import { fontFiles } from '@/design/fonts';
import { openCore, type Core } from './core';
import { MusterRoot } from './MusterRoot';
import type { Services } from './services';

/** Runs Muster on the given services. Every entry point ends here. */
export function start(services: Services) {
  let opening: Promise<Core> | null = null;

  // One core for the life of the process, so that nothing ever races it for a token.
  function open() {
    opening ??= openCore(services).catch((error: unknown) => {
      opening = null;
      throw error;
    });
    return opening;
  }

  holdSplash().catch(noop);
  loadFonts(fontFiles).catch(noop);
  registerRootComponent(() => <MusterRoot open={open} />);
  return { open };
}
