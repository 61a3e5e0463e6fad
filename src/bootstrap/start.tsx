import { noop } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { preventAutoHideAsync as holdSplash } from 'expo-splash-screen';
import { AppState } from 'react-native';
import { fontFiles } from '@/design/fonts';
import { MusterRoot } from './MusterRoot';
import type { Services } from './services';
import { shareCore } from './sharedCore';

/** Runs Muster on the given services. Every entry point ends here. */
export function start(services: Services) {
  const shared = shareCore(services, () => AppState.currentState === 'active');
  holdSplash().catch(noop);
  loadFonts(fontFiles).catch(noop);
  registerRootComponent(() => <MusterRoot {...shared} />);
  return shared;
}
