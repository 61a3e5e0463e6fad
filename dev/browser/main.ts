// First, because it tidies the address that expo-router reads as it loads.
import { launch } from './launch';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { start } from '@/bootstrap/start';
import { palette } from '@/design/tokens';
import { keepCoveredScreensLaidOut } from './coveredScreens';
import { createHandle } from './handle';
import { becomeOnlyTab } from './onlyTab';
import { browserServices } from './services';

async function mountApp() {
  await becomeOnlyTab();
  window.muster = createHandle(start(browserServices).open);
  // Those on the roster too, since a restarted stand-in no longer knows their tokens.
  if (launch.wantsFleet) await window.muster.signIn();
}

async function mountGallery() {
  const { Gallery } = await import('../gallery/Gallery');
  registerRootComponent(Gallery);
}

Object.assign(document.documentElement.style, { background: palette.sky, colorScheme: 'dark' });
keepCoveredScreensLaidOut();

// The sign-in popup only hands its callback to the app's tab.
if (launch.callback && window.opener) maybeCompleteAuthSession();
else void (launch.wantsGallery ? mountGallery() : mountApp());
