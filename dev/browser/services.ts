import type { Services } from '@/bootstrap/services';
import { portableServices } from '@/platform/portableServices';
import { standInServices, standInUrlOn } from '../standInServices';
import { backgroundRunner } from './backgroundRunner';
import { files } from './files';
import { notifier } from './notifier';
import { secrets } from './secrets';
import { signInBrowser } from './signInBrowser';

declare global {
  interface Window {
    /** Set before the page loads, by a test that has a stand-in of its own. */
    standInUrl?: string;
  }
}

export const browserServices: Services = {
  ...portableServices,
  ...standInServices(window.standInUrl ?? standInUrlOn(location.hostname), {
    // A page cannot set `User-Agent`, and only ESI lets it send headers of its own.
    esi: { headers: { 'X-User-Agent': `Muster/${portableServices.version} (development)` } },
  }),
  secrets,
  signInBrowser,
  notifier,
  backgroundRunner,
  files,
};
